interface NumberedVersion {
  numbers: string[];
  /** What follows the numbers, as words and numbers: `rc`, `1`. */
  preRelease: string[];
  /** What follows a `+`. */
  metadata: string[];
}

const NUMBERED = /^v?[. ]?(\d+(?:[.,]\d+)*)([^+]*)(.*)$/;

function tidy(version: string): string {
  return version.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
}

function partsOf(text: string): string[] {
  return (text.match(/\d+|[^\d .,_+-]+/g) ?? []).map((part) => part.replace(/^0+(?=\d)/, ''));
}

/** Null for a name such as "Spring launch". */
function readNumbered(version: string): NumberedVersion | null {
  const match = NUMBERED.exec(tidy(version));
  if (!match) return null;
  const [numbers = [], preRelease = [], metadata = []] = match.slice(1).map(partsOf);
  while (numbers.length > 1 && numbers.at(-1) === '0') numbers.pop();
  return { numbers, preRelease, metadata };
}

/** The form that equal versions share: `v1.2`, `1.2` and `1.2.0` all give `1.2`. */
export function versionKey(version: string): string {
  const numbered = readNumbered(version);
  if (!numbered) return tidy(version);
  const marked = (mark: string, parts: string[]): string => (parts.length > 0 ? mark + parts.join('.') : '');
  return numbered.numbers.join('.') + marked('-', numbered.preRelease) + marked('+', numbered.metadata);
}

const padded = (value: number, width: number): string => String(value).padStart(width, '0');

/** Each part starts with 1 (a number, led by its length) or 2 (a word). The 0 at the end puts a shorter list first. */
function rankParts(parts: string[]): string {
  const rankWord = (word: string): string =>
    word.replace(/[^]/g, (unit) => padded(unit.charCodeAt(0) + 10_000, 5));
  return `${parts.map((part) => (/^\d/.test(part) ? `1${padded(part.length, 3)}${part}` : `2${rankWord(part)}0`)).join('')}0`;
}

/**
 * Text that sorts as the versions do: by number, a pre-release before its final, and names last. It is all
 * digits, so that no database collation can order it otherwise.
 */
export function versionRank(version: string): string {
  const numbered = readNumbered(version);
  if (!numbered) return `2${rankParts(partsOf(tidy(version)))}`;
  const { numbers, preRelease, metadata } = numbered;
  return `1${rankParts(numbers)}${preRelease.length > 0 ? rankParts(preRelease) : '3'}${rankParts(metadata)}`;
}

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
