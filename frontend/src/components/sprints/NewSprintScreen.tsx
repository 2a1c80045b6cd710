import type { ProjectSummary } from '@cockpit/core/schemas/projects';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form';
import { Button, Loaded, Notice, Spinner } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProjects } from '@/hooks/useProjects';
import { startSprint, useSprintStage } from '@/hooks/useSprintEdits';
import { useOpenSprints, usePlanning } from '@/hooks/useSprints';
import { formatDayRange } from '@/lib/format';
import { links } from '@/lib/links';
import { NewSprintForm } from './NewSprintForm';
import { NewSprintFrame } from './NewSprintFrame';
import { StageNotice } from './StageNotice';

function PlannedOffer({ sprint }: { sprint: Sprint }): ReactElement {
  const { t } = useTranslation();
  const { id, name, startDate, endDate } = sprint;
  if (useSprintStage(sprint) === 'starting') return <StageNotice sprint={sprint} />;
  const start = (): void => {
    startSprint(sprint);
    router.replace(links.board(id));
  };
  return (
    <Notice
      icon="calendar"
      text={t('sprints.new.alreadyPlanned', { name, dates: formatDayRange(startDate, endDate) })}
    >
      <Button icon="play" title={t('sprints.edits.start', { name })} onPress={start} />
    </Notice>
  );
}

function ForProject({ project, children }: { project: ProjectSummary; children: ReactNode }): ReactElement {
  const planning = usePlanning(project.id);
  const [next] = useOpenSprints(project.id);
  if (planning.status === 'loading')
    return (
      <NewSprintFrame>
        {children}
        <Spinner />
      </NewSprintFrame>
    );
  return (
    <NewSprintForm project={project} planning={planning.data}>
      {children}
      {next && !project.activeSprint && <PlannedOffer sprint={next} />}
    </NewSprintForm>
  );
}

function ChooseProject({ projects }: { projects: ProjectSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  // Chosen once, so that the form stays put when it creates the first project.
  const [firstId] = useState(
    () =>
      (
        projects.find(({ id }) => id === projectId) ??
        projects.find(({ activeSprint }) => !activeSprint) ??
        projects[0]
      )?.id,
  );
  // Another project gets a new form, whose picker takes the keyboard's place back.
  const [chosenId, setChosenId] = useState<string>();
  const project = projects.find(({ id }) => id === (chosenId ?? firstId));
  if (!project) return <NewSprintForm />;
  return (
    <ForProject key={project.id} project={project}>
      {projects.length > 1 && (
        <Select
          label={t('projects.one')}
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          value={project.id}
          autoFocus={chosenId !== undefined}
          onChange={setChosenId}
        />
      )}
    </ForProject>
  );
}

export function NewSprintScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const read = useProjects();
  if (isLead && read.data) return <ChooseProject projects={read.data.items} />;
  return (
    <NewSprintFrame>
      {isLead ? <Loaded read={read}>{() => null}</Loaded> : <Notice text={t('sprints.leadOnly')} />}
    </NewSprintFrame>
  );
}
