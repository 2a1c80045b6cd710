import { consequenceOf } from '@cockpit/core/rules/changeRequests';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { Column, Text } from '@/components/ui';
import { useAffectedSprint } from '@/hooks/useChangeRequests';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

function consequenceLine(view: SprintView, pointsDelta: number): string {
  const { total: points, pace } = consequenceOf(view, pointsDelta);
  const total = t('changeRequests.consequence.total', {
    before: formatNumber(points.before),
    after: formatNumber(points.after),
  });
  if (!pace) return t('changeRequests.consequence.overdue', { total });
  const trend = pace.after === pace.before ? 'same' : pace.after > pace.before ? 'up' : 'down';
  return t(`changeRequests.consequence.${trend}`, {
    total,
    before: formatNumber(pace.before),
    after: formatNumber(pace.after),
  });
}

/** What approving these points would do to the project's active sprint. */
export function Consequence({
  projectId,
  pointsDelta,
}: {
  projectId: string;
  pointsDelta: number;
}): ReactElement | null {
  const view = useAffectedSprint(projectId);
  if (view === undefined) return null;
  if (view === null) return <Text>{t('changeRequests.consequence.noSprint')}</Text>;
  return (
    <Column gap="none">
      <Text variant="meta">{t('changeRequests.consequence.ifApproved', { sprint: view.sprint.name })}</Text>
      <Text variant="label">{consequenceLine(view, pointsDelta)}</Text>
    </Column>
  );
}
