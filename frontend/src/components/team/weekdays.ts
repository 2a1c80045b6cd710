import { addDays } from '@cockpit/core/rules/dates';
import { formatDay } from '@/lib/format';

const A_SUNDAY = '2024-01-07';

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function weekdayName(weekday: number): string {
  return formatDay(addDays(A_SUNDAY, weekday), 'weekday');
}
