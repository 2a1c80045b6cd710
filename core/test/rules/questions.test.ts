import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, weekdayOf } from '../../src/rules/dates';
import { intentOf, sinceDay } from '../../src/rules/questions';

const THURSDAY = '2027-03-04';

describe('intents', () => {
  it.each([
    ['what changed since Monday', 'what_changed'],
    ['What’s changed?', 'what_changed'],
    ['since yesterday', 'what_changed'],
    ['Could you list the OPEN   BUGS please', 'open_bugs'],
    ['any open bugs since Monday?', 'open_bugs'],
    ['show my reviews', 'my_reviews'],
    ['Sprint-status', 'sprint_status'],
    ['how is the sprint going', 'sprint_status'],
    ['how much have we spent since Monday', 'budget'],
    ['Budget?', 'budget'],
    ['tell me a joke', null],
    ['debugging tips', null],
  ])('%s', (question, intent) => expect(intentOf(question)).toBe(intent));
});

describe('the day after "since"', () => {
  it.each([
    ['what changed', '2027-03-03'],
    ['what changed since …', '2027-03-03'],
    ['what changed today?', THURSDAY],
    ['since yesterday', '2027-03-03'],
    ['since Monday?', '2027-03-01'],
    ['since fri', '2027-02-26'],
    ['since Thursday', THURSDAY],
    ['since last Thursday', '2027-02-25'],
    ['since last week', '2027-02-22'],
    ['since 3 days ago', '2027-03-01'],
    ['since 3 March', '2027-03-03'],
    ['since the 3rd of march', '2027-03-03'],
    ['since Mar. 3, 2026', '2026-03-03'],
    ['since Monday 22 Feb', '2027-02-22'],
    ['since 20 December', '2026-12-20'],
    ['since 2027-02-14', '2027-02-14'],
    ['since 30 February', null],
    ['since 3/2', null],
    ['since the dawn of time', null],
  ])('%s', (question, day) => expect(sinceDay(question, THURSDAY)).toBe(day));

  it('takes a weekday as the latest one that is not in the future', () => {
    const names = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
    const property = fc.property(fc.nat(2_000), fc.nat(6), (offset, index) => {
      const today = addDays(THURSDAY, offset);
      const day = sinceDay(`what changed since ${names[index]}`, today)!;
      expect(weekdayOf(day)).toBe(index + 1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(day, today));
    });
    fc.assert(property, { seed: 11 });
  });
});
