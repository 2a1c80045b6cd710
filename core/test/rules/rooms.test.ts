import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isSafeLink } from '../../src/rules/docs';
import { limits } from '../../src/rules/limits';
import { bugFromStep, readSteps, runOutcome } from '../../src/rules/testRuns';
import { bugFieldsSchema } from '../../src/schemas/qa';

it('reads steps as people type or paste them', () => {
  const typed = '1. Buy\r\n\r\n  2)\tPay 1.50 \n- Scan\n• Board\n3.5 seconds pass\n';
  expect(readSteps(typed)).toEqual(['Buy', 'Pay 1.50', 'Scan', 'Board', '3.5 seconds pass']);
});

it('prefills a bug with the failed step and those that lead to it', () => {
  expect(bugFromStep({ title: 'Boarding', steps: ['Buy', 'Go offline', 'Scan'] }, 2)).toEqual({
    title: 'Boarding, step 2: Go offline',
    steps: '1. Buy\n2. Go offline',
  });
});

it('prefills a bug that can be saved, however long the case is', () => {
  const text = (max: number) =>
    fc
      .tuple(fc.constantFrom('ab', '🚢', 'a🚢'), fc.integer({ min: 1, max: max / 3 }))
      .map(([unit, count]) => unit.repeat(count));
  const steps = fc.array(text(limits.note - 2), { minLength: 1, maxLength: limits.testSteps, size: 'max' });
  fc.assert(
    fc.property(text(limits.title - 2), steps, (title, all) => {
      const bug = bugFromStep({ title, steps: all }, all.length);
      expect(bugFieldsSchema.partial().parse(bug)).toEqual(bug);
      expect(bug.steps.endsWith(`${all.length}. ${all.at(-1)}`)).toBe(true);
    }),
    { seed: 7, numRuns: 50 },
  );
});

it('calls a run passed only when a step passed and none failed', () => {
  const finishedAt = '2027-03-04T10:00:00.000Z';
  expect(runOutcome({ results: ['fail'], finishedAt: null })).toBe('running');
  expect(runOutcome({ results: ['pass', 'fail'], finishedAt })).toBe('failed');
  expect(runOutcome({ results: ['pass', 'skip'], finishedAt })).toBe('passed');
  expect(runOutcome({ results: ['skip'], finishedAt })).toBe('skipped');
});

it('opens web and mail links alone', () => {
  const safe = ['https://example.com', 'HTTP://example.com', 'mailto:a@example.com'];
  const unsafe = [
    'javascript:alert(1)',
    'tel:123',
    'intent://x',
    'file:///a',
    '//example.com',
    '/api/me',
    '',
  ];
  expect([...safe, ...unsafe].filter(isSafeLink)).toEqual(safe);
});
