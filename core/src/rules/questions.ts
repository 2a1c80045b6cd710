import { addDays, weekdayOf, type Day } from './dates';

export const intents = ['what_changed', 'open_bugs', 'my_reviews', 'sprint_status', 'budget'] as const;
export type Intent = (typeof intents)[number];

// The five fixed phrases come first, so that looser wordings never outbid them.
const wordings: [Intent, RegExp][] = [
  ['what_changed', /\bwhat(?:'?s| has| have)? changed\b/],
  ['open_bugs', /\bopen bugs?\b/],
  ['my_reviews', /\bmy reviews?\b/],
  ['sprint_status', /\bsprint status\b/],
  ['budget', /\bbudgets?\b/],
  ['budget', /\b(?:spent|spend|spending)\b/],
  ['open_bugs', /\bbugs\b/],
  ['my_reviews', /\b(?:review queue|to review|waiting (?:for|on) me)\b/],
  ['what_changed', /\b(?:since|what(?:'?s| has| is)? (?:happened|moved|new)|catch me up)\b/],
  [
    'sprint_status',
    /\b(?:burndown|on track|status of (?:the|this|our) sprint|how(?:'?s| is) (?:the|this|our) sprint)\b/,
  ],
];

function tidy(question: string): string {
  return question
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[\s,_]+/g, ' ');
}

export function intentOf(question: string): Intent | null {
  const text = tidy(question).replace(/-/g, ' ');
  return wordings.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

/** From 1, for a name or its first three or more letters. 0 when it is none of them. */
function numberOf(names: string[], word = ''): number {
  return word.length >= 3 ? names.findIndex((name) => name.startsWith(word)) + 1 : 0;
}

function realDay(year: number, month: number, date: number): Day | null {
  const day = new Date(Date.UTC(year, month - 1, date));
  return month > 0 && day.getUTCDate() === date && day.getUTCMonth() === month - 1
    ? day.toISOString().slice(0, 10)
    : null;
}

function writtenDate(phrase: string, today: Day): Day | null {
  const iso = /^(20\d\d)-(\d\d?)-(\d\d?)\b/.exec(phrase);
  if (iso) return realDay(Number(iso[1]), Number(iso[2]), Number(iso[3]));

  const dayFirst = /\b(\d\d?)(?:st|nd|rd|th|\.)? (?:of )?([a-z]+)\.?(?: (20\d\d))?/.exec(phrase);
  const monthFirst = /\b([a-z]+)\.? (?:the )?(\d\d?)(?:st|nd|rd|th)?\b(?: (20\d\d))?/.exec(phrase);
  const [date, month, year] = numberOf(MONTHS, dayFirst?.[2])
    ? [dayFirst?.[1], dayFirst?.[2], dayFirst?.[3]]
    : [monthFirst?.[2], monthFirst?.[1], monthFirst?.[3]];
  const inYear = (number: number): Day | null => realDay(number, numberOf(MONTHS, month), Number(date));
  if (year) return inYear(Number(year));
  const thisYear = Number(today.slice(0, 4));
  return [inYear(thisYear), inYear(thisYear - 1)].find((day) => day && day <= today) ?? null;
}

/**
 * The first day that a "what changed" question asks about: yesterday when it names none, and null when what
 * follows "since" is no day. A date in digits alone, such as 3/4, is not guessed at.
 */
export function sinceDay(question: string, today: Day): Day | null {
  const text = tidy(question);
  const named = /\bsince\b:? ?(.*)/.exec(text)?.[1]?.replace(/[ ?!.…]+$/, '');
  const phrase = named ?? text;
  const monday = addDays(today, 1 - weekdayOf(today));
  const ago = /\b(\d{1,3}|a|one) (day|week)s? ago\b/.exec(phrase);
  if (ago) return addDays(today, -(Number(ago[1]) || 1) * (ago[2] === 'week' ? 7 : 1));
  if (/\b(?:today|this morning)\b/.test(phrase)) return today;
  if (/\b(?:yesterday|last night)\b/.test(phrase)) return addDays(today, -1);
  if (/\bthis week\b/.test(phrase)) return monday;
  if (/\blast week\b/.test(phrase)) return addDays(monday, -7);
  if (/\d/.test(phrase) && named) return writtenDate(phrase, today);

  const weekday = phrase
    .split(/\W+/)
    .map((word) => numberOf(WEEKDAYS, word))
    .find(Boolean);
  if (!weekday) return named ? null : addDays(today, -1);
  const daysBack = (weekdayOf(today) - weekday + 7) % 7;
  return addDays(today, -(daysBack === 0 && /\blast\b/.test(phrase) ? 7 : daysBack));
}
