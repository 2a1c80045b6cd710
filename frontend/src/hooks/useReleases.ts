import type { OutputOf } from '@cockpit/core/api/routes';
import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { plannedRelease, releaseEdit, releaseTransition } from '@cockpit/core/rules/releases';
import type { Day } from '@cockpit/core/rules/dates';
import type {
  ReleaseChanges,
  ReleasePlan,
  ReleaseState,
  ReleaseView,
  TimelineEntry,
} from '@cockpit/core/schemas/releases';
import type { Task } from '@cockpit/core/schemas/tasks';
import { dayInZoneOrLocal } from '@/lib/deviceDates';
import { queueEdit, saveEdit, unsentStamp, type Outcome } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentMoment, useClock } from '@/store/clock';
import { useMe } from './useMe';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useRead, type Read } from './useRead';
import { useWorkspace } from './useWorkspace';

const PAGE_SIZE = 100;

export type ReleaseGroup = PagedRead<OutputOf<'GET /releases'>>;
type NextRelease = OutputOf<'GET /next-release'>;

/** Each group is paged by itself, so a long history never stands between a reader and what is planned. */
export function useReleaseGroups(projectId: string): Record<ReleaseState, ReleaseGroup> {
  const input = { projectId, limit: PAGE_SIZE };
  return {
    shipped: usePagedRead('GET /releases', { ...input, state: 'shipped' }),
    in_review: usePagedRead('GET /releases', { ...input, state: 'in_review' }),
    planned: usePagedRead('GET /releases', { ...input, state: 'planned' }),
  };
}

export function useNextRelease(): Read<NextRelease> {
  return useRead('GET /next-release', {});
}

/** The release that Today shows opens at once, and offline too. */
export function useRelease(id: string | null): Read<ReleaseView> {
  const next = useWorkspace().queryClient.getQueryData<NextRelease>(['GET /next-release', {}])?.release;
  return useRead('GET /releases/:id', id ? { id } : null, { fallback: next?.id === id ? next : undefined });
}

/** Lateness is counted in the team's zone, so that everyone reads the same. */
export function useTeamDay(): Day {
  const { timeZone } = useMe().team;
  return useClock(({ now }) => dayInZoneOrLocal(now, timeZone));
}

/** The queue stores an edit's row, which has no need of the path or the notes. */
function entryOf({ path, notes, ...entry }: ReleaseView): TimelineEntry {
  return entry;
}

export function planRelease(projectId: string, plan: ReleasePlan): Promise<Outcome> {
  const release = { ...unsentStamp(), projectId, ...plannedRelease(plan) };
  return saveEdit(
    'POST /releases',
    { id: release.id, projectId, ...plan },
    {
      label: t('releases.edits.plan', plan),
      changes: [created('releases', release)],
    },
  );
}

export function changeRelease(release: ReleaseView, changes: ReleaseChanges): Promise<Outcome> {
  return saveEdit(
    'PATCH /releases/:id',
    { id: release.id, ...changes },
    {
      label: t('releases.edits.change', { version: release.version }),
      changes: [updated('releases', entryOf(release), releaseEdit(release, changes))],
    },
  );
}

function moveLabel({ version }: ReleaseView, state: ReleaseState): string {
  return t('releases.edits.move', { version, state: t(`releases.state.${state}`) });
}

export function moveRelease(release: ReleaseView, state: 'planned' | 'in_review', timeZone: string): void {
  queueEdit(
    'POST /releases/:id/state',
    { id: release.id, state },
    {
      label: moveLabel(release, state),
      changes: [
        updated('releases', entryOf(release), releaseTransition(release, state, currentMoment(timeZone))),
      ],
    },
  );
}

/** It shows as pending until the server agrees. */
export function shipRelease(release: ReleaseView): Promise<Outcome> {
  return saveEdit(
    'POST /releases/:id/state',
    { id: release.id, state: 'shipped' },
    { label: moveLabel(release, 'shipped') },
  );
}

export function deleteRelease(release: ReleaseView): void {
  const { id, version } = release;
  queueEdit(
    'DELETE /releases/:id',
    { id },
    {
      label: t('releases.edits.delete', { version }),
      changes: [removed('releases', entryOf(release))],
    },
  );
}

export function tieTask(task: Task, releaseId: string | null): void {
  queueEdit(
    'PATCH /tasks/:id',
    { id: task.id, releaseId },
    {
      label: t('releases.edits.tie', { title: task.title }),
      changes: [updated('tasks', task, { releaseId })],
    },
  );
}
