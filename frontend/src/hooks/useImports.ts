import type {
  ExportList,
  ImportPreview,
  ImportPreviewRequest,
  ImportRequest,
} from '@cockpit/core/schemas/imports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveEdit } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { explainProblem } from '@/lib/problems';
import { shareFile } from '@/services/sharing';
import { showSnack } from '@/store/snackbar';
import { useWorkspace } from './useWorkspace';

// 10 MB over a phone's connection.
const PREVIEW_TIMEOUT_MS = 120_000;

/** Not a query, so that a 10 MB file never reaches the cache on the device. */
export function useImportPreview(): UseMutationResult<ImportPreview, Error, ImportPreviewRequest> {
  const { api } = useWorkspace();
  return useMutation({
    mutationFn: (request) => api.request('POST /imports/preview', request, { timeout: PREVIEW_TIMEOUT_MS }),
    networkMode: 'always',
    gcTime: 0,
  });
}

export function useImport(): UseMutationResult<void, Error, ImportRequest> {
  return useMutation({
    async mutationFn(request) {
      const outcome = await saveEdit('POST /imports', request, {
        label: t('imports.submit', { count: request.rows.length }),
      });
      showSnack({
        message:
          outcome.status === 'saved'
            ? t('imports.done', { count: outcome.answer.added })
            : t('imports.queued'),
      });
    },
    networkMode: 'always',
  });
}

export function useCsvExport(sprintId: string): UseMutationResult<void, Error, ExportList> {
  const { api } = useWorkspace();
  return useMutation({
    async mutationFn(list) {
      const { fileName, csv } = await api.request('GET /sprints/:id/export', { id: sprintId, list });
      await shareFile({ name: fileName, mimeType: 'text/csv', content: csv });
    },
    onError: (error) => showSnack({ message: explainProblem(error), isProblem: true }),
    networkMode: 'always',
  });
}
