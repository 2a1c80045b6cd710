import { limits } from '@cockpit/core/rules/limits';
import type { Page } from '@cockpit/core/schemas/pages';
import type { Planning } from '@cockpit/core/schemas/planning';
import type { SprintSummary } from '@cockpit/core/schemas/sprints';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useRead, type Read } from './useRead';
import { useToday } from './useToday';

/** Today holds every active sprint, so those open at once, and offline too. */
export function useSprintView(sprintId: string | undefined): Read<SprintView> {
  const fallback = useToday().data?.sprints.find(({ sprint }) => sprint.id === sprintId);
  return useRead('GET /sprints/:id', sprintId ? { id: sprintId } : null, { fallback });
}

/** A project's active and planned sprints, the earliest first. */
export function useOpenSprints(projectId: string | undefined): SprintSummary[] {
  const input = projectId ? ({ projectId, state: 'open', limit: limits.pageSize.max } as const) : null;
  return [...(usePagedRead('GET /sprints', input).data?.items ?? [])].reverse();
}

/** The planned sprint that starts first, in any project. */
export function useNextPlannedSprint(): SprintSummary | undefined {
  return usePagedRead('GET /sprints', { state: 'planned', limit: limits.pageSize.max }).data?.items.at(-1);
}

export function useClosedSprints(projectId: string): PagedRead<Page<SprintSummary>> {
  return usePagedRead('GET /sprints', { projectId, state: 'closed', limit: 5 });
}

export function usePlanning(projectId: string | undefined): Read<Planning> {
  return useRead('GET /projects/:id/planning', projectId ? { id: projectId } : null);
}
