import type { TeamRecord } from '../schemas/teams';
import type { Engine } from '../store/engine';

// About 30 MB, with the JSON that the server keeps beside them.
const ROWS_KEPT = 30_000;

/** Answers what `read` would. `key` names all that it depends on beside the team's rows. */
export type SharedRead = <Value extends object>(
  key: string,
  read: () => Promise<Value>,
  rowCount: (value: Value) => number,
) => Promise<Value>;

interface Shelf {
  entries: Map<string, { version: string; value: object; rowCount: number }>;
  rowCount: number;
}

const shelves = new WeakMap<Engine, Shelf>();

function discard(shelf: Shelf, key: string): void {
  shelf.rowCount -= shelf.entries.get(key)?.rowCount ?? 0;
  shelf.entries.delete(key);
}

/** For a write, whose rows are changing under it. */
export const readAfresh: SharedRead = (_key, read) => read();

/** Keeps a value, frozen, until the team's next write. Every instance sees that write in the team's revision. */
export function sharedReadsOf(engine: Engine, team: TeamRecord): SharedRead {
  const shelf: Shelf = shelves.get(engine) ?? { entries: new Map(), rowCount: 0 };
  shelves.set(engine, shelf);
  const version = `${team.createdAt} ${team.revision}`;

  return async (name, read, rowCountOf) => {
    const key = `${team.id} ${name}`;
    const kept = shelf.entries.get(key);
    if (kept?.version === version) return kept.value as Awaited<ReturnType<typeof read>>;

    const value = Object.freeze(await read());
    const rowCount = rowCountOf(value);
    discard(shelf, key);
    shelf.entries.set(key, { version, value, rowCount });
    shelf.rowCount += rowCount;
    for (const oldest of shelf.entries.keys()) {
      if (shelf.rowCount <= ROWS_KEPT) break;
      discard(shelf, oldest);
    }
    return value;
  };
}
