import { useProfileSetupRedirect } from '../features/auth/index.js';
import { CheckInBackgroundTasks } from '../features/checkIn/index.js';
import { AppFrame, RootStack } from '../features/shell/index.js';
import { TicketBackgroundTasks } from '../features/tickets/index.js';

export { CrashScreen as ErrorBoundary } from '../features/shell/index.js';

/** Hooks that run for as long as the app does, whichever screen is open. */
function BackgroundTasks() {
  useProfileSetupRedirect();
  return (
    <>
      <TicketBackgroundTasks />
      <CheckInBackgroundTasks />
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
