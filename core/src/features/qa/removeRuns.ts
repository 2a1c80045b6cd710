import type { TeamScope } from '../../api/context';
import type { TestRun } from '../../schemas/qa';
import { forgetMentionsOf } from '../activity/forget';

const RUNS_AT_A_TIME = 500;

/** Deletes runs with their rollup entries, and unties the bugs that were logged from them. */
export async function removeRuns(
  scope: TeamScope,
  where: Pick<TestRun, 'projectId'> & Partial<Pick<TestRun, 'id' | 'testCaseId'>>,
): Promise<void> {
  const { store } = scope;
  const { projectId } = where;
  const runs = await store.testRuns.pick(['id'], { where, limit: RUNS_AT_A_TIME });
  const ids = runs.map(({ id }) => id);
  await store.bugs.updateWhere({ projectId, sourceRunId: { in: ids } }, { sourceRunId: null });
  await forgetMentionsOf(scope, ids);
  await store.testRuns.remove({ id: { in: ids } });
  if (runs.length === RUNS_AT_A_TIME) await removeRuns(scope, where);
}
