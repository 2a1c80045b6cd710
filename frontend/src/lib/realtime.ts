import type { Answer } from '@cockpit/core/api/receipts';
import type { ServerEvents } from '@cockpit/core/ports/events';
import { io } from 'socket.io-client';

const ACKNOWLEDGE_MS = 15_000;
const RECONNECT_MS = { first: 500, longest: 10_000 };

export interface RealtimeEvents extends ServerEvents {
  /** Events may have been missed before this. */
  connect: undefined;
  /** Its payload is Socket.IO's reason. */
  disconnect: string;
  /** The server turned the socket away or dropped it, so the sign-in or membership may have changed. */
  refused: undefined;
}

export interface Realtime {
  on<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  isConnected(): boolean;
  /** Joins a project's room, now and after every reconnect. */
  watchProject(projectId: string): void;
  /** Sends a write and waits for its acknowledgement. Null when it should go over HTTP instead. */
  write(name: string, payload: object): Promise<Answer | null>;
  /** Connects now, for the first time or because the network is known to be back. */
  connect(): void;
  close(): void;
}

export function connectRealtime(serverUrl: string, auth: { token: string } | { userId: string }): Realtime {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth,
    forceNew: true,
    autoConnect: false,
    reconnectionDelay: RECONNECT_MS.first,
    reconnectionDelayMax: RECONNECT_MS.longest,
  });
  const projectIds = new Set<string>();
  const refusalListeners = new Set<(payload: undefined) => void>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let refusals = 0;
  let isClosed = false;

  // Socket.IO retries a lost connection by itself, but not one that the server ended.
  function retryIfRefused(): void {
    if (socket.active || isClosed) return;
    refusalListeners.forEach((listener) => listener(undefined));
    clearTimeout(retry);
    retry = setTimeout(
      () => socket.connect(),
      Math.min(RECONNECT_MS.first * 2 ** refusals++, RECONNECT_MS.longest),
    );
  }
  socket.on('connect_error', retryIfRefused);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryIfRefused());
  socket.on('connect', () => {
    refusals = 0;
    projectIds.forEach((projectId) => socket.emit('project:join', { projectId }));
  });

  return {
    on(name, listener) {
      const general = listener as (payload: unknown) => void;
      if (name === 'refused') refusalListeners.add(general);
      else socket.on<string>(name, general);
      return () => void (refusalListeners.delete(general) || socket.off<string>(name, general));
    },
    isConnected: () => socket.connected,
    watchProject(projectId) {
      projectIds.add(projectId);
      if (socket.connected) socket.emit('project:join', { projectId });
    },
    write: async (name, payload) =>
      socket.connected
        ? socket
            .timeout(ACKNOWLEDGE_MS)
            .emitWithAck(name, payload)
            .catch(() => null)
        : null,
    connect() {
      if (!socket.connected && !isClosed) socket.disconnect().connect();
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
      socket.close();
    },
  };
}
