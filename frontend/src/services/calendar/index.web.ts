import { t } from '@/lib/i18n';
import { currentInstant } from '@/store/clock';
import { shareFile } from '../sharing';
import { factsOf, sameFacts } from './links';
import type { CalendarService, FollowedEvent } from './types';

/** A browser can't reach a calendar, so it hands out files, and says when one has gone out of date. */
export const calendar: CalendarService = {
  kind: 'file',

  async add(events, memory) {
    const { writeCalendarFile } = await import('@cockpit/core/features/events/calendarFile');
    await shareFile({
      name: `${(events.length === 1 && events[0]?.title) || t('calendar.fileName')}.ics`,
      mimeType: 'text/calendar',
      content: writeCalendarFile(events, currentInstant()),
    });
    for (const event of events) memory.setLink(event.id, { ...factsOf(event), calendarEventId: null });
    return { outcome: 'downloaded' };
  },

  async follow(reported, memory) {
    return reported.flatMap((event): FollowedEvent[] => {
      const link = memory.links()[event.id];
      if (!link || (!event.cancelledAt && sameFacts(link, event))) return [];
      memory.setLink(event.id, event.cancelledAt ? null : { ...link, ...factsOf(event), outdated: true });
      return [{ event, change: event.cancelledAt ? 'cancelled' : 'changed' }];
    });
  },

  recognise: async () => undefined,
  choices: async () => [],
  choose: async () => undefined,
};
