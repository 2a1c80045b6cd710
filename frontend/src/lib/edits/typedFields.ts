import { changesTo } from '@cockpit/core/offline/rowChanges';
import type { Edit } from './edit';

const fieldsByKind = {
  text: ['title', 'name', 'key', 'version', 'text', 'note', 'artifactNote', 'blockedReason', 'currency'],
  longText: ['body', 'description', 'steps'],
  number: ['points', 'pointsDelta', 'committedPoints', 'buildNumber', 'durationMin'],
  amount: ['amount', 'budgetTotal'],
  day: ['date', 'startDate', 'endDate', 'targetDate', 'decidedAt'],
  instant: ['startsAt'],
} as const;

type FieldKind = keyof typeof fieldsByKind;

export interface TypedField {
  name: (typeof fieldsByKind)[FieldKind][number];
  /** A `fixed` one is shown and can't be corrected in the outbox. */
  kind: FieldKind | 'fixed';
  value: string | number;
}

/** The currency that the edit's amounts were typed in, where the edit says. */
export function currencyOf({ input, changes }: Edit): string | undefined {
  return (input.currency as string | undefined) ?? changesTo(changes, 'sprints')[0]?.row.currency;
}

/** What the user typed into an edit, which a refusal must not lose. */
export function typedFields(edit: Edit): TypedField[] {
  return (Object.keys(fieldsByKind) as FieldKind[]).flatMap((kind) =>
    fieldsByKind[kind].flatMap((name): TypedField[] => {
      const value = edit.input[name];
      if (Array.isArray(value)) return [{ name, kind: 'fixed', value: value.join('\n') }];
      if (typeof value !== 'string' && typeof value !== 'number') return [];
      // The focus list's date is the device's, and nobody picks it.
      if (kind === 'day' && edit.route.includes(' /focus')) return [];
      return [{ name, kind: kind === 'amount' && !currencyOf(edit) ? 'fixed' : kind, value }];
    }),
  );
}
