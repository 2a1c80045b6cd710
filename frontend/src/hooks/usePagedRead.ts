import type { InputOf, OutputOf, ReadKey } from '@cockpit/core/api/routes';
import { limits } from '@cockpit/core/rules/limits';
import type { Page, PageRequest } from '@cockpit/core/schemas/pages';
import { useMutation } from '@tanstack/react-query';
import { needs } from '@/lib/edits/edit';
import { useRead, type Read } from './useRead';
import { useUnsent } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

export type PagedKey = { [Key in ReadKey]: OutputOf<Key> extends Page<unknown> ? Key : never }[ReadKey];

export interface PagedRead<Data extends Page<unknown>> extends Read<Data> {
  /** Null at the end of the list. */
  loadMore: (() => void) | null;
  isLoadingMore: boolean;
}

type AnyPage = Page<{ id: string }>;

const EMPTY: AnyPage = { items: [], nextCursor: null };

function joined(earlier: AnyPage, later: AnyPage): AnyPage {
  const known = new Set(earlier.items.map(({ id }) => id));
  const items = [...earlier.items, ...later.items.filter(({ id }) => !known.has(id))];
  return { ...earlier, items, nextCursor: later.nextCursor };
}

/** A list whose loaded pages are cached as one. A refetch reads as far as the user had got. */
export function usePagedRead<Key extends PagedKey>(
  route: Key,
  input: InputOf<Key> | null,
): PagedRead<Extract<OutputOf<Key>, Page<unknown>>> {
  const { api, queryClient } = useWorkspace();
  const queryKey = [route, input];
  const cached = (): AnyPage | undefined => queryClient.getQueryData(queryKey);
  const fetchPage = (page: PageRequest, signal?: AbortSignal): Promise<AnyPage> =>
    api.request(route, { ...input, ...page } as InputOf<Key>, { signal }) as Promise<AnyPage>;

  async function fetchLoaded(signal: AbortSignal): Promise<AnyPage> {
    const pageSize = Number((input as PageRequest).limit ?? limits.pageSize.usual);
    const wanted = Math.max(cached()?.items.length ?? 0, pageSize);
    const limit = (loaded: number): number => Math.min(wanted - loaded, limits.pageSize.max);
    let list = await fetchPage({ limit: limit(0) }, signal);
    while (list.nextCursor && list.items.length < wanted) {
      list = joined(
        list,
        await fetchPage({ cursor: list.nextCursor, limit: limit(list.items.length) }, signal),
      );
    }
    return list;
  }

  // A list under a parent that the server doesn't have yet is known to be empty.
  const isUnderUnsentRow = useUnsent((edits) => edits.some((edit) => needs(input ?? {}, edit)));
  const options = { fetch: fetchLoaded, fallback: isUnderUnsentRow ? EMPTY : undefined };
  const read = useRead(route, input, options as never) as Read<Extract<OutputOf<Key>, Page<unknown>>>;
  const more = useMutation({
    async mutationFn(cursor: string) {
      const page = await fetchPage({ cursor });
      const list = cached();
      if (list?.nextCursor === cursor) queryClient.setQueryData(queryKey, joined(list, page));
    },
  });

  const cursor = read.data?.nextCursor;
  return {
    ...read,
    isLoadingMore: more.isPending && !more.isPaused,
    loadMore: cursor ? () => more.isPending || more.mutate(cursor) : null,
  };
}
