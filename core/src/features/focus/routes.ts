import { route } from '../../api/route';
import { openBugStatuses } from '../../rules/bugs';
import { reorder } from '../../rules/focus';
import { byId, id } from '../../schemas/fields';
import {
  focusChangesSchema,
  focusDayRequest,
  focusItemSchema,
  focusListSchema,
  focusRestoreRequest,
  focusSelectionRequest,
  newFocusItemRequest,
} from '../../schemas/focus';
import { pageOf, pageRequest } from '../../schemas/pages';
import { bugSchema } from '../../schemas/qa';
import { listPage, OLDEST_FIRST } from '../../store/paging';
import { openProjectIds } from '../projects/lookup';
import { addItem, changeItem, removeItem, requireOwnItem, restoreItems } from './items';
import { placeItems, rollOverTo } from './list';

export const focusRoutes = {
  'GET /focus/bugs': route({
    summary: 'The open bugs assigned to the caller, to suggest for the focus list',
    access: 'member',
    input: pageRequest,
    output: pageOf(bugSchema),
    async run(context, request) {
      const where = {
        projectId: { in: await openProjectIds(context) },
        status: { in: openBugStatuses },
        assigneeId: context.user.id,
      };
      return listPage(context.store.bugs, { where, orderBy: OLDEST_FIRST }, request);
    },
  }),

  'POST /focus': route({
    summary: 'Add a task, a bug or free text to the caller’s focus list',
    access: 'member',
    input: newFocusItemRequest,
    output: focusItemSchema,
    status: 201,
    run: addItem,
  }),

  'PATCH /focus/:id': route({
    summary: 'Reword, tick or untick an item. Its task is completed or reopened too, unless itemOnly is set',
    access: 'member',
    input: focusChangesSchema.extend({ id }),
    output: focusItemSchema,
    run: async (context, input) => changeItem(context, await requireOwnItem(context, input.id), input),
  }),

  'DELETE /focus/:id': route({
    summary: 'Remove an item. A waiting one takes its room',
    access: 'member',
    input: byId,
    output: null,
    run: async (context, input) => removeItem(context, await requireOwnItem(context, input.id)),
  }),

  'POST /focus/rollover': route({
    summary: 'Move unfinished items of earlier days to this one, oldest first, as far as it has room',
    access: 'member',
    input: focusDayRequest,
    output: focusListSchema,
    run: (context, { date }) => rollOverTo(context, date),
  }),

  'POST /focus/reorder': route({
    summary: 'Put a day’s items in this order. Any that are left out follow',
    access: 'member',
    input: focusSelectionRequest,
    output: focusListSchema,
    run: (context, { date, ids }) => placeItems(context, date, ({ focus }) => reorder(focus, ids)),
  }),

  'POST /focus/clear-done': route({
    summary: 'Remove a day’s done items, or the named ones among them. Waiting items take their room',
    access: 'member',
    input: focusSelectionRequest.partial({ ids: true }),
    output: focusListSchema,
    async run(context, { date, ids }) {
      const where = { userId: context.user.id, date, done: true, id: ids && { in: ids } };
      await context.store.focusItems.remove(where);
      return rollOverTo(context, date);
    },
  }),

  'POST /focus/restore': route({
    summary: 'Undo a removal or a clearing',
    access: 'member',
    input: focusRestoreRequest,
    output: focusListSchema,
    async run(context, input) {
      await restoreItems(context, input);
      return rollOverTo(context, input.date);
    },
  }),
};
