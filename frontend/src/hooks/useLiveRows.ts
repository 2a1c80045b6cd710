import { created } from '@cockpit/core/offline/rowChanges';
import { useEffect } from 'react';
import { writeIntoCache } from '@/lib/cache/queryClient';
import { viewerAt } from '@/lib/viewer';
import { useWorkspace } from './useWorkspace';

const tableOf = { 'message:new': 'messages', 'pin:new': 'pins', 'activity:new': 'activity' } as const;

/** Shows the rows that an event carries as they arrive. Messages and pins need their project's room. */
export function useLiveRows(event: keyof typeof tableOf, projectId?: string): void {
  const { realtime, queryClient, userId } = useWorkspace();
  useEffect(() => {
    if (projectId) realtime.watchProject(projectId);
    return realtime.on(event, (row) =>
      writeIntoCache(queryClient, [created(tableOf[event], row)], viewerAt(userId)),
    );
  }, [realtime, queryClient, userId, event, projectId]);
}
