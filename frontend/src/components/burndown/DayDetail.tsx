import { signedPoints } from '@cockpit/core/rules/changeRequests';
import { latest, type Day } from '@cockpit/core/rules/dates';
import type { Burndown, SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { EntryRow } from '@/components/history/EntryRow';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { Column, Divider, IconButton, ListRow, Row, ShowMore, Text } from '@/components/ui';
import { useDayRevisions } from '@/hooks/useHistory';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { openItem } from '@/lib/links';
import { formatPoints, formatTenths } from './verdict';

interface DayDetailProps {
  view: SprintView;
  day: Burndown['days'][number];
  onStep(step: number): void;
  onClose(): void;
}

function DayMoves({ view, date }: { view: SprintView; date: Day }): ReactElement {
  const countsHere = (day: Day | null): boolean =>
    day !== null && latest(day, view.sprint.startDate) === date;
  const finished = (view.snapshot?.done ?? view.tasks).filter(({ doneOn }) => countsHere(doneOn));
  const approved = view.changeRequests.filter(
    ({ state, decidedOn }) => state === 'approved' && countsHere(decidedOn),
  );
  const revisions = useDayRevisions(view.sprint.id, date);
  const revised = revisions.data?.items ?? [];
  return (
    <Column gap="sm">
      {approved.map(({ id, title, pointsDelta }) => (
        <ListRow
          bare
          key={id}
          icon="git-pull-request"
          tone="info"
          title={title}
          subtitle={t('burndown.day.approved', { points: signedPoints(pointsDelta) })}
          onPress={() => openItem('change_request', id)}
        />
      ))}
      {finished.length > 0 && (
        <FewAtATime items={finished} atFirst={5}>
          {({ id, title, points }) => (
            <ListRow
              bare
              icon="checkmark-circle"
              tone="success"
              title={title}
              subtitle={t('burndown.day.finished', { points: formatPoints(points) })}
              onPress={() => openItem('task', id)}
            />
          )}
        </FewAtATime>
      )}
      {revised.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      <ShowMore read={revisions} />
      {approved.length + finished.length + revised.length === 0 && (
        <Text color="muted">{t('burndown.day.nothing')}</Text>
      )}
    </Column>
  );
}

export function DayDetail({ view, day, onStep, onClose }: DayDetailProps): ReactElement {
  const { days } = view.burndown;
  const isFuture = day.remaining === null;
  return (
    <Column gap="sm">
      <Divider />
      <Row gap="none">
        <Column fill>
          <Text variant="row" level={3}>
            {formatDay(day.date, 'medium')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t('burndown.day.previous')}
          disabled={day === days[0]}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('burndown.day.next')}
          disabled={day === days.at(-1)}
          onPress={() => onStep(1)}
        />
        <IconButton icon="close" color="muted" label={t('burndown.day.close')} onPress={onClose} />
      </Row>
      <Text>
        {t(isFuture ? 'burndown.day.futureFigures' : 'burndown.day.figures', {
          ...day,
          ideal: formatTenths(day.ideal),
        })}
      </Text>
      {isFuture ? (
        <Text color="muted">{t('burndown.day.future')}</Text>
      ) : (
        <DayMoves key={day.date} view={view} date={day.date} />
      )}
    </Column>
  );
}
