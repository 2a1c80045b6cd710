import type { MemberContext } from '../../api/context';
import { openBugStatuses } from '../../rules/bugs';
import { dayInZone } from '../../rules/dates';
import type { AnswerItem } from '../../schemas/assistant';
import { bugSchema } from '../../schemas/qa';
import { readReviewQueue } from '../reviews/queue';
import { counted, MOST_ITEMS, spokenDay, type Findings } from './words';

const WORST_FIRST = [...bugSchema.shape.severity.options].reverse();

export async function openBugs({ store }: MemberContext, projectIds: string[]): Promise<Findings> {
  const open = { projectId: { in: projectIds }, status: { in: openBugStatuses } };
  const items: AnswerItem[] = [];
  for (const severity of WORST_FIRST) {
    const bugs = await store.bugs.pick(['id', 'title', 'status'], {
      where: { ...open, severity },
      limit: MOST_ITEMS - items.length,
    });
    for (const { id, title, status } of bugs) {
      const detail = `${severity.charAt(0).toUpperCase()}${severity.slice(1)} · ${status.replace('_', ' ')}`;
      items.push({ type: 'bug', id, title, severity, detail });
    }
  }
  const total = await store.bugs.count(open);
  const order =
    total > items.length ? `. Here are the worst ${items.length}` : total > 1 ? ', worst first' : '';
  return { text: total > 0 ? `${counted(total, 'open bug')}${order}.` : 'No open bugs.', items };
}

export async function myReviews(context: MemberContext, projectIds: string[]): Promise<Findings> {
  const queue = await readReviewQueue(context, projectIds);
  return {
    text:
      queue.length > 0
        ? `You have ${counted(queue.length, 'review')} waiting.`
        : 'Nothing is waiting for your review.',
    items: queue.slice(0, MOST_ITEMS).map(({ type, id, title, waitingSince }) => ({
      type,
      id,
      title,
      detail: `${type === 'build' ? 'Build' : 'Change request'} · since ${spokenDay(dayInZone(waitingSince, context.team.timeZone))}`,
    })),
  };
}
