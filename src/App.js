import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from './AppProviders.js';

// The root layout hides it, once the fonts and the stored session are loaded.
SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
