import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { addDays, dayInZone, daysBetween, eachDay, isTimeZone, weekdayOf } from '../../src/rules/dates';
import { seeded } from '../support/sprintFacts';

it.each([
  ['2027-03-04T02:00:00Z', 'America/Los_Angeles', '2027-03-03'],
  ['2027-02-28T23:30:00Z', 'Europe/Paris', '2027-03-01'],
  ['2027-03-07T15:30:00Z', 'Asia/Tokyo', '2027-03-08'],
  ['2027-03-28T21:59:59Z', 'Europe/Berlin', '2027-03-28'],
  ['2027-03-28T22:00:00Z', 'Europe/Berlin', '2027-03-29'],
])('%s in %s is on %s', (instant, timeZone, day) => {
  expect(dayInZone(instant, timeZone)).toBe(day);
});

it('knows a date’s weekday and neighbours in any zone', () => {
  expect([weekdayOf('2027-03-15'), weekdayOf('2027-03-14')]).toEqual([1, 7]);
  expect(eachDay('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(eachDay('2027-03-02', '2027-03-01')).toEqual([]);
});

it('tells a zone from other text', () => {
  expect(['Asia/Tokyo', 'Mars/Olympus'].map(isTimeZone)).toEqual([true, false]);
});

it('keeps only so many zones, since each has thousands of spellings', () => {
  const readDay = (zone: string) => dayInZone('2027-03-04T02:00:00Z', zone);
  const spelling = (number: number) =>
    [...'america/argentina/salta'].map((letter, at) => ((number >> at) & 1 ? letter.toUpperCase() : letter));
  readDay('Asia/Seoul');
  for (let number = 0; number < 4_096; number += 1) readDay(spelling(number).join(''));
  const RealFormat = Intl.DateTimeFormat;
  const formats = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (...given) {
    return new RealFormat(...given);
  });
  expect([readDay('Asia/Seoul'), formats.mock.calls.length]).toEqual(['2027-03-04', 1]);
  formats.mockRestore();
});

it('adds and subtracts days exactly, across every clock change', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.integer({ min: -400, max: 400 }), (offset, count) => {
      const day = addDays('2002-01-01', offset);
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(weekdayOf(addDays(day, count * 7))).toBe(weekdayOf(day));
    }),
    seeded,
  );
});
