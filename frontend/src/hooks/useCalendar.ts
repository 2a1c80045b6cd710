import type { SprintEvent } from '@cockpit/core/schemas/events';
import { useEffect, useState } from 'react';
import { t } from '@/lib/i18n';
import type { Workspace } from '@/lib/workspace';
import { calendar } from '@/services/calendar';
import type { CalendarChoice, CalendarLink, CalendarMemory } from '@/services/calendar/types';
import { showSnack } from '@/store/snackbar';
import { setPreference, usePreference } from './usePreference';
import { useProjects } from './useProjects';
import { useWorkspace } from './useWorkspace';

const LINKS = 'calendarLinks';
const CHOSEN = 'calendarId';

type Links = Record<string, CalendarLink>;
const NO_LINKS: Links = {};

/** Kept with the preferences, which belong to one user on this device. */
export function calendarMemory(workspace: Workspace): CalendarMemory {
  const links = (): Links => (workspace.preferences.getState()[LINKS] as Links | undefined) ?? NO_LINKS;
  return {
    links,
    setLink(eventId, link) {
      const { [eventId]: before = null, ...others } = links();
      if (JSON.stringify(before) === JSON.stringify(link)) return;
      setPreference(workspace, LINKS, link ? { ...others, [eventId]: link } : others);
    },
    calendarId: () => (workspace.preferences.getState()[CHOSEN] as string | undefined) ?? null,
    setCalendarId: (calendarId) => setPreference(workspace, CHOSEN, calendarId),
  };
}

export function useCalendarLinks(): Links {
  return usePreference(LINKS, NO_LINKS)[0];
}

export function reportCalendarFailure(): void {
  showSnack({ message: t('calendar.failed'), isProblem: true });
}

export interface CalendarAdding {
  add(events: readonly SprintEvent[]): Promise<void>;
  isBusy: boolean;
  problem: 'refused' | 'noCalendar' | 'failed' | null;
}

export function useCalendarAdding(): CalendarAdding {
  const workspace = useWorkspace();
  const projects = useProjects().data?.items;
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<CalendarAdding['problem']>(null);

  async function add(events: readonly SprintEvent[]): Promise<void> {
    const described = events.map((event) => {
      const project = projects?.find(({ id }) => id === event.projectId)?.name ?? t('common.appName');
      return { ...event, description: t(`calendar.description.${event.kind}`, { project }) };
    });
    setBusy(true);
    setProblem(null);
    try {
      const { outcome, ...details } = await calendar.add(described, calendarMemory(workspace));
      if (outcome === 'refused' || outcome === 'noCalendar') setProblem(outcome);
      else showSnack({ message: t(`calendar.${outcome}`, { calendar: '', ...details }) });
    } catch {
      setProblem('failed');
    }
    setBusy(false);
  }
  return { add, isBusy, problem };
}

/** The calendars to choose from, with the one in use first. There are none until access is granted. */
export function useCalendarChoices(): { choices: CalendarChoice[]; choose(calendarId: string): void } {
  const workspace = useWorkspace();
  const links = useCalendarLinks();
  const [chosenId] = usePreference<string | null>(CHOSEN, null);
  const [choices, setChoices] = useState<CalendarChoice[]>([]);
  useEffect(() => {
    calendar.choices(calendarMemory(workspace)).then(setChoices, reportCalendarFailure);
  }, [workspace, chosenId, links]);
  return {
    choices,
    choose: (calendarId) =>
      void calendar.choose(calendarId, calendarMemory(workspace)).catch(reportCalendarFailure),
  };
}
