import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, Toggle, type Option } from '@/components/ui';
import { DateInput, type DateInputProps } from './DateInput';
import { Field, useBinding, type Bound } from './Field';
import { Select } from './Select';

type WithOptions<Typed extends FieldValues> = Bound<Typed> & { options: readonly Option<unknown>[] };

export function ChipsField<Typed extends FieldValues>({
  options,
  label,
  hint,
  ...bound
}: WithOptions<Typed>): ReactElement {
  const { value, onChange, error } = useBinding<unknown, Typed>(bound);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function SelectField<Typed extends FieldValues>({
  form,
  name,
  ...rest
}: WithOptions<Typed> & { disabled?: boolean }): ReactElement {
  const { value, onChange, error } = useBinding<unknown, Typed>({ form, name });
  return <Select {...rest} value={value} onChange={onChange} error={error} />;
}

export function ToggleField<Typed extends FieldValues>({
  label,
  hint,
  ...bound
}: Bound<Typed>): ReactElement {
  const { value, onChange } = useBinding<boolean, Typed>(bound);
  return <Toggle label={label} hint={hint} value={Boolean(value)} onChange={onChange} />;
}

export function DateField<Typed extends FieldValues>({
  kind = 'day',
  label,
  hint,
  ...bound
}: Bound<Typed> & Partial<Pick<DateInputProps, 'kind'>>): ReactElement {
  const { value, onChange, error } = useBinding<string | null, Typed>(bound);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput kind={kind} label={label} error={error} value={value} onChange={onChange} />
    </Field>
  );
}
