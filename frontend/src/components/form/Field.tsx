import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Column, Text } from '@/components/ui';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** What ties a field to its form. */
export interface Bound<Typed extends FieldValues> extends Omit<Labelled, 'error'> {
  form: { control: Control<Typed, unknown, FieldValues> };
  name: Path<Typed>;
}

interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  focusRef(input: unknown): void;
}

export function useBinding<Value, Typed extends FieldValues>({
  form,
  name,
}: Pick<Bound<Typed>, 'form' | 'name'>): Binding<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: Labelled & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="body" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="meta" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </Column>
  );
}
