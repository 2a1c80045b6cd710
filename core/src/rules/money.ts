import { currencyDigits } from './currencies';

/** An exact decimal string such as `"790.00"`. Sums are done on whole minor units, never on floats. */
export type Amount = string;

export function fitsCurrency(amount: Amount, currency: string): boolean {
  const [, fraction = ''] = amount.split('.');
  return !/[1-9]/.test(fraction.slice(currencyDigits(currency)));
}

export function toMinorUnits(amount: Amount, currency: string): bigint {
  const digits = currencyDigits(currency);
  const [whole = '0', fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(digits, '0').slice(0, digits));
}

export function fromMinorUnits(minorUnits: bigint, currency: string): Amount {
  const digits = currencyDigits(currency);
  const sign = minorUnits < 0n ? '-' : '';
  const text = (sign ? -minorUnits : minorUnits).toString().padStart(digits + 1, '0');
  return sign + (digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`);
}

/** `"790"` in euros is `"790.00"`. */
export function withCurrencyDigits(amount: Amount, currency: string): Amount {
  return fromMinorUnits(toMinorUnits(amount, currency), currency);
}
