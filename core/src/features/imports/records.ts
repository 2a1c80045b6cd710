// The browser build brings its own Buffer and streams, so the same code runs on Node, in a browser and on Hermes.
import { CsvError, parse, type Parser } from 'csv-parse/browser/esm';
import { invalid } from '../../api/errors';
import { limits } from '../../rules/limits';
import { MAX_IMPORT_COLUMNS, TOO_MANY_ROWS } from '../../schemas/imports';

/** A row that has something in it, numbered from 1 as a spreadsheet would. */
export interface SourceRecord {
  row: number;
  cells: string[];
}

// Spreadsheets pad a file with rows of bare separators, which don't count as rows of work.
const MAX_RECORDS = limits.importRows * 20;

// A few milliseconds of parsing. It never ends between the halves of an emoji.
const SLICE = /[^]{1,32000}[\uDC00-\uDFFF]?/g;

// Blank, or only the rules and code fences that come along when text is copied from a chat or a README.
const DECORATION = /^(?:[\s\-=_*,;|:]*|```\w*)$/;

export const filledCells = ({ cells }: SourceRecord): string[] => cells.filter(Boolean);

function createParser(records: SourceRecord[], delimiter: string): Parser {
  let seen = 0;
  return parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(cells, { empty_lines: emptyLines }) {
      if ((seen += 1) > MAX_RECORDS) throw invalid('text', TOO_MANY_ROWS);
      if (cells.length > MAX_IMPORT_COLUMNS)
        throw invalid('text', `Row ${seen + emptyLines} has more than 2,000 columns`);
      const record = { row: seen + emptyLines, cells: cells.map((cell) => cell.trim()) };
      if (!record.cells.every((cell) => DECORATION.test(cell))) records.push(record);
      return null;
    },
  });
}

/**
 * The records up to the end of the text, or up to the place where it stops being CSV. A large file takes seconds,
 * so it is read a slice at a time, and other people's requests are answered in between.
 */
export async function readRecords(
  text: string,
  delimiter: string,
): Promise<{ records: SourceRecord[]; isComplete: boolean }> {
  const records: SourceRecord[] = [];
  // The parser's browser build throws when it ends without having had any input.
  if (!text) return { records, isComplete: true };
  const parser = createParser(records, delimiter);
  let failure: Error | undefined;
  const ended = new Promise<void>((resolve) => {
    parser.on('end', resolve).on('error', (error) => {
      failure = error;
      resolve();
    });
  });
  for (const { 0: slice, index } of text.matchAll(SLICE)) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve));
    if (failure) break;
    parser.write(slice);
  }
  parser.resume().end();
  await ended;
  if (failure && !(failure instanceof CsvError)) throw failure;
  return { records, isComplete: !failure };
}

const LIST_MARK = /^(?:[-*+•–◦▪]|\d{1,4}[.)])\s+/;
const CHECKBOX = /^\[([ xX]?)\]\s*/;
const TRAILING_POINTS = /[\s,;:–-]{1,4}[([]?(\d{1,4}(?:[.,]\d{1,2})?) ?(?:pts?|points?|sp)[)\]]?$/i;

/** Each line of a list as title, points and status: `- [x] Ship it (3 pts)` is `Ship it`, `3`, `done`. */
export function readLines(text: string): SourceRecord[] {
  const lines = text.split(/\r\n|\n|\r/, MAX_RECORDS + 1);
  if (lines.length > MAX_RECORDS) throw invalid('text', TOO_MANY_ROWS);
  return lines.flatMap((line, index) => {
    const item = line.trim().replace(LIST_MARK, '');
    const isTicked = Boolean(CHECKBOX.exec(item)?.[1]?.trim());
    const title = item.replace(CHECKBOX, '').replace(TRAILING_POINTS, '');
    const cells = [title, TRAILING_POINTS.exec(item)?.[1] ?? '', isTicked ? 'done' : ''];
    return DECORATION.test(item) ? [] : [{ row: index + 1, cells }];
  });
}
