import type { TeamScope } from '../../api/context';
import { conflict } from '../../api/errors';
import { route } from '../../api/route';
import { openBugStatuses } from '../../rules/bugs';
import { limits } from '../../rules/limits';
import { restorableUntil } from '../../rules/projects';
import { byId } from '../../schemas/fields';
import { pageOf, pageRequest, queryFlag } from '../../schemas/pages';
import {
  newProjectRequest,
  projectChangesSchema,
  projectSchema,
  projectSummarySchema,
  workflowSchema,
  type Project,
  type ProjectSummary,
} from '../../schemas/projects';
import { listPage, OLDEST_FIRST } from '../../store/paging';
import type { TeamStore } from '../../store/stores';
import { requireProject } from './lookup';
import { readWorkflow } from './workflow';

async function summarise({ store }: TeamScope, projects: Project[]): Promise<ProjectSummary[]> {
  const projectId = { in: projects.map(({ id }) => id) };
  const activeSprints = await store.sprints.list({ where: { projectId, state: 'active' } });
  const openBugs = await store.bugs.totalsBy('projectId', { projectId, status: { in: openBugStatuses } });
  return projects.map((project) => ({
    ...project,
    activeSprint: activeSprints.find((sprint) => sprint.projectId === project.id) ?? null,
    openBugCount: openBugs.get(project.id)?.count ?? 0,
  }));
}

async function checkKeyIsFree(store: TeamStore, key: string): Promise<void> {
  const holder = await store.projects.first({ where: { key } });
  if (!holder) return;
  const name = holder.archived ? `The deleted project ${holder.name}` : holder.name;
  throw conflict('duplicate_key', `${name} already uses ${key}`, 'key');
}

export const projectRoutes = {
  'GET /projects': route({
    summary: 'Projects, each with its active sprint and open bug count',
    access: 'member',
    input: pageRequest.extend({ archived: queryFlag.optional() }),
    output: pageOf(projectSummarySchema),
    async run(context, { archived = false, ...request }) {
      const page = await listPage(
        context.store.projects,
        { where: { archived }, orderBy: OLDEST_FIRST },
        request,
      );
      return { ...page, items: await summarise(context, page.items) };
    },
  }),

  'POST /projects': route({
    summary: 'Create a project',
    access: 'lead',
    input: newProjectRequest,
    output: projectSchema,
    status: 201,
    async run({ store, team, stamp }, { id, name, key }) {
      await checkKeyIsFree(store, key);
      if ((await store.projects.count()) >= limits.teamProjects) {
        throw conflict('too_many', `A team holds up to ${limits.teamProjects} projects`);
      }
      return store.projects.insert({
        ...stamp(id),
        teamId: team.id,
        name,
        key,
        archived: false,
        archivedAt: null,
        lastTaskNumber: 0,
      });
    },
  }),

  'GET /projects/:id': route({
    summary: 'One project, with its active sprint and open bug count',
    access: 'member',
    input: byId,
    output: projectSummarySchema,
    async run(context, { id }) {
      const [summary] = await summarise(context, [await requireProject(context, id)]);
      return summary as ProjectSummary;
    },
  }),

  'GET /projects/:id/workflow': route({
    summary: 'For each Workflow section, what is open and what waits for the caller',
    access: 'member',
    input: byId,
    output: workflowSchema,
    run: async (context, { id }) => readWorkflow(context, (await requireProject(context, id)).id),
  }),

  'PATCH /projects/:id': route({
    summary: 'Rename a project or change its key',
    access: 'lead',
    input: projectChangesSchema.extend(byId.shape),
    output: projectSchema,
    async run(context, { id, ...changes }) {
      const project = await requireProject(context, id);
      if (changes.key && changes.key !== project.key) await checkKeyIsFree(context.store, changes.key);
      return context.store.projects.update(project, changes);
    },
  }),

  'DELETE /projects/:id': route({
    summary: `Archive a project, which is purged after ${limits.archiveDays} days`,
    access: 'lead',
    input: byId,
    output: null,
    async run(context, { id }) {
      const project = await requireProject(context, id);
      await context.store.projects.update(project, { archived: true, archivedAt: context.now });
    },
  }),

  'POST /projects/:id/restore': route({
    summary: 'Bring an archived project back',
    access: 'lead',
    input: byId,
    output: projectSchema,
    async run({ store, now }, { id }) {
      const project = await store.projects.require(id);
      if (project.archivedAt && now >= restorableUntil(project.archivedAt)) {
        throw conflict('archive_expired', `${project.name} was deleted over ${limits.archiveDays} days ago`);
      }
      return store.projects.update(project, { archived: false, archivedAt: null });
    },
  }),
};
