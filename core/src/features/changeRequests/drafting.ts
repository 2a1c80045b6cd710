import type { MemberContext } from '../../api/context';
import { conflict, forbidden, invalid } from '../../api/errors';
import { canDeleteRequest, requestEdit, signedPoints } from '../../rules/changeRequests';
import type { ChangeRequest, ChangeRequestChanges } from '../../schemas/changeRequests';
import { forgetMentionsOf } from '../activity/forget';
import { recordActivity } from '../activity/record';
import { checkLink } from '../projects/lookup';
import { checkMember } from '../teams/membership';
import { checkUndecided } from './lookup';

export async function checkRequestLinks(
  context: MemberContext,
  projectId: string,
  { reviewerId, releaseId }: ChangeRequestChanges,
): Promise<void> {
  if (reviewerId === context.user.id) throw invalid('reviewerId', 'Choose someone other than yourself');
  await checkMember(context, reviewerId, 'reviewerId');
  await checkLink(context.store.releases, releaseId, projectId, 'releaseId');
}

function checkProposer({ user }: MemberContext, request: ChangeRequest): void {
  checkUndecided(request);
  if (request.proposerId !== user.id) throw forbidden('not_proposer', 'Only its proposer can do this');
}

/** Which release carries a request is no part of the decision, so anyone may set it, after the lock too. */
export async function editRequest(
  context: MemberContext,
  request: ChangeRequest,
  changes: ChangeRequestChanges,
): Promise<ChangeRequest> {
  const { releaseId: _releaseId, ...proposal } = changes;
  if (Object.values(proposal).some((value) => value !== undefined)) checkProposer(context, request);
  await checkRequestLinks(context, request.projectId, changes);
  return context.store.changeRequests.update(request, requestEdit(request, changes));
}

/** `Dark mode (+3 points)`. */
export function requestHeadline({ title, pointsDelta }: ChangeRequest): string {
  return `${title} (${signedPoints(pointsDelta)} ${Math.abs(pointsDelta) === 1 ? 'point' : 'points'})`;
}

export async function proposeRequest(context: MemberContext, request: ChangeRequest): Promise<ChangeRequest> {
  checkProposer(context, request);
  if (request.state !== 'draft') throw conflict('already_proposed', 'This request is already proposed');
  await recordActivity(context, {
    type: 'cr_new',
    projectId: request.projectId,
    refId: request.id,
    summary: `Change proposed: ${requestHeadline(request)}`,
  });
  return context.store.changeRequests.update(request, { state: 'proposed', proposedAt: context.now });
}

export async function deleteRequest(context: MemberContext, request: ChangeRequest): Promise<void> {
  const { store, member } = context;
  if (!canDeleteRequest(request, member)) {
    throw forbidden('lead_only', 'Only a Lead can delete a request once it’s proposed');
  }
  // A closed sprint's chart keeps the change, so its days keep the entry that explains it.
  const sprint = request.sprintId ? await store.sprints.get(request.sprintId) : null;
  if (sprint?.state !== 'closed') await store.history.remove({ refId: request.id });
  await forgetMentionsOf(context, [request.id]);
  await store.changeRequestComments.remove({ changeRequestId: request.id });
  await store.changeRequests.remove({ id: request.id });
}
