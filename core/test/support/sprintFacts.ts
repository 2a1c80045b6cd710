import fc from 'fast-check';
import { computeBurndown } from '../../src/rules/burndown';
import { addDays } from '../../src/rules/dates';

export const seeded = { seed: 20270301, numRuns: 150 };

/** Monday 1 to Friday 12 March 2027, with 20 points. */
export const usualSprint = {
  startDate: '2027-03-01',
  endDate: '2027-03-12',
  committedPoints: 20,
  state: 'active' as 'planned' | 'active' | 'closed',
  workingDays: [1, 2, 3, 4, 5],
  daysOff: [] as string[],
};

export interface SprintCase {
  today: string;
  sprint?: Partial<typeof usualSprint>;
  /** Points, and the day on which they were done or approved. */
  done?: [number, string][];
  approved?: [number, string][];
}

export function factsOf({ today, sprint: plan, done = [], approved = [] }: SprintCase) {
  const sprint = { ...usualSprint, ...plan };
  const tasks = done.map(([points, doneOn]) => ({ points, doneOn }));
  const changeRequests = approved.map(([pointsDelta, decidedOn]) => ({
    state: 'approved' as const,
    pointsDelta,
    decidedOn,
  }));
  return { sprint, today, burndown: computeBurndown({ sprint, tasks, changeRequests }, today) };
}

/** Any sprint that can be saved, seen from before its start to after its end. */
export const anySprintCase = fc
  .record({
    start: fc.integer({ min: 0, max: 730 }),
    length: fc.integer({ min: 1, max: 56 }),
    today: fc.integer({ min: -3, max: 70 }),
    committedPoints: fc.integer({ min: 0, max: 300 }),
    workingDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    daysOff: fc.array(fc.nat(56), { maxLength: 6 }),
    done: fc.array(fc.tuple(fc.nat(40), fc.nat(40)), { maxLength: 12 }),
    approved: fc.array(fc.tuple(fc.integer({ min: -10, max: 20 }), fc.nat(40)), { maxLength: 3 }),
  })
  .map(({ start, length, today: offset, committedPoints, workingDays, daysOff, done, approved }) => {
    const startDate = addDays('2027-01-01', start);
    const today = addDays(startDate, offset);
    const dated = ([points, daysAgo]: [number, number]): [number, string] => [
      points,
      addDays(today, -daysAgo),
    ];
    return {
      today,
      sprint: {
        startDate,
        endDate: addDays(startDate, length),
        committedPoints,
        workingDays,
        daysOff: daysOff.map((day) => addDays(startDate, day)),
      },
      done: done.map(dated),
      approved: approved.map(dated),
    };
  });
