import type { WorkflowSection } from '@cockpit/core/rules/projects';
import type { DesignView } from '@cockpit/core/schemas/designs';
import type { Workflow } from '@cockpit/core/schemas/projects';
import { countChanges, countedTables, sectionOf } from '@/lib/cache/workflowCounts';
import { useIsOffline } from './useIsOffline';
import { useMe } from './useMe';
import { useMembers } from './useMembers';
import { useRead } from './useRead';
import { useUnsentChanges } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

interface WorkflowRead {
  counts: Workflow | undefined;
  unsentSections: WorkflowSection[];
}

export function useWorkflow(projectId: string): WorkflowRead {
  const { queryClient, userId } = useWorkspace();
  const { role } = useMe();
  const { current } = useMembers();
  const isOffline = useIsOffline();
  const answer = useRead('GET /projects/:id/workflow', { id: projectId }).data;
  const changes = useUnsentChanges(countedTables).filter(
    ({ row }) => 'projectId' in row && row.projectId === projectId,
  );
  const leadCount = current.filter((member) => member.role === 'lead').length;
  const uploaded = (id: string): boolean =>
    queryClient.getQueryData<DesignView>(['GET /designs/:id', { id }])?.createdBy === userId;

  return {
    // Online, an answer can already hold an edit that is still in the queue, which would then count twice.
    counts:
      answer && isOffline ? countChanges(answer, changes, { userId, role, leadCount, uploaded }) : answer,
    unsentSections: changes.flatMap((change) => sectionOf(change) ?? []),
  };
}
