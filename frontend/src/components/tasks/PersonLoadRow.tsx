import type { PersonLoad } from '@cockpit/core/schemas/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Meter, Row, Text } from '@/components/ui';
import { useFittedName } from '@/hooks/useFittedName';
import { useMembers } from '@/hooks/useMembers';

interface PersonLoadRowProps {
  load: PersonLoad;
  /** Before a sprint starts, the bar is this person's share of these points, in place of their progress. */
  shareOf?: number;
}

export function PersonLoadRow({ load, shareOf }: PersonLoadRowProps): ReactElement {
  const { t } = useTranslation();
  const { assigneeId, taskCount, points, donePoints } = load;
  const name = useMembers().nameOf(assigneeId);
  const title = useFittedName(name);
  const isShare = shareOf !== undefined;
  const figure = isShare
    ? t('common.points', { count: points })
    : t('sprints.pointsDone', { done: donePoints, total: points });
  return (
    <Row gap="md">
      <Avatar name={assigneeId ? name : null} size={40} />
      <Column gap="xs" fill>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta">
          {taskCount > 0 ? `${t('tasks.count', { count: taskCount })} · ${figure}` : t('tasks.team.noTasks')}
        </Text>
        {points > 0 && (
          <Meter
            percent={100 * (isShare ? points / shareOf : donePoints / points)}
            label={`${name}: ${figure}`}
            tone={isShare ? 'violet' : 'success'}
          />
        )}
      </Column>
    </Row>
  );
}
