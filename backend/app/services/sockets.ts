import type { EventPort } from '@cockpit/core/ports/events';
import type { Ports } from '@cockpit/core/ports/index';
import { globalStore } from '@cockpit/core/store/stores';
import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';

/** Connects a socket server to those of other instances, and answers the way to stop. */
export type SocketRelay = (io: Server, log: FastifyBaseLogger) => () => Promise<void>;

export interface Admission {
  userId: string;
  tokenId: string;
  teamId: string | null;
}

const SOCKETS_PER_CHECK = 500;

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
