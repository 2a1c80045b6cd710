import type { InputOf, OutputOf, ReadKey } from '@cockpit/core/api/routes';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { overlay } from '@/lib/cache/overlay';
import { isGone, projectionOf } from '@/lib/cache/queryClient';
import { needs } from '@/lib/edits/edit';
import { useClock } from '@/store/clock';
import { useUnsent, useUnsentChanges } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

/** The server's answer with this device's unsent edits laid over it. Without data, `status` says why. */
export interface Read<Data> {
  data: Data | undefined;
  status: 'ready' | 'loading' | 'offline' | 'failed';
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface ReadOptions<Data> {
  /** Caches under this input instead, so that yesterday's answer still shows offline. */
  cacheAs?: object;
  /** Stands in until there is an answer: an unsent row, or the same row from a list. */
  fallback?: Data;
  fetch?(signal: AbortSignal): Promise<Data>;
}

/** A null input reads nothing yet. */
export function useRead<Key extends ReadKey>(
  route: Key,
  input: InputOf<Key> | null,
  { cacheAs, fallback, fetch }: ReadOptions<OutputOf<Key>> = {},
): Read<OutputOf<Key>> {
  const { api, userId } = useWorkspace();
  const projection = projectionOf(route);
  const changes = useUnsentChanges(projection.tables);
  const namesUnsentRow = useUnsent((edits) => edits.some((edit) => needs(input ?? {}, edit)));
  const clock = useClock();

  const query = useQuery({
    queryKey: [route, cacheAs ?? input ?? {}, ...(input ? [] : ['idle'])],
    queryFn: ({ signal }) => fetch?.(signal) ?? api.request(route, input as InputOf<Key>, { signal }),
    enabled: input !== null && !namesUnsentRow,
  });

  const answer = isGone(query.error) ? undefined : (query.data ?? fallback);
  const inputText = hashKey([input ?? {}]);

  // Under `cacheAs` a new input is the same query, which would not be fetched again by itself.
  const fetchedFor = useRef(inputText);
  const { refetch, isEnabled } = query;
  const isCachedApart = cacheAs !== undefined && isEnabled;
  useEffect(() => {
    if (isCachedApart && fetchedFor.current !== inputText) void refetch();
    fetchedFor.current = inputText;
  }, [isCachedApart, inputText, refetch]);

  const data = useMemo(
    () => overlay(route, answer, { changes, inputText, userId, clock }),
    [route, answer, changes, inputText, userId, clock],
  ) as OutputOf<Key> | undefined;

  if (data !== undefined) return { data, status: 'ready', error: null, refetch };
  const status = query.error ? 'failed' : query.isPaused ? 'offline' : 'loading';
  return { data, status, error: query.error, refetch };
}
