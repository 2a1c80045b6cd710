import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { decisionFields } from '@cockpit/core/rules/docs';
import type { Doc, DocFields, DocView } from '@cockpit/core/schemas/docs';
import { useMemo } from 'react';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { setPreference } from './usePreference';
import { useRead, type Read } from './useRead';
import { useUnsentRow } from './useUnsentEdits';

export function useDoc(id: string): Read<DocView> {
  const unsent = useUnsentRow('docs', id);
  const fallback = useMemo(() => unsent && { ...unsent, conflictedCopies: [] }, [unsent]);
  return useRead('GET /docs/:id', { id }, { fallback });
}

function deviceId(): string {
  const workspace = currentWorkspace();
  if (!workspace.preferences.getState().deviceId) setPreference(workspace, 'deviceId', newId());
  return workspace.preferences.getState().deviceId as string;
}

/** Answers the doc's id. */
export async function addDoc(projectId: string, fields: DocFields): Promise<string> {
  const { userId } = currentWorkspace();
  const stamp = unsentStamp();
  const doc: Doc = {
    ...stamp,
    ...fields,
    ...decisionFields(fields),
    projectId,
    revision: 1,
    writer: '',
    writerSince: 0,
    conflictOfId: null,
    createdBy: userId,
    updatedAt: stamp.createdAt,
    updatedBy: userId,
  };
  const details = { label: t('docs.edits.add', fields), changes: [created('docs', doc)] };
  await saveEdit('POST /docs', { id: doc.id, projectId, ...fields }, details);
  return doc.id;
}

export async function changeDoc(
  { body, conflictedCopies, ...doc }: DocView,
  changes: Partial<DocFields>,
  baseRevision: number,
): Promise<{ didConflict: boolean }> {
  const touch = { updatedAt: currentInstant(), updatedBy: currentWorkspace().userId };
  // Unsent text keeps the revision that it was based on, or the next save would claim to have seen a newer one.
  const base = changes.body !== undefined && { revision: baseRevision };
  const set = { ...changes, ...decisionFields({ ...doc, ...changes }), ...touch, ...base };
  const outcome = await saveEdit(
    'PATCH /docs/:id',
    { id: doc.id, ...changes, baseRevision, deviceId: deviceId() },
    { label: t('docs.edits.change', { title: doc.title }), changes: [updated('docs', doc, set)] },
  );
  return { didConflict: outcome.status === 'saved' && outcome.answer.conflictedCopyId !== null };
}

export function deleteDoc({ body, conflictedCopies, ...doc }: DocView): void {
  const details = { label: t('docs.edits.delete', { title: doc.title }), changes: [removed('docs', doc)] };
  queueEdit('DELETE /docs/:id', { id: doc.id }, details);
}
