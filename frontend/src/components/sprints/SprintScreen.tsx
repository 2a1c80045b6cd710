import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BurndownCard } from '@/components/burndown/BurndownCard';
import { SprintEventsSection } from '@/components/events/SprintEventsSection';
import { ExportButtons } from '@/components/imports/ExportButtons';
import { SprintSpendSection } from '@/components/spend/SprintSpendSection';
import { SprintTasksSection } from '@/components/tasks/SprintTasksSection';
import { Column, Notice, Row, Screen, SideBySide } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { useSprintStage } from '@/hooks/useSprintEdits';
import { formatDayRange } from '@/lib/format';
import { itemLink } from '@/lib/links';
import { ClosedSprint } from './ClosedSprint';
import { LoadSection, PlanningSection } from './PlanningSection';
import { SprintLeadActions } from './SprintLeadActions';
import { SprintPage } from './SprintPage';
import { StageNotice } from './StageNotice';

function OpenSprint({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const { sprint } = view;
  const active = useProject(sprint.projectId)?.activeSprint;
  const isPlanned = sprint.state === 'planned';
  return (
    <>
      <StageNotice sprint={sprint} />
      {isPlanned && active && active.id !== sprint.id && <Notice text={t('sprints.waitsFor', { name: active.name })} />}
      {isLead && (
        <Row wrap>
          <SprintLeadActions view={view} />
        </Row>
      )}
      <SideBySide>
        <Column gap="xxl">
          {isPlanned ? <PlanningSection view={view} /> : <BurndownCard view={view} />}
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
  const stage = useSprintStage(sprint);
  return (
    <Screen wide title={sprint.name} subtitle={`${t(`sprints.stage.${stage}`)} · ${formatDayRange(sprint.startDate, sprint.endDate)}`} parent={itemLink('project', sprint.projectId)}>
      {snapshot ? <ClosedSprint view={view} snapshot={snapshot} /> : <OpenSprint view={view} />}
    </Screen>
  );
}

/** Planning before a sprint starts, its chart while it runs, and its recap once it has closed. */
export function SprintScreen(): ReactElement {
  const { t } = useTranslation();
  return <SprintPage title={t('tasks.fields.sprint')}>{(view) => <LoadedSprint view={view} />}</SprintPage>;
}
