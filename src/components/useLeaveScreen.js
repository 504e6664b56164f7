import { useRouter } from 'expo-router';

/** Returns `leaveScreen()`, which goes back, or to `fallbackHref` when there is no history. */
export function useLeaveScreen(fallbackHref = '/') {
  const router = useRouter();

  return function leaveScreen() {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
