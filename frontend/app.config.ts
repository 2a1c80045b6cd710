import type { ExpoConfig } from 'expo/config';

const NAVY = '#1A1A2E';
const APP_ID = process.env.APP_ID ?? 'app.sprintcockpit';

const reasons = {
  calendar: 'Adds your team’s sprint reviews and demos to your calendar, and updates them when they move.',
  // expo-calendar stops the app at launch without this key, although nothing here asks for Reminders.
  reminders:
    'The calendar library requires this entry. Sprint Cockpit never reads or changes your reminders.',
  photos: 'Uploads the mockups that you pick to your team’s Design Room.',
  localNetwork: 'Connects to your team’s server when it is on this network.',
};

// Declared by notifee or by Expo's template, for features that the app doesn't use.
const unusedPermissions = [
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Sprint Cockpit',
  slug: 'sprint-cockpit',
  platforms: ['ios', 'android'],
  scheme: 'sprintcockpit',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: reasons.localNetwork },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: unusedPermissions,
  },
  // Sentry's plugin is left out: it would make a release build upload source maps, which needs credentials.
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    ['expo-calendar', { calendarPermission: reasons.calendar, remindersPermission: reasons.reminders }],
    [
      'expo-image-picker',
      { photosPermission: reasons.photos, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withNotifeeRepository',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
};

export default config;
