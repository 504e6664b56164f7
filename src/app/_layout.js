import { useProfileSetupRedirect } from '../features/auth/index.js';
import { AppFrame, RootStack } from '../features/shell/index.js';

export { CrashScreen as ErrorBoundary } from '../features/shell/index.js';

/** Hooks that run for as long as the app does, whichever screen is open. */
function BackgroundTasks() {
  useProfileSetupRedirect();
  return null;
}

export default function RootLayout() {
  return (
    <AppFrame>
      <RootStack />
      <BackgroundTasks />
    </AppFrame>
  );
}
