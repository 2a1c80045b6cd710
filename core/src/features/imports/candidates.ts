import { limits } from '../../rules/limits';
import { shorten } from '../../rules/shorten';
import type { ColumnMapping, ImportField, ImportNote, ImportRow } from '../../schemas/imports';
import { assigneeReader, quoted, readPoints, readStatus, readTitle, type Assignable } from './cells';
import { filledCells, type SourceRecord } from './records';
import type { SourceTable } from './sourceTable';

/** A source row that can become a task, with whatever had to be changed on the way. */
export interface Candidate {
  row: number;
  task: ImportRow;
  flags: string[];
}

const TOTALS_ROW = /^(grand |sub ?)?totals?:?$|^sum:?$/i;

/**
 * What tells a row from every other that the project ever imported. A key such as APP-12 does so alone. A bare
 * number only counts the rows of one sheet, so it goes together with the title.
 */
export function sourceKeyOf([title, , , , key]: ImportRow): string {
  return (/\p{L}/u.test(key) ? key : `${key}|${title}`).toLowerCase();
}

function skipReason({ cells }: SourceRecord, header: string[], title: string): string | null {
  if (cells.slice(header.length).some(Boolean)) {
    return 'It has more cells than the header. Put quotes around any text that holds a separator.';
  }
  if (header.every((name, column) => name === (cells[column] ?? ''))) return 'It repeats the header';
  if (!title) return 'It has no title';
  return TOTALS_ROW.test(title) ? 'It is a row of totals' : null;
}

function skipped(record: SourceRecord, reason: string, title = ''): ImportNote {
  return {
    row: record.row,
    title: title || readTitle(filledCells(record).join(' ')).value,
    outcome: 'skipped',
    reason,
  };
}

/** Sorts a table's rows into open work and the rest. */
export function readCandidates(
  { header, preamble, records }: SourceTable,
  mapping: ColumnMapping,
  members: readonly Assignable[],
): { candidates: Candidate[]; skips: ImportNote[] } {
  const readAssignee = assigneeReader(members);
  const candidates: Candidate[] = [];
  const skips = preamble.map((record) => skipped(record, 'It stands above the table'));
  const earlier = new Map<string, { row: number; count: number }>();

  for (const record of records) {
    const cell = (field: ImportField): string =>
      mapping[field].map((column) => record.cells[column]).find(Boolean) ?? '';
    const title = readTitle(cell('title'));
    const status = readStatus(cell('status'));
    const reason = skipReason(record, header, title.value);
    if (reason || status.value === 'done') {
      skips.push(skipped(record, reason ?? `It isn’t open work: ${quoted(cell('status'))}`, title.value));
      continue;
    }

    const points = readPoints(cell('points'));
    const assignee = readAssignee(cell('assignee'));
    const key = shorten(cell('key'), limits.title);
    const task: ImportRow = [title.value, points.value, status.value, assignee.value, key];
    const flags = [title, points, status, assignee].flatMap(({ flag }) => flag ?? []);

    const twin = earlier.get(sourceKeyOf(task));
    if (!twin) earlier.set(sourceKeyOf(task), { row: record.row, count: 1 });
    else if (key) {
      skips.push(skipped(record, `It has the same key as row ${twin.row}`, title.value));
      continue;
    } else {
      // Two tasks may share a title. Counting them keeps each the same task on a second import.
      task[4] = `#${(twin.count += 1)}`;
      flags.push(`Row ${twin.row} has the same title`);
    }
    candidates.push({ row: record.row, task, flags });
  }
  return { candidates, skips };
}
