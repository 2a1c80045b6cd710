import type { Edit } from './edit';

const TEXT_FIELDS = [
  'title',
  'name',
  'key',
  'version',
  'text',
  'note',
  'artifactNote',
  'blockedReason',
] as const;
const LONG_TEXT_FIELDS = ['body', 'description', 'steps'] as const;
const NUMBER_FIELDS = ['points', 'pointsDelta', 'committedPoints', 'buildNumber', 'durationMin'] as const;
const FIXED_FIELDS = ['amount', 'budgetTotal'] as const;

const fieldsByKind = {
  text: TEXT_FIELDS,
  longText: LONG_TEXT_FIELDS,
  number: NUMBER_FIELDS,
  fixed: FIXED_FIELDS,
};

export interface TypedField {
  name: (typeof fieldsByKind)[keyof typeof fieldsByKind][number];
  /** A `fixed` one is shown and can't be corrected in the outbox. */
  kind: keyof typeof fieldsByKind;
  value: string | number;
}

/** What the user typed into an edit, which a refusal must not lose. */
export function typedFields({ input }: Edit): TypedField[] {
  return (Object.keys(fieldsByKind) as TypedField['kind'][]).flatMap((kind) =>
    fieldsByKind[kind].flatMap((name): TypedField[] => {
      const value = input[name];
      if (Array.isArray(value)) return [{ name, kind: 'fixed', value: value.join('\n') }];
      return typeof value === 'string' || typeof value === 'number' ? [{ name, kind, value }] : [];
    }),
  );
}
