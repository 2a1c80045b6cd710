import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { boardColumns } from '../../src/rules/board';
import { addDays } from '../../src/rules/dates';
import { loadByPerson, nextSprintName, proposeSprint, suggestedCommitment } from '../../src/rules/planning';
import { suggestProjectKey } from '../../src/rules/projects';
import { sprintLengthProblem } from '../../src/rules/sprints';
import type { Sprint } from '../../src/schemas/sprints';
import type { Task } from '../../src/schemas/tasks';

const WEEKDAYS = [1, 2, 3, 4, 5];
const first = { name: 'Sprint 1', currency: 'EUR' };
const previous = {
  ...first,
  startDate: '2027-03-01',
  endDate: '2027-03-12',
  committedPoints: 20,
  budgetTotal: '1000.00',
  workingDays: WEEKDAYS,
  daysOff: [] as string[],
  state: 'closed',
} as Sprint;

describe('the suggested commitment', () => {
  it('is the mean pace per working day times the new sprint’s working days', () => {
    const recent = [
      { donePoints: 30, workingDayCount: 10 },
      { donePoints: 10, workingDayCount: 5 },
      { donePoints: 10, workingDayCount: 10 },
    ];
    expect(suggestedCommitment(recent, previous)).toBe(20);
    expect(suggestedCommitment(recent, { ...previous, daysOff: ['2027-03-05', '2027-03-06'] })).toBe(18);
    expect(suggestedCommitment([], previous)).toBeNull();
  });
});

describe('the proposed sprint', () => {
  const propose = (today: string, last: Sprint | null = previous) =>
    proposeSprint({ previous: last, velocity: [], today, workingDays: WEEKDAYS, first });

  it.each([
    ['on the last day', '2027-03-12', '2027-03-15', '2027-03-26'],
    ['on the Monday after', '2027-03-15', '2027-03-15', '2027-03-26'],
    ['after an early close', '2027-03-10', '2027-03-10', '2027-03-23'],
  ])('keeps the rhythm %s', (_, today, startDate, endDate) => {
    expect(propose(today)).toMatchObject({ name: 'Sprint 2', startDate, endDate, budgetTotal: '1000.00' });
  });

  it('follows a sprint that is still running, and gives a first sprint two weeks', () => {
    expect(propose('2027-03-04', { ...previous, state: 'active' }).startDate).toBe('2027-03-15');
    expect(propose('2027-03-06', null)).toMatchObject({ startDate: '2027-03-08', endDate: '2027-03-19' });
  });

  it('always has a length that the server accepts', () => {
    const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 56 }), fc.nat(90), weekdays, (length, daysOn, workingDays) => {
        const last = { ...previous, endDate: addDays(previous.startDate, length) };
        const today = addDays(previous.startDate, daysOn);
        expect(
          sprintLengthProblem(proposeSprint({ previous: last, velocity: [], today, workingDays, first })),
        ).toBeNull();
      }),
      { seed: 4 },
    );
  });
});

it.each([
  ['Sprint 9', 'Sprint 10'],
  ['2027 S09 (beta)', '2027 S10 (beta)'],
  ['Launch', 'Launch 2'],
])('after %s comes %s', (name, next) => expect(nextSprintName(name)).toBe(next));

it.each([
  ['Ferry app', 'FA'],
  [' écran ', 'ECR'],
  ['渡船', ''],
])('the project %s gets the key "%s"', (name, key) => expect(suggestProjectKey(name)).toBe(key));

describe('a sprint’s tasks', () => {
  const tasks = [
    { number: 1, title: 'Café menu', status: 'todo', assigneeId: 'ana', points: 3 },
    { number: 12, title: 'Don’t crash (iOS)', status: 'doing', assigneeId: null, points: 5 },
    { number: 120, title: 'Menu icons', status: 'done', assigneeId: 'ana', points: 2 },
  ] as Task[];
  const found = (search: string, assigneeId?: string) =>
    Object.values(boardColumns(tasks, { projectKey: 'APP', search, assigneeId })).flatMap((column) =>
      column.map(({ number }) => number),
    );

  it.each([
    [' MENU  cafe ', [1]],
    ["don't (ios", [12]],
    ['APP-12', [12]],
    ['app 12', [12]],
    ['#12', [12]],
    ['12', [12]],
    ['', [1, 12, 120]],
  ])('are found by %j', (search, numbers) => expect(found(search)).toEqual(numbers));

  it('can be narrowed to one person', () => expect(found('', 'ana')).toEqual([1, 120]));

  it('add up by person', () => {
    expect(loadByPerson(tasks)).toEqual([
      { assigneeId: 'ana', taskCount: 2, points: 5, donePoints: 2 },
      { assigneeId: null, taskCount: 1, points: 5, donePoints: 0 },
    ]);
  });
});
