import type { Alarm, Calendar } from 'expo-calendar';

export interface FakeEntry {
  id: string;
  calendarId: string;
  title: string;
  startDate: string;
  endDate: string;
  notes?: string;
  location?: string;
  alarms: Alarm[];
  timeZone?: string;
}

type FakeCalendar = Partial<Calendar> & { id: string };
type Details = Partial<FakeEntry>;

const refusal = (code: string) => Object.assign(new Error(code), { code });
const NATIVE_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function calendar(id: string, fields: Partial<Calendar> = {}): FakeCalendar {
  return { id, title: id, allowsModifications: true, source: { name: 'Account', type: 'caldav' }, ...fields };
}

/** What a test can see of the phone and do to it, as its user would. */
export class FakePhone {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers when asked. */
  allows = true;
  prompts = 0;
  allowsNewCalendars = true;
  calendars: FakeCalendar[];
  entries: FakeEntry[] = [];
  private lastId = 0;

  constructor(readonly os: string) {
    const android = (fields: Partial<Calendar>) =>
      os === 'android' ? { isVisible: true, isSynced: true, ...fields } : {};
    this.calendars = [
      calendar('Holidays', { allowsModifications: false }),
      ...(os === 'android' ? [calendar('Hidden', android({ isVisible: false, isPrimary: true }))] : []),
      calendar('Family', android({})),
      calendar('Work', android({ isPrimary: true })),
    ];
  }

  nextId() {
    return String(++this.lastId);
  }

  /** As a full sync does on iOS. */
  changeEveryId() {
    for (const entry of this.entries) entry.id = this.nextId();
  }
}

/** The calls that the two native modules share. */
function sharedCalls(phone: FakePhone, notFound: string) {
  const permission = () => ({ status: phone.permission, granted: phone.permission === 'granted' });
  const checkAccess = () => {
    if (phone.permission !== 'granted') throw refusal('E_MISSING_PERMISSIONS');
  };
  const find = (id?: string) => (checkAccess(), phone.entries.find((entry) => entry.id === id));
  return {
    checkAccess,
    find,
    checkDates(details: Details) {
      for (const date of [details.startDate, details.endDate]) {
        if (!NATIVE_DATE.test(date ?? '')) throw refusal('E_BAD_DATE');
      }
    },
    insert(details: Details) {
      checkAccess();
      if (!phone.calendars.find(({ id }) => id === details.calendarId)?.allowsModifications) {
        throw refusal('E_CALENDAR_NOT_WRITABLE');
      }
      const entry = { alarms: [], ...details, id: phone.nextId() } as FakeEntry;
      phone.entries.push(entry);
      return entry.id;
    },
    addCalendar(details: Partial<Calendar>) {
      if (!phone.allowsNewCalendars) throw refusal('E_CALENDAR_NOT_SAVED');
      const id = phone.nextId();
      phone.calendars.push(calendar(id, { ...details, id }));
      return id;
    },
    remove: (id: string) => void (phone.entries = phone.entries.filter((entry) => entry.id !== id)),
    getCalendarPermissionsAsync: async () => permission(),
    async requestCalendarPermissionsAsync() {
      // iOS asks once. Android may ask again.
      if (phone.permission === 'undetermined' || (phone.permission === 'denied' && phone.os === 'android')) {
        phone.prompts += 1;
        phone.permission = phone.allows ? 'granted' : 'denied';
      }
      return permission();
    },
    async getEventByIdAsync(id: string) {
      const entry = find(id);
      if (!entry) throw refusal(notFound);
      return { ...entry };
    },
  };
}

