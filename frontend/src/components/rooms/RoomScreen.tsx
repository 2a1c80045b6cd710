import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { itemLink } from '@/lib/links';

interface RoomScreenProps {
  projectId: string;
  title: string;
  add: { title: string; onPress(): void };
  /** A list, which scrolls itself. */
  children: ReactNode;
}

export function RoomScreen({ projectId, add, ...screen }: RoomScreenProps): ReactElement {
  const project = useProject(projectId);
  return (
    <Screen
      {...screen}
      fixed
      wide
      subtitle={project?.name}
      parent={itemLink('project', projectId)}
      actions={[project && { icon: 'add', label: add.title, onPress: add.onPress }]}
    />
  );
}
