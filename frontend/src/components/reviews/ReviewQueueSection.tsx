import type { Today } from '@cockpit/core/schemas/today';
import type { ReactElement } from 'react';

export function ReviewQueueSection(_props: { queue: Today['reviewQueue'] }): ReactElement | null {
  return null;
}
