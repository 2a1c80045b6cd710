import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import type { Sprint, SprintChanges, SprintPlan } from '@cockpit/core/schemas/sprints';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Team } from '@cockpit/core/schemas/teams';
import { confirmDelete } from '@/lib/confirmations';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { explainProblem } from '@/lib/problems';
import { showSnack } from '@/store/snackbar';
import { usePendingInput } from './useUnsentEdits';

export async function createSprint(
  { timeZone, workingDays }: Team,
  projectId: string,
  plan: SprintPlan,
): Promise<Sprint> {
  const sprint: Sprint = {
    ...unsentStamp(),
    ...plan,
    projectId,
    state: 'planned',
    timeZone,
    workingDays,
    startedAt: null,
    closedAt: null,
  };
  await saveEdit(
    'POST /sprints',
    { id: sprint.id, projectId, ...plan },
    { label: t('sprints.edits.create', { name: plan.name }), changes: [created('sprints', sprint)] },
  );
  return sprint;
}

export async function changeSprint(sprint: Sprint, changes: SprintChanges): Promise<void> {
  await saveEdit(
    'PATCH /sprints/:id',
    { id: sprint.id, ...changes },
    {
      label: t('sprints.edits.change', { name: sprint.name }),
      changes: [updated('sprints', sprint, changes)],
    },
  );
}

export function startSprint({ id, name }: Sprint): void {
  saveEdit('POST /sprints/:id/start', { id }, { label: t('sprints.edits.start', { name }) }).catch(
    (error: unknown) => showSnack({ message: explainProblem(error), isProblem: true }),
  );
}

export async function closeSprint({ id, name }: Sprint, carryToSprintId: string | null): Promise<void> {
  await saveEdit(
    'POST /sprints/:id/close',
    { id, carryToSprintId },
    { label: t('sprints.edits.close', { name }) },
  );
}

/** Asks first, and answers whether it went ahead. */
export async function deleteSprint({ sprint, tasks, spend, events }: SprintView): Promise<boolean> {
  const { id, name } = sprint;
  const effect = t('sprints.delete.effect', {
    tasks: t('tasks.count', { count: tasks.length }),
    spend: t('sprints.delete.spend', { count: spend.length }),
    events: t('sprints.delete.events', { count: events.length }),
  });
  if (!(await confirmDelete(t('sprints.delete.question', { name }), effect))) return false;
  queueEdit(
    'DELETE /sprints/:id',
    { id },
    { label: t('sprints.edits.delete', { name }), changes: [removed('sprints', sprint)] },
  );
  return true;
}

export type SprintStage = Sprint['state'] | 'starting' | 'closing';

/** A start or a close counts only once the server agrees. */
export function useSprintStage({ id, state }: Sprint): SprintStage {
  const isStarting = usePendingInput('POST /sprints/:id/start', id) !== undefined;
  const isClosing = usePendingInput('POST /sprints/:id/close', id) !== undefined;
  if (isClosing && state !== 'closed') return 'closing';
  return isStarting && state === 'planned' ? 'starting' : state;
}
