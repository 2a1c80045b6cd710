import { ApiError } from '@cockpit/core/api/errors';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { explainProblem } from '@/lib/problems';

export interface FormStatus {
  submit(): void;
  isSaving: boolean;
  isDirty: boolean;
  /** A refusal that names none of the form's fields. */
  problem: string | undefined;
}

export type EditForm<Typed extends FieldValues, Values = Typed> = FormStatus &
  UseFormReturn<Typed, unknown, Values>;

interface EditFormOptions<Typed extends FieldValues, Values extends FieldValues> {
  /** Taken from the route's own schema, so that form and server agree. */
  schema: z.ZodType<Values, Typed>;
  defaults: NoInfer<DefaultValues<Typed>>;
  /** `changed` holds only the fields that differ from the defaults, which is what an update should send. */
  save(values: Values, changed: Partial<Values>): Promise<unknown>;
}

/** A form that checks its fields, shows the server's refusal at the field it names, and keeps what was typed. */
export function useEditForm<Typed extends FieldValues, Values extends FieldValues>({
  schema,
  defaults,
  save,
}: EditFormOptions<Typed, Values>): EditForm<Typed, Values> {
  const form = useForm<Typed, unknown, Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaults,
  });
  const { isSubmitting, isDirty, dirtyFields, errors } = form.formState;
  const isBusy = useRef(false);
  const isShown = (field: string | undefined): field is Path<Typed> =>
    form.control._names.mount.has(field ?? '');

  async function saveValid(values: Values): Promise<void> {
    try {
      const changed = Object.entries(values).filter(([field]) => field in dirtyFields);
      await save(values, Object.fromEntries(changed) as Partial<Values>);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      form.setError(
        isShown(field) ? field : 'root',
        { message: explainProblem(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit(): void {
    if (isBusy.current) return;
    isBusy.current = true;
    void form
      .handleSubmit(saveValid)()
      .finally(() => (isBusy.current = false));
  }

  const [, unshown] = Object.entries(errors).find(([field]) => !isShown(field)) ?? [];
  return {
    ...form,
    submit,
    isSaving: isSubmitting,
    isDirty,
    problem: unshown?.message as string | undefined,
  };
}
