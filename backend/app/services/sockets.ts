import { authenticate } from '@cockpit/core/api/authenticate';
import { dispatch } from '@cockpit/core/api/dispatch';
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
import { teamStore } from '@cockpit/core/store/stores';
import type { FastifyBaseLogger } from 'fastify';
import type { Server, Socket } from 'socket.io';
import * as z from 'zod';
import type { Settings } from '../settings';
import { readCredentials } from './credentials';
import { toApiError } from './failures';

const projectRequest = z.object({ projectId: id });
const writeEnvelope = z.looseObject({
  idempotencyKey: z.string().optional(),
  editAgeMs: z.number().optional(),
});

export function socketEvents(io: Server): EventPort {
  return {
    // With no rooms, Socket.IO would send to everyone.
    publish: (rooms, name, payload) => void (rooms.length > 0 && io.to(rooms).emit<string>(name, payload)),
    disconnect: (room) => io.in(room).disconnectSockets(true),
  };
}

async function admit(
  socket: Socket,
  ports: Ports,
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<void> {
  const { headers, auth, address } = socket.handshake;
  const credentials =
    typeof auth.token === 'string' ? { token: auth.token } : readCredentials(settings, headers, auth.userId);
  const caller = await authenticate(ports, credentials);
  if (!caller) throw new Error('not_signed_in');
  const { id: userId, currentTeamId: teamId } = caller.user;
  await socket.join([userRoom(userId), tokenRoom(caller.tokenId), ...(teamId ? [teamRoom(teamId)] : [])]);

  const handle = (name: string, work: (payload: unknown) => Promise<Answer>): void => {
    socket.on(name, async (payload: unknown, acknowledge: unknown) => {
      const answer = await work(payload).catch((error: unknown) => {
        const { status, body } =
          error instanceof z.ZodError ? toApiError({ statusCode: 400 }) : toApiError(error);
        if (status >= 500) log.error({ err: error }, 'socket event failed');
        return { status, body };
      });
      if (typeof acknowledge === 'function') acknowledge(answer);
    });
  };

  handle('project:join', async (payload) => {
    const { projectId } = projectRequest.parse(payload);
    await teamStore(ports.engine, teamId ?? 'none').projects.require(projectId, 'projectId');
    await socket.join(projectRoom(teamId ?? 'none', projectId));
    return { status: 204, body: undefined };
  });
  for (const [name, route] of Object.entries(socketWrites)) {
    handle(name, async (payload) => {
      const { idempotencyKey, editAgeMs, ...input } = writeEnvelope.parse(payload);
      const request = { ...credentials, route, input, idempotencyKey, editAgeMs, clientAddress: address };
      return dispatch(ports, routeTable.get(route), request);
    });
  }
}

export function serveSockets(io: Server, ports: Ports, settings: Settings, log: FastifyBaseLogger): void {
  io.use((socket, next) => admit(socket, ports, settings, log).then(() => next(), next));
}
