import { RequireAccount } from '../features/auth/index.js';
import { RoomCalendarScreen } from '../features/roomBookings/index.js';

export default function RoomCalendarRoute() {
  return (
    <RequireAccount artwork="room">
      <RoomCalendarScreen />
    </RequireAccount>
  );
}
