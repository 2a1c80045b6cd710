import type { HistoryEntry, HistoryKind } from '../schemas/history';

/** What the digest tells of. Changes to one item on one topic are told as one. */
const topics: Partial<Record<HistoryKind, string>> = {
  task_done: 'status',
  task_reopened: 'status',
  task_blocked: 'blocker',
  task_unblocked: 'blocker',
  spend_added: 'amount',
  spend_changed: 'amount',
  spend_deleted: 'amount',
  scope_approved: 'decision',
  scope_rejected: 'decision',
  release_state: 'state',
  release_moved: 'date',
  event_moved: 'time',
  event_cancelled: 'time',
};

export const digestKinds = Object.keys(topics) as HistoryKind[];

function netChange(newest: HistoryEntry, oldest: HistoryEntry): HistoryEntry | null {
  if (newest === oldest || newest.kind === 'event_cancelled') return newest;
  if (topics[newest.kind] === 'status') return newest.kind === oldest.kind ? newest : null;
  if (newest.after === oldest.before) return null;
  const wasAdded = oldest.kind === 'spend_added';
  const kind =
    newest.refType === 'spend' && newest.after ? (wasAdded ? 'spend_added' : 'spend_changed') : newest.kind;
  return { ...newest, kind, before: oldest.before };
}

/** From entries newest first, what is different now: a date moved twice moved once, and what was undone is gone. */
export function netChanges(entries: readonly HistoryEntry[]): HistoryEntry[] {
  const spans = new Map<string, [newest: HistoryEntry, oldest: HistoryEntry]>();
  for (const entry of entries) {
    const key = `${entry.refId} ${topics[entry.kind]}`;
    spans.set(key, [spans.get(key)?.[0] ?? entry, entry]);
  }
  const changes = [...spans.values()].flatMap(([newest, oldest]) => netChange(newest, oldest) ?? []);
  // Finishing a task also unblocks it, which is no news of its own.
  const finished = new Set(changes.filter(({ kind }) => kind === 'task_done').map(({ refId }) => refId));
  return changes.filter(({ refId, kind }) => topics[kind] !== 'blocker' || !finished.has(refId));
}
