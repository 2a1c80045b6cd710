import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function TodayScreen(): ReactElement {
  return <Screen title="Today" />;
}
