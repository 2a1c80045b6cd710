import type { ReactElement, ReactNode } from 'react';
import { Button, Column, Notice, Sheet } from '@/components/ui';
import type { SheetProps } from '@/components/ui/Sheet';
import type { FormStatus } from '@/hooks/useEditForm';
import { submitOnEnter } from './submitOnEnter';

interface SubmitProps {
  form: FormStatus;
  submitLabel: string;
}

/** A form's main button, under any refusal that belongs to no field. */
export function SubmitButton({ form, submitLabel }: SubmitProps): ReactElement {
  return (
    <Column gap="sm">
      {form.problem ? <Notice tone="danger" text={form.problem} /> : null}
      <Button look="emphasis" title={submitLabel} isBusy={form.isSaving} onPress={form.submit} />
    </Column>
  );
}

interface FormSheetProps extends SubmitProps, Omit<SheetProps, 'hasUnsavedText'> {
  /** Below the main button, such as Delete. */
  otherActions?: ReactNode;
}

export function FormSheet({
  form,
  submitLabel,
  otherActions,
  children,
  ...sheet
}: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheet} hasUnsavedText={form.isDirty}>
      <Column gap="lg" {...submitOnEnter(form)}>
        {children}
      </Column>
      <SubmitButton form={form} submitLabel={submitLabel} />
      {otherActions}
    </Sheet>
  );
}
