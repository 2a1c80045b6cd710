import { oldestFirst } from '../rules/order';
import type { TeamRecord } from '../schemas/teams';
import type { Engine, Selection, StoredRow } from './engine';
import { OLDEST_FIRST } from './paging';
import { shelvesOf, type KeptRead } from './shelves';
import { joinIds, type Written } from './written';

type OrderedRow = StoredRow & { id: string; seq: number };

/** All the rows that match, oldest first, so that one row's change can't bring in or push out another. */
function isWholeList({ where, columns, orderBy, after, limit }: Selection): boolean {
  return orderBy === OLDEST_FIRST && !columns && !after && limit === undefined && where.id === undefined;
}

/** Reads only the rows that were written. It answers the same array when none of them concerns the list. */
async function mend(
  engine: Engine,
  { table, rows, staleIds }: KeptRead,
  { where }: Selection,
): Promise<StoredRow[]> {
  const fresh = await engine.select(table, { where: { ...where, id: { in: staleIds } } });
  const stale = new Set<unknown>(staleIds);
  const unchanged = rows.filter(({ id }) => !stale.has(id));
  if (fresh.length === 0 && unchanged.length === rows.length) return rows;
  return ([...unchanged, ...fresh] as OrderedRow[]).sort(oldestFirst);
}

/**
 * An engine for one read of a team, which answers a query from memory until its table is written. Answers are
 * kept under their whole query, so nobody gets rows that they didn't ask for.
 */
export function withSharedReads(engine: Engine, team: TeamRecord): Engine {
  const shelves = shelvesOf(engine);
  const shelf = shelves.open(team);

  return {
    ...engine,
    async select(table, selection) {
      const key = `${table} ${JSON.stringify(selection)}`;
      const kept = shelf.reads.get(key);
      if (kept?.staleIds.length === 0) return kept.rows;

      const { revision } = shelf;
      const rows = await (kept ? mend(engine, kept, selection) : engine.select(table, selection));
      Object.freeze(rows);
      // A write that ended meanwhile may be missing from these rows, and has already been noted.
      if (shelf.revision === revision) {
        shelves.put(shelf, key, { table, rows, canMend: isWholeList(selection), staleIds: [] });
      }
      return rows;
    },
  };
}

/** After a commit. A revision that this instance didn't write leaves a gap, which empties the team's shelf. */
export function outdateSharedReads(engine: Engine, team: TeamRecord, written: Written): void {
  const shelves = shelvesOf(engine);
  const shelf = shelves.open({ ...team, revision: team.revision - 1 });
  shelf.revision = team.revision;
  for (const [key, kept] of shelf.reads) {
    const ids = written.get(kept.table);
    if (ids === undefined) continue;
    const staleIds = kept.canMend && joinIds(kept.staleIds, ids);
    if (staleIds) shelf.reads.set(key, { ...kept, staleIds });
    else shelves.discard(shelf, key);
  }
}
