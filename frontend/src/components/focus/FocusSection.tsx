import type { Today } from '@cockpit/core/schemas/today';
import type { ReactElement } from 'react';

export function FocusSection(_props: { today: Today }): ReactElement | null {
  return null;
}
