import * as z from 'zod';
import { id, stamped } from './fields';

/** Remembers where a task came from, so that importing it again adds nothing. Its id is the task's. */
export const importedTaskSchema = z.object({ ...stamped, projectId: id, sourceKey: z.string() });
