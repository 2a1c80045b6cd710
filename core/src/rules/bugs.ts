import type { Bug } from '../schemas/qa';

export const bugSeverities = ['low', 'medium', 'high', 'critical'] as const;
export const bugStatuses = ['open', 'in_progress', 'fixed', 'closed'] as const;

export const openBugStatuses: Bug['status'][] = ['open', 'in_progress'];
export const seriousSeverities: Bug['severity'][] = ['high', 'critical'];

export function isOpenBug(bug: Pick<Bug, 'status'>): boolean {
  return openBugStatuses.includes(bug.status);
}

/** A bug enters the rollup when it is created as, or raised to, high or critical. */
export function entersRollup(before: Bug['severity'] | null, after: Bug['severity']): boolean {
  const isRaised = !before || bugSeverities.indexOf(after) > bugSeverities.indexOf(before);
  return isRaised && seriousSeverities.includes(after);
}
