export { AppFrame } from './AppFrame.js';
export { AppTabs } from './AppTabs.js';
export { CrashScreen } from './CrashScreen.js';
export { LanguageProvider } from './LanguageProvider.js';
export { NotFoundScreen } from './NotFoundScreen.js';
export { RootStack } from './RootStack.js';
