import ical, { ICalAlarmType, ICalCalendarMethod } from 'ical-generator';
import type { Instant } from '../../rules/dates';
import { REMINDER_MINUTES } from '../../rules/events';
import type { SprintEvent } from '../../schemas/events';

export type DescribedEvent = SprintEvent & { description: string };

/** iCalendar text can escape a line break, but no other control character. */
function printable(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');
}

/** An iCalendar file. An event keeps its UID and raises its SEQUENCE, which tells a calendar to replace its copy. */
export function writeCalendarFile(events: readonly DescribedEvent[], now: Instant): string {
  const calendar = ical({
    prodId: { company: 'Sprint Cockpit', product: 'Agenda' },
    method: ICalCalendarMethod.PUBLISH,
    events: events.map((event) => ({
      id: event.id,
      sequence: event.revision,
      stamp: new Date(now),
      start: new Date(event.startsAt),
      end: new Date(event.endsAt),
      summary: printable(event.title),
      description: printable(event.description),
      alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_MINUTES * 60 }],
    })),
  });
  return `${calendar.toString()}\r\n`;
}
