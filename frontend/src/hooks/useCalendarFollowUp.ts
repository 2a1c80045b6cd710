import { DAY_MS, shiftInstant } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import type { SprintEvent } from '@cockpit/core/schemas/events';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { formatInstant } from '@/lib/format';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import type { Workspace } from '@/lib/workspace';
import { calendar } from '@/services/calendar';
import type { CalendarMemory, FollowedEvent } from '@/services/calendar/types';
import { useAccount } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { showSnack } from '@/store/snackbar';
import { calendarMemory, reportCalendarFailure } from './useCalendar';
import { useAgenda } from './useEvents';
import { useIsOffline } from './useIsOffline';
import { useUnsentChanges } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

// Long enough for an event that was missed to be given a new date.
const FOLLOWED_FOR_MS = 60 * DAY_MS;

/** What the server says of the added events. When it can't be asked, it says nothing, and nothing changes. */
async function lookUp({ api }: Workspace, eventIds: string[]): Promise<SprintEvent[]> {
  const reported: SprintEvent[] = [];
  for (let start = 0; start < eventIds.length && onlineManager.isOnline(); start += limits.pageSize.max) {
    const ids = eventIds.slice(start, start + limits.pageSize.max);
    const answer = await api.request('POST /events/lookup', { ids }).catch(() => null);
    reported.push(...(answer?.items ?? []));
  }
  return reported;
}

function forgetOldLinks(memory: CalendarMemory): void {
  const longAgo = shiftInstant(currentInstant(), -FOLLOWED_FOR_MS);
  for (const [eventId, { endsAt }] of Object.entries(memory.links())) {
    if (endsAt < longAgo) memory.setLink(eventId, null);
  }
}

function announce([first, ...others]: FollowedEvent[]): void {
  if (!first) return;
  const { title, startsAt } = first.event;
  const message =
    others.length > 0
      ? t(`calendar.followed.${calendar.kind}.several`, { count: others.length + 1 })
      : t(`calendar.followed.${calendar.kind}.${first.change}`, { title, time: formatInstant(startsAt) });
  showSnack({ message, action: { label: t('events.agenda'), onPress: () => router.navigate(links.agenda) } });
}

async function catchUp(workspace: Workspace, agenda: SprintEvent[], unsentIds: string[]): Promise<void> {
  const memory = calendarMemory(workspace);
  await calendar.recognise(agenda, memory);
  // The server has yet to hear of an unsent edit, and its word would undo that edit in the calendar.
  const settledIds = Object.keys(memory.links()).filter((id) => !unsentIds.includes(id));
  const reported = await lookUp(workspace, settledIds);
  // The answer may arrive after this user has signed out.
  if (useAccount.getState().workspace !== workspace) return;
  announce(await calendar.follow(reported, memory));
  forgetOldLinks(memory);
}

/** Keeps added events in step with the team's: on launch, on return, on reconnect and whenever the agenda changes. */
export function useCalendarFollowUp(): void {
  const workspace = useWorkspace();
  const agenda = useAgenda().data?.items ?? [];
  const unsentIds = useUnsentChanges(['events']).map(({ row }) => row.id);
  const isOffline = useIsOffline();
  const current = useRef({ agenda, unsentIds });
  useEffect(() => {
    current.current = { agenda, unsentIds };
  });

  // The list is made anew each minute, so its contents decide whether it has changed.
  const contents = [...agenda.map(({ id, revision }) => `${id} ${revision}`), ...unsentIds].join();
  useEffect(() => {
    const run = (): void =>
      void catchUp(workspace, current.current.agenda, current.current.unsentIds).catch(reportCalendarFailure);
    run();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => foreground.remove();
  }, [workspace, contents, isOffline]);
}
