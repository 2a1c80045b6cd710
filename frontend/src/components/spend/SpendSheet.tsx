import { spendChangesSchema, type SpendEntry } from '@cockpit/core/schemas/spend';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DateField, FormSheet, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { addSpend, changeSpend, deleteSpend } from '@/hooks/useSpend';

const spendForm = spendChangesSchema.required();

export interface SpendSheetProps {
  view: SprintView;
  /** The one to edit. Without it, the sheet adds one. */
  entry?: SpendEntry;
  onClose(): void;
}

export function SpendSheet({ view: { sprint, today }, entry, onClose }: SpendSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: spendForm,
    defaults: { amount: entry?.amount ?? '', note: entry?.note ?? '', date: entry?.date ?? today },
    save: (values, changed) =>
      (entry ? changeSpend(sprint, entry, changed) : addSpend(sprint, values)).then(onClose),
  });
  const remove = entry && (
    <Button
      look="danger"
      icon="trash-outline"
      title={t('common.delete')}
      onPress={() => {
        onClose();
        deleteSpend(sprint, entry);
      }}
    />
  );
  return (
    <FormSheet
      form={form}
      title={t(entry ? 'spend.edit' : 'spend.add')}
      subtitle={`${sprint.name} · ${sprint.currency}`}
      submitLabel={t('common.save')}
      otherActions={remove}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label={t('spend.amount')}
        currency={sprint.currency}
        autoFocus={!entry}
        onSubmitEditing={form.submit}
      />
      <TextField
        form={form}
        name="note"
        label={t('spend.note')}
        placeholder={t('spend.notePlaceholder')}
        onSubmitEditing={form.submit}
      />
      <DateField form={form} name="date" label={t('spend.date')} />
    </FormSheet>
  );
}
