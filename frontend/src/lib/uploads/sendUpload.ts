import { invalid, tooLarge } from '@cockpit/core/api/errors';
import { apiHeaders } from '@cockpit/core/api/headers';
import { created } from '@cockpit/core/offline/rowChanges';
import type { UploadedImage } from '@cockpit/core/schemas/designs';
import axios, { type AxiosResponseTransformer } from 'axios';
import { imageFiles } from '@/services/imageFiles';
import { readingFrom, writeIntoCache } from '../cache/queryClient';
import { t } from '../i18n';
import { viewerAt } from '../viewer';
import type { Workspace } from '../workspace';
import type { Upload } from './lane';

const TIMEOUT_MS = 10 * 60_000;

// A proxy with a smaller limit answers with a page of its own, which would pass for being offline.
const explainProxyLimit: AxiosResponseTransformer = (data, _headers, status) =>
  status === 413 && !data?.code ? tooLarge(t('designs.upload.proxyLimit')).body : data;

/** Both requests have keys that outlive a restart, so sending again never makes a second design. */
export async function sendUpload(
  { api, queryClient, userId }: Workspace,
  { design }: Upload,
  signal: AbortSignal,
  onProgress: (percent: number) => void,
): Promise<void> {
  const file = await imageFiles.read(userId, design.id);
  if (!file) throw invalid('file', t('designs.upload.fileLost'));
  const form = new FormData();
  form.append('file', file);
  const { imageUrl } = await api.send<UploadedImage>({
    method: 'POST',
    url: '/uploads',
    data: form,
    headers: { 'content-type': 'multipart/form-data', [apiHeaders.idempotencyKey]: `${design.id}.image` },
    timeout: TIMEOUT_MS,
    signal,
    transformResponse: [axios.defaults.transformResponse ?? [], explainProxyLimit].flat(),
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
  });

  const headers = { [apiHeaders.idempotencyKey]: `${design.id}.design` };
  const saved = await api.request('POST /designs', { ...design, imageUrl }, { headers, signal });
  writeIntoCache(queryClient, [created('designs', saved)], viewerAt(userId));
  void queryClient.invalidateQueries(readingFrom(['designs']));
}
