import { updated } from '@cockpit/core/offline/rowChanges';
import type { Day } from '@cockpit/core/rules/dates';
import type { Digest, HistoryEntry } from '@cockpit/core/schemas/history';
import type { Page } from '@cockpit/core/schemas/pages';
import { queueEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useRead, type Read } from './useRead';

export function useItemHistory(refId: string): PagedRead<Page<HistoryEntry>> {
  return usePagedRead('GET /history', { refId });
}

/** What redrew a day's line and can't be told from the sprint's rows as they are now. */
export function useDayRevisions(sprintId: string, day: Day | null): PagedRead<Page<HistoryEntry>> {
  return usePagedRead('GET /history', day ? { sprintId, day, kinds: 'task_reopened,task_estimated' } : null);
}

export function useDigest(): Read<Digest> {
  return useRead('GET /digest', {});
}

export function dismissDigest({ throughSeq }: Digest): void {
  const mark = { ...unsentStamp(), id: currentWorkspace().userId, throughSeq };
  queueEdit(
    'POST /digest/dismiss',
    { throughSeq },
    { label: t('digest.dismissLabel'), changes: [updated('digestMarks', mark, { throughSeq })] },
  );
}
