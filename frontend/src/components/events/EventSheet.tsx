import { addDays, isTimeZone, latest, type Day, type Instant } from '@cockpit/core/rules/dates';
import { eventPlanSchema, newEventRequest, type SprintEvent } from '@cockpit/core/schemas/events';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField, DateField, FormSheet, NumberField, SelectField, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { cancelEvent, changeEvent, scheduleEvent } from '@/hooks/useEvents';
import { useMe } from '@/hooks/useMe';
import { useProjects } from '@/hooks/useProjects';
import { formatInstant } from '@/lib/format';
import { t } from '@/lib/i18n';
import { askToConfirm } from '@/services/confirm';
import { useClock } from '@/store/clock';

const USUAL_MINUTES = 30;
const schema = newEventRequest.omit({ id: true });

/** The afternoon of the sprint's last day, or of tomorrow once that has come. */
function usualStart(sprint: Sprint | undefined, deviceDay: Day): Instant {
  const day = latest(sprint?.endDate ?? deviceDay, addDays(deviceDay, 1));
  return new Date(`${day}T15:00:00`).toISOString();
}

function timeHint(startsAt: Instant, now: Instant, zone: string): string | undefined {
  if (!eventPlanSchema.shape.startsAt.safeParse(startsAt).success) return undefined;
  const here = formatInstant(startsAt);
  const time = isTimeZone(zone) ? formatInstant(startsAt, 'dateTime', zone) : here;
  const remarks = [
    time !== here && t('events.form.teamTime', { time, zone }),
    startsAt < now && t('events.form.past'),
  ];
  return remarks.filter(Boolean).join(' ');
}

async function confirmCancelling(event: SprintEvent): Promise<boolean> {
  const isConfirmed = await askToConfirm({
    title: t('events.cancel.title', { title: event.title }),
    message: t('events.cancel.effect'),
    confirmLabel: t('events.cancel.action'),
    cancelLabel: t('events.cancel.keep'),
    isDestructive: true,
  });
  if (isConfirmed) cancelEvent(event);
  return isConfirmed;
}

interface EventSheetProps {
  /** Null schedules a new one, in one of `sprints`. */
  event: SprintEvent | null;
  sprints: Sprint[];
  onClose(): void;
}

export function EventSheet({ event, sprints: offered, onClose }: EventSheetProps): ReactElement {
  // A sprint that closes while the form is open can still take the event.
  const [sprints] = useState(offered);
  const { team } = useMe();
  const { now, deviceDay } = useClock();
  const projects = useProjects().data?.items;
  const sprintOf = (sprintId: string): Sprint | undefined => sprints.find(({ id }) => id === sprintId);

  const form = useEditForm({
    schema,
    defaults: {
      sprintId: event?.sprintId ?? sprints[0]?.id,
      kind: event?.kind ?? 'demo',
      title: event?.title ?? t('events.form.suggested.demo', { sprint: sprints[0]?.name }),
      startsAt: event?.startsAt ?? usualStart(sprints[0], deviceDay),
      durationMin: event?.durationMin ?? USUAL_MINUTES,
    },
    async save({ sprintId, ...plan }, changed) {
      const sprint = sprintOf(sprintId);
      if (event) await changeEvent(event, changed);
      else if (sprint) await scheduleEvent(sprint, plan);
      onClose();
    },
  });

  const [sprintId, kind, startsAt] = useWatch({
    control: form.control,
    name: ['sprintId', 'kind', 'startsAt'],
  });
  const suggestedTitle = event
    ? null
    : t(`events.form.suggested.${kind}`, { sprint: sprintOf(sprintId)?.name });
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (suggestedTitle && !getFieldState('title').isDirty)
      resetField('title', { defaultValue: suggestedTitle });
  }, [suggestedTitle, getFieldState, resetField]);

  return (
    <FormSheet
      form={form}
      title={t(event ? 'events.form.editTitle' : 'events.scheduleOne')}
      submitLabel={t(event ? 'common.save' : 'events.schedule')}
      onClose={onClose}
      otherActions={
        event && (
          <Button
            look="danger"
            title={t('events.cancel.action')}
            onPress={async () => (await confirmCancelling(event)) && onClose()}
          />
        )
      }
    >
      {!event && sprints.length > 1 && (
        <SelectField
          form={form}
          name="sprintId"
          label={t('events.form.sprint')}
          options={sprints.map(({ id, name, projectId }) => ({
            value: id,
            label: [projects?.find((project) => project.id === projectId)?.name, name].join(' · '),
          }))}
        />
      )}
      <ChipsField
        form={form}
        name="kind"
        label={t('events.form.kind')}
        options={[
          { value: 'demo', label: t('events.kind.demo'), icon: 'easel' },
          { value: 'review', label: t('events.kind.review'), icon: 'people' },
        ]}
      />
      <TextField form={form} name="title" label={t('events.form.title')} />
      <DateField
        form={form}
        name="startsAt"
        kind="instant"
        label={t('events.form.startsAt')}
        hint={timeHint(startsAt, now, team.timeZone)}
      />
      <NumberField form={form} name="durationMin" label={t('events.form.duration')} />
    </FormSheet>
  );
}
