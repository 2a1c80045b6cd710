import type { MemberContext, TeamScope } from '../../api/context';
import { conflict, notFound } from '../../api/errors';
import { canSeeRequest, isDecided } from '../../rules/changeRequests';
import { newestFirst } from '../../rules/order';
import type { ChangeRequest, ChangeRequestState } from '../../schemas/changeRequests';
import type { Page, PageRequest } from '../../schemas/pages';
import type { Where } from '../../store/engine';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import type { Query } from '../../store/table';
import { requireInProject } from '../projects/lookup';

/** Someone else's draft answers exactly as a missing request does. */
export async function requireRequest(
  context: MemberContext,
  id: string,
  field?: string,
): Promise<ChangeRequest> {
  const request = await requireInProject(context, context.store.changeRequests, id, field);
  if (!canSeeRequest(request, context.user.id)) throw notFound(field);
  return request;
}

export function checkUndecided(request: ChangeRequest): void {
  if (isDecided(request))
    throw conflict('request_locked', `This request was ${request.state}, so it’s locked`);
}

/** Picks rather than counts, since the shared store keeps only lists. */
export async function countLeads({ store }: TeamScope): Promise<number> {
  return (await store.members.pick(['id'], { where: { role: 'lead', leftAt: null } })).length;
}

/** Everyone's proposed and decided requests together with the caller's own drafts, newest first. */
export function listRequests(
  { store, user }: MemberContext,
  { projectId, state, ...page }: PageRequest & { projectId: string; state?: ChangeRequestState },
): Promise<Page<ChangeRequest>> {
  const parts: Where<ChangeRequest>[] = [];
  if (state !== 'draft') parts.push({ projectId, state: state ?? { not: 'draft' } });
  if (!state || state === 'draft') parts.push({ projectId, state: 'draft', proposerId: user.id });

  async function list(query: Query<ChangeRequest> = {}): Promise<ChangeRequest[]> {
    const found = await Promise.all(parts.map((where) => store.changeRequests.list({ ...query, where })));
    return found.flat().sort(newestFirst);
  }
  return listPage({ list }, { orderBy: NEWEST_FIRST }, page);
}
