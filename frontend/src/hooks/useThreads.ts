import { created, removed } from '@cockpit/core/offline/rowChanges';
import { limits } from '@cockpit/core/rules/limits';
import type { Page } from '@cockpit/core/schemas/pages';
import type { LinkTarget, LinkType, ThreadMessage } from '@cockpit/core/schemas/threads';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { useLiveRows } from './useLiveRows';
import { usePagedRead, type PagedRead } from './usePagedRead';

export type MessageLink = LinkTarget & { type: LinkType };

export function useMessages(projectId: string): PagedRead<Page<ThreadMessage>> {
  useLiveRows('message:new', projectId);
  return usePagedRead('GET /messages', { projectId });
}

export function useLinkTargets(projectId: string, type: LinkType): PagedRead<Page<LinkTarget>> {
  return usePagedRead('GET /link-targets', { projectId, type, limit: limits.pageSize.max });
}

export function postMessage(projectId: string, body: string, link: MessageLink | null): Promise<unknown> {
  const stamp = unsentStamp();
  const input = { id: stamp.id, projectId, body, linkType: link?.type ?? null, linkId: link?.id ?? null };
  const row = {
    ...stamp,
    ...input,
    authorId: currentWorkspace().userId,
    linkTitle: link?.title ?? null,
    sentAt: stamp.createdAt,
  };
  return saveEdit('POST /messages', input, {
    label: t('threads.sendLabel', { body }),
    changes: [created('messages', row)],
  });
}

export function deleteMessage(message: ThreadMessage): void {
  queueEdit(
    'DELETE /messages/:id',
    { id: message.id },
    { label: t('threads.delete', { body: message.body }), changes: [removed('messages', message)] },
  );
}
