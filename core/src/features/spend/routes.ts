import type { MemberContext } from '../../api/context';
import { conflict } from '../../api/errors';
import { route } from '../../api/route';
import { dayInZone } from '../../rules/dates';
import { limits } from '../../rules/limits';
import { byId, id } from '../../schemas/fields';
import { newSpendRequest, spendChangesSchema, spendEntrySchema, type SpendEntry } from '../../schemas/spend';
import type { Sprint } from '../../schemas/sprints';
import { notBefore } from '../history/dating';
import { recordHistory } from '../history/record';
import { requireInProject } from '../projects/lookup';
import { amountIn } from '../sprints/amounts';

function recordSpend(
  context: MemberContext,
  sprint: Sprint,
  entry: SpendEntry,
  { before, after }: { before?: string; after?: string },
): Promise<void> {
  return recordHistory(notBefore(context, entry), sprint.timeZone, [
    {
      kind: !before ? 'spend_added' : after ? 'spend_changed' : 'spend_deleted',
      refType: 'spend',
      refId: entry.id,
      projectId: sprint.projectId,
      sprintId: sprint.id,
      title: entry.note,
      before: before ? `${before} ${sprint.currency}` : null,
      after: after ? `${after} ${sprint.currency}` : null,
    },
  ]);
}

export const spendRoutes = {
  'POST /spend': route({
    summary: 'Add spend to a sprint, a closed one too. A deleted entry’s id brings it back',
    access: 'lead',
    input: newSpendRequest,
    output: spendEntrySchema,
    status: 201,
    async run(context, { id: entryId, sprintId, amount, currency, note, date }) {
      const { store } = context;
      const sprint = await requireInProject(context, store.sprints, sprintId, 'sprintId');
      if (currency && currency !== sprint.currency) {
        throw conflict(
          'other_currency',
          `${sprint.name} is now in ${sprint.currency}, not ${currency}`,
          'currency',
        );
      }
      if ((await store.spend.count({ sprintId })) >= limits.sprintSpendEntries) {
        throw conflict('too_many', `A sprint holds up to ${limits.sprintSpendEntries} spend entries`);
      }
      const entry = await store.spend.insert({
        ...context.stamp(entryId),
        projectId: sprint.projectId,
        sprintId,
        amount: amountIn(sprint.currency, amount, 'amount'),
        note,
        date: date ?? dayInZone(context.editedAt, sprint.timeZone),
        createdBy: context.user.id,
      });
      await recordSpend(context, sprint, entry, { after: entry.amount });
      return entry;
    },
  }),

  'PATCH /spend/:id': route({
    summary: 'Change a spend entry’s amount, note or date',
    access: 'lead',
    input: spendChangesSchema.extend({ id }),
    output: spendEntrySchema,
    async run(context, { id: entryId, amount, note, date }) {
      const { store } = context;
      const entry = await requireInProject(context, store.spend, entryId);
      const sprint = await store.sprints.require(entry.sprintId);
      const changed = await store.spend.update(entry, {
        amount: amount && amountIn(sprint.currency, amount, 'amount'),
        note,
        date,
      });
      if (changed.amount !== entry.amount) {
        await recordSpend(context, sprint, changed, { before: entry.amount, after: changed.amount });
      }
      return changed;
    },
  }),

  'DELETE /spend/:id': route({
    summary: 'Delete a spend entry',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const { store } = context;
      const entry = await requireInProject(context, store.spend, input.id);
      await store.spend.remove({ id: entry.id });
      await recordSpend(context, await store.sprints.require(entry.sprintId), entry, {
        before: entry.amount,
      });
    },
  }),
};
