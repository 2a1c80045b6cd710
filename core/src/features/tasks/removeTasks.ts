import type { TeamScope } from '../../api/context';
import { forgetMentionsOf } from '../activity/forget';

/** Deletes tasks and clears what points at them. A focus item stays, as free text. */
export async function removeTasks(scope: TeamScope, taskIds: string[]): Promise<void> {
  const { store } = scope;
  const removed = { in: taskIds };
  await store.tasks.remove({ id: removed });
  await store.importedTasks.remove({ id: removed });
  await store.focusItems.updateWhere({ refId: removed }, { refType: 'free', refId: null });
  await store.changeRequests.updateWhere({ taskId: removed }, { taskId: null });
  await forgetMentionsOf(scope, taskIds);
}
