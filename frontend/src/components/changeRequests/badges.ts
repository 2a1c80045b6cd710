import { signedPoints } from '@cockpit/core/rules/changeRequests';
import type { ChangeRequestState } from '@cockpit/core/schemas/changeRequests';
import type { BadgeProps, IconName } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export const stateLooks: Record<ChangeRequestState, { tone: Tone; icon: IconName }> = {
  proposed: { tone: 'violet', icon: 'git-pull-request' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  draft: { tone: 'muted', icon: 'create' },
};

export function pointsBadge(pointsDelta: number): BadgeProps {
  return {
    text: t('changeRequests.points', { count: Math.abs(pointsDelta), signed: signedPoints(pointsDelta) }),
    tone: pointsDelta > 0 ? 'warning' : 'info',
  };
}
