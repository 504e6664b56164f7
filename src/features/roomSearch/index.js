export { RoomCheckoutScreen } from './RoomCheckoutScreen.js';
export { RoomConflictBanner } from './RoomConflictBanner.js';
export { RoomDetailScreen } from './RoomDetailScreen.js';
export { RoomOrderStatus } from './RoomOrderStatus.js';
export { RoomSearchResults } from './RoomSearchResults.js';
export { useScheduleSummary } from './useScheduleSummary.js';
