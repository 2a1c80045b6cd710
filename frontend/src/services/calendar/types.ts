import type { DescribedEvent } from '@cockpit/core/features/events/calendarFile';
import type { SprintEvent } from '@cockpit/core/schemas/events';

export type EventFacts = Pick<SprintEvent, 'title' | 'startsAt' | 'endsAt'>;

/** What this device knows of an event that it added: the entry's id, and the event as it was then. */
export interface CalendarLink extends EventFacts {
  /** Null for a downloaded file, whose entry the app can't reach. */
  calendarEventId: string | null;
  /** The event changed after its file was downloaded. */
  outdated?: boolean;
}

/** One user's links on this device, by event id, and the calendar that they chose. */
export interface CalendarMemory {
  links(): Readonly<Record<string, CalendarLink>>;
  setLink(eventId: string, link: CalendarLink | null): void;
  calendarId(): string | null;
  setCalendarId(calendarId: string): void;
}

export interface CalendarChoice {
  id: string;
  title: string;
  account: string;
}

export type AddResult =
  { outcome: 'added' | 'updated'; calendar: string } | { outcome: 'downloaded' | 'refused' | 'noCalendar' };

export interface FollowedEvent {
  event: SprintEvent;
  change: 'changed' | 'cancelled';
}

export interface CalendarService {
  /** Whether it writes to the device's calendar or hands out files. */
  kind: 'device' | 'file';
  /** Asks for permission, so call it only from a tap. An event that is already there is updated. */
  add(events: readonly DescribedEvent[], memory: CalendarMemory): Promise<AddResult>;
  /** Brings added events into line with what the server reports, and answers the ones that differed. */
  follow(reported: readonly SprintEvent[], memory: CalendarMemory): Promise<FollowedEvent[]>;
  /** Learns which of these are in the calendar now. It writes nothing there, and never asks for permission. */
  recognise(events: readonly SprintEvent[], memory: CalendarMemory): Promise<void>;
  /** The calendars that can take an event, with the one in use first. None without permission. */
  choices(memory: CalendarMemory): Promise<CalendarChoice[]>;
  /** Uses this calendar from now on, and moves the added events into it. */
  choose(calendarId: string, memory: CalendarMemory): Promise<void>;
}
