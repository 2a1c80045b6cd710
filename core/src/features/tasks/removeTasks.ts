import type { TeamScope } from '../../api/context';

/** Deletes tasks and clears what points at them. A focus item stays, as free text. */
export async function removeTasks({ store }: TeamScope, taskIds: string[]): Promise<void> {
  const removed = { in: taskIds };
  await store.tasks.remove({ id: removed });
  await store.importedTasks.remove({ id: removed });
  await store.focusItems.updateWhere({ refId: removed }, { refType: 'free', refId: null });
  await store.changeRequests.updateWhere({ taskId: removed }, { taskId: null });
  await store.messages.updateWhere({ linkId: removed }, { linkType: null, linkId: null });
}
