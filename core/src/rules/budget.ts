import type { SpendEntry } from '../schemas/spend';
import type { Sprint } from '../schemas/sprints';
import type { Budget, Burndown } from '../schemas/sprintView';
import type { Day } from './dates';
import { fromMinorUnits, toMinorUnits, type Amount } from './money';

const WARNING_PERCENT = 80;
const PROJECTION_FROM_PERCENT = 20;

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

export interface BudgetOutlook {
  /** Zero once the budget is used up. */
  left: Amount;
  /** Null while the budget holds. */
  over: Amount | null;
  /** Spent × total points ÷ points done. Null below 20% progress, and when no work is left to spend on. */
  projected: Amount | null;
  /** Null while the projection is within the budget. */
  projectedOver: Amount | null;
}

export function budgetOutlook(
  budget: Budget,
  { total, remaining, progressPct }: Omit<Burndown, 'days'>,
  currency: string,
): BudgetOutlook {
  const allowed = toMinorUnits(budget.total, currency);
  const spent = toMinorUnits(budget.spent, currency);
  const overBy = (amount: bigint | null): Amount | null =>
    amount !== null && amount > allowed ? fromMinorUnits(amount - allowed, currency) : null;
  const done = BigInt(total - remaining);
  const canProject = (progressPct ?? 0) >= PROJECTION_FROM_PERCENT && remaining > 0;
  const projected = canProject ? (spent * BigInt(total) * 2n + done) / (done * 2n) : null;
  return {
    left: fromMinorUnits(spent < allowed ? allowed - spent : 0n, currency),
    over: overBy(spent),
    projected: projected === null ? null : fromMinorUnits(projected, currency),
    projectedOver: overBy(projected),
  };
}

/** What had been spent by the end of each date that has spend, oldest first. */
export function cumulativeSpend(
  spend: readonly Pick<SpendEntry, 'amount' | 'date'>[],
  currency: string,
): { date: Day; spent: Amount }[] {
  const byDate = new Map<Day, bigint>();
  for (const { date, amount } of spend)
    byDate.set(date, (byDate.get(date) ?? 0n) + toMinorUnits(amount, currency));
  let sum = 0n;
  return [...byDate]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([date, amount]) => ({ date, spent: fromMinorUnits((sum += amount), currency) }));
}
