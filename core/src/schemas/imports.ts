import * as z from 'zod';
import { limits } from '../rules/limits';
import { id, optionalText, stamped, wholeNumber } from './fields';
import { taskSchema } from './tasks';

export const MAX_IMPORT_COLUMNS = 2_000;
export const TOO_MANY_ROWS = 'This has more than 5,000 rows. Split it, or export open work only.';

/** Remembers where a task came from, so that importing it again adds nothing. Its id is the task's. */
export const importedTaskSchema = z.object({ ...stamped, projectId: id, sourceKey: z.string() });

/** One task a line, a table under a header row, or a table without one. */
const importLayout = z.enum(['lines', 'table', 'headless'], 'Choose lines, table or headless');
export type ImportLayout = z.infer<typeof importLayout>;

/** Column numbers from 0. A field takes the first of its columns that has a value. */
const sourceColumns = z.array(wholeNumber(0, MAX_IMPORT_COLUMNS - 1)).max(10);
const columnMappingSchema = z.object({
  title: sourceColumns,
  points: sourceColumns,
  status: sourceColumns,
  assignee: sourceColumns,
  key: sourceColumns,
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type ImportField = keyof ColumnMapping;

export const importPreviewRequest = z.object({
  sprintId: id,
  text: z.string('Paste some lines or choose a file').max(limits.importBytes, 'An import can be up to 10 MB'),
  layout: importLayout.optional(),
  mapping: columnMappingSchema.partial().optional(),
});
export type ImportPreviewRequest = z.infer<typeof importPreviewRequest>;

/** Title, points, status, assignee and source key. A tuple, so that 5,000 of them fit a phone's edit queue. */
const importRowSchema = z.tuple([
  taskSchema.shape.title,
  taskSchema.shape.points,
  z.enum(['todo', 'doing'], 'Only open work can be imported'),
  id.nullable(),
  optionalText(limits.title),
]);
export type ImportRow = z.infer<typeof importRowSchema>;

const importNoteSchema = z.object({
  /** From 1, as a spreadsheet numbers it. */
  row: z.number(),
  title: z.string(),
  /** A flagged row is imported, with the change that the reason names. */
  outcome: z.enum(['skipped', 'flagged']),
  reason: z.string(),
});
export type ImportNote = z.infer<typeof importNoteSchema>;

export const importPreviewSchema = z.object({
  layout: importLayout,
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  mapping: columnMappingSchema,
  rows: z.array(importRowSchema),
  notes: z.array(importNoteSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importRequest = z.object({
  sprintId: id,
  rows: z
    .array(importRowSchema, 'Send the rows of a preview')
    .min(1, 'There is nothing to import')
    .max(limits.importRows, TOO_MANY_ROWS),
});
export type ImportRequest = z.infer<typeof importRequest>;

export const importResultSchema = z.object({ added: z.number(), alreadyThere: z.number() });
export type ImportResult = z.infer<typeof importResultSchema>;

export const exportRequest = z.object({ id, list: z.enum(['tasks', 'spend'], 'Choose tasks or spend') });
export type ExportList = z.infer<typeof exportRequest>['list'];

export const csvFileSchema = z.object({ fileName: z.string(), csv: z.string() });
export type CsvFile = z.infer<typeof csvFileSchema>;
