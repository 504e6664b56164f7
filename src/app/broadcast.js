import { RequireAccount } from '../features/auth/index.js';
import { BroadcastScreen } from '../features/chat/index.js';

export default function BroadcastRoute() {
  return (
    <RequireAccount>
      <BroadcastScreen />
    </RequireAccount>
  );
}
