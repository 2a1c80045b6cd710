import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import type { Bug, BugFields } from '@cockpit/core/schemas/qa';
import { queueEdit, saveEdit, unsentStamp, type EditDetails } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { useKnownRow } from './useKnownRow';
import { useRead, type Read } from './useRead';

export function useBug(id: string): Read<Bug> {
  return useRead('GET /bugs/:id', { id }, { fallback: useKnownRow('bugs', 'GET /bugs', id) });
}

export async function logBug(fields: BugFields & Pick<Bug, 'projectId' | 'sourceRunId'>): Promise<string> {
  const bug = { ...unsentStamp(), ...fields, reporterId: currentWorkspace().userId };
  const details = { label: t('qa.edits.logBug', fields), changes: [created('bugs', bug)] };
  await saveEdit('POST /bugs', { id: bug.id, ...fields }, details);
  return bug.id;
}

function bugEdit(bug: Bug, changes: Partial<BugFields>): EditDetails {
  return { label: t('qa.edits.changeBug', { title: bug.title }), changes: [updated('bugs', bug, changes)] };
}

export function changeBug(bug: Bug, changes: Partial<BugFields>): Promise<unknown> {
  return saveEdit('PATCH /bugs/:id', { id: bug.id, ...changes }, bugEdit(bug, changes));
}

export function setBugStatus(bug: Bug, status: Bug['status']): void {
  queueEdit('PATCH /bugs/:id', { id: bug.id, status }, bugEdit(bug, { status }));
}

export function deleteBug(bug: Bug): void {
  const label = t('qa.edits.deleteBug', { title: bug.title });
  queueEdit('DELETE /bugs/:id', { id: bug.id }, { label, changes: [removed('bugs', bug)] });
}
