import { ApiError } from '../../api/errors';
import { route } from '../../api/route';
import { tokenRoom } from '../../ports/events';
import { loginRequest, signedInSchema } from '../../schemas/accounts';
import { nothing } from '../../schemas/fields';
import { meSchema } from '../../schemas/teams';
import { teamAsSeenBy } from '../teams/membership';
import { teamStore } from '../../store/stores';
import { issueToken, nameFromAddress, publicUser } from './signIn';

export const accountRoutes = {
  'POST /auth/login': route({
    summary: 'Sign in with a password. A new address makes an account.',
    access: 'public',
    input: loginRequest,
    output: signedInSchema,
    async run(context, { email, password }) {
      const { global, ports, now } = context;
      const { passwords } = ports.signIn;
      const known = await global.users.first({ where: { email } });
      if (known && !(known.passwordHash && (await passwords.verify(known.passwordHash, password)))) {
        throw new ApiError(401, 'wrong_password', 'Wrong password', 'password');
      }
      const user =
        known ??
        (await global.users.insert({
          id: ports.secrets.uuid(),
          email,
          displayName: nameFromAddress(email),
          authProvider: 'email',
          createdAt: now,
          passwordHash: await passwords.hash(password),
          emailProven: false,
          currentTeamId: null,
        }));
      return issueToken(context, user);
    },
  }),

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
};
