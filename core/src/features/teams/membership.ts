import type { MemberContext, TeamScope } from '../../api/context';
import { conflict, notFound } from '../../api/errors';
import type { Secrets } from '../../ports';
import { userRoom } from '../../ports/events';
import { limits } from '../../rules/limits';
import type { UserRecord } from '../../schemas/accounts';
import type { Member, Role, Team, TeamRecord } from '../../schemas/teams';
import type { GlobalStore } from '../../store/stores';

// No 0, O, 1, I or L, which are misread.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export async function unusedInviteCode({ teams }: GlobalStore, secrets: Secrets): Promise<string> {
  for (;;) {
    const code = Array.from({ length: 6 }, () => CODE_ALPHABET[secrets.randomInt(CODE_ALPHABET.length)]).join(
      '',
    );
    if ((await teams.count({ inviteCode: code })) === 0) return code;
  }
}

export function teamAsSeenBy(
  { revision: _revision, ...team }: TeamRecord,
  { role }: Pick<Member, 'role'>,
): Team {
  return { ...team, inviteCode: role === 'lead' ? team.inviteCode : null };
}

export async function admitMember(scope: TeamScope, user: UserRecord, role: Role): Promise<Member> {
  const { store, global, team, now } = scope;
  const claimed = await global.users.updateWhere(
    { id: user.id, currentTeamId: null },
    { currentTeamId: team.id },
  );
  if (!claimed) throw conflict('already_in_team', 'You’re already in a team. Leave it first.');
  if ((await store.members.count({ leftAt: null })) >= limits.teamMembers) {
    throw conflict('team_full', `A team holds up to ${limits.teamMembers} people`);
  }
  // Sockets opened before joining are in no team's room.
  scope.events.disconnect(userRoom(user.id));

  const membership = { role, displayName: user.displayName, email: user.email, joinedAt: now, leftAt: null };
  const former = await store.members.get(user.id);
  if (former) return store.members.update(former, membership);
  return store.members.insert({
    ...scope.stamp(user.id),
    teamId: team.id,
    userId: user.id,
    mutedTypes: [],
    ...membership,
  });
}

export async function replaceInviteCode({ global, ports, team }: MemberContext): Promise<TeamRecord> {
  return global.teams.update(team, { inviteCode: await unusedInviteCode(global, ports.secrets) });
}

/** Answers 404 unless the id is a current member's. */
export async function requireMember({ store }: TeamScope, userId: string, field?: string): Promise<Member> {
  const member = await store.members.require(userId, field);
  if (member.leftAt) throw notFound(field);
  return member;
}

/** Answers 404 for `field` unless the id is unset or a current member's. */
export async function checkMember(
  scope: TeamScope,
  userId: string | null | undefined,
  field: string,
): Promise<void> {
  if (userId) await requireMember(scope, userId, field);
}

/** Finished work keeps the name of someone who has left. Once it is reopened, it must not wait for them. */
export async function hasLeft({ store }: TeamScope, userId: string | null): Promise<boolean> {
  return userId !== null && Boolean((await store.members.get(userId))?.leftAt);
}

/** By id, whether or not they have left. */
export async function memberNames(
  { store }: TeamScope,
  userIds: readonly (string | null)[],
): Promise<Map<string | null, string>> {
  const wanted = [...new Set(userIds)].filter((id) => id !== null);
  const members = await store.members.pick(['id', 'displayName'], { where: { id: { in: wanted } } });
  return new Map(members.map(({ id, displayName }) => [id, displayName]));
}
