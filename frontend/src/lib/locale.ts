import { isTimeZone } from '@cockpit/core/rules/dates';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceLocale = getLocales()[0].languageTag;
export const decimalSeparator = getLocales()[0].decimalSeparator ?? '.';

/** Dates sit inside English sentences, so their words are English too. */
export const dateLocale = deviceLocale.startsWith('en') ? deviceLocale : 'en-GB';

export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone;
  return zone && isTimeZone(zone) ? zone : 'UTC';
}
