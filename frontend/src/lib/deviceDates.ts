import { dayInZone, type Day, type Instant } from '@cockpit/core/rules/dates';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The date on this device's own calendar. */
export function localDay(date: Date): Day {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function localTime(date: Date): string {
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** A phone's engine may not know the zone, and then the device's own date is the nearest guess. */
export function dayInZoneOrLocal(instant: Instant, timeZone: string): Day {
  try {
    return dayInZone(instant, timeZone);
  } catch {
    return localDay(new Date(instant));
  }
}
