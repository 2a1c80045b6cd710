import type { SprintEvent } from '@cockpit/core/schemas/events';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Section, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useClock } from '@/store/clock';
import { AddToCalendar } from './AddToCalendar';
import { EventCard } from './EventCard';
import { EventSheet } from './EventSheet';

export function SprintEventsSection({ view: { sprint, events } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const now = useClock((clock) => clock.now);
  const [sheet, setSheet] = useState<{ event: SprintEvent | null } | null>(null);
  const coming = events.filter(({ endsAt }) => endsAt > now);

  return (
    <Section
      title={t('events.title')}
      icon="calendar"
      action={
        isLead && (
          <IconButton
            look="ghost"
            icon="add"
            label={t('events.scheduleOne')}
            onPress={() => setSheet({ event: null })}
          />
        )
      }
    >
      {events.length === 0 && (
        <Text color="muted">{t(isLead ? 'events.empty.lead' : 'events.empty.member')}</Text>
      )}
      {events.map((event) => (
        <EventCard key={event.id} event={event} onEdit={isLead ? () => setSheet({ event }) : undefined} />
      ))}
      {coming.length > 1 && <AddToCalendar events={coming} title={t('calendar.addAll')} look="primary" />}
      {sheet && <EventSheet event={sheet.event} sprints={[sprint]} onClose={() => setSheet(null)} />}
    </Section>
  );
}
