import { authenticate } from '@cockpit/core/api/authenticate';
import { dispatch, parseInput } from '@cockpit/core/api/dispatch';
import { notFound, notSignedIn } from '@cockpit/core/api/errors';
import type { Answer } from '@cockpit/core/api/receipts';
import { routeTable } from '@cockpit/core/api/routes';
import { projectRoom, socketWrites, teamRoom, tokenRoom, userRoom } from '@cockpit/core/ports/events';
import { id } from '@cockpit/core/schemas/fields';
import { teamStore } from '@cockpit/core/store/stores';
import type { FastifyInstance } from 'fastify';
import type { Server, Socket } from 'socket.io';
import * as z from 'zod';
import { readCredentials } from '../services/credentials';
import { reportFailure } from '../services/failures';
import type { Admission } from '../services/sockets';
import type { RouterOptions } from './options';

const projectRequest = z.object({ projectId: id });
const writeEnvelope = z.looseObject({
  idempotencyKey: z.string().optional(),
  editAgeMs: z.number().optional(),
});

async function admit(
  socket: Socket,
  app: FastifyInstance,
  { ports, settings }: RouterOptions,
): Promise<void> {
  const { headers, auth, address: clientAddress } = socket.handshake;
  const credentials =
    typeof auth.token === 'string' ? { token: auth.token } : readCredentials(settings, headers, auth.userId);
  const caller = await authenticate(ports, credentials);
  if (!caller) throw notSignedIn();
  const { id: userId, currentTeamId: teamId } = caller.user;
  socket.data = { userId, tokenId: caller.tokenId, teamId } satisfies Admission;
  await socket.join([userRoom(userId), tokenRoom(caller.tokenId), ...(teamId ? [teamRoom(teamId)] : [])]);

  const handle = (event: string, work: (payload: unknown) => Promise<Answer>): void => {
    socket.on(event, async (...sent: unknown[]) => {
      const answer = await work(sent[0]).catch((error: unknown) => {
        const { status, body } = reportFailure(error, app.log, { event });
        return { status, body };
      });
      const acknowledge = sent.at(-1);
      if (typeof acknowledge === 'function') acknowledge(answer);
    });
  };

  handle('project:join', async (payload) => {
    app.countRequest(caller, clientAddress);
    const { projectId } = parseInput(projectRequest, payload);
    if (!teamId) throw notFound('projectId');
    await teamStore(ports.engine, teamId).projects.require(projectId, 'projectId');
    if (socket.connected) await socket.join(projectRoom(teamId, projectId));
    return { status: 204, body: undefined };
  });
  for (const [event, route] of Object.entries(socketWrites)) {
    handle(event, async (payload) => {
      const { idempotencyKey, editAgeMs, ...input } = parseInput(writeEnvelope, payload);
      return dispatch(ports, routeTable.get(route), {
        ...credentials,
        route,
        input,
        idempotencyKey,
        editAgeMs,
        clientAddress,
        admit: (sender) => app.countRequest(sender, clientAddress),
      });
    });
  }
}

/** A refused socket is told the error's code, such as `not_signed_in`. */
export function serveSockets(io: Server, app: FastifyInstance, options: RouterOptions): void {
  io.use((socket, next) =>
    admit(socket, app, options).then(
      () => next(),
      (error: unknown) => next(new Error(reportFailure(error, app.log, { event: 'connect' }).code)),
    ),
  );
}
