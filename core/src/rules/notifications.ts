import type { ActivityEntry } from '../schemas/activity';
import type { Member } from '../schemas/teams';

/** Nobody is told of what they did themselves. */
export function wantsNotification(member: Member, entry: ActivityEntry): boolean {
  return entry.actorId !== member.userId && !member.mutedTypes.includes(entry.type);
}
