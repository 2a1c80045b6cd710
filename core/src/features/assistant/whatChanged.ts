import type { MemberContext } from '../../api/context';
import { addDays, dayInZone } from '../../rules/dates';
import { activityItemTypes } from '../../rules/notifications';
import { newestFirst } from '../../rules/order';
import { sinceDay } from '../../rules/questions';
import type { AnswerItem } from '../../schemas/assistant';
import type { HistoryEntry, HistoryKind } from '../../schemas/history';
import { NEWEST_FIRST } from '../../store/paging';
import { memberNames } from '../teams/membership';
import { counted, MOST_ITEMS, spokenDay, type Findings } from './words';

// Decisions on scope are left to the rollup, which has them too.
const tellings: Partial<Record<HistoryKind, (entry: HistoryEntry) => string>> = {
  task_done: () => 'Finished',
  task_reopened: () => 'Reopened',
  task_blocked: () => 'Marked as blocked',
  task_estimated: ({ before, after }) => `Re-estimated from ${before} to ${after} points`,
  spend_added: ({ after }) => `${after} of spend added`,
  spend_changed: ({ before, after }) => `Spend changed from ${before} to ${after}`,
  spend_deleted: ({ before }) => `${before} of spend deleted`,
  sprint_started: () => 'Started',
  sprint_closed: () => 'Closed',
  release_state: ({ after }) => (after === 'shipped' ? 'Shipped' : `Set to ${after?.replace('_', ' ')}`),
  release_moved: ({ after }) => `Moved to ${spokenDay(after ?? '')}`,
  event_scheduled: () => 'Scheduled',
  event_moved: () => 'Moved',
  event_cancelled: () => 'Cancelled',
};

export async function whatChanged(
  context: MemberContext,
  projectIds: string[],
  question: string,
): Promise<Findings> {
  const { store, team, now } = context;
  const today = dayInZone(now, team.timeZone);
  const since = sinceDay(question, today);
  if (!since || since > today) {
    return {
      text: 'I can’t tell which past day you mean. Try “since Monday”, “since yesterday” or “since 3 March”.',
      items: [],
    };
  }

  const projectId = { in: projectIds };
  const newest = { orderBy: NEWEST_FIRST, limit: MOST_ITEMS + 1 };
  const kinds = Object.keys(tellings) as HistoryKind[];
  const history = await store.history.list({
    where: { projectId, day: { gte: since }, kind: { in: kinds } },
    ...newest,
    orderBy: [
      ['day', 'desc'],
      ['seq', 'desc'],
    ],
  });
  // The team's day can begin up to 14 hours before that date does in UTC.
  const rollup = await store.activity.list({
    where: { projectId, createdAt: { gte: addDays(since, -1) } },
    ...newest,
  });
  const names = await memberNames(
    context,
    history.map(({ actorId }) => actorId),
  );

  const found: (AnswerItem & { seq: number })[] = [
    ...history.map((entry) => ({
      seq: entry.seq,
      type: entry.refType,
      id: entry.refId,
      sprintId: entry.sprintId,
      title: entry.refType === 'release' ? `Release ${entry.title}` : entry.title || 'Spend',
      detail: `${tellings[entry.kind]?.(entry)} by ${names.get(entry.actorId)} · ${spokenDay(entry.day)}`,
    })),
    ...rollup
      .map((entry) => ({ ...entry, day: dayInZone(entry.createdAt, team.timeZone) }))
      .filter(({ day }) => day >= since)
      .map(({ seq, type, refId, summary, day }) => ({
        seq,
        type: activityItemTypes[type],
        id: refId,
        title: summary,
        detail: spokenDay(day),
      })),
  ].sort(newestFirst);

  const amount =
    found.length > MOST_ITEMS ? `The latest ${MOST_ITEMS} changes` : counted(found.length, 'change');
  return {
    text: `${found.length > 0 ? amount : 'Nothing changed'} since ${spokenDay(since)}.`,
    items: found.slice(0, MOST_ITEMS).map(({ seq: _seq, ...item }) => item),
  };
}
