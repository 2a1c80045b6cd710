import { buildLabel } from '@cockpit/core/rules/builds';
import type { Build } from '@cockpit/core/schemas/builds';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomScreen } from '@/components/rooms/RoomScreen';
import { EmptyState, ListRow, PagedList, Segments } from '@/components/ui';
import { useBuilds } from '@/hooks/useBuilds';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { AddBuildSheet } from './AddBuildSheet';
import { buildBadges, platformIcons, platformOptions, statusTones } from './badges';

function BuildRow({ build }: { build: Build }): ReactElement {
  const { t } = useTranslation();
  const { shortNameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  const reviewer = build.reviewerId
    ? t('builds.reviewedBy', { name: shortNameOf(build.reviewerId) })
    : t('builds.noReviewer');
  return (
    <ListRow
      icon={platformIcons[build.platform]}
      tone={statusTones[build.status]}
      title={buildLabel(build)}
      subtitle={t('builds.byline', { reviewer, ago: formatAgo(build.createdAt, now) })}
      badges={buildBadges(build)}
      isUnsent={useIsUnsent(build.id)}
      onPress={() => openItem('build', build.id)}
    />
  );
}

export function BuildCenterScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();

  const [platform, setPlatform] = useState<Build['platform']>();
  const [isAdding, setAdding] = useState(false);
  const read = useBuilds(projectId, platform);
  const add = (): void => setAdding(true);

  return (
    <RoomScreen
      projectId={projectId}
      title={t('builds.title')}
      add={{ title: t('builds.add'), onPress: add }}
    >
      <Segments
        label={t('builds.form.platform')}
        options={[{ value: undefined, label: t('builds.all') }, ...platformOptions]}
        value={platform}
        onChange={setPlatform}
      />
      <PagedList
        key={platform}
        read={read}
        perRow={1}
        renderRow={(build) => <BuildRow build={build} />}
        empty={
          <EmptyState
            icon="hammer"
            title={t('builds.empty')}
            text={t('builds.emptyText')}
            action={{ title: t('builds.addFirst'), onPress: add }}
          />
        }
      />
      {isAdding && (
        <AddBuildSheet
          projectId={projectId}
          like={{ platform, ...read.data?.items[0], reviewerId: null }}
          onClose={() => setAdding(false)}
        />
      )}
    </RoomScreen>
  );
}
