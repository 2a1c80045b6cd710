import type { TeamScope } from '../../api/context';

/** Clears the rollup entries and message links that would open deleted items. */
export async function forgetMentionsOf({ store }: TeamScope, itemIds: string[]): Promise<void> {
  const deleted = { in: itemIds };
  await store.activity.remove({ refId: deleted });
  await store.messages.updateWhere({ linkId: deleted }, { linkType: null, linkId: null, linkTitle: null });
}
