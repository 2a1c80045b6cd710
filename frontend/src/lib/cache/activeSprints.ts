import type { Today } from '@cockpit/core/schemas/today';
import type { QueryClient } from '@tanstack/react-query';
import type { ReadQueryKey } from './queryClient';

const todayKey: ReadQueryKey = ['GET /today', {}];

/** Today holds every active sprint whole, so each one opens offline even if it was never opened online. */
export function shareActiveSprints(queryClient: QueryClient): () => void {
  const cache = queryClient.getQueryCache();
  return cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.queryKey[0] !== todayKey[0]) return;
    for (const view of (event.query.state.data as Today).sprints) {
      const queryKey: ReadQueryKey = ['GET /sprints/:id', { id: view.sprint.id }];
      const own = cache.find({ queryKey });
      // A sprint on screen keeps itself current, and its own answer may be the newer one.
      const isCurrent = own?.isActive() && own.state.data !== undefined;
      if (!isCurrent) queryClient.setQueryData(queryKey, view, { updatedAt: 1 });
    }
  });
}

/** Such an answer needs no room of its own on the device. */
export function isHeldByToday(queryClient: QueryClient, [route, input]: ReadQueryKey): boolean {
  const sprints = route === 'GET /sprints/:id' ? queryClient.getQueryData<Today>(todayKey)?.sprints : [];
  return Boolean(sprints?.some(({ sprint }) => sprint.id === (input as { id?: string }).id));
}
