import { loadByPerson, suggestedCommitment } from '@cockpit/core/rules/planning';
import { sumPoints } from '@cockpit/core/rules/tasks';
import type { Velocity } from '@cockpit/core/schemas/planning';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pointsBadge } from '@/components/changeRequests/badges';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { PersonLoadRow } from '@/components/tasks/PersonLoadRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Button, Card, IconButton, ListRow, Meter, Row, Section, Text } from '@/components/ui';
import { Figure } from '@/components/ui/Figure';
import { useEveryonesLoad } from '@/hooks/useEveryonesLoad';
import { useMe } from '@/hooks/useMe';
import { changeSprint } from '@/hooks/useSprintEdits';
import { usePlanning } from '@/hooks/useSprints';
import { queueTaskChange } from '@/hooks/useTaskEdits';
import { openItem } from '@/lib/links';
import { explainProblem } from '@/lib/problems';
import { showSnack } from '@/store/snackbar';
import { space } from '@/theme';
import { VelocitySection } from './VelocitySection';

function CommitmentCard({
  view: { sprint, tasks },
  velocity,
}: {
  view: SprintView;
  velocity: Velocity[];
}): ReactElement {
  const { t } = useTranslation();
  const { isLead, team } = useMe();
  const committed = sprint.committedPoints;
  const inTasks = sumPoints(tasks);
  const suggested = suggestedCommitment(velocity, { ...sprint, workingDays: team.workingDays });
  const fit = inTasks > committed ? 'over' : inTasks < committed ? 'room' : 'even';
  const verdict = t(`sprints.planning.${fit}`, { count: Math.abs(inTasks - committed) });
  const offers = [...new Set([suggested, inTasks])].filter(
    (points): points is number => Boolean(points) && points !== committed,
  );
  const commitTo = (committedPoints: number): Promise<void> =>
    changeSprint(sprint, { committedPoints }).catch((error: unknown) =>
      showSnack({ message: explainProblem(error), isProblem: true }),
    );
  return (
    <Card tone="warm">
      <Row top wrap>
        <Figure value={String(committed)} caption={t('sprints.planning.committed')} />
        <Figure value={String(inTasks)} caption={t('sprints.planning.inTasks')} />
        <Figure value={String(suggested ?? '—')} caption={t('sprints.planning.suggested')} />
      </Row>
      <Meter
        percent={(100 * inTasks) / committed}
        label={verdict}
        tone={fit === 'over' ? 'warning' : 'violet'}
      />
      <Text color={fit === 'over' ? 'warning' : 'body'}>{verdict}</Text>
      {isLead && offers.length > 0 && (
        <Row wrap>
          {offers.map((points) => (
            <Button
              key={points}
              look="ghost"
              style={styles.offer}
              title={t('sprints.planning.commitTo', { count: points })}
              onPress={() => commitTo(points)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function LoadSection({ view: { sprint, tasks } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const shareOf = sprint.state === 'planned' ? sumPoints(tasks) : undefined;
  return (
    <Section title={t('sprints.planning.load')} icon="people">
      <Card>
        {useEveryonesLoad(loadByPerson(tasks)).map((load) => (
          <PersonLoadRow key={load.assigneeId} load={load} shareOf={shareOf} />
        ))}
      </Card>
    </Section>
  );
}

export function PlanningSection({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { sprint } = view;
  const { velocity = [], uncountedRequests = [], leftovers = [] } = usePlanning(sprint.projectId).data ?? {};
  return (
    <>
      <CommitmentCard view={view} velocity={velocity} />
      {uncountedRequests.length > 0 && (
        <Section title={t('sprints.planning.uncounted')} icon="git-pull-request">
          <Text variant="meta">{t('sprints.planning.uncountedHint')}</Text>
          {uncountedRequests.map(({ id, title, pointsDelta }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={pointsBadge(pointsDelta).text}
              onPress={() => openItem('change_request', id)}
            />
          ))}
        </Section>
      )}
      {leftovers.length > 0 && (
        <Section title={t('sprints.planning.leftovers')} icon="archive">
          <FewAtATime items={leftovers} atFirst={5}>
            {(task) => (
              <TaskRow
                task={task}
                action={
                  <IconButton
                    icon="add"
                    look="ghost"
                    label={t('sprints.planning.bringIn', { title: task.title })}
                    onPress={() => queueTaskChange(task, { sprintId: sprint.id }, sprint.timeZone)}
                  />
                }
              />
            )}
          </FewAtATime>
        </Section>
      )}
      <VelocitySection velocity={velocity} />
    </>
  );
}

const styles = StyleSheet.create({ offer: { flexGrow: 1, paddingHorizontal: space.sm } });
