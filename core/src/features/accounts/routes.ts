import { route } from '../../api/route';
import { writeTeam } from '../../api/teamScope';
import { tokenRoom } from '../../ports/events';
import {
  accountSchema,
  proofRequest,
  deleteAccountRequest,
  newPasswordRequest,
  profileRequest,
  userSchema,
} from '../../schemas/accounts';
import { nothing } from '../../schemas/fields';
import { meSchema } from '../../schemas/teams';
import { teamStore } from '../../store/stores';
import { teamAsSeenBy } from '../teams/membership';
import { mailsCodes, redeemCode } from './codes';
import { deleteAccount } from './deleteAccount';
import { asksForPassword, checkOwner, replacePassword, revokeTokens, tokenCutoff } from './security';
import { notSetUp, publicUser } from './signIn';
import { signInRoutes } from './signInRoutes';

export const accountRoutes = {
  ...signInRoutes,

  'POST /auth/logout': route({
    summary: 'Revoke the token of this device',
    access: 'user',
    input: nothing,
    output: null,
    async run({ global, ports, tokenId }) {
      await global.tokens.remove({ id: tokenId });
      ports.events.disconnect(tokenRoom(tokenId));
    },
  }),

  'GET /me': route({
    summary: 'The signed-in user, with their team and role',
    access: 'user',
    input: nothing,
    output: meSchema,
    async run({ global, ports, user }) {
      const team = user.currentTeamId ? await global.teams.get(user.currentTeamId) : null;
      const member = team && (await teamStore(ports.engine, team.id).members.get(user.id));
      return {
        user: publicUser(user),
        team: team && member && teamAsSeenBy(team, member),
        role: member?.role ?? null,
      };
    },
  }),

  'PATCH /me': route({
    summary: 'Change one’s own name',
    access: 'user',
    input: profileRequest,
    output: userSchema,
    async run({ global, ports, user, now }, changes) {
      if (!user.currentTeamId) return publicUser(await global.users.update(user, changes));
      return writeTeam(ports, { teamId: user.currentTeamId, actorId: user.id, now }, async (scope) => {
        await scope.store.members.updateWhere({ id: user.id }, changes);
        return publicUser(await scope.global.users.update(user, changes));
      });
    },
  }),

  'GET /auth/account': route({
    summary: 'How the account is secured',
    access: 'user',
    input: nothing,
    output: accountSchema,
    async run(context) {
      const { global, user, tokenId, now } = context;
      return {
        hasPassword: user.passwordHash !== null,
        asksForPassword: await asksForPassword(context),
        emailProven: user.emailProven,
        otherDevices: await global.tokens.count({
          userId: user.id,
          id: { not: tokenId },
          lastUsedAt: { gte: tokenCutoff(now) },
        }),
      };
    },
  }),

  'POST /auth/prove': route({
    summary: 'Prove one’s address with a code that was mailed to it',
    access: 'user',
    input: proofRequest,
    output: null,
    async run(context, { code }) {
      if (!mailsCodes(context)) throw notSetUp('Mail is not set up on this server');
      await redeemCode(context, { email: context.user.email, code }, { status: 403 });
      await context.global.users.update(context.user, { emailProven: true });
    },
  }),

  'POST /auth/password': route({
    summary: 'Set or change the password, which signs out the other devices',
    access: 'user',
    input: newPasswordRequest,
    output: null,
    async run(context, { currentPassword, password }) {
      const { ports, global, user, tokenId } = context;
      await checkOwner(context, currentPassword);
      await replacePassword(ports, user.id, password, tokenId);
      await global.tokens.updateWhere({ id: tokenId }, { passwordless: false });
    },
  }),

  'POST /auth/logout-others': route({
    summary: 'Revoke the tokens of every other device',
    access: 'user',
    input: nothing,
    output: null,
    run: ({ ports, user, tokenId }) => revokeTokens(ports, user.id, tokenId),
  }),

  'POST /auth/delete-account': route({
    summary: 'Delete the account',
    access: 'user',
    input: deleteAccountRequest,
    output: null,
    async run(context, { currentPassword }) {
      await checkOwner(context, currentPassword);
      await deleteAccount(context);
    },
  }),
};
