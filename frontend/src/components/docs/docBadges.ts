import type { DocSummary } from '@cockpit/core/schemas/docs';
import type { BadgeProps, IconName } from '@/components/ui';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';

export const kindIcons: Record<DocSummary['kind'], IconName> = {
  spec: 'document-text',
  note: 'reader',
  decision: 'git-commit',
};

const statusTones = { proposed: 'info', accepted: 'success', superseded: 'muted' } as const;

export function docBadges({ kind, decisionStatus, decidedAt, conflictOfId }: DocSummary): BadgeProps[] {
  const badges: BadgeProps[] = [{ text: t(`docs.kinds.${kind}`) }];
  if (decisionStatus)
    badges.push({ text: t(`docs.statuses.${decisionStatus}`), tone: statusTones[decisionStatus] });
  if (decidedAt) badges.push({ text: t('docs.decidedOn', { day: formatDay(decidedAt) }), tone: 'muted' });
  if (conflictOfId) badges.push({ text: t('docs.conflictedCopy'), tone: 'warning', icon: 'copy' });
  return badges;
}
