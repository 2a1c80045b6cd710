import fc from 'fast-check';
import { expect, it } from 'vitest';
import { currencyDigits } from '../../src/rules/currencies';
import { fromMinorUnits } from '../../src/rules/money';
import { readTypedAmount } from '../../src/rules/typedAmount';
import { seeded } from '../support/sprintFacts';

const read = (typed: string, decimalSeparator: string, currency = 'EUR') =>
  readTypedAmount(typed, { currency, decimalSeparator, symbols: ['€'] });

it.each([
  ['12.50', '12.50'],
  ['12,40', '12.40'],
  ['12,5', '12.50'],
  ['1 250,75', '1250.75'],
  ['1\u202f250,75\u00a0€', '1250.75'],
  ['1.250,75', '1250.75'],
  ['€1,250.75', '1250.75'],
  ['1’250.75', '1250.75'],
  ['1,25,000.50', '125000.50'],
  ['1,250,000', '1250000.00'],
  [' 20 eur ', '20.00'],
  ['.5', '0.50'],
  ['12.', '12.00'],
  ['007', '7.00'],
  ['１２．５', '12.50'],
  ['١٢٫٥', '12.50'],
])('reads %j as %s on any phone', (typed, amount) => {
  expect([read(typed, '.'), read(typed, ',')]).toEqual([{ amount }, { amount }]);
});

it('reads one separator before three digits by the phone’s locale', () => {
  expect([read('1,250', '.').amount, read('1,250', ',').amount]).toEqual(['1250.00', '1.25']);
  expect([read('1.250', ',').amount, read('1.250', '.', 'KWD').amount]).toEqual(['1250.00', '1.250']);
});

it.each([
  ['  ', 'EUR', 'empty'],
  ['10.5', 'JPY', 'tooPrecise'],
  ['10.505', 'EUR', 'tooPrecise'],
  ['1234567890123', 'EUR', 'tooLarge'],
  ...['-5', '1e3', '12k', '$12', '€', '.', '1,2,3', '1.250.75', '12 50', '1,250.75.1'].map((typed) => [
    typed,
    'EUR',
    'unreadable',
  ]),
])('refuses %j in %s as %s', (typed, currency, problem) => {
  expect(read(typed, '.', currency)).toEqual({ problem });
});

it('reads back whatever a locale writes', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'pt-BR',
    'sv-SE',
    'ar-EG',
    'fa-IR',
  );
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD');
  fc.assert(
    fc.property(
      locales,
      currencies,
      fc.nat(11),
      fc.bigInt({ min: 0n, max: 10n ** 12n - 1n }),
      (locale, currency, drop, units) => {
        const amount = fromMinorUnits(units / 10n ** BigInt(drop), currency);
        const written = Number(amount).toLocaleString(locale, {
          minimumFractionDigits: currencyDigits(currency),
        });
        expect(read(written, (1.5).toLocaleString(locale).charAt(1), currency)).toEqual({ amount });
      },
    ),
    { ...seeded, numRuns: 400 },
  );
});
