import type { AgendaEvent, SprintEvent } from '@cockpit/core/schemas/events';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useCalendarChoices } from '@/hooks/useCalendar';
import { useAgenda } from '@/hooks/useEvents';
import { useMe } from '@/hooks/useMe';
import { useProject, useProjects } from '@/hooks/useProjects';
import { links } from '@/lib/links';
import { AddToCalendar } from './AddToCalendar';
import { EventCard } from './EventCard';
import { EventSheet } from './EventSheet';

function CalendarSelect({ choices, choose }: ReturnType<typeof useCalendarChoices>): ReactElement {
  const { t } = useTranslation();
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

/** The events of each sprint that has more than one to come. */
function sprintsWithSeveral(events: AgendaEvent[]): AgendaEvent[][] {
  return [...new Set(events.map(({ sprintId }) => sprintId))]
    .map((id) => events.filter(({ sprintId }) => sprintId === id))
    .filter((own) => own.length > 1);
}

function AddAllButton({
  events,
  namesProject,
}: {
  events: AgendaEvent[];
  namesProject: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const project = useProject(events[0]?.projectId);
  const sprint = [namesProject && project?.name, events[0]?.sprintName].filter(Boolean).join(' · ');
  return <AddToCalendar events={events} title={t('calendar.addAllOf', { sprint })} look="primary" />;
}

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const agenda = useAgenda();
  const calendars = useCalendarChoices();
  const sprints = useProjects().data?.items.flatMap(({ activeSprint }) => activeSprint ?? []) ?? [];
  const [sheet, setSheet] = useState<{ event: SprintEvent | null } | null>(null);
  const canSchedule = isLead && sprints.length > 0;
  const schedule = (): void => setSheet({ event: null });
  const events = agenda.data?.items ?? [];
  const spansProjects = events.some(({ projectId }) => projectId !== events[0]?.projectId);
  const controls = [
    ...(calendars.choices.length > 1 ? [<CalendarSelect key="calendar" {...calendars} />] : []),
    ...sprintsWithSeveral(events).map((own) => (
      <AddAllButton key={own[0]?.sprintId} events={own} namesProject={spansProjects} />
    )),
  ];

  return (
    <Screen
      fixed
      wide
      title={t('events.agenda')}
      subtitle={t('events.title')}
      parent={links.today}
      actions={[canSchedule && { icon: 'add', label: t('events.scheduleOne'), onPress: schedule }]}
    >
      <PagedList
        read={agenda}
        perRow={1}
        header={controls.length > 0 && controls}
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
                : isLead && { title: t('sprints.start'), onPress: () => router.push(links.newSprint()) }
            }
          />
        }
      />
      {sheet && <EventSheet event={sheet.event} sprints={sprints} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
