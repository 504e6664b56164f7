import { Stack, useSegments } from 'expo-router';
import { useState } from 'react';

import { HasOpenedTabsContext, useReducedMotion } from '../../components/index.js';
import { colors } from '../../theme/index.js';

function useHasOpenedTabs() {
  const [rootSegment] = useSegments();
  const [hasOpenedTabs, setHasOpenedTabs] = useState(false);
  if (rootSegment === '(tabs)' && !hasOpenedTabs) setHasOpenedTabs(true);
  return hasOpenedTabs;
}

export function RootStack() {
  const hasOpenedTabs = useHasOpenedTabs();
  const isMotionReduced = useReducedMotion();
  return (
    <HasOpenedTabsContext value={hasOpenedTabs}>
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
    </HasOpenedTabsContext>
  );
}
