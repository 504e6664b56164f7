import englishLocale from './locales/en.json' with { type: 'json' };
import { COURSE_PAGE_PATH } from './src/domain/courseLinks.js';
import { DEFAULT_APP_IDENTIFIER, isHostName } from './src/domain/deployment.js';

const PRIMARY_COLOR = '#5E2750';
const permissionTexts = englishLocale.ios;
const appIdentifier = process.env.APP_IDENTIFIER || DEFAULT_APP_IDENTIFIER;
const linkDomain = process.env.EXPO_PUBLIC_LINK_DOMAIN;

if (linkDomain && !isHostName(linkDomain)) {
  throw new Error(`EXPO_PUBLIC_LINK_DOMAIN ${linkDomain} is not a host name`);
}

const courseLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: linkDomain, pathPrefix: COURSE_PAGE_PATH }],
};

// Libraries and Expo's template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

export default {
  name: 'Studiolo',
  slug: 'studiolo',
  version: '1.1.0',
  scheme: 'studiolo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', de: './locales/de.json' },
  ios: {
    bundleIdentifier: appIdentifier,
    buildNumber: '2',
    usesAppleSignIn: true,
    associatedDomains: linkDomain ? [`applinks:${linkDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appIdentifier,
    versionCode: 2,
    intentFilters: linkDomain ? [courseLinkFilter] : undefined,
    // The app's storage holds the session and the tickets' QR tokens.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PRIMARY_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: permissionTexts.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
};
