import { runOutcome, type RunOutcome } from '@cockpit/core/rules/testRuns';
import type { Bug, StepResult, TestRun } from '@cockpit/core/schemas/qa';
import type { BadgeProps, IconName } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export const severityTones: Record<Bug['severity'], Tone> = {
  low: 'muted',
  medium: 'info',
  high: 'warning',
  critical: 'danger',
};

export const resultLooks: Record<StepResult, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'success', icon: 'checkmark-circle' },
  fail: { tone: 'danger', icon: 'close-circle' },
  skip: { tone: 'muted', icon: 'play-skip-forward' },
};

const outcomeLooks: Record<RunOutcome, Omit<BadgeProps, 'text'>> = {
  running: { tone: 'info', icon: 'play' },
  passed: resultLooks.pass,
  failed: resultLooks.fail,
  skipped: resultLooks.skip,
};

export function bugBadges({ severity, status }: Bug): BadgeProps[] {
  return [
    { text: t(`qa.severities.${severity}`), tone: severityTones[severity] },
    { text: t(`qa.statuses.${status}`), tone: status === 'fixed' ? 'success' : 'violet' },
  ];
}

export function runBadges(run: TestRun): BadgeProps[] {
  const outcome = runOutcome(run);
  return [{ text: t(`qa.outcomes.${outcome}`), ...outcomeLooks[outcome] }];
}
