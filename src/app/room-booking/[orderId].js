import { RequireAccount } from '../../features/auth/index.js';
import { RoomBookingScreen } from '../../features/roomBookings/index.js';

export default function RoomBookingRoute() {
  return (
    <RequireAccount artwork="room">
      <RoomBookingScreen />
    </RequireAccount>
  );
}
