import { changesTo, type RowChange } from '../../offline/rowChanges';
import type { ReviewItem } from '../../schemas/reviews';

export function applyToReviewQueue(queue: ReviewItem[], changes: readonly RowChange[]): ReviewItem[] {
  const settled = new Set(changesTo(changes, 'builds').map(({ row }) => row.id));
  return settled.size === 0 ? queue : queue.filter(({ id }) => !settled.has(id));
}
