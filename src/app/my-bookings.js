import { RequireAccount } from '../features/auth/index.js';
import { MyBookingsScreen } from '../features/roomBookings/index.js';

export default function MyBookingsRoute() {
  return (
    <RequireAccount artwork="room">
      <MyBookingsScreen />
    </RequireAccount>
  );
}
