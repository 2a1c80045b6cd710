import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function TaskSheet(): ReactElement {
  return <Screen title="Task" />;
}
