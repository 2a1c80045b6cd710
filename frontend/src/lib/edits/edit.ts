import type { ErrorBody } from '@cockpit/core/api/errors';
import type { WriteKey } from '@cockpit/core/api/routes';
import type { RowChange } from '@cockpit/core/offline/rowChanges';

/** One write, as it is stored on the device until the server has it. */
export interface Edit {
  version: 1;
  /** Its idempotency key. */
  key: string;
  route: WriteKey;
  input: Record<string, unknown>;
  /** What the outbox calls it, such as "Add task: Seat map". */
  label: string;
  changes: RowChange[];
  /** By the device's clock, in milliseconds. */
  madeAt: number;
  order: number;
  refusal: ErrorBody | null;
}

export function createdIds(edit: Edit): string[] {
  return edit.changes.filter(({ kind }) => kind === 'create').map(({ row }) => row.id);
}

/** Whether an input names a row that `edit` creates. */
export function needs(input: object, edit: Edit): boolean {
  const values = Object.values(input).flat();
  return createdIds(edit).some((id) => values.includes(id));
}

/** The edits that can be sent, in order: not the refused ones, nor those that need a row of theirs. */
export function sendableEdits(edits: readonly Edit[]): Edit[] {
  const parked: Edit[] = [];
  return edits.filter((edit) => {
    const isParked = edit.refusal !== null || parked.some((earlier) => needs(edit.input, earlier));
    if (isParked) parked.push(edit);
    return !isParked;
  });
}
