import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useSprintStage } from '@/hooks/useSprintEdits';

export function StageNotice({ sprint }: { sprint: Sprint }): ReactElement | null {
  const { t } = useTranslation();
  const stage = useSprintStage(sprint);
  if (stage !== 'starting' && stage !== 'closing') return null;
  return <Notice icon="time-outline" text={t(`sprints.pending.${stage}`, { name: sprint.name })} />;
}
