import { created, removed, updated, type RowChange } from '@cockpit/core/offline/rowChanges';
import type { Day } from '@cockpit/core/rules/dates';
import {
  alreadyInFocus,
  nextOrder,
  openItemFor,
  refusalToAdd,
  reorder,
  rollover,
  type Placement,
} from '@cockpit/core/rules/focus';
import type { FocusChanges, FocusItem, FocusList } from '@cockpit/core/schemas/focus';
import type { Task } from '@cockpit/core/schemas/tasks';
import type { Today } from '@cockpit/core/schemas/today';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { ExplainedError } from '@/lib/problems';
import { currentWorkspace } from '@/store/account';
import { useClock } from '@/store/clock';
import { offerUndo, showSnack } from '@/store/snackbar';
import { taskChange } from './useTaskEdits';

export type FocusDraft = Pick<FocusItem, 'refType' | 'refId' | 'text'>;

interface LinkedTask {
  task: Task;
  timeZone: string;
}

const focusDay = (): Day => useClock.getState().deviceDay;
const placed = ({ item, to }: Placement): RowChange => updated('focusItems', item, to);

/** Today knows only the tasks of active sprints. */
export function linkedTask({ sprints }: Today, { refType, refId }: FocusItem): LinkedTask | undefined {
  if (refType !== 'task') return undefined;
  for (const { tasks, sprint } of sprints) {
    const task = tasks.find(({ id }) => id === refId);
    if (task) return { task, timeZone: sprint.timeZone };
  }
}

/** Throws the reason when the list has no room, or already has this task or bug. */
export async function addFocusItem(list: FocusList, draft: FocusDraft): Promise<void> {
  const refusal = refusalToAdd(list, draft.refId);
  if (refusal) throw new ExplainedError(refusal.message);
  const { userId } = currentWorkspace();
  const date = focusDay();
  const item = { ...unsentStamp(), ...draft, userId, date, order: nextOrder(list.focus), done: false };
  await saveEdit(
    'POST /focus',
    { id: item.id, date, ...draft },
    { label: t('focus.edits.add', draft), changes: [created('focusItems', item)] },
  );
}

export function rewordFocusItem(item: FocusItem, text: string): Promise<unknown> {
  return saveEdit(
    'PATCH /focus/:id',
    { id: item.id, text },
    { label: t('focus.edits.reword', { text }), changes: [updated('focusItems', item, { text })] },
  );
}

function setDone(item: FocusItem, done: boolean, options: FocusChanges, linked?: LinkedTask): void {
  const taskFields = done ? ({ status: 'done' } as const) : options.reopenAs;
  queueEdit(
    'PATCH /focus/:id',
    { id: item.id, done, ...options },
    {
      label: t(done ? 'focus.edits.tick' : 'focus.edits.untick', { text: item.text }),
      changes: [
        updated('focusItems', item, { done }),
        ...(linked && taskFields ? [taskChange(linked.task, taskFields, linked.timeZone)] : []),
      ],
    },
  );
}

export function tickItemOnly(item: FocusItem): void {
  setDone(item, true, { itemOnly: true });
}

function tick(item: FocusItem, linked: LinkedTask | undefined): void {
  const status = linked?.task.status ?? 'todo';
  if (item.refType !== 'task' || status === 'done') return tickItemOnly(item);
  setDone(item, true, {}, linked);
  const reopenAs = { status, blockedReason: linked?.task.blockedReason ?? null };
  offerUndo(t('focus.said.taskDone', { text: item.text }), () => setDone(item, false, { reopenAs }, linked));
}

function untick(item: FocusItem, linked: LinkedTask | undefined): void {
  // A task that is known to be open stays out of it, in case a teammate finishes it before this is sent.
  if (item.refType !== 'task' || (linked && linked.task.status !== 'done')) {
    return setDone(item, false, { itemOnly: true });
  }
  setDone(item, false, { reopenAs: { status: 'doing', blockedReason: null } }, linked);
  if (linked) showSnack({ message: t('focus.said.taskReopened', { text: item.text }) });
}

/** A task's item takes its task along, in one edit, so the chart moves in the same frame. */
export function toggleFocusItem(today: Today, item: FocusItem): void {
  if (!item.done) tick(item, linkedTask(today, item));
  else if (item.refId && openItemFor(today, item.refId)) showSnack({ ...alreadyInFocus, isProblem: true });
  else untick(item, linkedTask(today, item));
}

export function moveFocusItem({ focus }: FocusList, from: number, to: number): void {
  const ids = focus.map(({ id }) => id);
  ids.splice(to, 0, ...ids.splice(from, 1));
  queueEdit(
    'POST /focus/reorder',
    { date: focusDay(), ids },
    { label: t('focus.edits.reorder'), changes: reorder(focus, ids).map(placed) },
  );
}

export function carryOver(date: Day, placements: Placement[]): void {
  queueEdit(
    'POST /focus/rollover',
    { date },
    { label: t('focus.edits.rollover', { count: placements.length }), changes: placements.map(placed) },
  );
}

/** What taking `items` off the list does, with the waiting items that come in, and how to undo it. */
function removalOf(list: FocusList, items: FocusItem[]): { changes: RowChange[]; undo(): void } {
  const date = focusDay();
  const others = (all: FocusItem[]): FocusItem[] =>
    all.filter((item) => !items.some(({ id }) => id === item.id));
  const admitted = rollover(date, { focus: others(list.focus), waiting: others(list.waiting) });
  const backToWaiting = admitted.map(({ item }) => ({ id: item.id, date: item.date, order: item.order }));
  const undoing = [
    ...backToWaiting.map(({ id, ...place }) => updated('focusItems', { id }, place)),
    ...items.map((item) => created('focusItems', item)),
  ];
  return {
    changes: [...items.map((item) => removed('focusItems', item)), ...admitted.map(placed)],
    undo: () =>
      queueEdit(
        'POST /focus/restore',
        { date, items, backToWaiting },
        { label: t('focus.edits.restore'), changes: undoing },
      ),
  };
}

export function removeFocusItem(list: FocusList, item: FocusItem): void {
  const { changes, undo } = removalOf(list, [item]);
  queueEdit(
    'DELETE /focus/:id',
    { id: item.id },
    { label: t('focus.edits.remove', { text: item.text }), changes },
  );
  offerUndo(t('focus.said.removed', { text: item.text }), undo);
}

export function clearDoneItems(list: FocusList): void {
  const done = list.focus.filter((item) => item.done);
  const { changes, undo } = removalOf(list, done);
  queueEdit(
    'POST /focus/clear-done',
    { date: focusDay(), ids: done.map(({ id }) => id) },
    { label: t('focus.edits.clear'), changes },
  );
  offerUndo(t('focus.said.cleared', { count: done.length }), undo);
}
