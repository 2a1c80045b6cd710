import { ApiError, forbidden } from '../../api/errors';
import { route } from '../../api/route';
import { writeTeam } from '../../api/teamScope';
import { nothing } from '../../schemas/fields';
import { pageOf, pageRequest, queryFlag } from '../../schemas/pages';
import {
  byUserId,
  joinTeamRequest,
  memberSchema,
  newTeamRequest,
  roleSchema,
  teamChangesRequest,
  teamSchema,
} from '../../schemas/teams';
import type { Engine } from '../../store/engine';
import { listPage, OLDEST_FIRST } from '../../store/paging';
import { globalStore } from '../../store/stores';
import { guess } from '../accounts/tries';
import { admitMember, replaceInviteCode, requireMember, teamAsSeenBy, unusedInviteCode } from './membership';
import { checkKeepsLead, removeMember } from './removal';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const wrongInviteCode = (): ApiError =>
  new ApiError(
    404,
    'wrong_invite_code',
    'No team has this code. Ask a Lead for the current one.',
    'inviteCode',
  );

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
    async run(context, { inviteCode }) {
      const { ports, global, user, now } = context;
      const team = await guess(context, user.email, () => global.teams.first({ where: { inviteCode } }));
      if (!team) throw wrongInviteCode();
      return writeTeam(ports, { teamId: team.id, actorId: user.id, now }, async (scope) => {
        // The code may have been replaced while this write waited for its turn.
        if (scope.team.inviteCode !== inviteCode) throw wrongInviteCode();
        return teamAsSeenBy(scope.team, await admitMember(scope, user, 'member'));
      });
    },
  }),

  'PATCH /team': route({
    summary: 'Change the team’s name, time zone or working days. Started sprints keep theirs.',
    access: 'lead',
    input: teamChangesRequest,
    output: teamSchema,
    async run({ global, team, member }, { workingDays, ...changes }) {
      const days = workingDays && [...new Set(workingDays)].sort();
      return teamAsSeenBy(await global.teams.update(team, { ...changes, workingDays: days }), member);
    },
  }),

  'POST /team/invite-code': route({
    summary: 'Replace the invite code',
    access: 'lead',
    input: nothing,
    output: teamSchema,
    run: async (context) => teamAsSeenBy(await replaceInviteCode(context), context.member),
  }),

  'GET /members': route({
    summary: 'The team’s members. With `former`, those who left too.',
    access: 'member',
    input: pageRequest.extend({ former: queryFlag.optional() }),
    output: pageOf(memberSchema),
    run: ({ store }, { former, ...page }) =>
      listPage(store.members, { where: { leftAt: former ? undefined : null }, orderBy: OLDEST_FIRST }, page),
  }),

  'PATCH /members/:userId': route({
    summary: 'Promote or demote a member',
    access: 'lead',
    input: byUserId.extend({ role: roleSchema }),
    output: memberSchema,
    async run(context, { userId, role }) {
      const member = await requireMember(context, userId);
      if (role !== 'lead') await checkKeepsLead(context, member);
      return context.store.members.update(member, { role });
    },
  }),

  'DELETE /members/:userId': route({
    summary: 'Leave the team or, as a Lead, remove someone from it',
    access: 'member',
    input: byUserId,
    output: null,
    async run(context, { userId }) {
      const member = await requireMember(context, userId);
      if (userId !== context.user.id && context.member.role !== 'lead') {
        throw forbidden('lead_only', 'Only a Lead can remove someone else');
      }
      await removeMember(context, member);
    },
  }),
};
