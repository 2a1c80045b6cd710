import { isCurrency } from '@cockpit/core/rules/currencies';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { AmountField, DateField, FormSheet, NumberField, TextField } from '@/components/form';
import { Notice } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Edit } from '@/lib/edits/edit';
import { explainRefusal } from '@/lib/edits/refusals';
import { currencyOf, typedFields } from '@/lib/edits/typedFields';

type Corrections = Record<string, string | number>;

/** One form for any refused edit. The route's own rules judge the result, and their answer shows at the field. */
export function FixEditSheet({ edit, onClose }: { edit: Edit; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useWorkspace();
  const fields = typedFields(edit).filter(({ kind }) => kind !== 'fixed');
  const form = useEditForm<Corrections, Corrections>({
    schema: z.record(z.string(), z.union([z.string(), z.int()], t('offline.outbox.wholeNumber'))),
    defaults: Object.fromEntries(fields.map(({ name, value }) => [name, value])),
    async save(_values, changed) {
      await queue.retry(edit, changed as Corrections);
      onClose();
    },
  });
  const typedCurrency = String(useWatch({ control: form.control, name: 'currency' }))
    .trim()
    .toUpperCase();
  const currency = isCurrency(typedCurrency) ? typedCurrency : (currencyOf(edit) ?? '');

  return (
    <FormSheet
      form={form}
      title={t('offline.outbox.fixTitle')}
      subtitle={edit.label}
      submitLabel={t('offline.outbox.send')}
      onClose={onClose}
    >
      {!form.formState.isSubmitted && <Notice tone="warning" text={explainRefusal(edit)} />}
      {fields.map(({ name, kind }) => {
        const field = { form, name, label: t(`offline.fields.${name}`) };
        if (kind === 'number') return <NumberField key={name} {...field} signed={name === 'pointsDelta'} />;
        if (kind === 'amount') return <AmountField key={name} {...field} currency={currency} whenEmpty="0" />;
        if (kind === 'day' || kind === 'instant') return <DateField key={name} {...field} kind={kind} />;
        return <TextField key={name} {...field} multiline={kind === 'longText'} />;
      })}
    </FormSheet>
  );
}
