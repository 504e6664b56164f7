import { RequireAccount } from '../features/auth/index.js';
import { RoomEditorScreen } from '../features/rooms/index.js';

export default function RoomEditorRoute() {
  return (
    <RequireAccount artwork="room">
      <RoomEditorScreen />
    </RequireAccount>
  );
}
