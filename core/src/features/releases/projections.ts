import type { ProjectionsFor, Viewer } from '../../offline/projection';
import { applyToList, applyToPage, applyToRow, changesTo, type RowChange } from '../../offline/rowChanges';
import { oldestFirst } from '../../rules/order';
import { emptyTally, newestBuilds, tallyPath } from '../../rules/releaseReadiness';
import { compareReleases } from '../../rules/releases';
import type { ReleasePath, ReleaseTally, ReleaseView } from '../../schemas/releases';
import type { TableName } from '../../schemas/tables';
import type { releaseRoutes } from './routes';

const tallyTables: TableName[] = ['projects', 'releases', 'tasks', 'changeRequests', 'builds', 'bugs'];
const pathTables: TableName[] = [...tallyTables, 'docs', 'designs'];

function applyToPath(view: ReleaseView, changes: readonly RowChange[], viewer: Viewer): ReleasePath {
  const { path } = view;
  const belongs = (row: { releaseId: string | null }): boolean => row.releaseId === view.id;
  const tied = { belongs, compare: oldestFirst };
  const builds = applyToList(path.builds, changes, 'builds', {
    belongs: (build) =>
      build.projectId === view.projectId && build.versionKey === view.versionKey && !build.deletedAt,
  });
  const edited: ReleasePath = {
    docs: applyToList(path.docs, changes, 'docs', tied),
    designs: applyToList(path.designs, changes, 'designs', tied),
    changeRequests: applyToList(path.changeRequests, changes, 'changeRequests', {
      ...tied,
      belongs: (request) =>
        belongs(request) && (request.state !== 'draft' || request.proposerId === viewer.userId),
    }),
    tasks: applyToList(path.tasks, changes, 'tasks', tied),
    builds: builds === path.builds ? builds : newestBuilds(builds),
    bugs: applyToList(path.bugs, changes, 'bugs', tied),
  };
  const isSame = (Object.keys(path) as (keyof ReleasePath)[]).every((list) => edited[list] === path[list]);
  return isSame ? path : edited;
}

/** The tally moves by the difference that the edits make, since it can count rows beyond the lists. */
function applyToReleaseView(view: ReleaseView, changes: readonly RowChange[], viewer: Viewer): ReleaseView {
  const edited = applyToRow(view, changes, 'releases');
  const path = applyToPath(view, changes, viewer);
  if (path === view.path) return edited;
  const [before, after] = [tallyPath(view.path), tallyPath(path)];
  const tally = { ...view.tally };
  for (const count of Object.keys(tally) as (keyof ReleaseTally)[])
    tally[count] += after[count] - before[count];
  return { ...edited, path, tally };
}

export const releaseProjections: ProjectionsFor<typeof releaseRoutes> = {
  'GET /releases': {
    tables: tallyTables,
    apply(page, changes, { projectId, state }) {
      const edited = applyToPage(page, changes, 'releases', {
        belongs: (release) => release.projectId === projectId && (!state || release.state === state),
        compare: compareReleases,
        complete: (release) => ({ tally: emptyTally, ...release }),
      });
      return edited === page
        ? page
        : { ...edited, total: page.total + edited.items.length - page.items.length };
    },
  },
  'GET /releases/:id': {
    tables: pathTables,
    seed(changes, { id }) {
      const creation = changesTo(changes, 'releases').find(
        ({ kind, row }) => kind === 'create' && row.id === id,
      );
      const path = { docs: [], designs: [], changeRequests: [], tasks: [], builds: [], bugs: [] };
      return creation && { ...creation.row, tally: emptyTally, path };
    },
    apply: (view, changes, _input, viewer) => applyToReleaseView(view, changes, viewer),
  },
  'GET /next-release': {
    tables: pathTables,
    apply(answer, changes, _input, viewer) {
      if (!answer.release) return answer;
      const { id } = answer.release;
      const isGone = changes.some(({ kind, row }) => kind === 'remove' && row.id === id);
      const release = isGone ? null : applyToReleaseView(answer.release, changes, viewer);
      return release === answer.release ? answer : { release };
    },
  },
};
