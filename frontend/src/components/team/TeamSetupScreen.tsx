import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function TeamSetupScreen(): ReactElement {
  return <Screen title="Team" />;
}