/** Reminders access is always refused here. */
function iosModule(phone: FakePhone) {
  const shared = sharedCalls(phone, 'ERR_EVENT_NOT_FOUND');
  // A place is saved from `coords` and read back as `coord`. Without a position it is dropped.
  const stored = (alarms: Alarm[] = []) =>
    alarms.map(({ structuredLocation, relativeOffset, absoluteDate }) => ({
      relativeOffset,
      absoluteDate,
      structuredLocation: structuredLocation?.coords && {
        title: structuredLocation.title,
        coord: structuredLocation.coords,
      },
    }));
  return {
    ...shared,
    async getCalendarsAsync(entityType: string | null) {
      shared.checkAccess();
      if (entityType !== 'event') throw refusal('ERR_MISSING_REMINDERS_PERMISSION');
      return phone.calendars;
    },
    async getDefaultCalendarAsync() {
      const usual = phone.calendars.find(({ id }) => id === 'Work');
      if (!usual) throw refusal('ERR_DEFAULT_CALENDAR_NOT_FOUND');
      return usual;
    },
    getSourcesAsync: async () => [{ id: 'phone', type: 'local', name: 'On My iPhone' }],
    async saveCalendarAsync(details: Partial<Calendar>) {
      if (details.entityType !== 'event' || details.sourceId !== 'phone')
        throw refusal('ERR_CALENDAR_SOURCE');
      return shared.addCalendar(details);
    },
    getEventsAsync: async (from: string, to: string, calendarIds: string[]) =>
      phone.entries.filter(
        (entry) => calendarIds.includes(entry.calendarId) && entry.endDate > from && entry.startDate < to,
      ),
    async saveEventAsync(details: Details) {
      shared.checkDates(details);
      if (details.timeZone) throw refusal('ERR_INVALID_TIME_ZONE');
      const whole = { title: '', notes: '', location: '', ...details, alarms: stored(details.alarms) };
      if (!details.id) return shared.insert(whole);
      const entry = shared.find(details.id);
      if (!entry) throw refusal('ERR_EVENT_NOT_FOUND');
      return Object.assign(entry, whole).id;
    },
    deleteEventAsync: async ({ id }: FakeEntry) => (shared.checkAccess(), shared.remove(id)),
  };
}

function androidModule(phone: FakePhone) {
  const shared = sharedCalls(phone, 'E_EVENT_NOT_FOUND');
  const isVisible = (calendarId: string) => phone.calendars.find(({ id }) => id === calendarId)?.isVisible;
  return {
    ...shared,
    getCalendarsAsync: async () => (shared.checkAccess(), phone.calendars),
    async saveCalendarAsync(details: Partial<Calendar>) {
      const { name, title, color, ownerAccount, accessLevel, source } = details;
      if (
        ![name, title, color, ownerAccount, accessLevel, source?.name, source?.isLocalAccount].every(Boolean)
      ) {
        throw refusal('E_CALENDAR_NOT_SAVED');
      }
      return shared.addCalendar({ isVisible: false, ...details });
    },
    getEventsAsync: async (from: string, to: string, calendarIds: string[]) =>
      phone.entries.filter(
        ({ calendarId, startDate, endDate }) =>
          calendarIds.includes(calendarId) && isVisible(calendarId) && startDate >= from && endDate <= to,
      ),
    async saveEventAsync(details: Details) {
      shared.checkDates(details);
      if (!details.timeZone) throw refusal('E_EVENT_WOULD_NOT_SHOW');
      if (!details.id) return shared.insert(details);
      // An update drops the reminders that it doesn't name, and reports success for a deleted entry too.
      Object.assign(shared.find(details.id) ?? {}, { alarms: [], ...details });
      return details.id;
    },
    async deleteEventAsync({ id }: FakeEntry) {
      if (!shared.find(id)) throw refusal('E_EVENT_NOT_DELETED');
      shared.remove(id);
    },
  };
}

/** Takes the place of expo-calendar's native module, so that the library's own JavaScript still runs. */
export const nativeCalendar: Record<string, unknown> = {};

/** Starts a phone whose calendar has the quirks that expo-calendar's source shows for that platform. */
export function startPhone(os: string) {
  const phone = new FakePhone(os);
  Object.assign(nativeCalendar, os === 'ios' ? iosModule(phone) : androidModule(phone));
  return phone;
}
