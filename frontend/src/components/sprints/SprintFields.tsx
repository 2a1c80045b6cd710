import { currencyCodes } from '@cockpit/core/rules/currencies';
import { eachDay, weekdayOf, type Day } from '@cockpit/core/rules/dates';
import { suggestedCommitment } from '@cockpit/core/rules/planning';
import { sprintLengthProblem } from '@cockpit/core/rules/sprints';
import { workingDaysOf } from '@cockpit/core/rules/workingDays';
import type { Velocity } from '@cockpit/core/schemas/planning';
import type { SprintPlan } from '@cockpit/core/schemas/sprints';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AmountField,
  DateField,
  Field,
  NumberField,
  SelectField,
  TextField,
  useBinding,
} from '@/components/form';
import { Button, Chip, Column, Row, Text } from '@/components/ui';
import { formatDay } from '@/lib/format';

const currencies = currencyCodes.map((value) => ({ value, label: value }));

function DaysOffField({
  weekdays,
  workingDayCount,
}: {
  weekdays: Day[];
  workingDayCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const {
    value: daysOff,
    onChange,
    error,
  } = useBinding<Day[], SprintPlan>({ form: useFormContext<SprintPlan>(), name: 'daysOff' });
  const [isOpen, setOpen] = useState(daysOff.length > 0);
  const summary = t('sprints.workingDays', { count: workingDayCount });
  const toggle = (day: Day): void =>
    onChange(weekdays.filter((each) => daysOff.includes(each) !== (each === day)));
  if (!isOpen) {
    return (
      <Row spread wrap>
        <Text variant="meta">{summary}</Text>
        <Button
          look="quiet"
          icon="sunny"
          title={t('sprints.fields.addDaysOff')}
          onPress={() => setOpen(true)}
        />
      </Row>
    );
  }
  return (
    <Field label={t('sprints.fields.daysOff')} hint={summary} error={error}>
      <Row wrap role="group" aria-label={t('sprints.fields.daysOff')}>
        {weekdays.map((day) => (
          <Chip
            key={day}
            label={formatDay(day, 'medium')}
            isChosen={daysOff.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface SprintFieldsProps {
  workingDays: number[];
  velocity: Velocity[];
  isCurrencyLocked?: boolean;
  /** The points of the unfinished work that the sprint will take over. */
  carriedPoints?: number;
}

/** The fields of a sprint's plan, for whichever form is provided around them. */
export function SprintFields({
  workingDays,
  velocity,
  isCurrencyLocked,
  carriedPoints = 0,
}: SprintFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<SprintPlan>();
  const [startDate, endDate, daysOff, currency, committedPoints] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'daysOff', 'currency', 'committedPoints'],
  });
  const calendar = { startDate, endDate, daysOff, workingDays };
  const hasDates = Boolean(startDate && endDate) && !sprintLengthProblem(calendar);
  const suggested = hasDates ? suggestedCommitment(velocity, calendar) : null;
  return (
    <>
      <TextField form={form} name="name" label={t('sprints.fields.name')} />
      <Column gap="sm">
        <Row top wrap gap="md">
          <Column style={styles.half}>
            <DateField form={form} name="startDate" label={t('sprints.fields.start')} />
          </Column>
          <Column style={styles.half}>
            <DateField form={form} name="endDate" label={t('sprints.fields.end')} />
          </Column>
        </Row>
        {hasDates && (
          <DaysOffField
            weekdays={eachDay(startDate, endDate).filter((day) => workingDays.includes(weekdayOf(day)))}
            workingDayCount={workingDaysOf(calendar).length}
          />
        )}
      </Column>
      <NumberField
        form={form}
        name="committedPoints"
        label={t('sprints.fields.committed')}
        hint={
          suggested === null
            ? t('sprints.fields.committedHint')
            : t('sprints.fields.suggested', { count: suggested })
        }
      />
      {carriedPoints > 0 && (
        <Row spread wrap>
          <Text variant="meta" color={carriedPoints > committedPoints ? 'warning' : 'muted'}>
            {t('sprints.close.carried', { count: carriedPoints })}
          </Text>
          <Button
            look="quiet"
            title={t('sprints.planning.commitTo', { count: carriedPoints })}
            disabled={carriedPoints === committedPoints}
            onPress={() =>
              form.setValue('committedPoints', carriedPoints, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Row>
      )}
      <Row top wrap gap="md">
        <Column style={styles.amount}>
          <AmountField
            form={form}
            name="budgetTotal"
            label={t('sprints.fields.budget')}
            hint={t('sprints.fields.budgetHint')}
            currency={currency}
            whenEmpty="0"
          />
        </Column>
        <Column style={styles.currency}>
          <SelectField
            form={form}
            name="currency"
            label={t('sprints.fields.currency')}
            hint={isCurrencyLocked ? t('sprints.fields.currencyLocked') : undefined}
            options={currencies}
            disabled={isCurrencyLocked}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 150 },
  amount: { flexGrow: 20, flexBasis: 150 },
  currency: { flexGrow: 1, flexBasis: 112 },
});
