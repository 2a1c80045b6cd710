import type { ReadKey } from '@cockpit/core/api/routes';
import type { Page } from '@cockpit/core/schemas/pages';
import type { RowOf, TableName } from '@cockpit/core/schemas/tables';
import { useUnsentRow } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

/** A row as this device already knows it, unsent or from a cached list, so that it opens offline. */
export function useKnownRow<Name extends TableName>(
  table: Name,
  listRoute: ReadKey,
  id: string,
): RowOf<Name> | undefined {
  const lists = useWorkspace().queryClient.getQueriesData<Page<RowOf<Name>>>({ queryKey: [listRoute] });
  return (
    useUnsentRow(table, id) ?? lists.flatMap(([, page]) => page?.items ?? []).find((row) => row.id === id)
  );
}
