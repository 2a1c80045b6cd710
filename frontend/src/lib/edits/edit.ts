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
  /** The user chose to send it, though the server may no longer recognise a repeat of it. */
  isAgeAccepted?: boolean;
}

/** Whether an input names a row that `edit` creates. A list of ids doesn't hold an edit back. */
export function needs(input: object, edit: Edit): boolean {
  const values = Object.values(input);
  return edit.changes.some(({ kind, row }) => kind === 'create' && values.includes(row.id));
}

/** The edits that `isBlocked` picks, with every later one that needs a row of theirs. */
export function withDependents(edits: readonly Edit[], isBlocked: (edit: Edit) => boolean): Edit[] {
  const blocked: Edit[] = [];
  for (const edit of edits) {
    if (isBlocked(edit) || blocked.some((earlier) => needs(edit.input, earlier))) blocked.push(edit);
  }
  return blocked;
}

// Every read on screen asks for these on each change of the queue.
const sendableOf = new WeakMap<readonly Edit[], Edit[]>();

/** The edits that can be sent, in order: not the refused ones, nor those that need a row of theirs. */
export function sendableEdits(edits: readonly Edit[]): Edit[] {
  let sendable = sendableOf.get(edits);
  if (!sendable) {
    const parked = withDependents(edits, ({ refusal }) => refusal !== null);
    sendable = edits.filter((edit) => !parked.includes(edit));
    sendableOf.set(edits, sendable);
  }
  return sendable;
}

/** The edit with some of its input corrected, in what screens show for it and in its label too. */
export function amended(edit: Edit, corrections: Record<string, string | number>): Edit {
  let { label, changes } = edit;
  for (const [field, value] of Object.entries(corrections)) {
    const before = edit.input[field];
    const corrected = <Part extends object>(part: Part): Part =>
      (part as Record<string, unknown>)[field] === before ? { ...part, [field]: value } : part;
    changes = changes.map((change) =>
      change.kind === 'create'
        ? { ...change, row: corrected(change.row) }
        : { ...change, set: corrected(change.set) },
    );
    const at = before === '' ? -1 : label.lastIndexOf(String(before));
    if (at >= 0) label = label.slice(0, at) + value + label.slice(at + String(before).length);
  }
  return { ...edit, label, changes, input: { ...edit.input, ...corrections } };
}
