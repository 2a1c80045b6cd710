import type { ReactElement } from 'react';

export function HistoryList(_props: { refId: string }): ReactElement | null {
  return null;
}
