import type { ActivityEntry } from '@cockpit/core/schemas/activity';
import type { Page } from '@cockpit/core/schemas/pages';
import { useLiveRows } from './useLiveRows';
import { usePagedRead, type PagedRead } from './usePagedRead';

export function useUpdates(): PagedRead<Page<ActivityEntry>> {
  useLiveRows('activity:new');
  return usePagedRead('GET /activity', {});
}
