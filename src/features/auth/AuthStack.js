import { Stack, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '../../api/index.js';
import { useReducedMotion } from '../../components/index.js';
import { useLeaveAuthFlow } from './useLeaveAuthFlow.js';

/** The sign-in screens form one entry of the root stack, which closes as a whole after sign-in. */
export function AuthStack() {
  const { status, profileError } = useSession();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const leaveAuthFlow = useLeaveAuthFlow();
  // RequireAccount offers the retry for a profile that failed to load.
  const isFinished =
    status === 'signed-in' || (status === 'profile-loading' && profileError !== null);

  useEffect(() => {
    if (isFinished && isFocused) leaveAuthFlow();
  }, [isFinished, isFocused, leaveAuthFlow]);

  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    />
  );
}
