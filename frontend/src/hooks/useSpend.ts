import type { InputOf } from '@cockpit/core/api/routes';
import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import type { SpendChanges, SpendEntry } from '@cockpit/core/schemas/spend';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { queueEdit, saveEdit, unsentStamp, type EditDetails } from '@/lib/edits';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { offerUndo } from '@/store/snackbar';

type SpendDraft = Required<SpendChanges>;

const named = ({ amount }: SpendDraft, { currency }: Sprint): { amount: string } => ({
  amount: formatMoney(amount, currency),
});

function addition(entry: SpendEntry, sprint: Sprint): ['POST /spend', InputOf<'POST /spend'>, EditDetails] {
  const { id, sprintId, amount, note, date } = entry;
  const details = { label: t('spend.edits.add', named(entry, sprint)), changes: [created('spend', entry)] };
  return ['POST /spend', { id, sprintId, amount, currency: sprint.currency, note, date }, details];
}

function change(
  entry: SpendEntry,
  changes: SpendChanges,
  sprint: Sprint,
): ['PATCH /spend/:id', SpendChanges & { id: string }, EditDetails] {
  const details = {
    label: t('spend.edits.change', named(entry, sprint)),
    changes: [updated('spend', entry, changes)],
  };
  return ['PATCH /spend/:id', { id: entry.id, ...changes }, details];
}

function remove(entry: SpendEntry, sprint: Sprint): void {
  const details = {
    label: t('spend.edits.delete', named(entry, sprint)),
    changes: [removed('spend', entry)],
  };
  queueEdit('DELETE /spend/:id', { id: entry.id }, details);
}

export async function addSpend(sprint: Sprint, draft: SpendDraft): Promise<void> {
  const { id: sprintId, projectId } = sprint;
  const entry = { ...unsentStamp(), ...draft, sprintId, projectId, createdBy: currentWorkspace().userId };
  await saveEdit(...addition(entry, sprint));
  offerUndo(t('spend.added', named(entry, sprint)), () => remove(entry, sprint));
}

export async function changeSpend(sprint: Sprint, entry: SpendEntry, changes: SpendChanges): Promise<void> {
  const fields = Object.keys(changes) as (keyof SpendChanges)[];
  if (fields.length === 0) return;
  await saveEdit(...change(entry, changes, sprint));
  const before = Object.fromEntries(fields.map((field) => [field, entry[field]]));
  offerUndo(t('spend.changed'), () => queueEdit(...change({ ...entry, ...changes }, before, sprint)));
}

export function deleteSpend(sprint: Sprint, entry: SpendEntry): void {
  remove(entry, sprint);
  offerUndo(t('spend.deleted', named(entry, sprint)), () => queueEdit(...addition(entry, sprint)));
}
