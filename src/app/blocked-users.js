import { RequireAccount } from '../features/auth/index.js';
import { BlockedUsersScreen } from '../features/chat/index.js';

export default function BlockedUsersRoute() {
  return (
    <RequireAccount>
      <BlockedUsersScreen />
    </RequireAccount>
  );
}
