import { timelineStates } from '@cockpit/core/rules/releases';
import type { ReleaseState } from '@cockpit/core/schemas/releases';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Loaded, Screen } from '@/components/ui';
import { Panes } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { useReleaseGroups, useTeamDay, type ReleaseGroup } from '@/hooks/useReleases';
import { itemLink } from '@/lib/links';
import { ReleaseSheet } from './ReleaseSheet';
import { TimelineAxis } from './TimelineAxis';
import { TimelineRail } from './TimelineRail';
import { groupRows, isOverdue, withToday, type TimelineRow } from './timelineRows';

// On a phone, history is folded so that today is on the first screen.
const RECENTLY_SHIPPED = 2;

function Timeline({ groups }: { groups: Record<ReleaseState, ReleaseGroup> }): ReactElement {
  const isWide = useIsWide();
  const today = useTeamDay();
  const [isOpen, setOpen] = useState(false);
  const [shipped, inReview, planned] = timelineStates.map((state) => groups[state].data);
  const releases = useMemo(
    () => [shipped, inReview, planned].flatMap((page) => page?.items ?? []),
    [shipped, inReview, planned],
  );
  const axis = <TimelineAxis releases={releases} today={today} />;
  const rowsOf = (state: ReleaseState, most?: number): TimelineRow[] => {
    const page = groups[state].data;
    return page ? groupRows(state, page, most) : [];
  };

  if (!isWide) {
    const rows = [
      ...rowsOf('shipped', isOpen ? undefined : RECENTLY_SHIPPED),
      ...rowsOf('in_review'),
      ...rowsOf('planned'),
    ];
    return (
      <TimelineRail
        rows={withToday(rows, today)}
        groups={groups}
        today={today}
        header={axis}
        history={{ isOpen, setOpen }}
      />
    );
  }
  return (
    <>
      {axis}
      <Panes>
        {timelineStates.map((state) => (
          <Column key={state} fill>
            <TimelineRail
              rows={
                groups[state].data?.items.some((release) => isOverdue(release, today))
                  ? withToday(rowsOf(state), today)
                  : rowsOf(state)
              }
              groups={groups}
              today={today}
            />
          </Column>
        ))}
      </Panes>
    </>
  );
}

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const { isLead } = useMe();
  const project = useProject(projectId);
  const groups = useReleaseGroups(projectId);
  const [isPlanning, setPlanning] = useState(false);
  const reads = Object.values(groups);
  const plan = (): void => setPlanning(true);

  return (
    <Screen
      fixed
      wide
      title={t('releases.title')}
      subtitle={project?.name}
      parent={itemLink('project', projectId)}
      actions={[isLead && project && { icon: 'add', label: t('releases.form.plan'), onPress: plan }]}
    >
      <Loaded read={reads.find(({ data }) => !data) ?? groups.planned}>
        {() =>
          reads.some(({ data }) => data?.total) ? (
            <Timeline groups={groups} />
          ) : (
            <EmptyState
              icon="rocket"
              title={t('releases.empty.title')}
              text={t(isLead ? 'releases.empty.lead' : 'releases.empty.member')}
              action={isLead && { title: t('releases.form.plan'), onPress: plan }}
            />
          )
        }
      </Loaded>
      {isPlanning && <ReleaseSheet projectId={projectId} onClose={() => setPlanning(false)} />}
    </Screen>
  );
}
