export { MyRoomsScreen } from './MyRoomsScreen.js';
export { RoomEditorScreen } from './RoomEditorScreen.js';
export { StudioEditorScreen } from './StudioEditorScreen.js';
