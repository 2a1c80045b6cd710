import { applyToList, type RowChange } from '../../offline/rowChanges';
import { buildReview, longestWaitingFirst, requestReview } from '../../rules/reviewQueue';
import type { ReviewItem } from '../../schemas/reviews';

/** Edits change and settle what is in the queue. Only the server, which knows everyone's role, adds to it. */
export function applyToReviewQueue(queue: ReviewItem[], changes: readonly RowChange[]): ReviewItem[] {
  const builds = queue.flatMap((item) => (item.type === 'build' ? [item.build] : []));
  const requests = queue.flatMap((item) => (item.type === 'change_request' ? [item.changeRequest] : []));
  const editedBuilds = applyToList(builds, changes, 'builds', {
    belongs: ({ id, status, reviewerId }) =>
      status === 'in_review' && builds.some((build) => build.id === id && build.reviewerId === reviewerId),
  });
  const editedRequests = applyToList(requests, changes, 'changeRequests', {
    belongs: ({ id, state }) => state === 'proposed' && requests.some((request) => request.id === id),
  });
  if (editedBuilds === builds && editedRequests === requests) return queue;
  return [...editedBuilds.map(buildReview), ...editedRequests.map(requestReview)].sort(longestWaitingFirst);
}
