import { t } from '@/lib/i18n';
import { entriesAround, readEntry, type Entry } from './expoCalendar';
import type { CalendarMemory, EventFacts } from './types';

type KnownEvent = EventFacts & { id: string };

/** The notes with a line that says which event this is. That line outlives a reinstall and a change of ids. */
export function markedNotes(notes: string | null | undefined, eventId: string): string {
  return notes?.includes(eventId)
    ? notes
    : [notes, t('calendar.marker', { eventId })].filter(Boolean).join('\n\n');
}

export function entryFacts({ title, startDate, endDate }: Entry): EventFacts {
  return { title, startsAt: new Date(startDate).toISOString(), endsAt: new Date(endDate).toISOString() };
}

/**
 * Each event's entry, by event id. A stored id is trusted only when its entry is marked as this event, or is
 * still titled and timed as it was added, since ids can be given out again. The rest are searched for.
 */
export async function findEntries(
  events: readonly KnownEvent[],
  memory: CalendarMemory,
): Promise<Map<string, Entry>> {
  const found = new Map<string, Entry>();
  const links = memory.links();
  for (const { id } of events) {
    const link = links[id];
    const entry = link?.calendarEventId ? await readEntry(link.calendarEventId) : null;
    if (!link || !entry) continue;
    const isAsAdded = entry.title === link.title && entryFacts(entry).startsAt === link.startsAt;
    if (entry.notes?.includes(id) || isAsAdded) found.set(id, entry);
  }

  const missing = events.filter(({ id }) => !found.has(id));
  if (missing.length === 0) return found;
  const nearby = await entriesAround(missing.flatMap((event) => [event, links[event.id] ?? event]));
  for (const { id } of missing) {
    const entry = nearby.find(({ notes }) => notes?.includes(id));
    if (entry) found.set(id, entry);
  }
  return found;
}
