import { signedPoints } from '@cockpit/core/rules/changeRequests';
import type { HistoryEntry, HistoryKind } from '@cockpit/core/schemas/history';
import type { Release } from '@cockpit/core/schemas/releases';
import type { IconName } from '@/components/ui';
import type { Members } from '@/hooks/useMembers';
import { formatDay, formatInstant, formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export interface EntryDescription {
  title: string;
  what: string;
  icon: IconName;
  tone: Tone;
}

const looks: Partial<Record<HistoryKind | HistoryEntry['refType'], [IconName, Tone]>> = {
  task_done: ['checkmark-circle', 'success'],
  task_reopened: ['refresh-circle', 'warning'],
  task_blocked: ['hand-left', 'danger'],
  task_estimated: ['speedometer', 'info'],
  spend: ['wallet', 'pink'],
  change_request: ['git-pull-request', 'info'],
  release: ['rocket', 'violet'],
  event: ['calendar', 'violet'],
};

function formatValue(
  { kind, refType }: HistoryEntry,
  value: string | null,
  nameOf: Members['nameOf'],
): string {
  if (kind === 'task_assigned') return nameOf(value);
  if (!value) return '';
  if (refType === 'spend') return formatMoney(...(value.split(' ') as [amount: string, currency: string]));
  if (kind === 'release_state') return t(`history.states.${value as Release['state']}`);
  if (kind === 'release_moved') return formatDay(value);
  return refType === 'event' ? formatInstant(value) : value;
}

export function describeEntry(entry: HistoryEntry, nameOf: Members['nameOf']): EntryDescription {
  const { kind, refType, title, before, after } = entry;
  const points = entry.points ?? 0;
  const [icon, tone] = looks[kind] ?? looks[refType] ?? ['create', 'muted'];
  return {
    icon,
    tone,
    title: refType === 'release' ? t('history.release', { version: title }) : title || t('spend.untitled'),
    what: t(`history.kinds.${kind}`, {
      points: t('common.points', { count: points }),
      change: signedPoints(points),
      before: formatValue(entry, before, nameOf),
      after: formatValue(entry, after, nameOf),
    }),
  };
}
