import { authenticate } from '@cockpit/core/api/authenticate';
import { dispatch, parseInput } from '@cockpit/core/api/dispatch';
import { notFound, notSignedIn } from '@cockpit/core/api/errors';
import type { Answer } from '@cockpit/core/api/receipts';
import { routeTable } from '@cockpit/core/api/routes';
import {
  projectRoom,
  socketWrites,
  teamRoom,
  tokenRoom,
  userRoom,
  type EventPort,
} from '@cockpit/core/ports/events';
import type { Ports } from '@cockpit/core/ports/index';
import { id } from '@cockpit/core/schemas/fields';
import { globalStore, teamStore } from '@cockpit/core/store/stores';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Server, Socket } from 'socket.io';
import * as z from 'zod';
import type { RouterOptions } from '../routers/options';
import { readCredentials } from './credentials';
import { reportFailure } from './failures';

/** Connects a socket server to those of other instances, and answers the way to stop. */
export type SocketRelay = (io: Server, log: FastifyBaseLogger) => () => Promise<void>;

interface Admission {
  userId: string;
  tokenId: string;
  teamId: string | null;
}

const SOCKETS_PER_CHECK = 500;

const projectRequest = z.object({ projectId: id });
const writeEnvelope = z.looseObject({
  idempotencyKey: z.string().optional(),
  editAgeMs: z.number().optional(),
});

export function socketEvents(io: Server): EventPort {
  return {
    // With no rooms, Socket.IO would send to everyone.
    publish: (rooms, name, payload) => void (rooms.length > 0 && io.to(rooms).emit<string>(name, payload)),
    disconnect(room) {
      // The relay would hold back this instance's own sockets until the database has answered.
      io.local.in(room).disconnectSockets(true);
      io.in(room).disconnectSockets(true);
    },
  };
}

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

/**
 * Drops this instance's sockets whose token or team is no longer what it was. An event does that at once;
 * this catches an event that was lost, and a password reset from the command line.
 */
export async function dropStaleSockets(io: Server, { engine }: Ports): Promise<void> {
  const { tokens, users } = globalStore(engine);
  const waiting = [...io.of('/').sockets.values()];
  while (waiting.length > 0) {
    const batch = waiting
      .splice(0, SOCKETS_PER_CHECK)
      .map((socket) => ({ socket, ...(socket.data as Admission) }));
    const liveTokens = await tokens.pick(['id'], {
      where: { id: { in: batch.map(({ tokenId }) => tokenId) } },
    });
    const people = await users.pick(['id', 'currentTeamId'], {
      where: { id: { in: batch.map(({ userId }) => userId) } },
    });
    const tokenIds = new Set(liveTokens.map((token) => token.id));
    const teamOf = new Map(people.map((user) => [user.id, user.currentTeamId]));
    for (const { socket, userId, tokenId, teamId } of batch) {
      if (!tokenIds.has(tokenId) || teamOf.get(userId) !== teamId) socket.disconnect(true);
    }
  }
}
