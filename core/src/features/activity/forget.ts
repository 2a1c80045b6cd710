import type { TeamScope } from '../../api/context';

/** Clears the rollup entries and message links that would open a deleted item. */
export async function forgetMentionsOf({ store }: TeamScope, item: { id: string; projectId: string }): Promise<void> {
  await store.activity.remove({ refId: item.id });
  await store.messages.updateWhere({ projectId: item.projectId, linkId: item.id }, { linkType: null, linkId: null, linkTitle: null });
}
