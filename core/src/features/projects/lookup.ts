import type { TeamScope } from '../../api/context';
import { ApiError } from '../../api/errors';
import type { Project } from '../../schemas/projects';
import type { Table } from '../../store/table';

/** An archived project, and all that is in it, is out of reach until a Lead restores it. */
export async function requireProject({ store }: TeamScope, id: string, field?: string): Promise<Project> {
  const project = await store.projects.require(id, field);
  if (project.archived) throw new ApiError(404, 'project_archived', 'This project was deleted', field);
  return project;
}

/** A row of a project that is not archived. */
export async function requireInProject<Row extends { id: string; projectId: string }>(
  scope: TeamScope,
  table: Table<Row>,
  id: string,
  field?: string,
): Promise<Row> {
  const row = await table.require(id, field);
  await requireProject(scope, row.projectId, field);
  return row;
}

/** Checks that an id in a request, when it is set, names a row of this project. */
export async function checkLink<Row extends { id: string; projectId: string }>(
  table: Table<Row>,
  id: string | null | undefined,
  projectId: string,
  field: string,
): Promise<void> {
  if (id && (await table.require(id, field)).projectId !== projectId) {
    throw new ApiError(404, 'other_project', 'This belongs to another project', field);
  }
}

export async function openProjectIds({ store }: TeamScope): Promise<string[]> {
  return (await store.projects.pick(['id'], { where: { archived: false } })).map(({ id }) => id);
}
