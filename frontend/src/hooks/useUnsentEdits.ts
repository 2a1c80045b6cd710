import type { WriteKey } from '@cockpit/core/api/routes';
import { applyToRow, changesTo, type RowChange } from '@cockpit/core/offline/rowChanges';
import type { RowOf, TableName } from '@cockpit/core/schemas/tables';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { sendableEdits, type Edit } from '@/lib/edits/edit';
import { useWorkspace } from './useWorkspace';

/** Reads from the edits that wait to be sent, and renders again only when the selection differs. */
export function useUnsent<Selected>(select: (edits: Edit[]) => Selected): Selected {
  return useStore(
    useWorkspace().queue.store,
    useShallow(({ edits }: { edits: Edit[] }) => select(sendableEdits(edits))),
  );
}

export function useUnsentChanges(tables: readonly TableName[]): RowChange[] {
  return useUnsent((edits) =>
    edits.flatMap(({ changes }) => changes.filter(({ table }) => tables.includes(table))),
  );
}

/** Whether an edit of this row waits to be sent. */
export function useIsUnsent(rowId: string): boolean {
  return useUnsent((edits) => edits.some(({ changes }) => changes.some(({ row }) => row.id === rowId)));
}

/** The input of a waiting edit of this route and id, for showing an approval or a start as pending. */
export function usePendingInput(route: WriteKey, id: string): Record<string, unknown> | undefined {
  return useUnsent((edits) => edits.findLast((edit) => edit.route === route && edit.input.id === id)?.input);
}

/** A row that was made on this device and that the server doesn't have yet. */
export function useUnsentRow<Name extends TableName>(
  table: Name,
  id: string | undefined,
): RowOf<Name> | undefined {
  const changes = useUnsentChanges([table]);
  return useMemo(() => {
    const creation = changesTo(changes, table).find(({ kind, row }) => kind === 'create' && row.id === id);
    return creation && applyToRow(creation.row, changes, table);
  }, [changes, table, id]);
}
