import type { Sprint } from '../schemas/sprints';
import { addDays, eachDay, weekdayOf, type Day } from './dates';

export type SprintCalendar = Pick<Sprint, 'startDate' | 'endDate' | 'workingDays' | 'daysOff'>;

/** Tells working days from days off, past the sprint's end too. With no working day in the sprint, every day counts. */
export function workingDayTest(sprint: SprintCalendar): (day: Day) => boolean {
  const isScheduled = (day: Day): boolean =>
    sprint.workingDays.includes(weekdayOf(day)) && !sprint.daysOff.includes(day);
  for (let day = sprint.startDate; day <= sprint.endDate; day = addDays(day, 1)) {
    if (isScheduled(day)) return isScheduled;
  }
  return () => true;
}

export function workingDaysOf(sprint: SprintCalendar): Day[] {
  return eachDay(sprint.startDate, sprint.endDate).filter(workingDayTest(sprint));
}
