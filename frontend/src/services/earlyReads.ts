import type { Instant } from '@cockpit/core/rules/dates';
import type { ReadQueryKey } from '@/lib/cache/queryClient';

/** A request that was sent before the app had started. */
export interface EarlyRead {
  userId: string;
  queryKey: ReadQueryKey;
  input: object;
  /** Null when it failed. The app then asks again, and deals with the reason. */
  answer: Promise<{ data: unknown; serverTime: Instant | null } | null>;
}

/** A phone has no download to wait for, and so asks nothing ahead of the app. */
export const takeEarlyReads = (): EarlyRead[] => [];
