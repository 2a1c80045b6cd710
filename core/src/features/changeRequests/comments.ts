import type { MemberContext } from '../../api/context';
import { forbidden } from '../../api/errors';
import { canDeleteWriting } from '../../rules/authorship';
import type { ChangeRequest, ChangeRequestComment } from '../../schemas/changeRequests';
import { checkUndecided, requireRequest } from './lookup';

export function addComment(
  { store, user, stamp }: MemberContext,
  request: ChangeRequest,
  { id, body }: { id?: string; body: string },
): Promise<ChangeRequestComment> {
  checkUndecided(request);
  return store.changeRequestComments.insert({
    ...stamp(id),
    projectId: request.projectId,
    changeRequestId: request.id,
    authorId: user.id,
    body,
  });
}

export async function deleteComment(context: MemberContext, id: string): Promise<void> {
  const { store, member } = context;
  const comment = await store.changeRequestComments.require(id);
  await requireRequest(context, comment.changeRequestId);
  if (!canDeleteWriting(comment, member)) {
    throw forbidden('not_author', 'Only its author or a Lead can delete a comment');
  }
  await store.changeRequestComments.remove({ id });
}
