import type { TeamScope } from '../../api/context';
import { conflict } from '../../api/errors';
import { buildLabel } from '../../rules/builds';
import { versionKey } from '../../rules/versions';
import type { Build, BuildSeries } from '../../schemas/builds';
import type { Where } from '../../store/engine';
import { NEWEST_FIRST } from '../../store/paging';

function inSeries({ projectId, platform, version }: BuildSeries): Where<Build> {
  return { projectId, platform, versionKey: versionKey(version) };
}

function highestBuild({ store }: TeamScope, where: Where<Build>): Promise<Build | null> {
  return store.builds.first({ where, orderBy: [['buildNumber', 'desc']] });
}

/** Failed and deleted builds count too: a number is never used twice. */
export async function checkNumberRises(
  scope: TeamScope,
  build: BuildSeries & Pick<Build, 'buildNumber'>,
): Promise<void> {
  const highest = await highestBuild(scope, inSeries(build));
  if (!highest || build.buildNumber > highest.buildNumber) return;
  const fact = highest.deletedAt ? 'was deleted, but its number stays used' : 'already exists';
  throw conflict(
    'build_number',
    `Build number must be higher than ${highest.buildNumber}: ${buildLabel(highest)} ${fact}`,
    'buildNumber',
  );
}

/** A new version counts on from the platform's latest build, as build servers do. */
export async function nextBuildNumber(scope: TeamScope, series: BuildSeries): Promise<number> {
  const { projectId, platform } = series;
  const last =
    (await highestBuild(scope, inSeries(series))) ??
    (await scope.store.builds.first({ where: { projectId, platform }, orderBy: NEWEST_FIRST }));
  return (last?.buildNumber ?? 0) + 1;
}

/** Points each failed build of a series at the newest build. */
export async function markSuperseded(scope: TeamScope, series: BuildSeries): Promise<void> {
  const live = { ...inSeries(series), deletedAt: null };
  const newest = await highestBuild(scope, live);
  if (!newest) return;
  const { builds } = scope.store;
  await builds.updateWhere(
    { ...live, status: 'failed', id: { not: newest.id } },
    { supersededById: newest.id },
  );
  if (newest.supersededById) await builds.update(newest, { supersededById: null });
}
