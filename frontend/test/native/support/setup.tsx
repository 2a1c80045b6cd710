/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory can't use the file's imports */
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const area = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: area(844),
    measureFirstChildLayout: area(844),
    measureItemLayout: area(80),
  };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.', currencyCode: 'EUR' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('expo-calendar/build/ExpoCalendar', () => ({
  __esModule: true,
  default: require('./fakeCalendar').nativeCalendar,
}));

beforeEach(() => void require('./fakeCalendar').startPhone(require('react-native').Platform.OS));
