import { apiHeaders } from '@cockpit/core/api/headers';
import type { RowChange } from '@cockpit/core/offline/rowChanges';
import { socketWrites } from '@cockpit/core/ports/events';
import { refusalOf, UnreachableError, type Api } from '../api';
import type { Realtime } from '../realtime';
import type { Edit } from './edit';

/** Messages and pins go by socket when there is one. Either way the key is the same, so nothing doubles. */
export async function sendEdit(
  api: Api,
  realtime: Pick<Realtime, 'write'>,
  edit: Edit,
  ageMs: number,
): Promise<unknown> {
  const [event] = Object.entries(socketWrites).find(([, route]) => route === (edit.route as string)) ?? [];
  const answer =
    event && (await realtime.write(event, { ...edit.input, idempotencyKey: edit.key, editAgeMs: ageMs }));
  if (answer) {
    if (answer.status < 300) return answer.body;
    throw refusalOf(answer.status, answer.body) ?? new UnreachableError();
  }
  const headers = { [apiHeaders.idempotencyKey]: edit.key, [apiHeaders.editAge]: String(ageMs) };
  return api.request(edit.route, edit.input as never, { headers });
}

/** An edit's changes, with the row that the server answered in place of the app's own guess. */
export function confirmedChanges({ changes }: Edit, answer: unknown): RowChange[] {
  const row = (answer ?? {}) as { id?: string };
  return changes.map((change) =>
    change.row.id === row.id ? { ...change, set: { ...change.set, ...row } } : change,
  );
}
