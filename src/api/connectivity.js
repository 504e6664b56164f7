import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the device's connection and foreground state to TanStack Query and Firestore. */
export function subscribeToDeviceState(db) {
  // Request timeouts detect an unusable connection, so NetInfo need not poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
    const isOnline = state.isConnected !== false;
    if (isOnline === onlineManager.isOnline()) return;
    // React Native gives Firestore no connection events; it would wait out a backoff of up to 60 s.
    if (isOnline) enableNetwork(db);
    else disableNetwork(db);
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    onlineManager.setOnline(true);
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
