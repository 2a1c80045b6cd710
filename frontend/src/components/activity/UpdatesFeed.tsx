import { activityItemTypes } from '@cockpit/core/rules/notifications';
import type { ActivityEntry, ActivityType } from '@cockpit/core/schemas/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PagedList, type IconName } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useUpdates } from '@/hooks/useUpdates';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import type { Tone } from '@/theme';

const looks: Record<ActivityType, { icon: IconName; tone: Tone }> = {
  cr_new: { icon: 'git-pull-request', tone: 'violet' },
  cr_decided: { icon: 'lock-closed', tone: 'pink' },
  build_result: { icon: 'hammer', tone: 'info' },
  qa_bug: { icon: 'bug', tone: 'danger' },
  qa_run_failed: { icon: 'flask', tone: 'warning' },
};

function UpdateRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation();
  const project = useProject(entry.projectId);
  const { shortNameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  return (
    <ListRow
      {...looks[entry.type]}
      title={entry.summary}
      subtitle={t('activity.byline', {
        project: project?.key,
        name: shortNameOf(entry.actorId),
        ago: formatAgo(entry.createdAt, now),
      })}
      onPress={() => openItem(activityItemTypes[entry.type], entry.refId)}
    />
  );
}

export function UpdatesFeed(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      read={useUpdates()}
      renderRow={(entry) => <UpdateRow entry={entry} />}
      empty={<EmptyState icon="pulse" title={t('activity.empty')} text={t('activity.emptyText')} />}
    />
  );
}
