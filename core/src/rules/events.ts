import type { EventPlan, SprintEvent } from '../schemas/events';
import { MINUTE_MS, shiftInstant, type Instant } from './dates';

export const REMINDER_MINUTES = 10;

type Timed = Pick<SprintEvent, 'startsAt' | 'durationMin'>;

function eventEnd({ startsAt, durationMin }: Timed): Instant {
  return shiftInstant(startsAt, durationMin * MINUTE_MS);
}

/** The fields that a new event starts with. */
export function scheduledEvent(
  plan: EventPlan,
): Omit<SprintEvent, 'id' | 'seq' | 'createdAt' | 'projectId' | 'sprintId'> {
  return { ...plan, endsAt: eventEnd(plan), revision: 0, cancelledAt: null };
}

export function eventPhase(event: Timed, now: Instant): 'coming' | 'underWay' | 'over' {
  if (event.startsAt > now) return 'coming';
  return eventEnd(event) > now ? 'underWay' : 'over';
}

export function compareEvents(a: SprintEvent, b: SprintEvent): number {
  return Date.parse(a.startsAt) - Date.parse(b.startsAt) || a.seq - b.seq;
}

/** The fields that `changes` sets on an event. An edit that changes nothing leaves the revision alone. */
export function eventEdit(event: SprintEvent, changes: Partial<EventPlan>): Partial<SprintEvent> {
  const differing = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && value !== event[field as keyof EventPlan],
  );
  if (differing.length === 0) return {};
  const fields: Partial<EventPlan> = Object.fromEntries(differing);
  return { ...fields, endsAt: eventEnd({ ...event, ...fields }), revision: event.revision + 1 };
}

export function eventCancellation(event: SprintEvent, now: Instant): Partial<SprintEvent> {
  return { cancelledAt: now, revision: event.revision + 1 };
}

/** The time until an event in its two largest units. A started minute counts, so it never says 0 minutes. */
export function countdown(startsAt: Instant, now: Instant): { days: number; hours: number; minutes: number } {
  const total = Math.ceil((Date.parse(startsAt) - Date.parse(now)) / MINUTE_MS);
  const days = Math.floor(total / 1_440);
  return { days, hours: Math.floor(total / 60) % 24, minutes: days > 0 ? 0 : total % 60 };
}
