import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { userRoom } from '../../ports/events';
import { openBugStatuses } from '../../rules/bugs';
import { isLastLead } from '../../rules/members';
import type { Member } from '../../schemas/teams';
import { atServerTime } from '../history/dating';
import { changeTask } from '../tasks/changeTask';
import { replaceInviteCode } from './membership';

export async function checkKeepsLead({ store }: MemberContext, member: Member): Promise<void> {
  if (isLastLead(member, await store.members.count({ role: 'lead', leftAt: null }))) {
    throw conflict('last_lead', 'A team needs a Lead. Make someone else a Lead first.');
  }
}

async function releaseWork(context: MemberContext, userId: string): Promise<void> {
  const { tasks, bugs, builds, changeRequests, focusItems } = context.store;
  for (const task of await tasks.list({ where: { assigneeId: userId, status: { not: 'done' } } })) {
    await changeTask(context, task, { assigneeId: null });
  }
  await bugs.updateWhere({ assigneeId: userId, status: { in: openBugStatuses } }, { assigneeId: null });
  await builds.updateWhere(
    { reviewerId: userId, status: 'in_review' },
    { status: 'uploaded', reviewerId: null, handedAt: null },
  );
  await changeRequests.updateWhere(
    { reviewerId: userId, state: { in: ['draft', 'proposed'] } },
    { reviewerId: null },
  );
  await focusItems.remove({ userId });
}

/** Ends a membership, by removal or by leaving. The member's row stays, so what they wrote keeps their name. */
export async function removeMember(context: MemberContext, member: Member): Promise<void> {
  const { store, global, events, now } = context;
  if ((await store.members.count({ leftAt: null })) > 1) await checkKeepsLead(context, member);
  await releaseWork(atServerTime(context), member.userId);
  await store.members.update(member, { leftAt: now });
  await global.users.updateWhere({ id: member.userId }, { currentTeamId: null });
  await replaceInviteCode(context);
  events.disconnect(userRoom(member.userId));
}
