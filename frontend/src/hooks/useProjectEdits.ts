import { created, updated } from '@cockpit/core/offline/rowChanges';
import { limits } from '@cockpit/core/rules/limits';
import type { Project } from '@cockpit/core/schemas/projects';
import { confirmDelete } from '@/lib/confirmations';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentInstant } from '@/store/clock';
import { offerUndo } from '@/store/snackbar';

type ProjectFields = Pick<Project, 'name' | 'key'>;

export async function createProject(teamId: string, fields: ProjectFields): Promise<string> {
  const project = {
    ...unsentStamp(),
    ...fields,
    teamId,
    archived: false,
    archivedAt: null,
    lastTaskNumber: 0,
  };
  await saveEdit(
    'POST /projects',
    { id: project.id, ...fields },
    { label: t('projects.edits.create', fields), changes: [created('projects', project)] },
  );
  return project.id;
}

export async function changeProject(project: Project, changes: Partial<ProjectFields>): Promise<void> {
  await saveEdit(
    'PATCH /projects/:id',
    { id: project.id, ...changes },
    {
      label: t('projects.edits.change', { name: project.name }),
      changes: [updated('projects', project, changes)],
    },
  );
}

export function restoreProject(project: Project): void {
  queueEdit(
    'POST /projects/:id/restore',
    { id: project.id },
    {
      label: t('projects.edits.restore', { name: project.name }),
      changes: [updated('projects', project, { archived: false, archivedAt: null })],
    },
  );
}

/** Asks first, and answers whether it went ahead. */
export async function deleteProject(project: Project): Promise<boolean> {
  const { id, name } = project;
  const effect = t('projects.delete.effect', { days: limits.archiveDays });
  if (!(await confirmDelete(t('projects.delete.question', { name }), effect))) return false;
  const archived = { archived: true, archivedAt: currentInstant() };
  queueEdit(
    'DELETE /projects/:id',
    { id },
    { label: t('projects.edits.delete', { name }), changes: [updated('projects', project, archived)] },
  );
  offerUndo(t('projects.delete.done', { name }), () => restoreProject({ ...project, ...archived }));
  return true;
}
