import type { TeamScope } from '../../api/context';
import { writeTeam } from '../../api/teamScope';
import type { Ports } from '../../ports';
import type { Instant } from '../../rules/dates';
import { teamTables, type TeamTableName } from '../../schemas/tables';
import { everyTeamStore } from '../../store/stores';
import type { Table } from '../../store/table';

const IDS_PER_STATEMENT = 500;

const projectTables = (Object.keys(teamTables) as TeamTableName[]).filter(
  (name) => 'projectId' in teamTables[name].shape,
);

async function purgeProject({ store }: TeamScope, projectId: string): Promise<void> {
  // A focus item belongs to a person, but repeats the title of its task or bug.
  const where = { projectId };
  const linked = [
    ...(await store.tasks.pick(['id'], { where })),
    ...(await store.bugs.pick(['id'], { where })),
  ];
  while (linked.length > 0) {
    await store.focusItems.remove({ refId: { in: linked.splice(0, IDS_PER_STATEMENT).map(({ id }) => id) } });
  }
  for (const name of projectTables)
    await (store[name] as unknown as Table<{ id: string; projectId: string }>).remove(where);
  await store.projects.remove({ id: projectId });
}

/** Deletes each project that was archived before `archivedBefore`, with everything in it. */
export async function purgeArchivedProjects(
  ports: Ports,
  now: Instant,
  archivedBefore: Instant,
): Promise<void> {
  const isDue = { archived: true, archivedAt: { lt: archivedBefore } };
  for (const { id, teamId } of await everyTeamStore(ports.engine).projects.list({ where: isDue })) {
    await writeTeam(ports, { teamId, actorId: null, now }, async (scope) => {
      // A Lead may have restored it, or another instance purged it, while this waited for the team's lock.
      if ((await scope.store.projects.count({ ...isDue, id })) > 0) await purgeProject(scope, id);
    });
  }
}
