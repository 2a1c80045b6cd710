import type { MemberContext, UserContext } from '../../api/context';
import { writeTeam } from '../../api/teamScope';
import { teamTables, type TeamTableName } from '../../schemas/tables';
import { everyTeamStore, globalStore } from '../../store/stores';
import { removeMember } from '../teams/removal';
import { revokeTokens } from './security';

const ERASED = { displayName: 'Deleted account', email: '' };

async function eraseTeam({ store, global, team }: MemberContext): Promise<void> {
  for (const table of Object.keys(teamTables) as TeamTableName[]) await store[table].remove({});
  await global.receipts.remove({ ownerTeamId: team.id });
  await global.teams.remove({ id: team.id });
}

function eraseMembership({ ports, user, tokenId, now }: UserContext, teamId: string): Promise<void> {
  return writeTeam(ports, { teamId, actorId: user.id, now }, async (scope) => {
    const member = await scope.store.members.require(user.id);
    const context = { ...scope, ports, user, tokenId, member };
    if (!member.leftAt) await removeMember(context, member);
    if (await scope.store.members.count({ leftAt: null })) await scope.store.members.update(member, ERASED);
    else await eraseTeam(context);
  });
}

/** What they wrote stays with their teams, without their name. A team with nobody left in it is erased. */
export async function deleteAccount(context: UserContext): Promise<void> {
  const { ports, global, user } = context;
  const userId = user.id;
  // The current team goes first: its last Lead is refused before anything has changed.
  if (user.currentTeamId) await eraseMembership(context, user.currentTeamId);
  const formerTeams = await everyTeamStore(ports.engine).members.pick(['teamId'], {
    where: { userId, email: { not: ERASED.email } },
  });
  for (const { teamId } of formerTeams) await eraseMembership(context, teamId);

  const identities = await global.identities.list({ where: { userId } });
  await ports.engine.transaction(async (engine) => {
    const tables = globalStore(engine);
    await tables.identities.remove({ userId });
    await tables.receipts.remove({ userId });
    await tables.signInCodes.remove({ id: user.email });
    await tables.users.remove({ id: userId });
  });
  await revokeTokens(ports, userId);

  // A provider that is down must not keep anyone from deleting their account.
  await Promise.allSettled(
    identities.map(
      ({ provider, refreshToken }) =>
        refreshToken && ports.signIn.providers[provider]?.relay?.revoke(refreshToken),
    ),
  );
}
