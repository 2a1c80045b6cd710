import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';

export function BlockedWorkSection(_props: { sprints: SprintView[] }): ReactElement | null {
  return null;
}
