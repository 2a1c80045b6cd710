import type { SpendEntry } from '../schemas/spend';
import type { Sprint } from '../schemas/sprints';
import type { Budget } from '../schemas/sprintView';
import { fromMinorUnits, toMinorUnits } from './money';

const WARNING_PERCENT = 80n;

export function sumSpend(spend: readonly Pick<SpendEntry, 'amount'>[], currency: string): bigint {
  return spend.reduce((sum, entry) => sum + toMinorUnits(entry.amount, currency), 0n);
}

/** The percentage is rounded down, so that it agrees with the level. Null when there is no budget. */
export function computeBudget(
  { budgetTotal, currency }: Pick<Sprint, 'budgetTotal' | 'currency'>,
  spend: readonly Pick<SpendEntry, 'amount'>[],
): Budget | null {
  const total = toMinorUnits(budgetTotal, currency);
  if (total === 0n) return null;
  const spent = sumSpend(spend, currency);
  const pct = (spent * 100n) / total;
  return {
    spent: fromMinorUnits(spent, currency),
    total: fromMinorUnits(total, currency),
    pct: Number(pct),
    level: spent > total ? 'alert' : pct >= WARNING_PERCENT ? 'warning' : 'normal',
  };
}
