import { loadByPerson } from '@cockpit/core/rules/planning';
import type { TeamWork } from '@cockpit/core/schemas/planning';
import type { Task } from '@cockpit/core/schemas/tasks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardGrid, Column, Divider, Loaded, Screen, Text } from '@/components/ui';
import { useEveryonesLoad } from '@/hooks/useEveryonesLoad';
import { useProject } from '@/hooks/useProjects';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { links } from '@/lib/links';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { PersonLoadRow } from './PersonLoadRow';
import { TaskRow } from './TaskRow';

function TaskGroup({ title, tasks }: { title: string; tasks: Task[] }): ReactElement | null {
  if (tasks.length === 0) return null;
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="tag" color="violet">
        {title}
      </Text>
      <FewAtATime items={tasks} atFirst={3}>
        {(task) => <TaskRow task={task} bare />}
      </FewAtATime>
    </Column>
  );
}

function People({ work, projectId }: { work: TeamWork; projectId?: string }): ReactElement {
  const { t } = useTranslation();
  // Today holds every active sprint's tasks with unsent edits laid over them, which the server's totals lack.
  const tasks = useToday().data?.sprints.flatMap((view) =>
    !projectId || view.sprint.projectId === projectId ? view.tasks : [],
  );
  const waiting =
    tasks?.filter(({ status, blockedReason }) => status === 'todo' && blockedReason === null) ?? [];
  return (
    <CardGrid>
      {useEveryonesLoad(tasks ? loadByPerson(tasks) : work.loads).map((load) => {
        const isTheirs = ({ assigneeId }: Task): boolean => assigneeId === load.assigneeId;
        return (
          <Card key={load.assigneeId}>
            <PersonLoadRow load={load} />
            <TaskGroup title={t('tasks.team.now')} tasks={work.current.filter(isTheirs)} />
            <TaskGroup title={t('tasks.team.next')} tasks={waiting.filter(isTheirs)} />
            <TaskGroup title={t('tasks.team.lately')} tasks={work.finished.filter(isTheirs)} />
          </Card>
        );
      })}
    </CardGrid>
  );
}

export function TeamWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const project = useProject(projectId);
  const read = useRead('GET /team-work', { projectId });
  return (
    <Screen
      wide
      title={t('tasks.team.title')}
      subtitle={project?.name ?? t('tasks.team.everyProject')}
      parent={links.projects}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>{(work) => <People work={work} projectId={projectId} />}</Loaded>
    </Screen>
  );
}
