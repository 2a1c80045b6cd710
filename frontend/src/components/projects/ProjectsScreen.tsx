import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ProjectsScreen(): ReactElement {
  return <Screen title="Projects" />;
}
