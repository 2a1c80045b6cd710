import { computePace, standingOf, toTenths, type Pace, type Standing } from '@cockpit/core/rules/pace';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { IconName } from '@/components/ui';
import { formatDay, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export interface Verdict {
  standing: Standing;
  pace: Pace;
  /** "3 points behind" */
  headline: string;
  /** "3 points behind · 68% of budget for 45% of the work" */
  sentence: string;
  icon: IconName;
  tone: Tone;
}

const looks: Record<Standing, [IconName, Tone]> = {
  behind: ['warning', 'warning'],
  overrun: ['alert-circle', 'danger'],
  ahead: ['rocket', 'success'],
  onTrack: ['checkmark-circle', 'success'],
  complete: ['trophy', 'success'],
  beyondPlan: ['trophy', 'success'],
  notBegun: ['time', 'info'],
  noTotal: ['help-circle', 'muted'],
  closed: ['lock-closed', 'muted'],
};

export const formatTenths = (value: number): string => formatNumber(toTenths(value));

export function formatPoints(value: number): string {
  return t('burndown.points', { count: toTenths(value), value: formatTenths(value) });
}

function spendAgainstWork({ budget, burndown: { progressPct: work } }: SprintView): string | null {
  if (!budget?.pct) return !work ? null : t('burndown.verdict.workOnly', { work });
  return work === null
    ? t('burndown.verdict.budgetOnly', { budget: budget.pct })
    : t('burndown.verdict.budgetForWork', { budget: budget.pct, work });
}

function judge(view: SprintView): Verdict {
  const pace = computePace(view);
  const standing = standingOf(view, pace);
  const points = formatPoints(standing === pace.verdict ? pace.gap : Math.abs(view.burndown.remaining));
  const headline = t(`burndown.verdict.${standing}`, {
    points,
    date: formatDay(view.sprint.startDate, 'medium'),
  });
  const [icon, tone] = looks[standing];
  return {
    standing,
    pace,
    headline,
    sentence: [headline, spendAgainstWork(view)].filter(Boolean).join(' · '),
    icon,
    tone,
  };
}

// The header, the switcher and the card all ask about the same view.
const verdicts = new WeakMap<SprintView, Verdict>();

export function verdictOn(view: SprintView): Verdict {
  const verdict = verdicts.get(view) ?? judge(view);
  verdicts.set(view, verdict);
  return verdict;
}
