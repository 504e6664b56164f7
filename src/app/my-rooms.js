import { RequireAccount } from '../features/auth/index.js';
import { MyRoomsScreen } from '../features/rooms/index.js';

export default function MyRoomsRoute() {
  return (
    <RequireAccount artwork="room">
      <MyRoomsScreen />
    </RequireAccount>
  );
}
