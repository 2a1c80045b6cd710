import type { Me } from '@cockpit/core/schemas/teams';
import { clearImageCache } from '@/services/imageCache';
import { storageKeys } from '../storageKeys';
import type { Workspace } from '../workspace';

const ME = 'GET /me';

export async function dropStoredCache({ shelf }: Workspace): Promise<void> {
  await Promise.all([shelf.clear(storageKeys.cache), clearImageCache()]);
}

/** Drops a team's data from the device as soon as the server says that this person is no longer in it. */
export function dropCacheOnLeaving(workspace: Workspace): void {
  const { queryClient } = workspace;
  const currentTeamId = (): string | undefined => queryClient.getQueryData<Me>([ME, {}])?.team?.id;
  let teamId = currentTeamId();
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryKey[0] !== ME) return;
    const formerTeamId = teamId;
    teamId = currentTeamId();
    if (!formerTeamId || formerTeamId === teamId) return;
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== ME });
    void dropStoredCache(workspace);
  });
}
