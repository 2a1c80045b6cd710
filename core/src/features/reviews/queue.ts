import type { MemberContext } from '../../api/context';
import { limits } from '../../rules/limits';
import { buildReview, longestWaitingFirst, requestReview } from '../../rules/reviewQueue';
import type { ChangeRequest } from '../../schemas/changeRequests';
import type { ReviewItem } from '../../schemas/reviews';
import type { Where } from '../../store/engine';
import { countLeads } from '../changeRequests/lookup';

/** A Lead gets the requests that they may decide, and a Member those that name them. */
async function requestsFor(context: MemberContext): Promise<Where<ChangeRequest>> {
  const { userId, role } = context.member;
  if (role !== 'lead') return { reviewerId: userId };
  return (await countLeads(context)) === 1 ? {} : { proposerId: { not: userId } };
}

/** The builds and change requests that wait for the caller, longest wait first. */
export async function readReviewQueue(context: MemberContext, projectIds: string[]): Promise<ReviewItem[]> {
  const { store, user } = context;
  const projectId = { in: projectIds };
  const limit = limits.pageSize.max;
  const builds = await store.builds.list({
    where: { reviewerId: user.id, status: 'in_review', deletedAt: null, projectId },
    limit,
  });
  const requests = await store.changeRequests.list({
    where: { ...(await requestsFor(context)), state: 'proposed', projectId },
    limit,
  });
  return [...builds.map(buildReview), ...requests.map(requestReview)].sort(longestWaitingFirst);
}
