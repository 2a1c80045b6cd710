import type { MemberContext } from '../../api/context';
import { dayInZone } from '../../rules/dates';
import type { HistoryEntry } from '../../schemas/history';

export type Happening = Pick<HistoryEntry, 'kind' | 'refType' | 'refId' | 'projectId' | 'title'> &
  Partial<Pick<HistoryEntry, 'sprintId' | 'before' | 'after' | 'points'>>;

/** Dated by `context.editedAt`, with the day cut in `timeZone`. */
export function recordHistory(
  context: MemberContext,
  timeZone: string,
  happenings: Happening[],
): Promise<void> {
  const common = {
    createdAt: context.editedAt,
    day: dayInZone(context.editedAt, timeZone),
    actorId: context.user.id,
    sprintId: null,
    before: null,
    after: null,
    points: null,
  };
  return context.store.history.insertAll(
    happenings.map((happening) => ({ ...context.stamp(), ...common, ...happening })),
  );
}
