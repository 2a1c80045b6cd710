import { DAY_MS } from '@cockpit/core/rules/dates';
import { REMINDER_MINUTES } from '@cockpit/core/rules/events';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';
import { deviceTimeZone } from '@/lib/locale';
import { colors } from '@/theme';
import type { CalendarChoice, EventFacts } from './types';

// The one module that calls expo-calendar. From SDK 56 these functions are in `expo-calendar/legacy`.

export type Entry = Calendar.Event;
export type EntryDetails = EventFacts &
  Partial<Pick<Entry, 'notes' | 'alarms' | 'location' | 'availability'>>;

const NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
// Wide, because an event may have moved since it was added, and Android finds only what lies wholly inside.
const SEARCH_MARGIN_MS = 90 * DAY_MS;

export const reminder: Calendar.Alarm = {
  relativeOffset: -REMINDER_MINUTES,
  method: Calendar.AlarmMethod.ALERT,
};

export async function askForAccess(): Promise<boolean> {
  return (await Calendar.requestCalendarPermissionsAsync()).granted;
}

export async function hasAccess(): Promise<boolean> {
  return (await Calendar.getCalendarPermissionsAsync()).granted;
}

/** The best one comes first. A hidden calendar is left out: Android can neither show nor search it. */
export async function writableCalendars(): Promise<CalendarChoice[]> {
  // Without the entity type, iOS would demand access to Reminders too.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  // This throws on Android, and on an iPhone that has no default.
  const usual = await Calendar.getDefaultCalendarAsync().catch(() => null);
  const merit = (calendar: Calendar.Calendar): number =>
    2 * Number(calendar.isSynced !== false) +
    Number(calendar.isPrimary === true || calendar.id === usual?.id);
  return calendars
    .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
    .sort((a, b) => merit(b) - merit(a))
    .map(({ id, title, source }) => ({ id, title, account: source.name }));
}

async function ownCalendarAccount(name: string): Promise<Partial<Calendar.Calendar>> {
  if (Platform.OS === 'ios') {
    const sources = await Calendar.getSourcesAsync();
    const sourceId = sources.find(({ type }) => type === Calendar.SourceType.LOCAL)?.id;
    return { entityType: Calendar.EntityTypes.EVENT, sourceId };
  }
  return {
    name,
    ownerAccount: name,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { name, isLocalAccount: true, type: 'LOCAL' },
    isVisible: true,
    isSynced: true,
  };
}

/** For a phone with nothing writable. Null when the system refuses this too. */
export async function createOwnCalendar(): Promise<CalendarChoice | null> {
  const title = t('common.appName');
  const details = { title, color: colors.violetStrong, ...(await ownCalendarAccount(title)) };
  const id = await Calendar.createCalendarAsync(details).catch(() => null);
  return id === null ? null : { id, title, account: title };
}

/** Null only when the entry is gone. Any other failure is thrown, since adding afresh could then double it. */
export async function readEntry(id: string): Promise<Entry | null> {
  try {
    return await Calendar.getEventAsync(id);
  } catch (error) {
    if (NOT_FOUND_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

export async function entriesAround(events: readonly EventFacts[]): Promise<Entry[]> {
  const calendarIds = (await writableCalendars()).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const times = events.map(({ startsAt }) => Date.parse(startsAt));
  return Calendar.getEventsAsync(
    calendarIds,
    new Date(Math.min(...times) - SEARCH_MARGIN_MS),
    new Date(Math.max(...times) + SEARCH_MARGIN_MS),
  );
}

/** iOS reads a place alarm's position as `coord` but saves it from `coords`. */
function savableAlarm(alarm: Calendar.Alarm): Calendar.Alarm {
  if (!alarm.structuredLocation) return alarm;
  const { coord, ...place }: Calendar.AlarmLocation & { coord?: Calendar.AlarmLocation['coords'] } =
    alarm.structuredLocation;
  return { ...alarm, structuredLocation: { coords: coord, ...place } };
}

/** Every field is sent, because an update loses the ones that it leaves out. */
function nativeDetails({
  title,
  startsAt,
  endsAt,
  notes,
  alarms = [],
  location,
  availability,
}: EntryDetails): Partial<Entry> {
  return {
    title,
    notes,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    allDay: false,
    alarms: alarms.map(savableAlarm),
    location: location ?? '',
    availability: availability ?? Calendar.Availability.BUSY,
    // iOS rejects a zone name that it doesn't know, and Android may never show an entry that has none.
    ...(Platform.OS === 'android' && { timeZone: deviceTimeZone() }),
  };
}

export function createEntry(calendarId: string, details: EntryDetails): Promise<string> {
  return Calendar.createEventAsync(calendarId, nativeDetails(details));
}

export function updateEntry(id: string, details: EntryDetails): Promise<string> {
  return Calendar.updateEventAsync(id, nativeDetails(details));
}

/** Android throws for an entry that is already gone, which is as good as done. */
export async function deleteEntry(id: string): Promise<void> {
  try {
    await Calendar.deleteEventAsync(id);
  } catch (error) {
    if (await readEntry(id)) throw error;
  }
}
