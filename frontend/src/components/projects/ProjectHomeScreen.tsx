import type { ProjectSummary } from '@cockpit/core/schemas/projects';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoActiveSprint } from '@/components/sprints/NoActiveSprint';
import { SprintHeaderCard } from '@/components/sprints/SprintHeaderCard';
import { SprintListSection } from '@/components/sprints/SprintListSection';
import { StageNotice } from '@/components/sprints/StageNotice';
import { SprintTasksSection } from '@/components/tasks/SprintTasksSection';
import { Column, Loaded, Screen, SideBySide } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProjectRead } from '@/hooks/useProjects';
import { useOpenSprints, useSprintView } from '@/hooks/useSprints';
import { links } from '@/lib/links';
import { ProjectFormSheet } from './ProjectFormSheet';
import { WorkflowSection } from './WorkflowSection';

function ProjectHome({ project: { id, activeSprint } }: { project: ProjectSummary }): ReactElement {
  const read = useSprintView(activeSprint?.id);
  const openSprints = useOpenSprints(id);
  return (
    <SideBySide>
      <Column gap="xxl">
        {openSprints.map((sprint) => (
          <StageNotice key={sprint.id} sprint={sprint} />
        ))}
        {activeSprint ? (
          <Loaded read={read}>{(view) => <SprintHeaderCard view={view} />}</Loaded>
        ) : (
          <NoActiveSprint projectId={id} next={openSprints.find(({ state }) => state === 'planned')} />
        )}
        <WorkflowSection projectId={id} />
      </Column>
      <Column gap="xxl">
        {read.data && <SprintTasksSection view={read.data} />}
        <SprintListSection projectId={id} />
      </Column>
    </SideBySide>
  );
}

export function ProjectHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useProjectRead(id);
  const project = read.data;
  const [isEditing, setEditing] = useState(false);
  return (
    <Screen
      wide
      title={project?.name ?? t('projects.one')}
      subtitle={project?.key}
      parent={links.projects}
      onRefresh={read.refetch}
      actions={
        project && [
          {
            icon: 'chatbubbles',
            label: t('projects.thread'),
            onPress: () => router.push(links.room(id, 'thread')),
          },
          isLead && { icon: 'settings', label: t('projects.edit'), onPress: () => setEditing(true) },
        ]
      }
    >
      <Loaded read={read}>{(loaded) => <ProjectHome project={loaded} />}</Loaded>
      {isEditing && project && <ProjectFormSheet project={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
