import { Stack } from 'expo-router';

import { useReducedMotion } from '../../components/index.js';
import { colors } from '../../theme/index.js';

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="profile-setup" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
