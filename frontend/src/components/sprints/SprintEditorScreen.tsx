import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SprintEventsSection } from '@/components/events/SprintEventsSection';
import { SubmitButton, submitOnEnter } from '@/components/form';
import { SprintSpendSection } from '@/components/spend/SprintSpendSection';
import { SprintTasksSection } from '@/components/tasks/SprintTasksSection';
import { Card, Column, Screen, SideBySide } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { changeSprint } from '@/hooks/useSprintEdits';
import { usePlanning } from '@/hooks/useSprints';
import { itemLink } from '@/lib/links';
import { showSnack } from '@/store/snackbar';
import { DeleteSprintButton } from './DeleteSprintButton';
import { planFormSchema } from './planForm';
import { SprintFields } from './SprintFields';
import { SprintPage } from './SprintPage';

function PlanCard({ view: { sprint, spend } }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const velocity = usePlanning(sprint.projectId).data?.velocity ?? [];
  const { name, startDate, endDate, committedPoints, budgetTotal, currency, daysOff } = sprint;
  const form = useEditForm({
    schema: planFormSchema,
    defaults: { name, startDate, endDate, committedPoints, budgetTotal, currency, daysOff },
    async save(values, changed) {
      await changeSprint(sprint, changed);
      form.reset(values);
      showSnack({ message: t('sprints.saved', { name: values.name }) });
    },
  });
  useLeaveGuard(form.isDirty);
  return (
    <FormProvider {...form}>
      <Card {...submitOnEnter(form)}>
        <SprintFields
          workingDays={(sprint.state === 'planned' ? team : sprint).workingDays}
          velocity={velocity}
          isCurrencyLocked={spend.length > 0}
        />
        <SubmitButton form={form} submitLabel={t('sprints.save')} />
      </Card>
    </FormProvider>
  );
}

function Editor({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const page = itemLink('sprint', view.sprint.id);
  if (!isLead || view.sprint.state === 'closed') return <Redirect href={page} />;
  return (
    <Screen wide title={t('sprints.edit')} subtitle={view.sprint.name} parent={page}>
      <SideBySide>
        <Column gap="xxl">
          <PlanCard view={view} />
          <SprintEventsSection view={view} />
          <SprintSpendSection view={view} />
        </Column>
        <Column gap="xxl">
          <SprintTasksSection view={view} />
          <DeleteSprintButton view={view} />
        </Column>
      </SideBySide>
    </Screen>
  );
}

export function SprintEditorScreen(): ReactElement {
  const { t } = useTranslation();
  return <SprintPage title={t('sprints.edit')}>{(view) => <Editor view={view} />}</SprintPage>;
}
