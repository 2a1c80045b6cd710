import type { Day } from '@cockpit/core/rules/dates';
import type { TimelineEntry } from '@cockpit/core/schemas/releases';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Gradient, Text } from '@/components/ui';
import { formatDay } from '@/lib/format';
import { colors, radius, space, tints } from '@/theme';
import { LABEL_WIDTH, LANES, layOutAxis, type AxisMark } from './axisLayout';
import { stateLooks } from './releaseText';
import { isOverdue } from './timelineRows';

const LANE_HEIGHT = 24;
const LINE_Y = LANES * LANE_HEIGHT + 14;
const CAPTION_Y = LINE_Y + 14;

const dotAt = (x: number, size: number): ViewStyle => ({
  left: x - size / 2,
  top: LINE_Y - size / 2,
  width: size,
  height: size,
});
const labelAt = (x: number, top: number): ViewStyle => ({
  position: 'absolute',
  left: x - LABEL_WIDTH / 2,
  top,
  width: LABEL_WIDTH,
  alignItems: 'center',
});
const laneTop = (lane: number): number => (LANES - 1 - lane) * LANE_HEIGHT;

/** What lies behind the labels and dots: a mark's stem, and the stretch by which it has slipped. */
function MarkLines({ mark: { release, x, slipX, lane } }: { mark: AxisMark }): ReactElement {
  const stemTop = lane === null ? LINE_Y : laneTop(lane) + space.md;
  return (
    <>
      <View
        style={[
          styles.stem,
          {
            left: x - 1,
            top: stemTop,
            height: LINE_Y - stemTop,
            backgroundColor: tints[stateLooks[release.state].tone].border,
          },
        ]}
      />
      {slipX !== null && (
        <>
          <View
            style={[
              styles.line,
              { left: Math.min(x, slipX), width: Math.abs(x - slipX), backgroundColor: colors.warning },
            ]}
          />
          <View style={[styles.dot, dotAt(slipX, 10), { borderColor: colors.warning }]} />
        </>
      )}
    </>
  );
}

function Mark({ mark: { release, x, lane }, today }: { mark: AxisMark; today: Day }): ReactElement {
  const tone = isOverdue(release, today) ? 'danger' : stateLooks[release.state].tone;
  const fill = release.state !== 'planned' && {
    backgroundColor: colors[tone],
    boxShadow: `0 0 10px ${colors[tone]}`,
  };
  return (
    <>
      <View style={[styles.dot, dotAt(x, 14), { borderColor: colors[tone] }, fill]} />
      {lane !== null && (
        <View style={labelAt(x, laneTop(lane))}>
          <View style={[styles.flag, { borderColor: colors[tone] }]}>
            <Text variant="tag" color={tone} numberOfLines={1} allowFontScaling={false}>
              {release.version}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

/** The releases around today, to scale. The groups sort by their own rules, so this is where time runs one way. */
export function TimelineAxis({ releases, today }: { releases: TimelineEntry[]; today: Day }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const { marks, months, todayX } = useMemo(
    () => layOutAxis(releases, today, width),
    [releases, today, width],
  );
  return (
    <Card tone="warm" style={styles.card}>
      <View
        role="img"
        aria-label={t('releases.axis')}
        style={styles.axis}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden>
            <View style={[styles.line, { left: 0, width, backgroundColor: colors.field }]} />
            <Gradient name="emphasis" style={[styles.line, { left: 0, width: todayX }]} />
            {months.map(({ day, x }) => (
              <View key={day} style={labelAt(x, LINE_Y + space.xs)}>
                <View style={styles.tick} />
                <Text variant="meta" numberOfLines={1} allowFontScaling={false}>
                  {formatDay(day, 'withYear').match(day.endsWith('01-01') ? /\d{4}/ : /\p{L}+/u)}
                </Text>
              </View>
            ))}
            <View style={[styles.now, { left: todayX - 1 }]} />
            <View style={labelAt(todayX, CAPTION_Y)}>
              <Text variant="tag" color="pink" allowFontScaling={false}>
                {t('releases.today')}
              </Text>
            </View>
            {marks.map((mark) => (
              <MarkLines key={mark.release.id} mark={mark} />
            ))}
            {marks.map((mark) => (
              <Mark key={mark.release.id} mark={mark} today={today} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.md },
  axis: { height: CAPTION_Y + 16 },
  line: { position: 'absolute', top: LINE_Y - 2, height: 4, borderRadius: radius.round },
  stem: { position: 'absolute', width: 2 },
  tick: { width: 1, height: 6, marginBottom: space.xs, backgroundColor: colors.muted },
  now: {
    position: 'absolute',
    top: LINE_Y - 12,
    width: 2,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.pink,
  },
  dot: { position: 'absolute', borderWidth: 2, borderRadius: radius.round, backgroundColor: colors.ground },
  flag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
