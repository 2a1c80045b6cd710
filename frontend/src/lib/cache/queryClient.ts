import { ApiError } from '@cockpit/core/api/errors';
import type { ReadKey } from '@cockpit/core/api/routes';
import type { Projection, Viewer } from '@cockpit/core/offline/projection';
import { projections } from '@cockpit/core/offline/projections';
import type { RowChange } from '@cockpit/core/offline/rowChanges';
import type { TableName } from '@cockpit/core/schemas/tables';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { UnreachableError } from '../api';

/** A query's key is its route and input. Its data is only ever what the server said. */
export type ReadQueryKey = readonly [route: ReadKey, input: object];

export function projectionOf(route: ReadKey): Projection<object> {
  return projections[route] as Projection<object>;
}

/** The server says that there is no such thing for this user, so what was cached must not show. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // The server says when data goes stale.
        staleTime: 5 * 60_000,
        retry: (failures, error) =>
          error instanceof UnreachableError ||
          (error instanceof ApiError && error.status >= 500 && failures < 1),
        retryDelay: 300,
      },
    },
  });
}

export function readingFrom(tables: readonly TableName[]): QueryFilters {
  return {
    predicate: ({ queryKey }) =>
      projectionOf(queryKey[0] as ReadKey).tables.some((table) => tables.includes(table)),
  };
}

/** Writes rows that the server has confirmed into every cached answer that shows them. */
export function writeIntoCache(
  queryClient: QueryClient,
  changes: readonly RowChange[],
  viewer: Viewer,
): void {
  for (const query of queryClient.getQueryCache().findAll(readingFrom(changes.map(({ table }) => table)))) {
    const [route, input] = query.queryKey as ReadQueryKey;
    const { data, dataUpdatedAt } = query.state;
    const next =
      data === undefined ? data : (projectionOf(route).apply?.(data, changes, input, viewer) ?? data);
    if (next !== data) queryClient.setQueryData(query.queryKey, next, { updatedAt: dataUpdatedAt });
  }
}
