import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { budgetOutlook, computeBudget, cumulativeSpend } from '../../src/rules/budget';
import { progressPercent } from '../../src/rules/burndown';
import { fromMinorUnits, toMinorUnits } from '../../src/rules/money';
import { seeded } from '../support/sprintFacts';

const budgetOf = (amounts: string[], budgetTotal = '1000.00', currency = 'EUR') =>
  computeBudget(
    { budgetTotal, currency },
    amounts.map((amount) => ({ amount })),
  )!;
const outlookOf = (spent: string, done: number, total = 20) =>
  budgetOutlook(
    budgetOf([spent]),
    { total, remaining: total - done, progressPct: progressPercent(total, total - done) },
    'EUR',
  );

describe('the budget', () => {
  it.each([
    ['290.00', 29, 'normal', '710.00', null],
    ['799.60', 79, 'normal', '200.40', null],
    ['800.00', 80, 'warning', '200.00', null],
    ['996.00', 99, 'warning', '4.00', null],
    ['1000.00', 100, 'warning', '0.00', null],
    ['1000.04', 100, 'alert', '0.00', '0.04'],
  ])('with %s of 1000 spent shows %i percent, %s', (spent, pct, level, left, over) => {
    expect(budgetOf([spent])).toEqual({ spent, total: '1000.00', pct, level });
    expect(outlookOf(spent, 0)).toMatchObject({ left, over });
  });

  it('keeps each currency’s own digits', () => {
    expect(budgetOf(['50000'], '200000', 'JPY')).toMatchObject({ spent: '50000', pct: 25 });
    expect(budgetOf(['0.001', '0.002'], '1.000', 'KWD').spent).toBe('0.003');
  });

  it('adds exactly, past what a float holds', () => {
    expect(budgetOf(['0.10', '0.20'], '0.30')).toMatchObject({ pct: 100, level: 'warning' });
    expect(budgetOf(Array(1000).fill('999999999999.99')).spent).toBe('999999999999990.00');
  });

  it('is absent when the total is zero', () => {
    expect(budgetOf(['5.00'], '0.00')).toBeNull();
  });

  it('has a level that always agrees with its percentage', () => {
    const cents = fc.bigInt({ min: 1n, max: 100_000n });
    fc.assert(
      fc.property(cents, fc.array(cents, { maxLength: 3 }), (total, amounts) => {
        const spent = amounts.reduce((sum, amount) => sum + amount, 0n);
        const budget = budgetOf(
          amounts.map((amount) => fromMinorUnits(amount, 'EUR')),
          fromMinorUnits(total, 'EUR'),
        );
        expect(toMinorUnits(budget.spent, 'EUR')).toBe(spent);
        expect(budget.level === 'alert').toBe(spent > total);
        expect(budget.level === 'normal').toBe(spent * 5n < total * 4n);
        expect(budget.level === 'normal').toBe(budget.pct < 80);
      }),
      seeded,
    );
  });
});

describe('projected spend', () => {
  it('is spent × total ÷ done, to the nearest cent', () => {
    expect(outlookOf('680.00', 9)).toMatchObject({ projected: '1511.11', projectedOver: '511.11' });
    expect(outlookOf('100.01', 8)).toMatchObject({ projected: '250.03', projectedOver: null });
  });

  it('runs from 20% progress until the work is done', () => {
    expect([3, 4, 19, 20, 23].map((done) => outlookOf('190.00', done).projected)).toEqual([
      null,
      '950.00',
      '200.00',
      null,
      null,
    ]);
    expect(outlookOf('190.00', 5, 0).projected).toBeNull();
  });
});

it('accumulates spend by its date, whatever order it was entered in', () => {
  const spend = [
    { date: '2027-03-03', amount: '5.00' },
    { date: '2027-03-01', amount: '0.10' },
    { date: '2027-03-03', amount: '0.20' },
  ];
  expect(cumulativeSpend(spend, 'EUR')).toEqual([
    { date: '2027-03-01', spent: '0.10' },
    { date: '2027-03-03', spent: '5.30' },
  ]);
});
