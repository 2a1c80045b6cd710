import type { Plugin } from 'rolldown';

// Imported by libraries, and never run by this app in a browser.
const UNUSED = [
  'expo-symbols/',
  'expo/src/(async-require|winter)/',
  'expo-router/build/(color|native-tabs|layouts/stack-utils/toolbar)/',
  'expo-router/build/views/(Sitemap|useSitemap|Unmatched|ErrorBoundary).js',
  'expo-router/build/link/(elements|LinkWithPreview|zoom/link-apple-zoom).js',
  'react-native-web/dist/vendor/react-native/Animated/components/Animated(Flat|Section)List.js',
  ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? [] : ['@sentry/react-native/']),
];

/** Every export of a module that is left out is a function that returns null. */
export const leaveOut: Plugin = {
  name: 'leave-out',
  load: {
    filter: { id: UNUSED.map((path) => new RegExp(`node_modules/${path}`.replaceAll('/', '[\\\\/]'))) },
    handler: () => 'module.exports = new Proxy({}, { get: () => () => null });',
  },
};
