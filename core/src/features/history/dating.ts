import type { MemberContext } from '../../api/context';
import { latest, type Instant } from '../../rules/dates';

/** For what counts when the server hears of it, however long it waited offline. */
export function atServerTime(context: MemberContext): MemberContext {
  return { ...context, editedAt: context.now };
}

/** An edit's age comes from a device, and can't date it before the row that it changes. */
export function notBefore(context: MemberContext, { createdAt }: { createdAt: Instant }): MemberContext {
  return { ...context, editedAt: latest(context.editedAt, createdAt) };
}
