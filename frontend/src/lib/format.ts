import { currencyDigits } from '@cockpit/core/rules/currencies';
import type { Day, Instant } from '@cockpit/core/rules/dates';
import type { Amount } from '@cockpit/core/rules/money';
import { t } from './i18n';
import { dateLocale, deviceLocale } from './locale';

const dateStyles = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat | Intl.NumberFormat>();

function formatter<Format extends Intl.DateTimeFormat | Intl.NumberFormat>(
  key: string,
  make: () => Format,
): Format {
  if (!formatters.has(key)) formatters.set(key, make());
  return formatters.get(key) as Format;
}

/** In the device's zone, unless another is given. It throws for a zone that the engine doesn't know. */
export function formatInstant(instant: Instant, style: DateStyle = 'dateTime', timeZone?: string): string {
  const make = (): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(dateLocale, { ...dateStyles[style], timeZone });
  return formatter(`${style} ${timeZone}`, make).format(new Date(instant));
}

/** The same date on every device. */
export function formatDay(day: Day, style: DateStyle = 'short'): string {
  return formatInstant(day, style, 'UTC');
}

export function formatDayRange(from: Day, to: Day): string {
  return `${formatDay(from)} – ${formatDay(to)}`;
}

/** `whole` leaves off decimals that are all zero, for headline figures. */
export function formatMoney(amount: Amount, currency: string, { whole = false } = {}): string {
  const digits = whole && Number.isInteger(Number(amount)) ? 0 : currencyDigits(currency);
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  return formatter(`${currency} ${digits}`, () => new Intl.NumberFormat(deviceLocale, options)).format(
    Number(amount),
  );
}

/** With at most one decimal. */
export function formatNumber(value: number): string {
  return formatter('number', () => new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 })).format(
    value,
  );
}

export function formatAgo(instant: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(instant)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.ago.now');
  if (hours < 1) return t('common.ago.minutes', { count: minutes });
  if (days < 1) return t('common.ago.hours', { count: hours });
  return days < 14 ? t('common.ago.days', { count: days }) : formatInstant(instant, 'withYear');
}

export function formatPercent(percent: number | null): string {
  return percent === null ? t('burndown.noPercent') : t('burndown.percent', { value: percent });
}
