import type { Ports } from '../ports';
import type { EventPort } from '../ports/events';
import type { Instant } from '../rules/dates';
import type { UserRecord } from '../schemas/accounts';
import type { Member, TeamRecord } from '../schemas/teams';
import type { GlobalStore, TeamStore } from '../store/stores';

export interface PublicContext {
  ports: Ports;
  global: GlobalStore;
  now: Instant;
  clientAddress: string;
  /** Who sent it, when a valid token came with the request. */
  caller: Caller | null;
}

export interface Caller {
  user: UserRecord;
  tokenId: string;
}

export type UserContext = PublicContext & Caller;

/** One team's data. In a write, all of it is one transaction, and no other write of that team runs beside it. */
export interface TeamScope {
  team: TeamRecord;
  store: TeamStore;
  /** For queries that many reads repeat. Outside a write its rows come from memory, and must not be changed. */
  sharedStore: TeamStore;
  global: GlobalStore;
  /** Held back until the write commits. */
  events: EventPort;
  now: Instant;
  /** When the edit was made: earlier than `now` if it waited offline. */
  editedAt: Instant;
  /** The id, place in order and creation time of a new row. */
  stamp(id?: string): { id: string; seq: number; createdAt: Instant };
}

export interface MemberContext extends TeamScope, Caller {
  ports: Omit<Ports, 'engine' | 'events'>;
  member: Member;
}
