import { teamChangesRequest, type Team } from '@cockpit/core/schemas/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Field, FormSheet, SelectField, TextField, useBinding } from '@/components/form';
import { Chip, Row } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { saveTeam } from '@/hooks/useTeamEdits';
import { deviceTimeZone } from '@/lib/locale';
import { timeZoneOptions } from './timeZones';
import { weekdayName, WEEKDAYS } from './weekdays';

// The server judges the zone: a phone's engine doesn't know them all.
const schema = teamChangesRequest.required().extend({ timeZone: z.string() });

export function TeamSheet({ team, onClose }: { team: Team; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone, workingDays } = team;
  const form = useEditForm({
    schema,
    defaults: { name, timeZone, workingDays },
    save: (_values, changed) => saveTeam(team, changed).then(onClose),
  });
  const days = useBinding<number[], z.input<typeof schema>>({ form, name: 'workingDays' });
  const toggle = (day: number): void =>
    days.onChange(WEEKDAYS.filter((each) => days.value.includes(each) !== (each === day)));

  return (
    <FormSheet title={t('team.settings')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <TextField form={form} name="name" label={t('team.name')} />
      <SelectField
        form={form}
        name="timeZone"
        label={t('team.timeZone')}
        hint={t('team.timeZoneHint')}
        options={timeZoneOptions([timeZone, deviceTimeZone()])}
      />
      <Field label={t('team.workingDays')} hint={t('team.workingDaysHint')} error={days.error}>
        <Row wrap role="group" aria-label={t('team.workingDays')}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={weekdayName(day)}
              isChosen={days.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}
