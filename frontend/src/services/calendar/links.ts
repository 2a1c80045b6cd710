import type { EventFacts } from './types';

export function factsOf({ title, startsAt, endsAt }: EventFacts): EventFacts {
  return { title, startsAt, endsAt };
}

export function sameFacts(a: EventFacts, b: EventFacts): boolean {
  return a.title === b.title && a.startsAt === b.startsAt && a.endsAt === b.endsAt;
}
