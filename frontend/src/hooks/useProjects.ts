import { limits } from '@cockpit/core/rules/limits';
import type { Page } from '@cockpit/core/schemas/pages';
import type { ProjectSummary } from '@cockpit/core/schemas/projects';
import { useRead, type Read } from './useRead';

/** One page holds every project that a team can have. */
export function useProjects(): Read<Page<ProjectSummary>> {
  return useRead('GET /projects', { limit: limits.teamProjects });
}

export function useProject(projectId: string | undefined): ProjectSummary | undefined {
  return useProjects().data?.items.find(({ id }) => id === projectId);
}

export function useProjectRead(projectId: string): Read<ProjectSummary> {
  return useRead('GET /projects/:id', { id: projectId }, { fallback: useProject(projectId) });
}

export function useDeletedProjects(): ProjectSummary[] {
  return useRead('GET /projects', { archived: true, limit: limits.teamProjects }).data?.items ?? [];
}
