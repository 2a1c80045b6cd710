import { forbidden } from '@cockpit/core/api/errors';
import { runUpkeep } from '@cockpit/core/features/upkeep/upkeep';
import type { Clock, Ports } from '@cockpit/core/ports/index';
import { limits } from '@cockpit/core/rules/limits';
import type { Engine } from '@cockpit/core/store/engine';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { apiRouter } from './routers/api';
import { openApiRouter } from './routers/openApi';
import { signInRelayRouter } from './routers/signInRelay';
import { serveSockets } from './routers/sockets';
import { uploadsRouter } from './routers/uploads';
import { serveWebBuild } from './routers/web';
import { answerFailure } from './services/failures';
import { loggerOptions, logRequests, type LogStream } from './services/logging';
import { createRateLimit } from './services/rateLimit';
import { repeatWhileServing } from './services/schedule';
import { secrets } from './services/secrets';
import { securityHeaders } from './services/securityHeaders';
import { drainOnClose } from './services/shutdown';
import { createSignInPorts } from './services/signIn/ports';
import { dropStaleSockets, socketEvents, type SocketRelay } from './services/sockets';
import { cameInTheClear, readCertificate } from './services/tls';
import type { Settings } from './settings';

const UPKEEP_EVERY_MS = 3_600_000;
const SOCKET_CHECK_EVERY_MS = 15_000;
// Long enough for a 20 MB image on a poor connection.
const REQUEST_TIMEOUT_MS = 600_000;

export interface AppOptions {
  settings: Settings;
  engine: Engine;
  clock: Clock;
  webFolder?: string;
  relay?: SocketRelay;
  logStream?: LogStream;
  /** Purges what has expired and checks open sockets, for as long as the server listens. */
  runsJobs?: boolean;
}

function createHttpServer({ settings, logStream = process.stderr }: AppOptions): FastifyInstance {
  const app: FastifyInstance = Fastify({
    https: readCertificate(settings),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: limits.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerFailure,
    forceCloseConnections: true,
    return503OnClosing: false,
  });
  app.setErrorHandler(answerFailure);
  if (settings.LOG_LEVEL === 'info') logRequests(app);
  if (settings.TRUST_PROXY) {
    // A load balancer's probe comes around the proxy, and carries nothing private.
    app.addHook('onRequest', async ({ raw, url }) => {
      if (cameInTheClear(raw) && url !== '/api/health')
        throw forbidden('tls_required', 'Use this server’s https address');
    });
  }
  return app;
}

/** The API, its sockets and the web build, ready to listen. */
export async function buildApp(
  options: AppOptions,
): Promise<{ app: FastifyInstance; ports: Ports; io: Server }> {
  const { settings, engine, clock, webFolder } = options;
  const app = createHttpServer(options);
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: limits.bodyBytes,
    allowRequest: (request, decide) => decide(null, !(settings.TRUST_PROXY && cameInTheClear(request))),
  });
  const ports: Ports = {
    engine,
    clock,
    secrets,
    events: socketEvents(io),
    signIn: createSignInPorts(settings, clock),
  };

  app.decorate('countRequest', createRateLimit(settings.RATE_LIMIT_PER_MIN, clock));
  const setSecurityHeaders = securityHeaders(settings, webFolder);
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  drainOnClose(app);
  const mount = { prefix: '/api', ports, settings };
  for (const router of [apiRouter, openApiRouter, uploadsRouter]) await app.register(router, mount);
  await app.register(async (signedOut) => {
    signedOut.addHook('onRequest', async ({ ip }) => app.countRequest(null, ip));
    await signedOut.register(signInRelayRouter, mount);
  });
  await serveWebBuild(app, webFolder);

  const stopRelay = options.relay?.(io, app.log);
  serveSockets(io, app, { ports, settings });
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => stopRelay?.());
  if (options.runsJobs) {
    repeatWhileServing(app, 'upkeep', UPKEEP_EVERY_MS, () => runUpkeep(ports));
    repeatWhileServing(app, 'socket check', SOCKET_CHECK_EVERY_MS, () => dropStaleSockets(io, ports));
  }
  return { app, ports, io };
}
