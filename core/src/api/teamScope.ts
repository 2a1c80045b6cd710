import type { Ports } from '../ports';
import { teamRoom, type EventPort } from '../ports/events';
import type { Instant } from '../rules/dates';
import type { TeamRecord } from '../schemas/teams';
import type { Engine } from '../store/engine';
import { outdateSharedReads, withSharedReads } from '../store/sharedReads';
import { globalStore, teamStore } from '../store/stores';
import type { Written } from '../store/written';
import type { TeamScope } from './context';
import { notFound } from './errors';

// Room for every row that one write can make, such as an import with its history.
const ROWS_PER_REVISION = 100_000;

export interface TeamWrite {
  teamId: string;
  actorId: string | null;
  now: Instant;
  editedAt?: Instant;
  /** Runs first in the same transaction, for the write that makes the team. */
  prepare?(engine: Engine): Promise<unknown>;
}

export function openTeamScope(
  { engine, secrets, events }: Ports,
  team: TeamRecord,
  { now, editedAt = now }: Pick<TeamWrite, 'now' | 'editedAt'>,
  written?: Written,
): TeamScope {
  let seq = team.revision * ROWS_PER_REVISION;
  const store = teamStore(engine, team.id, written);
  return {
    team,
    store,
    sharedStore: written ? store : teamStore(withSharedReads(engine, team), team.id),
    global: globalStore(engine, written),
    events,
    now,
    editedAt,
    stamp: (id = secrets.uuid()) => ({ id, seq: seq++, createdAt: editedAt }),
  };
}

/**
 * Runs a write of one team. Raising the team's revision first takes its row lock, which puts the team's writes
 * in one order on any number of servers. Events go out after the commit.
 */
export async function writeTeam<Result>(
  ports: Ports,
  write: TeamWrite,
  work: (scope: TeamScope) => Promise<Result>,
): Promise<Result> {
  const written: Written = new Map();
  const heldBack: (() => void)[] = [];
  const events: EventPort = {
    publish: (rooms, name, payload) => heldBack.push(() => ports.events.publish(rooms, name, payload)),
    disconnect: (room) => heldBack.push(() => ports.events.disconnect(room)),
  };

  const { result, team } = await ports.engine.transaction(async (engine) => {
    await write.prepare?.(engine);
    const team = await globalStore(engine).teams.increment(write.teamId, 'revision');
    if (!team) throw notFound();
    const scope = openTeamScope({ ...ports, engine, events }, team, write, written);
    return { result: await work(scope), team };
  });

  outdateSharedReads(ports.engine, team, written);
  heldBack.forEach((send) => send());
  written.delete('receipts');
  ports.events.publish([teamRoom(write.teamId)], 'changed', {
    revision: team.revision,
    tables: [...written.keys()],
    actorId: write.actorId,
  });
  return result;
}
