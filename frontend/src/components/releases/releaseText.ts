import type { Day } from '@cockpit/core/rules/dates';
import { draftReleaseNotes } from '@cockpit/core/rules/releaseNotes';
import { holdUps, type ReleaseGate } from '@cockpit/core/rules/releaseReadiness';
import { daysLate } from '@cockpit/core/rules/releases';
import type { ReleaseState, ReleaseTally, ReleaseView, TimelineEntry } from '@cockpit/core/schemas/releases';
import type { BadgeProps, IconName } from '@/components/ui';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export const stateLooks: Record<ReleaseState, { tone: Tone; icon: IconName }> = {
  shipped: { tone: 'success', icon: 'rocket' },
  in_review: { tone: 'info', icon: 'eye' },
  planned: { tone: 'violet', icon: 'flag' },
};

export function timingBadge(release: TimelineEntry, today: Day): BadgeProps {
  const late = daysLate(release, today);
  const count = Math.abs(late);
  if (release.state === 'shipped') {
    if (late > 0) return { text: t('releases.timing.late', { count }), tone: 'muted' };
    return {
      text: late < 0 ? t('releases.timing.early', { count }) : t('releases.timing.onTime'),
      tone: 'success',
    };
  }
  if (late > 0) return { text: t('releases.timing.late', { count }), tone: 'danger', icon: 'alert-circle' };
  if (late === 0) return { text: t('releases.timing.dueToday'), tone: 'pink' };
  return { text: t('releases.timing.dueIn', { count }), tone: stateLooks[release.state].tone };
}

/** "12 → 19 March", or null when the date has never moved. */
export function slipText({ firstTargetDate: from, targetDate: to }: TimelineEntry): string | null {
  if (from === to) return null;
  const share = (length: number): boolean => from.slice(0, length) === to.slice(0, length);
  if (share('2027-03'.length)) return formatDay(to, 'long').replace(/\d+/, `${Number(from.slice(-2))} → $&`);
  return [from, to].map((day) => formatDay(day, share('2027'.length) ? 'short' : 'withYear')).join(' → ');
}

export function progressText({ tasks, tasksDone, points, pointsDone }: ReleaseTally): string {
  if (tasks === 0) return t('releases.progress.none');
  return points > 0
    ? t('releases.progress.points', { done: pointsDone, count: points })
    : t('releases.progress.tasks', { done: tasksDone, count: tasks });
}

export function holdUpText(gate: ReleaseGate, tally: ReleaseTally): string {
  return gate === 'builds' && tally.platforms === 0
    ? t('releases.holdUp.noBuild')
    : t(`releases.holdUp.${gate}`, { count: holdUps(tally)[gate] });
}

export function draftedNotes(release: ReleaseView): string {
  return draftReleaseNotes(release, {
    finished: t('releases.notes.finished'),
    changes: t('releases.notes.changes'),
    more: (count) => t('releases.notes.more', { count }),
  });
}
