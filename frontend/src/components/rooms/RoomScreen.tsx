import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { itemLink } from '@/lib/links';

interface RoomScreenProps {
  projectId: string;
  title: string;
  wide?: boolean;
  add: { title: string; onPress(): void };
  /** A list, which scrolls itself. */
  children: ReactNode;
}

export function RoomScreen({ projectId, add, ...screen }: RoomScreenProps): ReactElement {
  return (
    <Screen
      {...screen}
      fixed
      subtitle={useProject(projectId)?.name}
      parent={itemLink('project', projectId)}
      actions={[{ icon: 'add', label: add.title, onPress: add.onPress }]}
    />
  );
}
