import type { MemberContext } from '../../api/context';
import type { Day } from '../../rules/dates';
import type { Today } from '../../schemas/today';

export async function readFocusList(
  { store, user }: MemberContext,
  date: Day,
): Promise<Pick<Today, 'focus' | 'waiting'>> {
  return {
    focus: await store.focusItems.list({ where: { userId: user.id, date }, orderBy: [['order', 'asc']] }),
    waiting: await store.focusItems.list({ where: { userId: user.id, date: { lt: date }, done: false } }),
  };
}
