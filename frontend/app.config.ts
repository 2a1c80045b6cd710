import type { ExpoConfig } from 'expo/config';

const NAVY = '#1A1A2E';
const APP_ID = process.env.APP_ID ?? 'app.sprintcockpit';

const config: ExpoConfig = {
  name: 'Sprint Cockpit',
  slug: 'sprint-cockpit',
  scheme: 'sprintcockpit',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY } },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
};

export default config;
