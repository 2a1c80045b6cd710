import type { PersonLoad } from '@cockpit/core/schemas/planning';
import { useMembers } from './useMembers';

/** Everyone in the team by name and never by points, then the work that nobody in the team has. */
export function useEveryonesLoad(loads: readonly PersonLoad[]): PersonLoad[] {
  const members = [...useMembers().current].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const own = members.map(
    ({ userId }) =>
      loads.find(({ assigneeId }) => assigneeId === userId) ?? {
        assigneeId: userId,
        taskCount: 0,
        points: 0,
        donePoints: 0,
      },
  );
  return [...own, ...loads.filter((load) => !own.includes(load))];
}
