import type { BadgeProps } from '@/components/ui';
import type { SprintStage } from '@/hooks/useSprintEdits';
import { t } from '@/lib/i18n';

const looks: Record<SprintStage, Omit<BadgeProps, 'text'>> = {
  planned: { tone: 'info', icon: 'calendar' },
  starting: { tone: 'muted', icon: 'time-outline' },
  active: { tone: 'success', icon: 'play' },
  closing: { tone: 'muted', icon: 'time-outline' },
  closed: { tone: 'violet', icon: 'lock-closed' },
};

export function stageBadge(stage: SprintStage): BadgeProps {
  return { text: t(`sprints.stage.${stage}`), ...looks[stage] };
}
