import { useProfileSetupRedirect } from '../features/auth/index.js';
import { ChatBackgroundTasks } from '../features/chat/index.js';
import { CheckInBackgroundTasks } from '../features/checkIn/index.js';
import { PushBackgroundTasks } from '../features/notifications/index.js';
import { AppFrame, RootStack } from '../features/shell/index.js';
import { TicketBackgroundTasks } from '../features/tickets/index.js';

export { CrashScreen as ErrorBoundary } from '../features/shell/index.js';

// After a launch by link, the system's back button and gesture lead to the tabs.
export const unstable_settings = { anchor: '(tabs)' };

/** Tasks that run for as long as the app does, whichever screen is open. */
function BackgroundTasks() {
  useProfileSetupRedirect();
  return (
    <>
      <TicketBackgroundTasks />
      <CheckInBackgroundTasks />
      <ChatBackgroundTasks />
      <PushBackgroundTasks />
    </>
  );
}

export default function RootLayout() {
  return (
    <AppFrame>
      <RootStack />
      <BackgroundTasks />
    </AppFrame>
  );
}
