import type { Sprint } from '../schemas/sprints';
import type { Burndown } from '../schemas/sprintView';
import { addDays, eachDay, type Day } from './dates';
import { workingDaysOf, workingDayTest, type SprintCalendar } from './workingDays';

const DAYS_BEFORE_FORECAST = 2;
const FORECAST_HORIZON_DAYS = 366;

/** A sprint view has all of these. */
export interface PaceFacts {
  sprint: SprintCalendar & Pick<Sprint, 'committedPoints'>;
  burndown: Pick<Burndown, 'total' | 'remaining'>;
  today: Day;
}

export interface Forecast {
  pointsPerDay: number;
  /** Counting today as the first. */
  workingDaysNeeded: number;
  /** Null when it is more than a year away. */
  finishDay: Day | null;
}

export interface Pace {
  verdict: 'behind' | 'onTrack' | 'ahead';
  /** How many points behind or ahead, and 0 on track. */
  gap: number;
  idealYesterday: number;
  idealToday: number;
  workingDaysInSprint: number;
  /** Today included. */
  workingDaysLeft: number;
  /** Up to yesterday, past the sprint's end too. */
  workingDaysFinished: number;
  /** Points a working day. Null when no working day is left. */
  neededPace: number | null;
  forecast: Forecast | null;
}

export function neededPace(remaining: number, workingDaysLeft: number): number | null {
  return workingDaysLeft > 0 ? Math.max(remaining, 0) / workingDaysLeft : null;
}

/** Points or a pace as they are shown: to one decimal, and never rounded away to nothing. */
export function toTenths(value: number): number {
  return value > 0 ? Math.max(Math.round(value * 10), 1) / 10 : Math.round(value * 10) / 10;
}

function nthWorkingDay(sprint: SprintCalendar, from: Day, count: number): Day | null {
  const isWorkingDay = workingDayTest(sprint);
  let left = count;
  for (let offset = 0; offset <= FORECAST_HORIZON_DAYS; offset += 1) {
    const day = addDays(from, offset);
    if (isWorkingDay(day) && (left -= 1) === 0) return day;
  }
  return null;
}

function forecastOf({ sprint, burndown, today }: PaceFacts, workingDaysFinished: number): Forecast | null {
  const done = burndown.total - burndown.remaining;
  if (workingDaysFinished < DAYS_BEFORE_FORECAST || done <= 0 || burndown.remaining <= 0) return null;
  // Multiplying first keeps an exact answer exact, so that it is not rounded up a day.
  const workingDaysNeeded = Math.ceil((burndown.remaining * workingDaysFinished) / done);
  return {
    pointsPerDay: done / workingDaysFinished,
    workingDaysNeeded,
    finishDay: nthWorkingDay(sprint, today, workingDaysNeeded),
  };
}

/** A team is on track anywhere between yesterday's ideal and today's, since today isn't over. */
export function computePace(facts: PaceFacts): Pace {
  const { sprint, today } = facts;
  const { remaining } = facts.burndown;
  const workingDays = workingDaysOf(sprint);
  const idealAfter = (day: Day): number =>
    (sprint.committedPoints * workingDays.filter((each) => each > day).length) / workingDays.length;

  const yesterday = addDays(today, -1);
  const idealYesterday = idealAfter(yesterday);
  const idealToday = idealAfter(today);
  const workingDaysLeft = workingDays.filter((day) => day >= today).length;
  const workingDaysFinished = eachDay(sprint.startDate, yesterday).filter(workingDayTest(sprint)).length;
  return {
    verdict: remaining > idealYesterday ? 'behind' : remaining < idealToday ? 'ahead' : 'onTrack',
    gap: Math.max(remaining - idealYesterday, idealToday - remaining, 0),
    idealYesterday,
    idealToday,
    workingDaysInSprint: workingDays.length,
    workingDaysLeft,
    workingDaysFinished,
    neededPace: neededPace(remaining, workingDaysLeft),
    forecast: forecastOf(facts, workingDaysFinished),
  };
}

export type Standing =
  Pace['verdict'] | 'closed' | 'notBegun' | 'noTotal' | 'beyondPlan' | 'complete' | 'overrun';

/** The one thing to say about a sprint. The pace verdict is it only while there is work and time left. */
export function standingOf(
  { sprint, burndown, today }: PaceFacts & { sprint: Pick<Sprint, 'state'> },
  pace: Pace,
): Standing {
  if (sprint.state === 'closed') return 'closed';
  if (sprint.state === 'planned' || today < sprint.startDate) return 'notBegun';
  if (burndown.total <= 0) return 'noTotal';
  if (burndown.remaining <= 0) return burndown.remaining < 0 ? 'beyondPlan' : 'complete';
  return today > sprint.endDate ? 'overrun' : pace.verdict;
}
