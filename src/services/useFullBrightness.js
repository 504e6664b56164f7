import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesProvider.js';

/** Keeps the display at full brightness while the screen is focused and the app is active. */
export function useFullBrightness(isEnabled = true) {
  const { brightness } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      brightness.maximize();
      // On iOS the level is system-wide, so it would persist in other apps.
      const subscription = AppState.addEventListener('change', (appState) =>
        appState === 'active' ? brightness.maximize() : brightness.restore(),
      );
      return () => {
        subscription.remove();
        brightness.restore();
      };
    }, [brightness, isEnabled]),
  );
}
