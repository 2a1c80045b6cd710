import type { TeamScope } from '../../api/context';
import { conflict } from '../../api/errors';
import { route } from '../../api/route';
import { openBugStatuses } from '../../rules/bugs';
import { limits } from '../../rules/limits';
import { pageOf, pageRequest, queryFlag } from '../../schemas/pages';
import {
  newProjectRequest,
  projectSchema,
  projectSummarySchema,
  type Project,
  type ProjectSummary,
} from '../../schemas/projects';
import { listPage, OLDEST_FIRST } from '../../store/paging';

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
      if ((await store.projects.count({ key })) > 0) {
        throw conflict('duplicate_key', `Another project already uses ${key}`, 'key');
      }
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
};
