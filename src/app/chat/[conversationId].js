import { RequireAccount } from '../../features/auth/index.js';
import { ChatScreen } from '../../features/chat/index.js';

export default function ChatRoute() {
  return (
    <RequireAccount>
      <ChatScreen />
    </RequireAccount>
  );
}
