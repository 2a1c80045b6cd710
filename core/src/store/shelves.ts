import type { TableName } from '../schemas/tables';
import type { TeamRecord } from '../schemas/teams';
import type { Engine, StoredRow } from './engine';

// Sizes are about characters of JSON. This is some 25,000 tasks, or 30 MB with the JSON kept beside them.
const SIZE_KEPT = 12_000_000;
const OVERHEAD = { shelf: 500, read: 1_000, field: 16 };

export interface KeptRead {
  table: TableName;
  rows: StoredRow[];
  canMend: boolean;
  /** The rows of its table that were written since. */
  staleIds: readonly string[];
}

/** One team's kept reads. But for their stale ids, none is older than `revision`. */
export interface Shelf {
  readonly team: string;
  readonly reads: Map<string, KeptRead & { size: number }>;
  revision: number;
  size: number;
}

function sizeOf(rows: readonly StoredRow[]): number {
  let size = OVERHEAD.read;
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      size += OVERHEAD.field;
      if (typeof value === 'string') size += value.length;
      else if (value && typeof value === 'object') size += JSON.stringify(value).length;
    }
  }
  return size;
}

/** Holds the shelves within a size, by dropping the teams that were active longest ago. */
export class Shelves {
  private readonly byTeam = new Map<string, Shelf>();
  private size = 0;

  constructor(private readonly sizeKept = SIZE_KEPT) {}

  /** The team's shelf if it is at this very revision, or else an empty one in its place. */
  open({ id, createdAt, revision }: Pick<TeamRecord, 'id' | 'createdAt' | 'revision'>): Shelf {
    const team = `${id} ${createdAt}`;
    const found = this.byTeam.get(team);
    if (found) this.drop(found);
    const shelf =
      found?.revision === revision ? found : { team, revision, reads: new Map(), size: OVERHEAD.shelf };
    this.byTeam.set(team, shelf);
    this.size += shelf.size;
    this.trim();
    return shelf;
  }

  put(shelf: Shelf, key: string, read: KeptRead): void {
    if (this.byTeam.get(shelf.team) !== shelf) return;
    const size = key.length + sizeOf(read.rows);
    this.discard(shelf, key);
    shelf.reads.set(key, { ...read, size });
    this.resize(shelf, size);
    this.trim();
  }

  discard(shelf: Shelf, key: string): void {
    this.resize(shelf, -(shelf.reads.get(key)?.size ?? 0));
    shelf.reads.delete(key);
  }

  private resize(shelf: Shelf, by: number): void {
    shelf.size += by;
    this.size += by;
  }

  private drop(shelf: Shelf): void {
    this.byTeam.delete(shelf.team);
    this.size -= shelf.size;
  }

  private trim(): void {
    for (const oldest of this.byTeam.values()) {
      if (this.size <= this.sizeKept) return;
      this.drop(oldest);
    }
  }
}

const byEngine = new WeakMap<Engine, Shelves>();

export function shelvesOf(engine: Engine): Shelves {
  const shelves = byEngine.get(engine) ?? new Shelves();
  byEngine.set(engine, shelves);
  return shelves;
}
