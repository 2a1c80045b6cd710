import type { AgendaEvent, SprintEvent } from '@cockpit/core/schemas/events';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useCalendarChoices } from '@/hooks/useCalendar';
import { useAgenda } from '@/hooks/useEvents';
import { useMe } from '@/hooks/useMe';
import { useProjects } from '@/hooks/useProjects';
import { links } from '@/lib/links';
import { AddToCalendar } from './AddToCalendar';
import { EventCard } from './EventCard';
import { EventSheet } from './EventSheet';

function CalendarSelect(): ReactElement | null {
  const { t } = useTranslation();
  const { choices, choose } = useCalendarChoices();
  if (choices.length < 2) return null;
  return (
    <Select
      label={t('calendar.choice')}
      hint={t('calendar.choiceHint')}
      options={choices.map(({ id, title, account }) => ({
        value: id,
        label: t('calendar.choiceLabel', { title, account }),
      }))}
      value={choices[0]?.id}
      onChange={choose}
    />
  );
}

/** One button for each sprint that has more than one event to come. */
function AddAllButtons({ events }: { events: AgendaEvent[] }): ReactElement[] {
  const { t } = useTranslation();
  const projects = useProjects().data?.items ?? [];
  const firsts = events.filter(
    (event, index) => events.findIndex(({ sprintId }) => sprintId === event.sprintId) === index,
  );
  return firsts.flatMap(({ sprintId, sprintName, projectId }) => {
    const own = events.filter((event) => event.sprintId === sprintId);
    const projectName = firsts.length > 1 && projects.find(({ id }) => id === projectId)?.name;
    const sprint = [projectName, sprintName].filter(Boolean).join(' · ');
    return own.length > 1
      ? [
          <AddToCalendar
            key={sprintId}
            events={own}
            title={t('calendar.addAllOf', { sprint })}
            look="primary"
          />,
        ]
      : [];
  });
}

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const agenda = useAgenda();
  const sprints = useProjects().data?.items.flatMap(({ activeSprint }) => activeSprint ?? []) ?? [];
  const [sheet, setSheet] = useState<{ event: SprintEvent | null } | null>(null);
  const canSchedule = isLead && sprints.length > 0;
  const schedule = (): void => setSheet({ event: null });

  return (
    <Screen
      fixed
      title={t('events.agenda')}
      subtitle={t('events.title')}
      parent={links.today}
      actions={[canSchedule && { icon: 'add', label: t('events.scheduleOne'), onPress: schedule }]}
    >
      <PagedList
        read={agenda}
        header={
          <>
            <CalendarSelect />
            <AddAllButtons events={agenda.data?.items ?? []} />
          </>
        }
        renderRow={(event) => (
          <EventCard event={event} onEdit={isLead ? () => setSheet({ event }) : undefined} />
        )}
        empty={
          <EmptyState
            icon="calendar"
            title={t('events.empty.title')}
            text={t(
              canSchedule ? 'events.empty.lead' : isLead ? 'events.empty.noSprint' : 'events.empty.member',
            )}
            action={
              canSchedule
                ? { title: t('events.schedule'), onPress: schedule }
                : isLead && {
                    title: t('common.problems.goToToday'),
                    onPress: () => router.dismissTo(links.today),
                  }
            }
          />
        }
      />
      {sheet && <EventSheet event={sheet.event} sprints={sprints} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
