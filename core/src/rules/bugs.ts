import type { Bug } from '../schemas/qa';

export const openBugStatuses: Bug['status'][] = ['open', 'in_progress'];
export const seriousSeverities: Bug['severity'][] = ['high', 'critical'];
