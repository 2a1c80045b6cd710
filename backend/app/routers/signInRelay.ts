import type { PublicContext } from '@cockpit/core/api/context';
import { invalid } from '@cockpit/core/api/errors';
import { resumeRelay, startRelay, ticketFor } from '@cockpit/core/features/accounts/relay';
import { APP_RETURN_LINK, providerNames, RETURN_PATH } from '@cockpit/core/rules/signIn';
import { globalStore } from '@cockpit/core/store/stores';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { RouterOptions } from './options';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const startQuery = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(256),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const callbackFields = z
  .object({
    state: z.string(),
    code: z.string().optional(),
    error: z.string().optional(),
    user: z.string().optional(),
  })
  .catch({ state: '' });

/** Only the name is taken from Apple's `user` field: it is unsigned, so its address proves nothing. */
function appleName(user = ''): string | undefined {
  try {
    const { firstName, lastName } = JSON.parse(user).name;
    return [firstName, lastName].join(' ');
  } catch {
    return undefined;
  }
}

function sendBack(reply: FastifyReply, returnUrl: string, answer: Record<string, string>): FastifyReply {
  return reply
    .header('cache-control', 'no-store')
    .redirect(`${returnUrl}?${new URLSearchParams(answer)}`, 303);
}

/**
 * To the app this is an OAuth server with PKCE, and to the provider a confidential web client. Apple answers
 * with a cross-site form post, which no app can receive and which carries no cookie of ours.
 */
export async function signInRelayRouter(
  app: FastifyInstance,
  { ports, settings }: RouterOptions,
): Promise<void> {
  await app.register(formBody);

  const originOf = (request: FastifyRequest): string =>
    new URL(settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`).origin;
  const contextOf = (request: FastifyRequest): PublicContext => ({
    ports,
    global: globalStore(ports.engine),
    now: ports.clock.now().toISOString(),
    clientAddress: request.ip,
    caller: null,
  });
  const logFailure = (request: FastifyRequest) => (error: unknown) => {
    request.log.error({ err: error }, 'provider sign-in failed');
    return null;
  };

  for (const provider of providerNames) {
    app.get(`/auth/${provider}/start`, async (request, reply) => {
      const query = startQuery.safeParse(request.query).data;
      if (!query) throw invalid(undefined, 'Send redirect_uri, state and an S256 code_challenge');
      const { redirect_uri: returnUrl, state: appState, code_challenge: challenge } = query;
      const origin = originOf(request);
      if (![APP_RETURN_LINK, origin + RETURN_PATH].includes(returnUrl)) {
        throw invalid('redirect_uri', `Sign-in can only return to the app, or to ${origin}`);
      }
      const callbackUrl = `${origin}${app.prefix}/auth/${provider}/callback`;
      const start = { provider, callbackUrl, returnUrl, appState, challenge };
      const page = await startRelay(contextOf(request), start).catch(logFailure(request));
      if (!page) return sendBack(reply, returnUrl, { state: appState, error: 'server_error' });
      return reply.header('cache-control', 'no-store').redirect(page);
    });

    app.route({
      method: ['GET', 'POST'],
      url: `/auth/${provider}/callback`,
      async handler(request, reply) {
        const { state, code, error = '', user } = callbackFields.parse(request.body ?? request.query);
        const context = contextOf(request);
        const start = await resumeRelay(context, provider, state);
        if (!start) {
          return reply
            .code(422)
            .type('text/plain')
            .send('This sign-in has expired. Go back to the app and try again.');
        }
        const ticket =
          code && (await ticketFor(context, start, code, appleName(user)).catch(logFailure(request)));
        const failure = CANCELLATIONS.includes(error) ? 'access_denied' : 'server_error';
        return sendBack(reply, start.returnUrl, {
          state: start.appState,
          ...(ticket ? { code: ticket } : { error: failure }),
        });
      },
    });
  }
}
