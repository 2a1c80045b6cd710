import * as z from 'zod';
import { id, stamped } from './fields';

export const activityType = z.enum(['cr_new', 'cr_decided', 'build_result', 'qa_bug', 'qa_run_failed']);
export type ActivityType = z.infer<typeof activityType>;

export const activityEntrySchema = z.object({
  ...stamped,
  teamId: id,
  projectId: id,
  type: activityType,
  refId: id,
  actorId: id,
  summary: z.string(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
