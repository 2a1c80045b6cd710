import { splitRouteKey } from '@cockpit/core/api/address';
import { dispatch } from '@cockpit/core/api/dispatch';
import { invalid } from '@cockpit/core/api/errors';
import { apiHeaders } from '@cockpit/core/api/headers';
import { routeTable } from '@cockpit/core/api/routes';
import { globalStore } from '@cockpit/core/store/stores';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { tokenCookie } from '../services/credentials';
import { sendJson } from '../services/json';
import { requestEnvelope } from './envelope';
import type { RouterOptions } from './options';

function inputOf({ query, body = {}, params }: FastifyRequest): object {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw invalid(undefined, 'Send the body as a JSON object');
  }
  return { ...(query as object), ...body, ...(params as object) };
}

/** The web build's token goes into an HttpOnly cookie, out of reach of scripts. Each visit renews it. */
function keepTokenInCookie(
  route: string,
  request: FastifyRequest,
  reply: FastifyReply,
  sent: string | undefined,
  body: unknown,
): unknown {
  const store = (token: string | null): unknown =>
    reply.header('set-cookie', tokenCookie(request.headers, token, request.protocol === 'https'));
  if (route === 'POST /auth/logout') store(null);
  if (route === 'GET /me' && sent) store(sent);
  const { token } = (body ?? {}) as { token?: unknown };
  if (typeof token !== 'string') return body;
  store(token);
  return { ...(body as object), token: '' };
}

export async function apiRouter(app: FastifyInstance, { ports, settings }: RouterOptions): Promise<void> {
  // Many clients send this content type with every request, also with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, {}),
  );

  app.get('/health', async (_request, reply) => {
    await globalStore(ports.engine).teams.get('');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  for (const [key, route] of routeTable) {
    const { method, path } = splitRouteKey(key);
    app.route({
      method,
      url: path,
      bodyLimit: route.maxBodyBytes,
      async handler(request, reply) {
        const envelope = requestEnvelope(settings, request);
        const { status, body } = await dispatch(ports, route, {
          ...envelope,
          route: key,
          input: inputOf(request),
        });
        reply.code(status).header('cache-control', 'no-store');
        reply.header(apiHeaders.serverTime, ports.clock.now().toISOString());
        const answer = envelope.expectedUserId
          ? keepTokenInCookie(key, request, reply, envelope.token, body)
          : body;
        return answer ? sendJson(reply, answer) : reply.send(answer);
      },
    });
  }
}
