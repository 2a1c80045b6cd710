import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { startSprint, useSprintStage } from '@/hooks/useSprintEdits';
import { links } from '@/lib/links';
import { CloseSprintSheet } from './CloseSprintSheet';

/** Edit, and start or close. The close button stands out from the sprint's last day on. */
export function SprintLeadActions({ view }: { view: SprintView }): ReactElement | null {
  const { t } = useTranslation();
  const { sprint, today } = view;
  const { isLead } = useMe();
  const stage = useSprintStage(sprint);
  const project = useProject(sprint.projectId);
  const [isClosing, setClosing] = useState(false);
  if (!isLead) return null;
  return (
    <>
      <Button look="ghost" icon="create" title={t('sprints.edit')} onPress={() => router.push(links.sprintEditor(sprint.id))} />
      {stage === 'planned' && !project?.activeSprint && <Button look="emphasis" icon="play" title={t('sprints.start')} onPress={() => startSprint(sprint)} />}
      {stage === 'active' && (
        <Button look={today >= sprint.endDate ? 'emphasis' : 'ghost'} icon="flag" title={t('sprints.close.action')} onPress={() => setClosing(true)} />
      )}
      {isClosing && <CloseSprintSheet view={view} onClose={() => setClosing(false)} />}
    </>
  );
}
