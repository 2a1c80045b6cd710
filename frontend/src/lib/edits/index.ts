import type { InputOf, OutputOf, WriteKey } from '@cockpit/core/api/routes';
import type { RowChange } from '@cockpit/core/offline/rowChanges';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { showSnack } from '@/store/snackbar';
import { newId } from '../ids';
import { explainProblem } from '../problems';
import type { Outcome } from './queue';

export type { Outcome };

export interface EditDetails {
  /** What the outbox calls it, such as "Add task: Seat map". */
  label: string;
  /** What screens show until the server has it. Leave it out for what must show as pending, such as shipping. */
  changes?: RowChange[];
}

/** For a form. Online it waits for the server and throws its refusal; offline it resolves once the edit is stored. */
export function saveEdit<Key extends WriteKey>(
  route: Key,
  input: InputOf<Key>,
  { label, changes = [] }: EditDetails,
): Promise<Outcome<OutputOf<Key>>> {
  const edit = { route, input: input as Record<string, unknown>, label, changes };
  return currentWorkspace().queue.add(edit, true) as Promise<Outcome<OutputOf<Key>>>;
}

/** For one tap. It shows at once, and a refusal waits in the outbox. */
export function queueEdit<Key extends WriteKey>(
  route: Key,
  input: InputOf<Key>,
  { label, changes = [] }: EditDetails,
): void {
  currentWorkspace()
    .queue.add({ route, input: input as Record<string, unknown>, label, changes }, false)
    .catch((error: unknown) => showSnack({ message: explainProblem(error), isProblem: true }));
}

// Above any number that a server gives out, so that unsent rows sort as the newest.
const UNSENT_SEQ = 2 ** 52;
let lastSeq = 0;

/** The id, order and creation time of a row that is made on this device. */
export function unsentStamp(): { id: string; seq: number; createdAt: string } {
  lastSeq = Math.max(lastSeq + 1, UNSENT_SEQ + Date.now());
  return { id: newId(), seq: lastSeq, createdAt: currentInstant() };
}
