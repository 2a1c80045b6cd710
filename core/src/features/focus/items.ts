import type { MemberContext } from '../../api/context';
import { conflict, notFound, type ApiError } from '../../api/errors';
import { alreadyInFocus, focusFull, nextOrder, roomIn, type FocusRefusal } from '../../rules/focus';
import type { FocusChanges, FocusItem, FocusRestore, NewFocusItem } from '../../schemas/focus';
import type { Task } from '../../schemas/tasks';
import { requireProject } from '../projects/lookup';
import { changeTask } from '../tasks/changeTask';
import { rollOverTo } from './list';

const refuse = ({ code, message }: FocusRefusal): ApiError => conflict(code, message, 'text');

/** A focus list is private, so anyone else's item is as good as missing. */
export async function requireOwnItem({ store, user }: MemberContext, id: string): Promise<FocusItem> {
  const item = await store.focusItems.require(id);
  if (item.userId !== user.id) throw notFound();
  return item;
}

async function checkNotOpen({ store, user }: MemberContext, refId: string | null): Promise<void> {
  if (refId && (await store.focusItems.count({ userId: user.id, refId, done: false })) > 0) {
    throw refuse(alreadyInFocus);
  }
}

async function linkedRow(
  { store }: MemberContext,
  { refType, refId }: Pick<FocusItem, 'refType' | 'refId'>,
): Promise<{ projectId: string } | null> {
  if (!refId || refType === 'free') return null;
  return (refType === 'task' ? store.tasks : store.bugs).get(refId);
}

async function insertItem(
  context: MemberContext,
  { id, ...fields }: NewFocusItem & Partial<Pick<FocusItem, 'order' | 'done'>>,
): Promise<FocusItem> {
  const { store, user } = context;
  if (!fields.done) await checkNotOpen(context, fields.refId);
  const sameDay = await store.focusItems.list({ where: { userId: user.id, date: fields.date } });
  if (roomIn(sameDay) === 0) throw refuse(focusFull);
  return store.focusItems.insert({
    ...context.stamp(id),
    userId: user.id,
    order: nextOrder(sameDay),
    done: false,
    ...fields,
  });
}

export async function addItem(context: MemberContext, draft: NewFocusItem): Promise<FocusItem> {
  if (draft.refId) {
    const linked = await linkedRow(context, draft);
    if (!linked) throw notFound('refId');
    await requireProject(context, linked.projectId, 'refId');
  }
  return insertItem(context, draft);
}

/** An item outlives its task and its project, and is then ticked alone. */
async function reachableTask({ store }: MemberContext, item: FocusItem): Promise<Task | null> {
  const task = item.refType === 'task' && item.refId ? await store.tasks.get(item.refId) : null;
  const project = task && (await store.projects.get(task.projectId));
  return project && !project.archived ? task : null;
}

export async function changeItem(
  context: MemberContext,
  item: FocusItem,
  { text, done, itemOnly, reopenAs }: FocusChanges,
): Promise<FocusItem> {
  const reopens = item.done && done === false;
  if (reopens) await checkNotOpen(context, item.refId);
  const task = (done || reopens) && !itemOnly ? await reachableTask(context, item) : null;
  if (task && done !== (task.status === 'done')) {
    await changeTask(context, task, done ? { status: 'done' } : (reopenAs ?? { status: 'doing' }));
  }
  return context.store.focusItems.update(item, { text, done });
}

export async function removeItem(context: MemberContext, item: FocusItem): Promise<void> {
  const { focusItems } = context.store;
  await focusItems.remove({ id: item.id });
  const wasWaiting = (await focusItems.count({ userId: item.userId, date: { gt: item.date } })) > 0;
  if (!wasWaiting) await rollOverTo(context, item.date);
}

/** Undoes a removal. It is the one case in which an item moves back in time. */
export async function restoreItems(
  context: MemberContext,
  { date, items, backToWaiting }: FocusRestore,
): Promise<void> {
  for (const { id, ...place } of backToWaiting.filter((item) => item.date < date)) {
    await context.store.focusItems.updateWhere({ id, userId: context.user.id, date, done: false }, place);
  }
  for (const item of items) {
    const isLinked = await linkedRow(context, item);
    await insertItem(context, isLinked ? item : { ...item, refType: 'free', refId: null });
  }
}
