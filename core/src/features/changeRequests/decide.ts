import type { MemberContext } from '../../api/context';
import { conflict, forbidden, invalid } from '../../api/errors';
import { canDecideRequest, fitsOneTask } from '../../rules/changeRequests';
import { dayInZone } from '../../rules/dates';
import { limits } from '../../rules/limits';
import type { ChangeRequest, DecisionRequest } from '../../schemas/changeRequests';
import type { Sprint } from '../../schemas/sprints';
import { recordActivity } from '../activity/record';
import { atServerTime } from '../history/dating';
import { recordHistory } from '../history/record';
import { addTasks } from '../tasks/addTasks';
import { checkMember } from '../teams/membership';
import { addComment } from './comments';
import { requestHeadline } from './drafting';
import { checkUndecided, countLeads, requireRequest } from './lookup';

async function checkDecidable(
  context: MemberContext,
  request: ChangeRequest,
  revision?: number,
): Promise<void> {
  checkUndecided(request);
  if (request.state === 'draft') throw conflict('not_proposed', 'Propose this request first');
  if (!canDecideRequest(request, context.member, await countLeads(context))) {
    throw forbidden('own_request', 'Another Lead has to decide your own request');
  }
  if (revision !== undefined && revision !== request.revision) {
    throw conflict(
      'request_changed',
      'This request was edited after you read it. Read it again, then decide.',
    );
  }
}

async function checkRoomToApprove({ store }: MemberContext, sprint: Sprint): Promise<void> {
  if ((await store.changeRequests.count({ sprintId: sprint.id })) >= limits.sprintApprovals) {
    throw conflict('too_many', `A sprint holds up to ${limits.sprintApprovals} approved change requests`);
  }
}

async function addRequestedTask(
  context: MemberContext,
  request: ChangeRequest,
  sprint: Sprint | null,
  {
    id,
    title = request.title,
    points = request.pointsDelta,
    assigneeId = null,
  }: NonNullable<DecisionRequest['task']>,
): Promise<string | undefined> {
  if (!sprint)
    throw conflict('no_active_sprint', 'No sprint is active, so there’s nowhere to add the task', 'task');
  if (!fitsOneTask(points)) throw invalid('task.points', `Give the task 0 to ${limits.taskPoints} points`);
  await checkMember(context, assigneeId, 'task.assigneeId');
  const draft = { id, title, points, assigneeId, status: 'todo', releaseId: request.releaseId } as const;
  const [task] = await addTasks(context, sprint, [draft]);
  return task?.id;
}

export async function decideRequest(
  caller: MemberContext,
  { id, decision, revision, note, task }: DecisionRequest,
): Promise<ChangeRequest> {
  const context = atServerTime(caller);
  const { store, now } = context;
  const request = await requireRequest(context, id);
  await checkDecidable(context, request, revision);
  const isApproved = decision === 'approved';
  if (task && !isApproved) throw invalid('task', 'Only an approval can add a task');

  const { projectId } = request;
  const sprint = await store.sprints.first({ where: { projectId, state: 'active' } });
  if (isApproved && sprint) await checkRoomToApprove(context, sprint);
  const { timeZone } = sprint ?? context.team;
  if (note) await addComment(context, request, { body: note });
  await recordHistory(context, timeZone, [
    {
      kind: isApproved ? 'scope_approved' : 'scope_rejected',
      refType: 'change_request',
      refId: id,
      projectId,
      sprintId: sprint?.id ?? null,
      title: request.title,
      points: request.pointsDelta,
    },
  ]);
  await recordActivity(context, {
    type: 'cr_decided',
    projectId,
    refId: id,
    summary: `Change ${decision}: ${requestHeadline(request)}`,
  });
  return store.changeRequests.update(request, {
    state: decision,
    decidedBy: context.user.id,
    decidedAt: now,
    decidedOn: dayInZone(now, timeZone),
    sprintId: isApproved ? sprint?.id : undefined,
    taskId: task && (await addRequestedTask(context, request, sprint, task)),
  });
}
