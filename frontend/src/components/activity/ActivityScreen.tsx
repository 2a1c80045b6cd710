import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ActivityScreen(): ReactElement {
  return <Screen title="Activity" />;
}
