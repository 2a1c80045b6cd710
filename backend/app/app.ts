import type { Clock, Ports } from '@cockpit/core/ports/index';
import { limits } from '@cockpit/core/rules/limits';
import type { Engine } from '@cockpit/core/store/engine';
import Fastify, { type FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { apiRouter } from './routers/api';
import { signInRelayRouter } from './routers/signInRelay';
import { uploadsRouter } from './routers/uploads';
import { serveWebBuild } from './routers/web';
import { toApiError } from './services/failures';
import { secrets } from './services/secrets';
import { createSignInPorts } from './services/signIn';
import { serveSockets, socketEvents } from './services/sockets';
import type { Settings } from './settings';

export interface AppOptions {
  settings: Settings;
  engine: Engine;
  clock: Clock;
  webFolder?: string;
}

/** The API, its sockets and the web build, ready to listen. */
export async function buildApp({
  settings,
  engine,
  clock,
  webFolder,
}: AppOptions): Promise<{ app: FastifyInstance; ports: Ports }> {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    logger: { level: 'error' },
    forceCloseConnections: true,
  });
  const io = new Server(app.server, { transports: ['websocket'], serveClient: false });
  const ports: Ports = {
    engine,
    clock,
    secrets,
    events: socketEvents(io),
    signIn: createSignInPorts(settings, clock),
  };

  app.setErrorHandler((error, request, reply) => {
    const { status, body, retryAfterSeconds } = toApiError(error);
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return reply.code(status).send(body);
  });
  for (const router of [apiRouter, uploadsRouter, signInRelayRouter]) {
    await app.register(router, { prefix: '/api', ports, settings });
  }
  await serveWebBuild(app, webFolder);

  serveSockets(io, ports, settings, app.log);
  app.addHook('preClose', async () => void io.engine.close());
  return { app, ports };
}
