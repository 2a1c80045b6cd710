import { route } from '../../api/route';
import { limits } from '../../rules/limits';
import {
  csvFileSchema,
  exportRequest,
  importPreviewRequest,
  importPreviewSchema,
  importRequest,
  importResultSchema,
} from '../../schemas/imports';
import { requireInProject } from '../projects/lookup';
import { exportCsv } from './exportCsv';
import { importTasks, previewImport } from './importTasks';

export const importRoutes = {
  'POST /imports/preview': route({
    summary: 'Read pasted lines or a CSV export, and say what importing it would add, skip and change',
    access: 'member',
    input: importPreviewRequest,
    output: importPreviewSchema,
    readOnly: true,
    // JSON doubles each quote, tab and line end.
    maxBodyBytes: limits.importBytes * 2,
    run: previewImport,
  }),

  'POST /imports': route({
    summary: 'Add the rows of a preview to an open sprint, all or none, leaving out those already there',
    access: 'member',
    input: importRequest,
    output: importResultSchema,
    status: 201,
    maxBodyBytes: limits.importBytes,
    run: importTasks,
  }),

  'GET /sprints/:id/export': route({
    summary: 'A sprint’s tasks or spend as CSV that is safe to open in a spreadsheet',
    access: 'member',
    input: exportRequest,
    output: csvFileSchema,
    run: async (context, { id, list }) =>
      exportCsv(context, await requireInProject(context, context.store.sprints, id), list),
  }),
};
