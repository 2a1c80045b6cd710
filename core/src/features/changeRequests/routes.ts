import { route } from '../../api/route';
import { DRAFT_STATE } from '../../rules/changeRequests';
import {
  changeRequestChangesSchema,
  changeRequestCommentSchema,
  changeRequestSchema,
  changeRequestState,
  decisionRequest,
  newChangeRequestCommentRequest,
  newChangeRequestRequest,
} from '../../schemas/changeRequests';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage, OLDEST_FIRST } from '../../store/paging';
import { requireProject } from '../projects/lookup';
import { addComment, deleteComment } from './comments';
import { decideRequest } from './decide';
import { checkRequestLinks, deleteRequest, editRequest, proposeRequest } from './drafting';
import { listRequests, requireRequest } from './lookup';

export const changeRequestRoutes = {
  'GET /change-requests': route({
    summary: 'A project’s change requests, newest first, with the caller’s own drafts',
    access: 'member',
    input: pageRequest.extend({ projectId: id, state: changeRequestState.optional() }),
    output: pageOf(changeRequestSchema),
    async run(context, input) {
      await requireProject(context, input.projectId, 'projectId');
      return listRequests(context, input);
    },
  }),

  'GET /change-requests/:id': route({
    summary: 'One change request',
    access: 'member',
    input: byId,
    output: changeRequestSchema,
    run: (context, input) => requireRequest(context, input.id),
  }),

  'POST /change-requests': route({
    summary: 'Draft a change request, which only its proposer sees',
    access: 'member',
    input: newChangeRequestRequest,
    output: changeRequestSchema,
    status: 201,
    async run(context, { id: requestId, ...draft }) {
      await requireProject(context, draft.projectId, 'projectId');
      await checkRequestLinks(context, draft.projectId, draft);
      return context.store.changeRequests.insert({
        ...context.stamp(requestId),
        ...draft,
        ...DRAFT_STATE,
        proposerId: context.user.id,
      });
    },
  }),

  'PATCH /change-requests/:id': route({
    summary: 'Edit your own undecided request, or set any request’s release',
    access: 'member',
    input: changeRequestChangesSchema.extend({ id }),
    output: changeRequestSchema,
    run: async (context, { id: requestId, ...changes }) =>
      editRequest(context, await requireRequest(context, requestId), changes),
  }),

  'POST /change-requests/:id/propose': route({
    summary: 'Put your draft before the team',
    access: 'member',
    input: byId,
    output: changeRequestSchema,
    run: async (context, input) => proposeRequest(context, await requireRequest(context, input.id)),
  }),

  'POST /change-requests/:id/decision': route({
    summary: 'Approve or reject a proposed request, which locks it. An approval can add its task.',
    access: 'lead',
    input: decisionRequest,
    output: changeRequestSchema,
    run: decideRequest,
  }),

  'DELETE /change-requests/:id': route({
    summary: 'Delete your own draft or, as a Lead, any request that was proposed',
    access: 'member',
    input: byId,
    output: null,
    run: async (context, input) => deleteRequest(context, await requireRequest(context, input.id)),
  }),

  'GET /change-requests/:changeRequestId/comments': route({
    summary: 'A request’s discussion, oldest first',
    access: 'member',
    input: pageRequest.extend({ changeRequestId: id }),
    output: pageOf(changeRequestCommentSchema),
    async run(context, { changeRequestId, ...page }) {
      await requireRequest(context, changeRequestId);
      return listPage(
        context.store.changeRequestComments,
        { where: { changeRequestId }, orderBy: OLDEST_FIRST },
        page,
      );
    },
  }),

  'POST /change-requests/:changeRequestId/comments': route({
    summary: 'Comment on an undecided request',
    access: 'member',
    input: newChangeRequestCommentRequest,
    output: changeRequestCommentSchema,
    status: 201,
    run: async (context, { changeRequestId, ...comment }) =>
      addComment(context, await requireRequest(context, changeRequestId), comment),
  }),

  'DELETE /change-request-comments/:id': route({
    summary: 'Delete your own comment or, as a Lead, anyone’s',
    access: 'member',
    input: byId,
    output: null,
    run: (context, input) => deleteComment(context, input.id),
  }),
};
