import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@cockpit/core/api/errors';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5_000;

/** On closing, turns new requests away and gives those under way a few seconds to be answered. */
export function drainOnClose(app: FastifyInstance): void {
  const unanswered = new Set<ServerResponse>();
  let isClosing = false;

  app.server.on('request', (_request, response: ServerResponse) => {
    unanswered.add(response);
    response.once('close', () => unanswered.delete(response));
  });
  app.addHook('onRequest', (_request, _reply, done) =>
    done(isClosing ? new ApiError(503, 'restarting', 'The server is restarting', undefined, 1) : undefined),
  );
  app.addHook('preClose', async () => {
    isClosing = true;
    const answers = [...unanswered].map((response) => once(response, 'close'));
    await Promise.race([Promise.allSettled(answers), setTimeout(GRACE_MS, null, { ref: false })]);
  });
}
