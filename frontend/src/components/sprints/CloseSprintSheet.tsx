import { VELOCITY_SPRINTS, velocityOf } from '@cockpit/core/rules/planning';
import { sumPoints } from '@cockpit/core/rules/tasks';
import type { Planning } from '@cockpit/core/schemas/planning';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, FormSheet } from '@/components/form';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { Card, Chips, Row, Sheet, Spinner, Text, Toggle } from '@/components/ui';
import { Figure } from '@/components/ui/Figure';
import { useEditForm } from '@/hooks/useEditForm';
import { useMe } from '@/hooks/useMe';
import { closeSprint, createSprint, startSprint } from '@/hooks/useSprintEdits';
import { useOpenSprints, usePlanning } from '@/hooks/useSprints';
import { itemLink } from '@/lib/links';
import { planFormSchema, prefilledPlan } from './planForm';
import { SprintFields } from './SprintFields';

const NEW_SPRINT = 'new';
const NOWHERE = 'none';

interface CloseSprintSheetProps {
  view: SprintView;
  onClose(): void;
}

function Outcome({ view: { tasks, burndown } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const unfinished = tasks.filter(({ status }) => status !== 'done');
  return (
    <Card tone="warm">
      <Row top wrap>
        <Figure
          value={String(burndown.total - burndown.remaining)}
          caption={t('sprints.close.doneOf', { count: burndown.total })}
        />
        <Figure
          value={String(tasks.length - unfinished.length)}
          caption={t('sprints.close.tasksDone', { count: tasks.length - unfinished.length })}
        />
        <Figure
          value={String(unfinished.length)}
          caption={t('sprints.figures.unfinished', { count: unfinished.length })}
        />
      </Row>
      {unfinished.length > 0 && (
        <Text variant="tag" color="violet">
          {t('sprints.recap.unfinished')}
        </Text>
      )}
      <FewAtATime items={unfinished} atFirst={3}>
        {({ title, points }) => (
          <Row spread>
            <Text numberOfLines={2}>{title}</Text>
            <Text variant="meta" style={styles.points}>
              {t('common.points', { count: points })}
            </Text>
          </Row>
        )}
      </FewAtATime>
    </Card>
  );
}

function CloseForm({
  view,
  planning,
  onClose,
}: CloseSprintSheetProps & { planning?: Planning }): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const { sprint, tasks, burndown } = view;
  const planned = useOpenSprints(sprint.projectId).filter(({ state }) => state === 'planned');
  const [chosen, setChosen] = useState<string>();
  const [startsNext, setStartsNext] = useState(false);
  const destination = chosen ?? planned[0]?.id ?? NEW_SPRINT;
  const unfinished = tasks.filter(({ status }) => status !== 'done');
  const hasUnfinished = unfinished.length > 0;
  const velocity = [velocityOf(sprint, burndown), ...(planning?.velocity ?? [])].slice(0, VELOCITY_SPRINTS);
  const latest = planning?.latestSprint;
  const previous = latest?.state === 'planned' ? latest : { ...sprint, state: 'closed' as const };

  const form = useEditForm({
    schema: planFormSchema,
    defaults: prefilledPlan(team, previous, velocity),
    async save(plan) {
      const next =
        destination === NEW_SPRINT
          ? await createSprint(team, sprint.projectId, plan)
          : planned.find(({ id }) => id === destination);
      // If the close is refused, a second try must not plan the sprint again.
      if (next) setChosen(next.id);
      await closeSprint(sprint, next?.id ?? null);
      if (next && startsNext) startSprint(next);
      onClose();
      router.navigate(itemLink('sprint', sprint.id));
    },
  });

  const label = t(hasUnfinished ? 'sprints.close.destination' : 'sprints.close.next');
  const options = [
    ...planned.map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_SPRINT, label: t('sprints.close.newSprint') },
    { value: NOWHERE, label: t(hasUnfinished ? 'sprints.close.leave' : 'sprints.close.notYet') },
  ];
  function choose(value: string): void {
    if (!planFormSchema.safeParse(form.getValues()).success) form.reset();
    setChosen(value);
  }

  return (
    <FormSheet
      form={form}
      title={t('sprints.edits.close', { name: sprint.name })}
      subtitle={t('sprints.close.effect')}
      submitLabel={t('sprints.close.action')}
      onClose={onClose}
    >
      <Outcome view={view} />
      <Field
        label={label}
        hint={hasUnfinished && destination === NOWHERE ? t('sprints.close.leaveHint') : undefined}
      >
        <Chips label={label} options={options} value={destination} onChange={choose} />
      </Field>
      {destination === NEW_SPRINT && (
        <FormProvider {...form}>
          <SprintFields
            workingDays={team.workingDays}
            velocity={velocity}
            carriedPoints={sumPoints(unfinished)}
          />
        </FormProvider>
      )}
      {destination !== NOWHERE && (
        <Toggle label={t('sprints.close.startNext')} value={startsNext} onChange={setStartsNext} />
      )}
    </FormSheet>
  );
}

export function CloseSprintSheet({ view, onClose }: CloseSprintSheetProps): ReactElement {
  const { t } = useTranslation();
  const planning = usePlanning(view.sprint.projectId);
  if (planning.status !== 'loading')
    return <CloseForm view={view} planning={planning.data} onClose={onClose} />;
  return (
    <Sheet title={t('sprints.edits.close', { name: view.sprint.name })} onClose={onClose}>
      <Spinner />
    </Sheet>
  );
}

const styles = StyleSheet.create({ points: { flexShrink: 0 } });
