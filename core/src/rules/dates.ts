/** A calendar date, `YYYY-MM-DD`. Days compare as strings and never pass through a local `Date`. */
export type Day = string;

/** An instant in UTC, as `Date.prototype.toISOString` writes it, so that instants compare as strings. */
export type Instant = string;

/** When something was done, and the day that was in the sprint's zone. */
export interface Moment {
  at: Instant;
  day: Day;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function latest<T extends Day | Instant>(first: T, second: T): T {
  return first > second ? first : second;
}

export function shiftInstant(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

function createDayReader(timeZone: string): (instant: Instant) => Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  // Formatting is slow, and a busy server asks about the same second many times.
  let last = { second: Infinity, day: '' };
  return (instant) => {
    const second = Math.floor(Date.parse(instant) / 1000);
    if (second !== last.second) {
      // Hermes can mis-split formatToParts, so the formatted text is read instead.
      const [month, day, year] = format.format(new Date(instant)).split('/');
      last = { second, day: `${year}-${month}-${day}` };
    }
    return last.day;
  };
}

// A zone's name may come in any mix of cases, and each reader holds tens of kilobytes.
const ZONES_KEPT = 500;
const dayReaders = new Map<string, (instant: Instant) => Day>();

/** Throws a RangeError for a zone that the engine doesn't know. */
export function dayInZone(instant: Instant, timeZone: string): Day {
  if (dayReaders.size > ZONES_KEPT) dayReaders.clear();
  const readDay = dayReaders.get(timeZone) ?? createDayReader(timeZone);
  dayReaders.set(timeZone, readDay);
  return readDay(instant);
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}
