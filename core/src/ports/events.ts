import type { ActivityEntry } from '../schemas/activity';
import type { DesignComment } from '../schemas/designs';
import type { TableName } from '../schemas/tables';
import type { ThreadMessage } from '../schemas/threads';

/** Sent after every write. It names tables and no rows, so nothing private rides on it. */
export interface TeamChange {
  revision: number;
  tables: TableName[];
  actorId: string | null;
}

export interface ServerEvents {
  changed: TeamChange;
  'message:new': ThreadMessage;
  'pin:new': DesignComment;
  'activity:new': ActivityEntry;
  /** The same entry, to those whose toggles ask for it. */
  'notification:new': ActivityEntry;
}

export const teamRoom = (teamId: string): string => `team:${teamId}`;
export const projectRoom = (teamId: string, projectId: string): string => `project:${teamId}:${projectId}`;
export const userRoom = (userId: string): string => `user:${userId}`;
export const tokenRoom = (tokenId: string): string => `token:${tokenId}`;

/** Writes that a socket can carry, with the route that each one is. */
export const socketWrites = { 'message:send': 'POST /messages', 'pin:add': 'POST /pins' } as const;

export interface EventPort {
  publish<Name extends keyof ServerEvents>(rooms: string[], name: Name, payload: ServerEvents[Name]): void;
  /** Drops every socket in a room, when a member is removed or a token is revoked. */
  disconnect(room: string): void;
}
