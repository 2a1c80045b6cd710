import type { DescribedEvent } from '@cockpit/core/features/events/calendarFile';
import type { SprintEvent } from '@cockpit/core/schemas/events';
import { takingTurns } from '@cockpit/core/takingTurns';
import { entryFacts, findEntries, markedNotes } from './entries';
import {
  askForAccess,
  createEntry,
  createOwnCalendar,
  deleteEntry,
  hasAccess,
  reminder,
  updateEntry,
  writableCalendars,
  type Entry,
} from './expoCalendar';
import { factsOf, sameFacts } from './links';
import type { AddResult, CalendarChoice, CalendarMemory, CalendarService, FollowedEvent } from './types';

const takeTurn = takingTurns();

/** Calendar work runs one piece at a time, so a second tap finds the entry that the first one made. */
function inTurn<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return (...args) => takeTurn(() => work(...args));
}

/** The title and times are the team's. Alarms, notes and the place stay as the user has them. */
async function rewrite(entry: Entry, event: SprintEvent, memory: CalendarMemory): Promise<void> {
  const facts = factsOf(event);
  const notes = markedNotes(entry.notes, event.id);
  memory.setLink(event.id, {
    ...facts,
    calendarEventId: await updateEntry(entry.id, { ...entry, ...facts, notes }),
  });
}

async function choices(memory: CalendarMemory): Promise<CalendarChoice[]> {
  if (!(await hasAccess())) return [];
  const isChosen = ({ id }: CalendarChoice): number => Number(id === memory.calendarId());
  return (await writableCalendars()).sort((a, b) => isChosen(b) - isChosen(a));
}

async function add(events: readonly DescribedEvent[], memory: CalendarMemory): Promise<AddResult> {
  if (!(await askForAccess())) return { outcome: 'refused' };
  const calendar = (await choices(memory))[0] ?? (await createOwnCalendar());
  if (!calendar) return { outcome: 'noCalendar' };

  const entries = await findEntries(events, memory);
  for (const event of events) {
    const entry = entries.get(event.id);
    if (entry) {
      await rewrite(entry, event, memory);
      continue;
    }
    const calendarEventId = await createEntry(calendar.id, {
      ...factsOf(event),
      notes: markedNotes(event.description, event.id),
      alarms: [reminder],
    });
    memory.setLink(event.id, { ...factsOf(event), calendarEventId });
  }
  return { outcome: entries.size === events.length ? 'updated' : 'added', calendar: calendar.title };
}

async function follow(reported: readonly SprintEvent[], memory: CalendarMemory): Promise<FollowedEvent[]> {
  const differing = reported.filter((event) => {
    const link = memory.links()[event.id];
    return link && (event.cancelledAt || !sameFacts(link, event));
  });
  if (differing.length === 0 || !(await hasAccess())) return [];

  const entries = await findEntries(differing, memory);
  const followed: FollowedEvent[] = [];
  for (const event of differing) {
    const entry = entries.get(event.id);
    if (entry) {
      await (event.cancelledAt ? deleteEntry(entry.id) : rewrite(entry, event, memory));
      followed.push({ event, change: event.cancelledAt ? 'cancelled' : 'changed' });
    }
    // An entry that the user deleted is forgotten, and comes back only on their tap.
    if (!entry || event.cancelledAt) memory.setLink(event.id, null);
  }
  return followed;
}

async function recognise(events: readonly SprintEvent[], memory: CalendarMemory): Promise<void> {
  if (!(await hasAccess())) return;
  const entries = await findEntries(events, memory);
  for (const { id } of events) {
    const entry = entries.get(id);
    memory.setLink(
      id,
      entry ? { ...(memory.links()[id] ?? entryFacts(entry)), calendarEventId: entry.id } : null,
    );
  }
}

async function choose(calendarId: string, memory: CalendarMemory): Promise<void> {
  memory.setCalendarId(calendarId);
  const linked = Object.entries(memory.links()).map(([id, link]) => ({ id, ...link }));
  const entries = await findEntries(linked, memory);
  for (const { id, ...link } of linked) {
    const entry = entries.get(id);
    if (!entry || entry.calendarId === calendarId) continue;
    // Android can't move an entry between calendars, so it is copied and then deleted.
    const calendarEventId = await createEntry(calendarId, { ...entry, ...entryFacts(entry) });
    memory.setLink(id, { ...link, calendarEventId });
    await deleteEntry(entry.id);
  }
}

export const calendar: CalendarService = {
  kind: 'device',
  add: inTurn(add),
  follow: inTurn(follow),
  recognise: inTurn(recognise),
  choices: inTurn(choices),
  choose: inTurn(choose),
};
