import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BurndownCard } from '@/components/burndown/BurndownCard';
import { SprintEventsSection } from '@/components/events/SprintEventsSection';
import { ExportButtons } from '@/components/imports/ExportButtons';
import { SprintSpendSection } from '@/components/spend/SprintSpendSection';
import { SprintTasksSection } from '@/components/tasks/SprintTasksSection';
import { Column, Notice, Screen, SideBySide } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { useSprintStage } from '@/hooks/useSprintEdits';
import { formatDayRange } from '@/lib/format';
import { itemLink, links } from '@/lib/links';
import { ClosedSprint } from './ClosedSprint';
import { NextStageButton } from './NextStageButton';
import { LoadSection, PlanningSection } from './PlanningSection';
import { SprintPage } from './SprintPage';
import { StageNotice } from './StageNotice';

function OpenSprint({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { sprint } = view;
  const active = useProject(sprint.projectId)?.activeSprint;
  const isPlanned = sprint.state === 'planned';
  return (
    <>
      <StageNotice sprint={sprint} />
      {isPlanned && active && active.id !== sprint.id && (
        <Notice text={t('sprints.waitsFor', { name: active.name })} />
      )}

      <SideBySide>
        <Column gap="xxl">
          {!isPlanned && <BurndownCard view={view} />}
          <NextStageButton view={view} />
          {isPlanned && <PlanningSection view={view} />}
          <LoadSection view={view} />
        </Column>
        <Column gap="xxl">
          <SprintTasksSection view={view} />
          <SprintEventsSection view={view} />
          {!isPlanned && <SprintSpendSection view={view} />}
          <ExportButtons view={view} />
        </Column>
      </SideBySide>
    </>
  );
}

function LoadedSprint({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { sprint, snapshot } = view;
  const { isLead } = useMe();
  const edit = (): void => router.push(links.sprintEditor(sprint.id));
  const stage = useSprintStage(sprint);
  return (
    <Screen
      wide
      title={sprint.name}
      subtitle={`${t(`sprints.stage.${stage}`)} · ${formatDayRange(sprint.startDate, sprint.endDate)}`}
      parent={itemLink('project', sprint.projectId)}
      actions={[isLead && !snapshot && { icon: 'create', label: t('sprints.edit'), onPress: edit }]}
    >
      {snapshot ? <ClosedSprint view={view} snapshot={snapshot} /> : <OpenSprint view={view} />}
    </Screen>
  );
}

/** Planning before a sprint starts, its chart while it runs, and its recap once it has closed. */
export function SprintScreen(): ReactElement {
  const { t } = useTranslation();
  return <SprintPage title={t('tasks.fields.sprint')}>{(view) => <LoadedSprint view={view} />}</SprintPage>;
}
