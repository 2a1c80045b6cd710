import type { Day } from '@cockpit/core/rules/dates';
import { releaseDay } from '@cockpit/core/rules/releases';
import type { ReleaseState } from '@cockpit/core/schemas/releases';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, List, Row, ShowMore, Text } from '@/components/ui';
import type { ReleaseGroup } from '@/hooks/useReleases';
import { formatDay } from '@/lib/format';
import { colors, radius, space } from '@/theme';
import { RailRow } from './Rail';
import { stateLooks } from './releaseText';
import { TimelineCard } from './TimelineCard';
import type { TimelineRow } from './timelineRows';

const CARD_TITLE_MIDDLE = 26;
const MOST_FOLLOWED = 8;

function RailDate({ day, today }: { day?: Day; today: Day }): ReactElement {
  return (
    <View style={styles.aside}>
      {day && (
        <View style={styles.date}>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {Number(day.slice(-2))}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.2}>
            {formatDay(day).replace(/[\d\s-]/g, '')}
          </Text>
          {!day.startsWith(today.slice(0, 4)) && (
            <Text variant="meta" maxFontSizeMultiplier={1.1}>
              {day.slice(0, 4)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** Asks for the group's next page as it scrolls into view. Its button is for when that fails. */
function NextPage({ group, cursor }: { group: ReleaseGroup; cursor: string }): ReactElement {
  const askedFor = useRef<string>(null);
  useEffect(() => {
    if (askedFor.current !== cursor) group.loadMore?.();
    askedFor.current = cursor;
  });
  return <ShowMore read={group} />;
}

interface TimelineRailProps {
  rows: TimelineRow[];
  groups: Record<ReleaseState, ReleaseGroup>;
  today: Day;
  header?: ReactNode;
  /** Where the shipped group can be folded. */
  history?: { isOpen: boolean; setOpen(isOpen: boolean): void };
}

export function TimelineRail({ rows, groups, today, header, history }: TimelineRailProps): ReactElement {
  const { t } = useTranslation();

  const followed = rows
    .filter(({ kind, state }) => kind === 'release' && state !== 'shipped')
    .slice(0, MOST_FOLLOWED);

  function renderRow(row: TimelineRow, index: number): ReactElement {
    const { tone, icon } = stateLooks[row.state];
    const aside = (
      <RailDate day={row.kind === 'release' ? releaseDay(row.release) : undefined} today={today} />
    );
    const rail = { aside, tone, isFirst: index === 0, isLast: index === rows.length - 1 };
    switch (row.kind) {
      case 'heading':
        return (
          <RailRow {...rail} node={icon}>
            <Row wrap top>
              <Row>
                <Text variant="heading" level={2}>
                  {t(`releases.state.${row.state}`)}
                </Text>
                <Badge text={String(row.total)} tone={tone} />
              </Row>
              {row.state === 'shipped' && history?.isOpen && (
                <Button look="ghost" title={t('releases.showFewer')} onPress={() => history.setOpen(false)} />
              )}
            </Row>
          </RailRow>
        );
      case 'release':
        return (
          <RailRow {...rail} node={row.state === 'planned' ? 'hollow' : 'full'} nodeAt={CARD_TITLE_MIDDLE}>
            <TimelineCard release={row.release} today={today} isFollowed={followed.includes(row)} />
          </RailRow>
        );
      case 'today':
        return (
          <RailRow {...rail} tone="pink" node="full">
            <Row style={styles.today}>
              <Text variant="label" color="pink">
                {t('releases.todayIs', { day: formatDay(today, 'long') })}
              </Text>
              <View style={styles.todayLine} />
            </Row>
          </RailRow>
        );
      case 'earlier':
        return (
          <RailRow {...rail}>
            <Button
              look="ghost"
              title={t('releases.showEarlier', { count: row.count })}
              onPress={() => history?.setOpen(true)}
            />
          </RailRow>
        );
      case 'more':
        return (
          <RailRow {...rail}>
            <NextPage group={groups[row.state]} cursor={row.cursor} />
          </RailRow>
        );
      case 'none':
        return (
          <RailRow {...rail}>
            <Text color="muted" style={styles.none}>
              {t(`releases.noneIn.${row.state}`)}
            </Text>
          </RailRow>
        );
    }
  }

  return <List items={rows} renderRow={renderRow} getItemType={({ kind }) => kind} header={header} />;
}

const styles = StyleSheet.create({
  aside: { width: 36 },
  date: { alignItems: 'center', paddingTop: space.md + 2 },
  none: { paddingBottom: space.md },
  today: { minHeight: 28 },
  todayLine: { flex: 1, height: 2, borderRadius: radius.round, backgroundColor: colors.pink, opacity: 0.6 },
});
