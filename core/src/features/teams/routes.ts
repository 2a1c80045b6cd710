import { ApiError } from '../../api/errors';
import { route } from '../../api/route';
import { writeTeam } from '../../api/teamScope';
import { pageOf, pageRequest, queryFlag } from '../../schemas/pages';
import { joinTeamRequest, memberSchema, newTeamRequest, teamSchema } from '../../schemas/teams';
import type { Engine } from '../../store/engine';
import { listPage, OLDEST_FIRST } from '../../store/paging';
import { globalStore } from '../../store/stores';
import { admitMember, teamAsSeenBy, unusedInviteCode } from './membership';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const teamRoutes = {
  'POST /teams': route({
    summary: 'Create a team and become its Lead',
    access: 'user',
    input: newTeamRequest,
    output: teamSchema,
    status: 201,
    async run({ ports, global, user, now }, { id = ports.secrets.uuid(), name, timeZone }) {
      const inviteCode = await unusedInviteCode(global, ports.secrets);
      const team = {
        id,
        name,
        inviteCode,
        timeZone,
        workingDays: MONDAY_TO_FRIDAY,
        revision: 0,
        createdAt: now,
      };
      const prepare = (engine: Engine): Promise<unknown> => globalStore(engine).teams.insert(team);
      return writeTeam(ports, { teamId: id, actorId: user.id, now, prepare }, async (scope) =>
        teamAsSeenBy(scope.team, await admitMember(scope, user, 'lead')),
      );
    },
  }),

  'POST /teams/join': route({
    summary: 'Join a team by its invite code',
    access: 'user',
    input: joinTeamRequest,
    output: teamSchema,
    async run({ ports, global, user, now }, { inviteCode }) {
      const team = await global.teams.first({ where: { inviteCode } });
      if (!team) throw new ApiError(404, 'wrong_invite_code', 'No team has this code', 'inviteCode');
      return writeTeam(ports, { teamId: team.id, actorId: user.id, now }, async (scope) =>
        teamAsSeenBy(scope.team, await admitMember(scope, user, 'member')),
      );
    },
  }),

  'GET /members': route({
    summary: 'The team’s members. With `former`, those who left too.',
    access: 'member',
    input: pageRequest.extend({ former: queryFlag.optional() }),
    output: pageOf(memberSchema),
    run: ({ store }, { former, ...page }) =>
      listPage(store.members, { where: { leftAt: former ? undefined : null }, orderBy: OLDEST_FIRST }, page),
  }),
};
