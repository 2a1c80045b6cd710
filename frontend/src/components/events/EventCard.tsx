import type { SprintEvent } from '@cockpit/core/schemas/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Card, Column, Gradient, IconButton, Row, Text } from '@/components/ui';
import { useCalendarLinks } from '@/hooks/useCalendar';
import { useProject } from '@/hooks/useProjects';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatInstant } from '@/lib/format';
import { calendar } from '@/services/calendar';
import { useClock } from '@/store/clock';
import { radius, space } from '@/theme';
import { AddToCalendar } from './AddToCalendar';
import { eventTimes, phaseBadge } from './eventText';

interface EventCardProps {
  event: SprintEvent;
  /** Gives its calendar button the full colour, for the one event that a screen puts forward. */
  isFeatured?: boolean;
  onEdit?(event: SprintEvent): void;
}

export function EventCard({ event, isFeatured, onEdit }: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useClock((clock) => clock.now);
  const project = useProject(event.projectId);
  const link = useCalendarLinks()[event.id];
  const isUnsent = useIsUnsent(event.id);
  const isCurrent = link && !link.outdated;
  const isAhead = event.endsAt > now;
  const date = formatInstant(event.startsAt, 'short');

  return (
    <Card tone={event.kind === 'demo' ? 'warm' : 'violet'} role="group" aria-label={event.title}>
      <Row gap="md" top>
        <Gradient name={event.kind === 'demo' ? 'emphasis' : 'button'} style={styles.date}>
          <Text variant="figure">{date.replace(/\D/g, '')}</Text>
          <Text variant="tag">{date.replace(/[\d\s-]/g, '')}</Text>
        </Gradient>
        <Column gap="none" fill>
          <Text variant="title" numberOfLines={3}>
            {event.title}
          </Text>
          <Text>{eventTimes(event)}</Text>
          <Text variant="meta" numberOfLines={1}>
            {[t(`events.kind.${event.kind}`), project?.name].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <Badge {...phaseBadge(event, now)} />
        {isCurrent && <Badge tone="success" icon="checkmark" text={t(`calendar.status.${calendar.kind}`)} />}
        {link?.outdated && <Badge tone="warning" icon="warning" text={t('calendar.status.outdated')} />}
        {isUnsent && <UnsentBadge />}
      </Row>
      {(isAhead || onEdit) && (
        <Row top>
          <Column fill>
            {isAhead && (
              <AddToCalendar
                key={event.id}
                events={[event]}
                title={link ? t(`calendar.again.${calendar.kind}`) : t('calendar.add')}
                look={isFeatured && !isCurrent ? 'primary' : 'ghost'}
              />
            )}
          </Column>
          {onEdit && (
            <IconButton
              icon="create"
              look="ghost"
              label={t('events.editOne', { title: event.title })}
              onPress={() => onEdit(event)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 56, padding: space.sm, borderRadius: radius.control, alignItems: 'center' },
});
