import { invalid } from '../../api/errors';
import { limits } from '../../rules/limits';
import { TOO_MANY_ROWS, type ColumnMapping, type ImportLayout } from '../../schemas/imports';
import { isNumeric } from './cells';
import { knownHeaderCount, mappingFromHeader } from './headers';
import { filledCells, readLines, readRecords, type SourceRecord } from './records';

export interface SourceTable {
  layout: ImportLayout;
  header: string[];
  /** What stands above the header, such as the sheet's title. */
  preamble: SourceRecord[];
  records: SourceRecord[];
  mapping: ColumnMapping;
}

interface Shape {
  layout: ImportLayout;
  delimiter: string;
  /** Where the table begins among the records. */
  start: number;
  score: number;
}

const DELIMITERS = ['\t', ',', ';', '|'];
// A single column is never split, so that a comma in a title survives.
const NO_DELIMITER = '\x1f';
const SAMPLE = { characters: 64_000, lines: 500, records: 20 };
const UNMAPPED: ColumnMapping = { title: [], points: [], status: [], assignee: [], key: [] };

/** How well the top of the text reads as a table with this delimiter. Known headers outweigh all else. */
async function shapeWith(top: string, delimiter: string): Promise<Shape> {
  const records = (await readRecords(top, delimiter)).records.slice(0, SAMPLE.records);
  const start = Math.max(
    records.findIndex((record) => filledCells(record).length > 1),
    0,
  );
  const known = records.map(({ cells }, index) => {
    const count = knownHeaderCount(cells);
    return count > 1 || index === start ? count : 0;
  });
  const best = Math.max(0, ...known);
  const headerAt = known.indexOf(best);
  if (best > 0) {
    const isSplit = (records[headerAt]?.cells.length ?? 0) > 1;
    return {
      layout: 'table',
      delimiter: isSplit ? delimiter : NO_DELIMITER,
      start: headerAt,
      score: best * 100 + Number(isSplit),
    };
  }

  // Sentences have commas too, so an unknown table has to be regular, and have numbers, tabs or three columns.
  const body = records.slice(start);
  const first = body[0]?.cells ?? [];
  const isRegular =
    first.length > 1 && body.length > start && body.every(({ cells }) => cells.length === first.length);
  const hasNumbers = body.some(({ cells }) => cells.some(isNumeric));
  const isTable = isRegular && (hasNumbers || delimiter === '\t' || (first.length > 2 && body.length > 1));
  const layout = first.some(isNumeric) || body.length === 1 ? 'headless' : 'table';
  return {
    layout: isTable ? layout : 'lines',
    delimiter,
    start,
    score: Math.min(first.length, 40) + (isTable ? 50 : 0),
  };
}

async function guessShape(text: string): Promise<Shape> {
  const top = text.slice(0, SAMPLE.characters).split('\n', SAMPLE.lines).join('\n');
  const shapes = await Promise.all(DELIMITERS.map((delimiter) => shapeWith(top, delimiter)));
  return shapes.reduce((best, shape) => (shape.score > best.score ? shape : best));
}

/** With no header to go by, the wordiest column holds the titles. Numbers just after it are the points. */
function mappingFromValues(records: SourceRecord[], width: number): ColumnMapping {
  const sample = records.slice(0, SAMPLE.records);
  const columns = Array.from({ length: width }, (_, column) =>
    sample.map(({ cells }) => cells[column] ?? '').filter(Boolean),
  );
  const wordCounts = columns.map(
    (values) => values.filter((value) => !isNumeric(value)).flatMap((value) => value.split(' ', 50)).length,
  );
  const title = wordCounts.indexOf(Math.max(...wordCounts));
  const next = columns[title + 1] ?? [];
  return { ...UNMAPPED, title: [title], points: next.length > 0 && next.every(isNumeric) ? [title + 1] : [] };
}

async function readTable(text: string, { layout, delimiter, start }: Shape): Promise<SourceTable> {
  const { records: all, isComplete } = await readRecords(text, delimiter);
  if (!isComplete) {
    const row = (all.at(-1)?.row ?? 0) + 1;
    throw invalid('text', `Row ${row} opens a quote (") that is never closed. Close or remove it.`);
  }
  if (layout === 'headless') {
    const width = all.reduce((widest, { cells }) => Math.max(widest, cells.length), 1);
    const records = all.slice(start);
    const header = Array<string>(width).fill('');
    return {
      layout,
      header,
      preamble: all.slice(0, start),
      records,
      mapping: mappingFromValues(records, width),
    };
  }
  const header = all[start]?.cells ?? [];
  return {
    layout,
    header,
    preamble: all.slice(0, start),
    records: all.slice(start + 1),
    mapping: mappingFromHeader(header),
  };
}

function readList(text: string): SourceTable {
  const mapping = { ...UNMAPPED, title: [0], points: [1], status: [2] };
  return {
    layout: 'lines',
    header: ['Title', 'Points', 'Status'],
    preamble: [],
    records: readLines(text),
    mapping,
  };
}

/** Reads pasted lines or a CSV or TSV export. The layout is guessed unless it is given. */
export async function readSource(source: string, layout?: ImportLayout): Promise<SourceTable> {
  if (source.includes('\0'))
    throw invalid('text', 'This isn’t plain text. Save it as “CSV UTF-8” and try again.');
  const text = source.replace(/^\uFEFF/, '');
  const guess = await guessShape(text);
  const shape = { ...guess, layout: layout ?? guess.layout };
  const table = shape.layout === 'lines' ? readList(text) : await readTable(text, shape);
  if (table.records.length === 0)
    throw invalid('text', 'There are no tasks in this. Each task needs a line of its own.');
  if (table.records.length > limits.importRows) throw invalid('text', TOO_MANY_ROWS);
  return table;
}
