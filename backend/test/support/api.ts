import type { ServerEvents } from '@cockpit/core/ports/events';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { openServer, type Person, type ServerOptions, type TestServer } from './server';
import { formSprintingTeam } from './teams';

/** A server that closes when the test ends. */
export async function startServer(options?: ServerOptions) {
  const server = await openServer(options);
  onTestFinished(server.close);
  return server;
}

export async function startSprintingTeam(
  options: ServerOptions & Parameters<typeof formSprintingTeam>[1] = {},
) {
  const server = await startServer(options);
  return { server, ...(await formSprintingTeam(server, options)) };
}

export function nextEvent<Name extends keyof ServerEvents | 'disconnect'>(socket: Socket, name: Name) {
  return new Promise<Name extends keyof ServerEvents ? ServerEvents[Name] : string>((resolve) => {
    socket.once(name as string, resolve);
  });
}

export async function connectSocket(server: Pick<TestServer, 'listen'>, { token }: Pick<Person, 'token'>) {
  const socket = io(await server.listen(), {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(null)).once('connect_error', reject),
  );
  return socket;
}
