import { platformNames } from '@cockpit/core/rules/builds';
import type { Build } from '@cockpit/core/schemas/builds';
import type { BadgeProps, IconName } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export const platformIcons: Record<Build['platform'], IconName> = { ios: 'phone-portrait', api: 'server' };

export const statusTones: Record<Build['status'], Tone> = {
  uploaded: 'info',
  in_review: 'warning',
  passed: 'success',
  failed: 'danger',
};

export function signedBadge({ signed }: Build): BadgeProps {
  return signed
    ? { text: t('builds.signed'), icon: 'shield-checkmark' }
    : { text: t('builds.unsigned'), tone: 'muted' };
}

export function buildBadges(build: Build): BadgeProps[] {
  const badges = [
    { text: t(`builds.statuses.${build.status}`), tone: statusTones[build.status] },
    signedBadge(build),
  ];
  return build.supersededById ? [...badges, { text: t('builds.superseded'), tone: 'muted' }] : badges;
}

export const platformOptions = (['ios', 'api'] as const).map((value) => ({
  value,
  label: platformNames[value],
  icon: platformIcons[value],
}));
