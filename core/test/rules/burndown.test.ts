import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeBurndown, progressPercent } from '../../src/rules/burndown';
import { dayInZone, daysBetween } from '../../src/rules/dates';
import { taskTransition } from '../../src/rules/tasks';
import { workingDaysOf, workingDayTest } from '../../src/rules/workingDays';
import { anySprintCase, factsOf, seeded, usualSprint, type SprintCase } from '../support/sprintFacts';

function chartOf(sprintCase: SprintCase) {
  const { burndown } = factsOf(sprintCase);
  return { ...burndown, on: (date: string) => burndown.days.find((day) => day.date === `2027-${date}`)! };
}

describe('the burndown', () => {
  it('cuts today in the team’s zone, not in UTC', () => {
    const chart = chartOf({ today: dayInZone('2027-03-04T02:00:00Z', 'America/Los_Angeles') });
    expect(chart.on('03-03')).toMatchObject({ ideal: 14, remaining: 20 });
    expect(chart.on('03-04').remaining).toBeNull();
  });

  it('keeps work done in the first hour of the first day, or before it', () => {
    const firstHour = dayInZone('2027-02-28T23:30:00Z', 'Europe/Paris');
    for (const day of [firstHour, '2027-02-20']) {
      expect(chartOf({ today: '2027-03-01', done: [[3, day]] }).days[0]).toMatchObject({
        total: 20,
        remaining: 17,
      });
    }
  });

  it('holds the ideal over a weekend, and counts work done on it', () => {
    const chart = chartOf({ today: '2027-03-08', done: [[3, '2027-03-06']] });
    expect(['03-05', '03-06', '03-07', '03-08'].map((date) => chart.on(date).ideal)).toEqual([10, 10, 10, 8]);
    expect([chart.on('03-05').remaining, chart.on('03-06').remaining]).toEqual([20, 17]);
  });

  it('reaches zero on the last day and not before', () => {
    const chart = chartOf({ today: '2027-03-04' });
    expect([chart.on('03-11').ideal, chart.on('03-12').ideal]).toEqual([2, 0]);
  });

  it('has each date once across a clock change', () => {
    const sprint = { ...usualSprint, startDate: '2027-03-22', endDate: '2027-04-02' };
    expect(chartOf({ today: '2027-03-29', sprint }).days).toHaveLength(12);
    expect(workingDaysOf(sprint)).toHaveLength(10);
  });

  it('gives back the points of a reopened task', () => {
    const done = {
      points: 5,
      status: 'done' as const,
      doneAt: '2027-03-02T09:00:00.000Z',
      doneOn: '2027-03-02',
    };
    const moment = { at: '2027-03-03T09:00:00.000Z', day: '2027-03-03' };
    const reopened = { ...done, ...taskTransition(done, { status: 'doing' }, moment) };
    expect(reopened.doneAt).toBeNull();
    expect(
      computeBurndown({ sprint: usualSprint, tasks: [reopened], changeRequests: [] }, moment.day),
    ).toMatchObject({
      remaining: 20,
      progressPct: 0,
    });
  });

  it('counts a done task at its latest estimate', () => {
    expect(chartOf({ today: '2027-03-04', done: [[8, '2027-03-02']] })).toMatchObject({
      remaining: 12,
      progressPct: 40,
    });
  });

  it('adds scope on the day of approval and leaves the ideal alone', () => {
    const chart = chartOf({ today: '2027-03-05', approved: [[3, '2027-03-04']] });
    expect([chart.on('03-03').remaining, chart.on('03-04').remaining]).toEqual([20, 23]);
    expect(chart.on('03-01').ideal).toBe(18);
  });

  it('ignores requests that are not approved', () => {
    const changeRequests = [{ state: 'rejected' as const, pointsDelta: 3, decidedOn: '2027-03-02' }];
    expect(computeBurndown({ sprint: usualSprint, tasks: [], changeRequests }, '2027-03-04').total).toBe(20);
  });

  it('extends an active sprint past its end, but not a closed one', () => {
    const late: SprintCase = { today: '2027-03-15', done: [[5, '2027-03-15']] };
    expect(chartOf(late).on('03-12').remaining).toBe(20);
    expect(chartOf(late).days.at(-1)).toEqual({ date: '2027-03-15', ideal: 0, remaining: 15, total: 20 });
    expect(chartOf({ ...late, sprint: { state: 'closed' } }).days).toHaveLength(12);
  });

  it('skips a listed day off, and counts every day when none is a working day', () => {
    const holiday = chartOf({
      today: '2027-03-01',
      sprint: { committedPoints: 18, daysOff: ['2027-03-02'] },
    });
    expect(holiday.days.slice(0, 3).map(({ ideal }) => ideal)).toEqual([16, 16, 14]);
    const weekend = chartOf({
      today: '2027-03-06',
      sprint: { startDate: '2027-03-06', endDate: '2027-03-07' },
    });
    expect(weekend.days.map(({ ideal }) => ideal)).toEqual([10, 0]);
  });

  it('counts everything so far in the headline, even before the first day', () => {
    const chart = chartOf({ today: '2027-02-26', done: [[5, '2027-02-25']] });
    expect(chart.remaining).toBe(15);
    expect(chart.days.every(({ remaining }) => remaining === null)).toBe(true);
  });
});

it.each([
  [20, 15, 25],
  [8, 7, 13],
  [1000, 1, 99],
  [20, 0, 100],
  [20, -3, 115],
  [0, 0, null],
  [-2, -2, null],
])('progress with a total of %i and %i remaining is %s', (total, remaining, expected) => {
  expect(progressPercent(total, remaining)).toBe(expected);
});

describe('for any sprint', () => {
  const sumUpTo = (entries: [number, string][], date: string) =>
    entries.reduce((sum, [points, day]) => sum + (day <= date ? points : 0), 0);

  it('each day so far follows the formula, and later days are blank', () => {
    fc.assert(
      fc.property(anySprintCase, (sprintCase) => {
        const { sprint, today, done, approved } = sprintCase;
        const { days, remaining } = chartOf(sprintCase);
        const expected = (date: string) =>
          sprint.committedPoints + sumUpTo(approved, date) - sumUpTo(done, date);
        expect(days.map((day) => day.remaining)).toEqual(
          days.map(({ date }) => (date > today ? null : expected(date))),
        );
        expect(remaining).toBe(expected(today));
        expect(days.every(({ date }, index) => daysBetween(sprint.startDate, date) === index)).toBe(true);
      }),
      seeded,
    );
  });

  it('the ideal falls by equal steps on working days alone, to zero', () => {
    fc.assert(
      fc.property(anySprintCase, (sprintCase) => {
        const { sprint, burndown } = factsOf(sprintCase);
        const step = sprint.committedPoints / workingDaysOf(sprint).length;
        const isWorkingDay = workingDayTest(sprint);
        let before = sprint.committedPoints;
        for (const { date, ideal } of burndown.days) {
          expect(before - ideal).toBeCloseTo(date <= sprint.endDate && isWorkingDay(date) ? step : 0);
          before = ideal;
        }
        expect(before).toBe(0);
      }),
      seeded,
    );
  });
});
