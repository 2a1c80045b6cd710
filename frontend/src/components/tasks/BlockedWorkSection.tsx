import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { TaskRow } from './TaskRow';

export function BlockedWorkSection({ sprints }: { sprints: SprintView[] }): ReactElement | null {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const blocked = sprints.flatMap(({ tasks }) => tasks.filter(({ blockedReason }) => blockedReason !== null));
  if (!isLead || blocked.length === 0) return null;
  return (
    <Section title={t('tasks.blocked.title')} icon="hand-left">
      <FewAtATime items={blocked} atFirst={3}>
        {(task) => <TaskRow task={task} />}
      </FewAtATime>
    </Section>
  );
}
