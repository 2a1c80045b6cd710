import type { MemberContext, TeamScope } from '../../api/context';
import { conflict, invalid } from '../../api/errors';
import { eventCancellation } from '../../rules/events';
import { daysOffWithin, sprintLengthProblem } from '../../rules/sprints';
import type { Sprint, SprintChanges, SprintPlan } from '../../schemas/sprints';
import { definedFields } from '../../store/table';
import { removeTasks } from '../tasks/removeTasks';
import { amountIn } from './amounts';

/** Checks the fields that depend on each other, and answers those that it tidies. */
export function checkPlan(plan: SprintPlan): Pick<Sprint, 'budgetTotal' | 'daysOff'> {
  const problem = sprintLengthProblem(plan);
  if (problem) throw invalid('endDate', problem);
  return {
    budgetTotal: amountIn(plan.currency, plan.budgetTotal, 'budgetTotal'),
    daysOff: daysOffWithin(plan),
  };
}

export async function changeSprint(
  { store }: TeamScope,
  sprint: Sprint,
  changes: SprintChanges,
): Promise<Sprint> {
  if (sprint.state === 'closed')
    throw conflict('sprint_closed', `${sprint.name} is closed, so it can’t change`);
  const plan = { ...sprint, ...definedFields(changes) };
  if (plan.currency !== sprint.currency && (await store.spend.count({ sprintId: sprint.id })) > 0) {
    throw conflict('currency_locked', `This sprint already has spend in ${sprint.currency}`, 'currency');
  }
  return store.sprints.update(sprint, { ...changes, ...checkPlan(plan) });
}

/** Its events stay as cancelled rows, because a device removes a calendar entry only when it is told so. */
export async function deleteSprint(context: MemberContext, { id: sprintId }: Sprint): Promise<void> {
  const { store, now } = context;
  const taskIds = (await store.tasks.pick(['id'], { where: { sprintId } })).map(({ id }) => id);
  await removeTasks(context, taskIds);
  for (const event of await store.events.list({ where: { sprintId, cancelledAt: null } })) {
    await store.events.update(event, eventCancellation(event, now));
  }
  await store.history.remove({ refId: { in: taskIds } });
  await store.history.remove({ sprintId, refType: { in: ['sprint', 'spend', 'event'] } });
  await store.history.updateWhere({ sprintId }, { sprintId: null });
  await store.changeRequests.updateWhere({ sprintId }, { sprintId: null });
  await store.spend.remove({ sprintId });
  await store.sprintSnapshots.remove({ id: sprintId });
  await store.sprints.remove({ id: sprintId });
}
