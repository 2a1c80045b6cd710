import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useRead, type Read } from './useRead';

export function useSprintView(sprintId: string | undefined): Read<SprintView> {
  return useRead('GET /sprints/:id', sprintId ? { id: sprintId } : null);
}
