import type { Sprint } from '../schemas/sprints';
import { daysBetween } from './dates';
import { limits } from './limits';

/** Why these dates can't be a sprint's, or null when they can. */
export function sprintLengthProblem({
  startDate,
  endDate,
}: Pick<Sprint, 'startDate' | 'endDate'>): string | null {
  const length = daysBetween(startDate, endDate);
  if (length < 1) return 'The end must come after the start';
  return length > limits.sprintDays ? `A sprint lasts up to ${limits.sprintDays} days` : null;
}
