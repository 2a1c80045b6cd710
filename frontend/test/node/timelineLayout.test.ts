import { addDays } from '@cockpit/core/rules/dates';
import { emptyTally } from '@cockpit/core/rules/releaseReadiness';
import { plannedRelease } from '@cockpit/core/rules/releases';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LABEL_WIDTH, layOutAxis } from '../../src/components/releases/axisLayout';
import { groupRows, withToday } from '../../src/components/releases/timelineRows';

const TODAY = '2027-03-04';

const dueIn = (days: number, seq = 0) => ({
  id: `${days} ${seq}`,
  seq,
  createdAt: `${TODAY}T00:00:00.000Z`,
  projectId: 'app',
  tally: emptyTally,
  ...plannedRelease({ version: String(seq), targetDate: addDays(TODAY, days) }),
});
const pageOf = (days: number[]) => ({ items: days.map(dueIn), total: days.length, nextCursor: null });

describe('the rail', () => {
  it.each([
    [[0], [5], 'today heading release heading release'],
    [[-2], [5], 'heading release today heading release'],
    [[], [-2, 5], 'heading none heading release today release'],
    [[-2], [], 'heading release today heading none'],
  ])('marks today among reviews due in %j days and plans due in %j', (inReview, planned, kinds) => {
    const rows = [
      ...groupRows('shipped', pageOf([])),
      ...groupRows('in_review', pageOf(inReview)),
      ...groupRows('planned', pageOf(planned)),
    ];
    expect(
      withToday(rows, TODAY)
        .slice(2)
        .map(({ kind }) => kind)
        .join(' '),
    ).toBe(kinds);
  });

  it('folds a long history, counting the pages that aren’t loaded', () => {
    const history = { ...pageOf([-1, -2, -3]), total: 500, nextCursor: 'next' };
    expect(groupRows('shipped', history, 2).at(-1)).toMatchObject({ kind: 'earlier', count: 498 });
    expect(groupRows('shipped', history).at(-1)).toMatchObject({ kind: 'more' });
  });
});

it('the axis keeps every label inside it and clear of the others', () => {
  const dates = fc.array(fc.integer({ min: -4_000, max: 4_000 }), { maxLength: 40 });
  fc.assert(
    fc.property(dates, fc.integer({ min: 250, max: 1_200 }), (days, width) => {
      const labelled = layOutAxis(days.map(dueIn), TODAY, width).marks.filter(({ lane }) => lane !== null);
      for (const mark of labelled) {
        expect(Math.min(mark.x, width - mark.x)).toBeGreaterThanOrEqual(LABEL_WIDTH / 2);
        const near = labelled.filter(
          ({ lane, x }) => lane === mark.lane && Math.abs(x - mark.x) < LABEL_WIDTH,
        );
        expect(near).toHaveLength(1);
      }
    }),
    { seed: 5, numRuns: 100 },
  );
});
