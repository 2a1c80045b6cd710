import { tasksLeftBehind } from '@cockpit/core/rules/sprints';
import { taskKey } from '@cockpit/core/rules/tasks';
import type { SprintSnapshot, SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BurndownCard } from '@/components/burndown/BurndownCard';
import { ExportButtons } from '@/components/imports/ExportButtons';
import { SprintSpendSection } from '@/components/spend/SprintSpendSection';
import { FewAtATime } from '@/components/ui/FewAtATime';
import {
  Button,
  Card,
  Column,
  ListRow,
  Row,
  Section,
  SideBySide,
  Text,
  type IconName,
} from '@/components/ui';
import { Figure } from '@/components/ui/Figure';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useOpenSprints } from '@/hooks/useSprints';
import { formatPercent } from '@/lib/format';
import { openItem } from '@/lib/links';
import { shareText } from '@/services/sharing';
import { DeleteSprintButton } from './DeleteSprintButton';
import { writeRecap, type RememberedTask } from './recap';
import { SprintRow } from './SprintListSection';

interface RememberedTasksProps {
  title: string;
  icon: IconName;
  note?: string;
  projectKey: string;
  tasks: RememberedTask[];
}

function RememberedTasks({
  title,
  icon,
  note,
  projectKey,
  tasks,
}: RememberedTasksProps): ReactElement | null {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  if (tasks.length === 0) return null;
  return (
    <Section title={title} icon={icon}>
      <Card>
        {note && <Text variant="meta">{note}</Text>}
        <FewAtATime items={tasks} atFirst={10}>
          {(task) => (
            <ListRow
              bare
              title={task.title}
              subtitle={[
                taskKey(projectKey, task),
                t('common.points', { count: task.points }),
                nameOf(task.assigneeId),
              ].join(' · ')}
              onPress={() => openItem('task', task.id)}
            />
          )}
        </FewAtATime>
      </Card>
    </Section>
  );
}

export function ClosedSprint({
  view,
  snapshot,
}: {
  view: SprintView;
  snapshot: SprintSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const { sprint, tasks, burndown } = view;
  const project = useProject(sprint.projectId);
  const projectKey = project?.key ?? '';
  const next = useOpenSprints(sprint.projectId).find(({ id }) => id === snapshot.carriedToSprintId);
  const { open, reportedLate } = tasksLeftBehind(snapshot, tasks);
  const wasCarried = snapshot.carriedToSprintId !== null;
  return (
    <SideBySide>
      <Column gap="xxl">
        <Card tone="warm">
          <Row top wrap>
            <Figure
              value={String(burndown.total - burndown.remaining)}
              caption={t('sprints.close.doneOf', { count: burndown.total })}
            />
            <Figure value={formatPercent(burndown.progressPct)} caption={t('sprints.figures.done')} />
            <Figure
              value={String(snapshot.unfinished.length)}
              caption={t(wasCarried ? 'sprints.figures.carried' : 'sprints.figures.unfinished', {
                count: snapshot.unfinished.length,
              })}
            />
          </Row>
          {project && (
            <Button
              icon="share-social"
              title={t('sprints.recap.share')}
              onPress={() => shareText(writeRecap(project, view, snapshot))}
            />
          )}
        </Card>
        {next && (
          <Section title={t('sprints.close.next')} icon="arrow-forward-circle">
            <SprintRow sprint={next} />
          </Section>
        )}
        <BurndownCard view={view} />
      </Column>
      <Column gap="xxl">
        <RememberedTasks
          title={t('sprints.recap.done')}
          icon="checkmark-circle"
          projectKey={projectKey}
          tasks={snapshot.done}
        />
        <RememberedTasks
          title={t(wasCarried ? 'sprints.recap.carried' : 'sprints.recap.unfinished')}
          icon="return-down-forward"
          note={open.length > 0 ? t('sprints.stillHere', { count: open.length }) : undefined}
          projectKey={projectKey}
          tasks={snapshot.unfinished}
        />
        <RememberedTasks
          title={t('sprints.recap.late')}
          icon="time"
          note={t('sprints.lateNote')}
          projectKey={projectKey}
          tasks={reportedLate}
        />
        <SprintSpendSection view={view} />
        <ExportButtons view={view} />
        <DeleteSprintButton view={view} />
      </Column>
    </SideBySide>
  );
}
