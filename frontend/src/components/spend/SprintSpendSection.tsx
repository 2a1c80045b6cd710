import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';

export function SprintSpendSection(_props: { view: SprintView }): ReactElement | null {
  return null;
}
