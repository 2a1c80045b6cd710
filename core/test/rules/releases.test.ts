import { describe, expect, it } from 'vitest';
import { releaseProjections } from '../../src/features/releases/projections';
import { updated } from '../../src/offline/rowChanges';
import { countdown, eventPhase } from '../../src/rules/events';
import { draftReleaseNotes } from '../../src/rules/releaseNotes';
import { emptyTally, openGates, releaseProgressPct, tallyPath } from '../../src/rules/releaseReadiness';
import { daysLate, plannedRelease } from '../../src/rules/releases';
import type { ReleasePath, ReleaseView } from '../../src/schemas/releases';

const NOW = '2027-03-04T10:00:00.000Z';

const task = (title: string, points: number, status: 'todo' | 'done') => ({
  id: title,
  seq: points,
  title,
  points,
  status,
  blockedReason: null,
});

function viewOf(tied: Partial<ReleasePath>): ReleaseView {
  const path = { docs: [], designs: [], changeRequests: [], tasks: [], builds: [], bugs: [], ...tied };
  const plan = plannedRelease({ version: '2.4', targetDate: '2027-03-15' });
  return { id: 'release', seq: 1, createdAt: NOW, projectId: 'app', ...plan, path, tally: tallyPath(path) };
}

describe('lateness', () => {
  it.each([
    [null, '2027-03-12', -3],
    [null, '2027-03-15', 0],
    [null, '2027-03-29', 14],
    ['2027-03-16', '2027-04-30', 1],
  ])('shipped on %s and seen on %s is %i days', (shippedOn, today, days) => {
    expect(daysLate({ targetDate: '2027-03-15', shippedOn }, today)).toBe(days);
  });
});

describe('readiness', () => {
  it('waits for a build even when nothing else is open', () => {
    expect(openGates(emptyTally)).toEqual(['builds']);
    expect(openGates({ ...emptyTally, platforms: 1, platformsReady: 1 })).toEqual([]);
  });

  it.each([
    [{ tasks: 0, tasksDone: 0, points: 0, pointsDone: 0 }, null],
    [{ tasks: 2, tasksDone: 1, points: 20, pointsDone: 5 }, 25],
    [{ tasks: 2, tasksDone: 1, points: 5, pointsDone: 5 }, 99],
    [{ tasks: 4, tasksDone: 1, points: 0, pointsDone: 0 }, 25],
    [{ tasks: 2, tasksDone: 2, points: 5, pointsDone: 5 }, 100],
  ])('shows %j as %s percent', (counts, percent) => {
    expect(releaseProgressPct({ ...emptyTally, ...counts })).toBe(percent);
  });

  it('moves with an unsent edit, once however often it is applied', () => {
    const view = viewOf({ tasks: [task('Wallet', 5, 'todo')] });
    const changes = [updated('tasks', { id: 'Wallet', releaseId: view.id }, { status: 'done' })];
    const viewer = { userId: 'lena', now: NOW, deviceDay: '2027-03-04', dayIn: () => '2027-03-04' };
    const apply = (answer: ReleaseView) =>
      releaseProjections['GET /releases/:id'].apply!(answer, changes, { id: view.id }, viewer);
    expect(apply(apply(view)).tally).toMatchObject({ tasksDone: 1, pointsDone: 5, points: 5 });
  });
});

describe('drafted notes', () => {
  const wording = { finished: 'Done', changes: 'Changed', more: (count: number) => `${count} more` };

  it('list finished tasks and approved changes, and nothing else', () => {
    const states = ['draft', 'proposed', 'approved', 'rejected'] as const;
    const view = viewOf({
      tasks: [task('Wallet', 5, 'done'), task('Refunds', 3, 'todo')],
      changeRequests: states.map((state, seq) => ({
        id: state,
        seq,
        title: `Change ${state}`,
        state,
        pointsDelta: 1,
      })),
    });
    expect(draftReleaseNotes(view, wording)).toBe('Done\n• Wallet\n\nChanged\n• Change approved');
  });

  it('say how many finished tasks lie beyond the list', () => {
    const view = viewOf({ tasks: [task('Wallet', 5, 'done')] });
    expect(draftReleaseNotes({ ...view, tally: { ...view.tally, tasksDone: 4 } }, wording)).toBe(
      'Done\n• Wallet\n• 3 more',
    );
  });
});

describe('an event’s clock', () => {
  it.each([
    ['2027-03-04T09:59:59.000Z', 'coming'],
    ['2027-03-04T10:00:00.000Z', 'underWay'],
    ['2027-03-04T10:30:00.000Z', 'over'],
  ])('at %s it is %s', (now, phase) => {
    expect(eventPhase({ startsAt: NOW, durationMin: 30 }, now)).toBe(phase);
  });

  it.each([
    ['2027-03-04T10:00:01.000Z', { days: 0, hours: 0, minutes: 1 }],
    ['2027-03-04T12:05:00.000Z', { days: 0, hours: 2, minutes: 5 }],
    ['2027-03-06T13:20:00.000Z', { days: 2, hours: 3, minutes: 0 }],
  ])('counts down to %s', (startsAt, left) => {
    expect(countdown(startsAt, NOW)).toEqual(left);
  });
});
