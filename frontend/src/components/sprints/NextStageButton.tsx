import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { startSprint, useSprintStage } from '@/hooks/useSprintEdits';
import { CloseSprintSheet } from './CloseSprintSheet';

/** A Lead's start or close. Close stands out from the sprint's last day on. */
export function NextStageButton({
  view,
  style,
}: {
  view: SprintView;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { sprint, today } = view;
  const { isLead } = useMe();
  const stage = useSprintStage(sprint);
  const project = useProject(sprint.projectId);
  const [isClosing, setClosing] = useState(false);
  if (!isLead) return null;
  return (
    <>
      {stage === 'planned' && !project?.activeSprint && (
        <Button
          look="emphasis"
          icon="play"
          title={t('sprints.start')}
          style={style}
          onPress={() => startSprint(sprint)}
        />
      )}
      {stage === 'active' && (
        <Button
          look={today >= sprint.endDate ? 'emphasis' : 'ghost'}
          icon="flag"
          title={t('sprints.close.action')}
          style={style}
          onPress={() => setClosing(true)}
        />
      )}
      {isClosing && <CloseSprintSheet view={view} onClose={() => setClosing(false)} />}
    </>
  );
}
