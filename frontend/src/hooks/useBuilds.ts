import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { buildLabel, handOver, startingState } from '@cockpit/core/rules/builds';
import { limits } from '@cockpit/core/rules/limits';
import { versionKey } from '@cockpit/core/rules/versions';
import type { Build, BuildResult, BuildSeries, NewBuild } from '@cockpit/core/schemas/builds';
import type { Page } from '@cockpit/core/schemas/pages';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useRead, type Read } from './useRead';
import { useToday } from './useToday';
import { useUnsentRow } from './useUnsentEdits';

export type Verdict = BuildResult['result'];

export function useBuilds(projectId: string, platform?: Build['platform']): PagedRead<Page<Build>> {
  return usePagedRead('GET /builds', platform ? { projectId, platform } : { projectId });
}

/** One that waits for this user opens offline too, from Today's queue. */
export function useBuild(id: string): Read<Build> {
  const unsent = useUnsentRow('builds', id);
  const waiting = useToday().data?.reviewQueue.find((item) => item.id === id);
  return useRead('GET /builds/:id', { id }, { fallback: waiting?.type === 'build' ? waiting.build : unsent });
}

/** The server also knows deleted and older builds, and this device its unsent ones, so the higher answer holds. */
export function useNextBuildNumber({ projectId, platform, version: typed }: BuildSeries): number {
  const version = typed.trim();
  const isAskable = version !== '' && version.length <= limits.version;
  const fromServer = useRead('GET /next-build-number', isAskable ? { projectId, platform, version } : null)
    .data?.buildNumber;
  const listed = useBuilds(projectId).data?.items.filter((build) => build.platform === platform) ?? [];
  const sameVersion = listed.filter((build) => build.versionKey === versionKey(version));
  return Math.max(fromServer ?? 1, ((sameVersion[0] ?? listed[0])?.buildNumber ?? 0) + 1);
}

export function addBuild(fields: Omit<NewBuild, 'id'>): Promise<unknown> {
  const stamp = unsentStamp();
  const build = {
    ...stamp,
    ...fields,
    ...startingState(fields.reviewerId, stamp.createdAt),
    versionKey: versionKey(fields.version),
    createdBy: currentWorkspace().userId,
  };
  return saveEdit(
    'POST /builds',
    { id: stamp.id, ...fields },
    { label: t('builds.labels.add', { build: buildLabel(build) }), changes: [created('builds', build)] },
  );
}

export function handBuildTo(build: Build, reviewerId: string): void {
  queueEdit(
    'POST /builds/:id/reviewer',
    { id: build.id, reviewerId },
    {
      label: t('builds.labels.hand', { build: buildLabel(build) }),
      changes: [updated('builds', build, handOver(reviewerId, currentInstant()))],
    },
  );
}

export function saveBuildResult(build: Build, result: Verdict, note: string | null): Promise<unknown> {
  return saveEdit(
    'POST /builds/:id/result',
    { id: build.id, result, note },
    {
      label: t(`builds.labels.${result}`, { build: buildLabel(build) }),
      changes: [updated('builds', build, { status: result, reviewNote: note, reviewedAt: currentInstant() })],
    },
  );
}

export function deleteBuild(build: Build): void {
  queueEdit(
    'DELETE /builds/:id',
    { id: build.id },
    { label: t('builds.labels.delete', { build: buildLabel(build) }), changes: [removed('builds', build)] },
  );
}
