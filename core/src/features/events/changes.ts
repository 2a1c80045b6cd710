import type { MemberContext } from '../../api/context';
import { eventCancellation } from '../../rules/events';
import type { SprintEvent } from '../../schemas/events';
import { notBefore } from '../history/dating';
import { recordHistory, type Happening } from '../history/record';

export function recordEventChange(
  context: MemberContext,
  event: SprintEvent,
  change: Pick<Happening, 'kind' | 'before' | 'after'>,
): Promise<void> {
  const { id: refId, projectId, sprintId, title } = event;
  return recordHistory(notBefore(context, event), context.team.timeZone, [
    { refType: 'event', refId, projectId, sprintId, title, ...change },
  ]);
}

export async function cancelEvent(context: MemberContext, event: SprintEvent): Promise<void> {
  if (event.cancelledAt) return;
  await context.store.events.update(event, eventCancellation(event, context.now));
  await recordEventChange(context, event, { kind: 'event_cancelled', before: event.startsAt });
}
