import { invalid } from '../../api/errors';
import { currencyDigits } from '../../rules/currencies';
import { fitsCurrency, withCurrencyDigits, type Amount } from '../../rules/money';

/** The amount with its currency's digits. More decimals than the currency has is a 422 for `field`. */
export function amountIn(currency: string, amount: Amount, field: string): Amount {
  if (fitsCurrency(amount, currency)) return withCurrencyDigits(amount, currency);
  const digits = currencyDigits(currency);
  throw invalid(field, digits === 0 ? `${currency} has no decimals` : `${currency} has ${digits} decimals`);
}
