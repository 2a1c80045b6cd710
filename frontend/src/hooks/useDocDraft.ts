import type { DocFields } from '@cockpit/core/schemas/docs';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { explainProblem } from '@/lib/problems';
import { storageKeys } from '@/lib/storageKeys';
import { currentWorkspace } from '@/store/account';
import { showSnack } from '@/store/snackbar';
import { useWorkspace } from './useWorkspace';

/** What was typed in the editor and not yet saved. Its key is its doc's id or, for a new doc, its project's. */
export interface DocDraft {
  changes: Partial<DocFields>;
  baseRevision: number;
}

function report(error: unknown): null {
  showSnack({ message: explainProblem(error), isProblem: true });
  return null;
}

export function keepDraft(key: string, draft: DocDraft | null): void {
  const { shelf } = currentWorkspace();
  const name = storageKeys.docDrafts + key;
  (draft ? shelf.put(name, draft) : shelf.remove([name])).catch(report);
}

/** Undefined until the device has been asked, and null when it has none. */
export function useDocDraft(key: string): DocDraft | null | undefined {
  const { shelf } = useWorkspace();
  const [draft, setDraft] = useState<DocDraft | null>();
  useFocusEffect(
    useCallback(() => {
      void shelf
        .entries<DocDraft>(storageKeys.docDrafts + key)
        .then(([entry]) => entry?.[1] ?? null, report)
        .then(setDraft);
    }, [shelf, key]),
  );
  return draft;
}
