import type { MemberContext } from '../../api/context';
import { teamRoom, userRoom } from '../../ports/events';
import type { ActivityEntry } from '../../schemas/activity';
import { wantsNotification } from '../../rules/notifications';

/** Writes a rollup entry, shows it to the team and notifies those who asked for its type. */
export async function recordActivity(
  { store, team, user, events, stamp, now }: MemberContext,
  update: Pick<ActivityEntry, 'type' | 'projectId' | 'refId' | 'summary'>,
): Promise<void> {
  const entry = await store.activity.insert({
    ...stamp(),
    createdAt: now,
    teamId: team.id,
    actorId: user.id,
    ...update,
  });
  events.publish([teamRoom(team.id)], 'activity:new', entry);
  const members = await store.members.list({ where: { leftAt: null } });
  const rooms = members
    .filter((member) => wantsNotification(member, entry))
    .map(({ userId }) => userRoom(userId));
  events.publish(rooms, 'notification:new', entry);
}
