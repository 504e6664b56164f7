import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back to the screen that opened sign-in, or else to Discover. */
export function useLeaveAuthFlow() {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation, router]);
}
