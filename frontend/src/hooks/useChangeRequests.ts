import type { OutputOf } from '@cockpit/core/api/routes';
import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { canDecideRequest, DRAFT_STATE, requestEdit } from '@cockpit/core/rules/changeRequests';
import type {
  ChangeRequest,
  ChangeRequestChanges,
  ChangeRequestComment,
  ChangeRequestState,
  DecisionRequest,
} from '@cockpit/core/schemas/changeRequests';
import type { Page } from '@cockpit/core/schemas/pages';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { queueEdit, saveEdit, unsentStamp, type Outcome } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { useMe } from './useMe';
import { useMembers } from './useMembers';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useRead, type Read } from './useRead';
import { useToday } from './useToday';
import { usePendingInput, useUnsentRow } from './useUnsentEdits';

const DECIDE = 'POST /change-requests/:id/decision';

export type Decision = DecisionRequest['decision'];

export function useChangeRequests(
  projectId: string,
  state: ChangeRequestState,
): PagedRead<Page<ChangeRequest>> {
  return usePagedRead('GET /change-requests', { projectId, state });
}

/** One that waits for this user opens offline too, from Today's queue. */
export function useChangeRequest(id: string): Read<ChangeRequest> {
  const unsent = useUnsentRow('changeRequests', id);
  const waiting = useToday().data?.reviewQueue.find((item) => item.id === id);
  const fallback = waiting?.type === 'change_request' ? waiting.changeRequest : unsent;
  return useRead('GET /change-requests/:id', { id }, { fallback });
}

export function useRequestComments(changeRequestId: string): PagedRead<Page<ChangeRequestComment>> {
  return usePagedRead('GET /change-requests/:changeRequestId/comments', { changeRequestId });
}

/** The sprint that an approval would count in: null when none is active, and undefined until that is known. */
export function useAffectedSprint(projectId: string): SprintView | null | undefined {
  const sprints = useToday().data?.sprints;
  return sprints && (sprints.find(({ sprint }) => sprint.projectId === projectId) ?? null);
}

export function useCanDecide(request: ChangeRequest): boolean {
  const { user, role } = useMe();
  const leadCount = useMembers().current.filter((member) => member.role === 'lead').length;
  return canDecideRequest(request, { userId: user.id, role }, leadCount);
}

export function usePendingDecision(id: string): Decision | undefined {
  return usePendingInput(DECIDE, id)?.decision as Decision | undefined;
}

export async function saveDraft(
  projectId: string,
  fields: Required<ChangeRequestChanges>,
): Promise<ChangeRequest> {
  const draft = {
    ...unsentStamp(),
    ...fields,
    ...DRAFT_STATE,
    projectId,
    proposerId: currentWorkspace().userId,
  };
  const outcome = await saveEdit(
    'POST /change-requests',
    { id: draft.id, projectId, ...fields },
    {
      label: t('changeRequests.labels.draft', { title: draft.title }),
      changes: [created('changeRequests', draft)],
    },
  );
  return outcome.status === 'saved' ? outcome.answer : draft;
}

/** A form passes `saveEdit`, to show a refusal inline. */
export function editChangeRequest(
  request: ChangeRequest,
  changes: ChangeRequestChanges,
  send: typeof saveEdit | typeof queueEdit,
): unknown {
  return send(
    'PATCH /change-requests/:id',
    { id: request.id, ...changes },
    {
      label: t('changeRequests.labels.edit', { title: request.title }),
      changes: [updated('changeRequests', request, requestEdit(request, changes))],
    },
  );
}

export function proposeDraft(request: ChangeRequest): void {
  queueEdit(
    'POST /change-requests/:id/propose',
    { id: request.id },
    {
      label: t('changeRequests.labels.propose', { title: request.title }),
      changes: [updated('changeRequests', request, { state: 'proposed', proposedAt: currentInstant() })],
    },
  );
}

/** It changes nothing on screen until the server agrees. */
export function saveDecision(
  { id, revision, title }: ChangeRequest,
  details: Omit<DecisionRequest, 'id' | 'revision'>,
): Promise<Outcome<OutputOf<typeof DECIDE>>> {
  return saveEdit(
    DECIDE,
    { id, revision, ...details },
    { label: t(`changeRequests.labels.${details.decision}`, { title }) },
  );
}

export function deleteChangeRequest(request: ChangeRequest): void {
  queueEdit(
    'DELETE /change-requests/:id',
    { id: request.id },
    {
      label: t('changeRequests.labels.delete', { title: request.title }),
      changes: [removed('changeRequests', request)],
    },
  );
}

export function commentOnRequest(
  { id: changeRequestId, projectId }: ChangeRequest,
  body: string,
): Promise<unknown> {
  const comment = { ...unsentStamp(), changeRequestId, projectId, body, authorId: currentWorkspace().userId };
  return saveEdit(
    'POST /change-requests/:changeRequestId/comments',
    { id: comment.id, changeRequestId, body },
    {
      label: t('changeRequests.labels.comment', { body }),
      changes: [created('changeRequestComments', comment)],
    },
  );
}

export function deleteRequestComment(comment: ChangeRequestComment): void {
  queueEdit(
    'DELETE /change-request-comments/:id',
    { id: comment.id },
    {
      label: t('changeRequests.discussion.delete', { body: comment.body }),
      changes: [removed('changeRequestComments', comment)],
    },
  );
}
