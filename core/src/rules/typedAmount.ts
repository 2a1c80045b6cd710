import { limits } from './limits';
import { fitsCurrency, withCurrencyDigits, type Amount } from './money';

export type AmountProblem = 'empty' | 'unreadable' | 'tooPrecise' | 'tooLarge';
export type TypedAmount = { amount: Amount; problem?: never } | { amount?: never; problem: AmountProblem };

export interface AmountStyle {
  currency: string;
  /** The device's own, which settles `1,250`. */
  decimalSeparator: string;
  /** Ways to write this currency, such as `€` or `kr`. Its code is always accepted. */
  symbols?: string[];
}

// Groups of two are how lakhs and crores are written.
const GROUPED = /^[1-9]\d{0,2}(?:([., '])(?:\d{2,3}\1)*\d{3})$/;

/** Arabic and Persian keypads have digits and separators of their own, which NFKC leaves alone. */
function tidied(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

function withoutCurrency(text: string, { currency, symbols = [] }: AmountStyle): string {
  const marks = [currency, ...symbols].map(tidied);
  for (const mark of marks.sort((a, b) => b.length - a.length)) {
    if (text.startsWith(mark)) return text.slice(mark.length).trim();
    if (text.endsWith(mark)) return text.slice(0, -mark.length).trim();
  }
  return text;
}

function splitAtDecimal(text: string, decimalSeparator: string): [whole: string, fraction: string] {
  const [, before = '', separator = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator) return [text, ''];
  const groupsThousands =
    GROUPED.test(text) && (before.includes(separator) || separator !== decimalSeparator);
  if (groupsThousands || before.includes(separator)) return [text, ''];
  return [before || (after && '0'), after];
}

/** Reads an amount as people type it: `12,50`, `1 250,75`, `€1,250.75`. */
export function readTypedAmount(typed: string, style: AmountStyle): TypedAmount {
  const tidy = tidied(typed);
  if (!tidy) return { problem: 'empty' };
  const [whole, fraction] = splitAtDecimal(withoutCurrency(tidy, style), tidied(style.decimalSeparator));
  if (!/^\d+$/.test(whole) && !GROUPED.test(whole)) return { problem: 'unreadable' };
  const digits = whole.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  if (digits.length > limits.amountDigits) return { problem: 'tooLarge' };
  const amount = `${digits}.${fraction}`;
  if (!fitsCurrency(amount, style.currency)) return { problem: 'tooPrecise' };
  return { amount: withCurrencyDigits(amount, style.currency) };
}
