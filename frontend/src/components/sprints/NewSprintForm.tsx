import { suggestProjectKey } from '@cockpit/core/rules/projects';
import type { Planning } from '@cockpit/core/schemas/planning';
import { projectSchema, type ProjectSummary } from '@cockpit/core/schemas/projects';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FooterActions, SubmitButton, submitOnEnter } from '@/components/form';
import { ProjectFields } from '@/components/projects/ProjectFields';
import { Card, Column, Notice, SideBySide, Toggle } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { createProject } from '@/hooks/useProjectEdits';
import { createSprint, startSprint } from '@/hooks/useSprintEdits';
import { itemLink, links } from '@/lib/links';
import { NewSprintFrame } from './NewSprintFrame';
import { planFormSchema, prefilledPlan } from './planForm';
import { SprintFields } from './SprintFields';
import { VelocitySection } from './VelocitySection';

const schema = planFormSchema.safeExtend({
  projectName: projectSchema.shape.name,
  key: projectSchema.shape.key,
});

interface NewSprintFormProps {
  /** Without one, the form makes the team's first project too. */
  project?: ProjectSummary;
  planning?: Planning;
  /** Above the fields. */
  children?: ReactNode;
}

export function NewSprintForm({ project, planning, children }: NewSprintFormProps): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const active = project?.activeSprint;
  const velocity = planning?.velocity ?? [];
  const previous = planning?.latestSprint ?? active ?? null;
  const [wantsStart, setWantsStart] = useState(previous?.state !== 'planned');
  const startsNow = wantsStart && !active;
  // A second try must not make the project again.
  const projectId = useRef(project?.id);
  const form = useEditForm({
    schema,
    defaults: {
      ...prefilledPlan(team, previous, velocity),
      projectName: project?.name ?? team.name,
      key: project?.key ?? (suggestProjectKey(team.name) || 'APP'),
    },
    async save({ projectName, key, ...plan }) {
      projectId.current ??= await createProject(team.id, { name: projectName, key });
      const sprint = await createSprint(team, projectId.current, plan);
      if (startsNow) startSprint(sprint);
      router.replace(startsNow ? links.board(sprint.id) : itemLink('sprint', sprint.id));
    },
  });
  useLeaveGuard(form.isDirty && !form.isSaving && !form.formState.isSubmitSuccessful);

  const fields = (
    <Card {...submitOnEnter(form)}>
      <SprintFields workingDays={team.workingDays} velocity={velocity} />
    </Card>
  );
  const start = active ? (
    <Notice text={t('sprints.waitsFor', { name: active.name })} />
  ) : (
    <Toggle
      label={t('sprints.new.startNow')}
      hint={t('sprints.new.startNowHint')}
      value={wantsStart}
      onChange={setWantsStart}
    />
  );

  return (
    <NewSprintFrame
      footer={
        <FooterActions>
          <SubmitButton form={form} submitLabel={t(startsNow ? 'sprints.start' : 'sprints.plan')} />
        </FooterActions>
      }
    >
      <FormProvider {...form}>
        {project ? (
          <SideBySide gap="xl">
            <Column gap="xl">
              {children}
              {fields}
            </Column>
            <Column gap="xl">
              {start}
              <VelocitySection velocity={velocity} />
            </Column>
          </SideBySide>
        ) : (
          <SideBySide gap="xl">
            <Card tone="warm">
              <ProjectFields nameField="projectName" isNew onSubmit={form.submit} />
            </Card>
            <Column gap="xl">
              {fields}
              {start}
            </Column>
          </SideBySide>
        )}
      </FormProvider>
    </NewSprintFrame>
  );
}
