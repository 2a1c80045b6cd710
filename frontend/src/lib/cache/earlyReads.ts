import type { QueryClient } from '@tanstack/react-query';
import { takeEarlyReads } from '@/services/earlyReads';
import { noteServerTime } from '@/store/clock';
import type { Api } from '../api';

/** Makes each request that is already under way the first fetch of its query. */
export function adoptEarlyReads(queryClient: QueryClient, api: Api, userId: string): void {
  for (const { queryKey, input, answer } of takeEarlyReads().filter((read) => read.userId === userId)) {
    const unused = [answer];
    void queryClient.prefetchQuery({
      queryKey,
      async queryFn() {
        const early = await unused.pop();
        if (!early) return api.request(queryKey[0], input as never);
        if (early.serverTime) noteServerTime(early.serverTime);
        return early.data;
      },
    });
  }
}
