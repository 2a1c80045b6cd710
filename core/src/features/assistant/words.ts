import type { Day } from '../../rules/dates';
import type { AssistantAnswer } from '../../schemas/assistant';

export const MOST_ITEMS = 50;

export type Findings = Omit<AssistantAnswer, 'intent'>;

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function spokenDay(day: Day): string {
  return new Date(day).toLocaleDateString('en-GB', {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
