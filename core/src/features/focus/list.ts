import type { MemberContext } from '../../api/context';
import type { Day } from '../../rules/dates';
import { rollover, type Placement } from '../../rules/focus';
import { limits } from '../../rules/limits';
import type { FocusItem, FocusList } from '../../schemas/focus';
import type { Order } from '../../store/engine';

const LIST_ORDER: Order<FocusItem> = [
  ['date', 'asc'],
  ['order', 'asc'],
  ['seq', 'asc'],
];

export async function readFocusList({ store, user }: MemberContext, date: Day): Promise<FocusList> {
  return {
    focus: await store.focusItems.list({ where: { userId: user.id, date }, orderBy: LIST_ORDER }),
    waiting: await store.focusItems.list({
      where: { userId: user.id, done: false, date: { lt: date } },
      orderBy: LIST_ORDER,
      limit: limits.pageSize.max,
    }),
  };
}

/** Moves the items that `plan` places, and answers the day's list. */
export async function placeItems(
  context: MemberContext,
  date: Day,
  plan: (list: FocusList) => Placement[],
): Promise<FocusList> {
  for (const { item, to } of plan(await readFocusList(context, date))) {
    await context.store.focusItems.update(item, to);
  }
  return readFocusList(context, date);
}

export function rollOverTo(context: MemberContext, date: Day): Promise<FocusList> {
  return placeItems(context, date, (list) => rollover(date, list));
}
