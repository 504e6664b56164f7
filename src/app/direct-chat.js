import { RequireAccount } from '../features/auth/index.js';
import { DirectChatScreen } from '../features/chat/index.js';

export default function DirectChatRoute() {
  return (
    <RequireAccount>
      <DirectChatScreen />
    </RequireAccount>
  );
}
