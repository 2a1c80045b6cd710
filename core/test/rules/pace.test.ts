import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, eachDay } from '../../src/rules/dates';
import { computePace, standingOf, toTenths } from '../../src/rules/pace';
import { workingDayTest } from '../../src/rules/workingDays';
import { anySprintCase, factsOf, seeded, type SprintCase } from '../support/sprintFacts';

const paceOf = (sprintCase: SprintCase) => computePace(factsOf(sprintCase));
const withDone = (today: string, points: number): SprintCase => ({ today, done: [[points, '2027-03-01']] });

describe('pace', () => {
  it('reads a slow Thursday', () => {
    expect(paceOf(withDone('2027-03-04', 3))).toMatchObject({
      verdict: 'behind',
      gap: 3,
      workingDaysLeft: 7,
      neededPace: 17 / 7,
      forecast: { pointsPerDay: 1, finishDay: '2027-03-26' },
    });
  });

  it.each([
    [5, 'behind', 1],
    [6, 'onTrack', 0],
    [8, 'onTrack', 0],
    [9, 'ahead', 1],
  ])('with %i done on Thursday it is %s by %i', (done, verdict, gap) => {
    expect(paceOf(withDone('2027-03-04', done))).toMatchObject({ verdict, gap });
  });

  it('is on track on the first morning, and asks nothing more of a weekend', () => {
    expect(paceOf({ today: '2027-03-01' })).toMatchObject({
      verdict: 'onTrack',
      workingDaysLeft: 10,
      neededPace: 2,
    });
    for (const today of ['2027-03-06', '2027-03-07', '2027-03-08']) {
      expect(paceOf(withDone(today, 10))).toMatchObject({
        verdict: 'onTrack',
        workingDaysLeft: 5,
        forecast: { finishDay: '2027-03-12' },
      });
    }
  });

  it('forecasts only after two finished working days, with something done and something left', () => {
    expect(paceOf(withDone('2027-03-02', 5)).forecast).toBeNull();
    expect(paceOf(withDone('2027-03-03', 5)).forecast).not.toBeNull();
    expect(paceOf({ today: '2027-03-05' }).forecast).toBeNull();
    expect(paceOf(withDone('2027-03-05', 20)).forecast).toBeNull();
  });

  it('does not slip a day to floating point', () => {
    const facts = { ...withDone('2027-03-04', 7), sprint: { committedPoints: 42 } };
    expect(paceOf(facts).forecast?.workingDaysNeeded).toBe(15);
  });

  it('names no date that is more than a year away', () => {
    const facts = { ...withDone('2027-03-12', 1), sprint: { committedPoints: 100_000 } };
    expect(paceOf(facts).forecast).toMatchObject({ finishDay: null });
  });

  it('keeps counting working days past the end', () => {
    expect(paceOf(withDone('2027-03-16', 11))).toMatchObject({
      verdict: 'behind',
      gap: 9,
      workingDaysLeft: 0,
      neededPace: null,
      forecast: { pointsPerDay: 1, finishDay: '2027-03-26' },
    });
  });

  it('never shows a real gap as zero', () => {
    expect([0.02, 2.4286, 0, -3].map(toTenths)).toEqual([0.1, 2.4, 0, -3]);
  });
});

it.each<[string, SprintCase]>([
  ['notBegun', { today: '2027-02-26' }],
  ['notBegun', { today: '2027-03-04', sprint: { state: 'planned' } }],
  ['noTotal', { today: '2027-03-04', sprint: { committedPoints: 0 } }],
  ['behind', { today: '2027-03-12' }],
  ['overrun', { today: '2027-03-13' }],
  ['complete', withDone('2027-03-13', 20)],
  ['beyondPlan', withDone('2027-03-04', 23)],
  ['closed', { today: '2027-03-13', sprint: { state: 'closed' } }],
])('the standing is %s for %j', (standing, sprintCase) => {
  const facts = factsOf(sprintCase);
  expect(standingOf(facts, computePace(facts))).toBe(standing);
});

describe('for any sprint', () => {
  it('the verdict agrees with the chart’s ideal line', () => {
    fc.assert(
      fc.property(anySprintCase, (sprintCase) => {
        const { sprint, today, burndown } = factsOf(sprintCase);
        const idealOn = (day: string) =>
          burndown.days.find(({ date }) => date === day)?.ideal ?? sprint.committedPoints;
        const pace = paceOf(sprintCase);
        expect([pace.idealYesterday, pace.idealToday]).toEqual([idealOn(addDays(today, -1)), idealOn(today)]);
        expect(pace.gap === 0).toBe(pace.verdict === 'onTrack');
      }),
      seeded,
    );
  });

  it('the forecast is the first working day on which the pace so far clears what remains', () => {
    fc.assert(
      fc.property(anySprintCase, (sprintCase) => {
        const { sprint, today, burndown } = factsOf(sprintCase);
        const { forecast, workingDaysFinished } = paceOf(sprintCase);
        if (!forecast?.finishDay) return;
        const worked = eachDay(today, forecast.finishDay).filter(workingDayTest(sprint));
        const clears = (days: number) =>
          days * (burndown.total - burndown.remaining) >= burndown.remaining * workingDaysFinished;
        expect([worked.at(-1), clears(worked.length), clears(worked.length - 1)]).toEqual([
          forecast.finishDay,
          true,
          false,
        ]);
      }),
      seeded,
    );
  });
});
