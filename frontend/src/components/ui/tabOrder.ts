import type { ViewProps } from 'react-native';

/** Only a browser needs help to tab through a list. */
export const tabsInRowOrder: ViewProps = {};

export function rowAt(_index: number): ViewProps {
  return {};
}
