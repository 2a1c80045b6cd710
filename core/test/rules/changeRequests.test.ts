import { describe, expect, it } from 'vitest';
import {
  canDecideRequest,
  canDeleteRequest,
  consequenceOf,
  signedPoints,
} from '../../src/rules/changeRequests';

describe('the consequence of a change', () => {
  const sprint = {
    startDate: '2027-03-01',
    endDate: '2027-03-12',
    workingDays: [1, 2, 3, 4, 5],
    daysOff: [],
    committedPoints: 20,
  };
  const on = (today: string, pointsDelta: number) =>
    consequenceOf({ sprint, burndown: { total: 20, remaining: 17 }, today }, pointsDelta);

  it('spreads what remains over the working days left', () => {
    expect(on('2027-03-04', 3)).toEqual({
      total: { before: 20, after: 23 },
      pace: { before: 2.4, after: 2.9 },
    });
  });

  it('never needs less than nothing, and has no pace after the last day', () => {
    expect(on('2027-03-04', -19).pace?.after).toBe(0);
    expect(on('2027-03-15', 3).pace).toBeNull();
  });
});

describe('what a person may do with a request', () => {
  it.each([
    ['proposed', 'other', 'lead', 2, true, true],
    ['proposed', 'me', 'lead', 2, false, true],
    ['proposed', 'me', 'lead', 1, true, true],
    ['proposed', 'me', 'member', 1, false, false],
    ['draft', 'me', 'member', 1, false, true],
    ['draft', 'other', 'lead', 1, false, false],
    ['approved', 'other', 'lead', 1, false, true],
  ] as const)(
    '%s by %s, seen by a %s with %i Leads',
    (state, proposerId, role, leadCount, decides, deletes) => {
      const me = { userId: 'me', role };
      expect(canDecideRequest({ state, proposerId }, me, leadCount)).toBe(decides);
      expect(canDeleteRequest({ state, proposerId }, me)).toBe(deletes);
    },
  );
});

it('writes a change in scope with its sign', () => {
  expect([3, 0, -2].map(signedPoints)).toEqual(['+3', '0', '−2']);
});
