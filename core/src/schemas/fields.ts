import * as z from 'zod';
import { isCurrency } from '../rules/currencies';
import { isTimeZone } from '../rules/dates';
import { limits } from '../rules/limits';

// PostgreSQL can't store NUL, and no engine stores half a surrogate pair as it was sent.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Text that may be empty and keeps its white space, such as a doc's body. */
export function verbatimText(max: number): z.ZodString {
  return z
    .string('Enter some text')
    .max(max, { error: `Use ${withCommas(max)} characters or fewer`, abort: true })
    .refine((text) => !UNSTORABLE.test(text), 'This text has a character that can’t be saved');
}

export function optionalText(max: number): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string('Enter some text').trim().pipe(verbatimText(max));
}

export function requiredText(max: number, whenEmpty: string): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string(whenEmpty).trim().min(1, whenEmpty).pipe(verbatimText(max));
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const error = `Enter a whole number from ${withCommas(min)} to ${withCommas(max)}`;
  return z.number(error).int(error).min(min, error).max(max, error);
}

const YEARS = 'Choose a date from 2000 to 2099';
const isThisCentury = (text: string): boolean => text.startsWith('20');

export const id = z.guid('This isn’t a valid id').toLowerCase();
export const day = z.iso.date({ error: 'Choose a date', abort: true }).refine(isThisCentury, YEARS);
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .refine(isThisCentury, { error: YEARS, abort: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));
export const amount = z
  .string('Enter an amount as a decimal string, such as "12.50"')
  .regex(new RegExp(`^\\d{1,${limits.amountDigits}}(\\.\\d{1,6})?$`), 'Enter an amount such as 12.50');
export const currency = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Use a three-letter currency code, such as EUR');
export const timeZone = z
  .string('Choose a time zone')
  .trim()
  .max(64, { error: 'Choose a time zone, such as Europe/Paris', abort: true })
  .refine(isTimeZone, 'Choose a time zone, such as Europe/Paris');
export const weekdays = z.array(wholeNumber(1, 7)).min(1, 'Choose at least one working day').max(7);
export const emailAddress = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(limits.email, { error: 'This address is too long', abort: true })
  .pipe(z.email('Enter an address such as name@example.com'));

/** What every row of a team has. `seq` rises with each row that the team creates, whatever the clocks say. */
export const stamped = { id, seq: z.number(), createdAt: instant };

export const nothing = z.object({});
export const byId = z.object({ id });

/** What a link, a history entry or an answer can point at. */
export const itemType = z.enum([
  'project',
  'sprint',
  'task',
  'spend',
  'event',
  'change_request',
  'build',
  'release',
  'design',
  'doc',
  'bug',
  'test_case',
  'test_run',
]);
export type ItemType = z.infer<typeof itemType>;
