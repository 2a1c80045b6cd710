import { openGates, releaseGates, releaseProgressPct } from '@cockpit/core/rules/releaseReadiness';
import type { ReleaseTally, TimelineEntry } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Meter, Row, Text } from '@/components/ui';
import { colors, radius, space, tints } from '@/theme';
import { progressText, stateLooks } from './releaseText';

export function ReleaseProgress({
  release: { tally, version, state },
}: {
  release: TimelineEntry;
}): ReactElement {
  const { t } = useTranslation();
  const percent = releaseProgressPct(tally);
  return (
    <Column gap="xs">
      {percent !== null && (
        <Meter
          percent={percent}
          tone={stateLooks[state].tone}
          label={t('releases.progress.label', { version })}
        />
      )}
      <Row spread>
        <Text variant="meta">{progressText(tally)}</Text>
        {percent !== null && (
          <Text variant="tag" color="body">
            {percent}%
          </Text>
        )}
      </Row>
    </Column>
  );
}

const gateLooks = {
  open: { name: 'time', color: 'warning' },
  clear: { name: 'checkmark-circle', color: 'success' },
  empty: { name: 'remove-circle-outline', color: 'muted' },
} as const;

/** The four gates in a row. */
export function GateStrip({ tally }: { tally: ReleaseTally }): ReactElement {
  const { t } = useTranslation();
  const open = openGates(tally);
  return (
    <Row gap="xs" wrap>
      {releaseGates.map((gate) => {
        const standing = open.includes(gate)
          ? 'open'
          : gate === 'work' && tally.tasks === 0
            ? 'empty'
            : 'clear';
        const name = t(`releases.gate.${gate}`);
        return (
          <View
            key={gate}
            role="img"
            aria-label={t(`releases.gateIs.${standing}`, { gate: name })}
            style={[styles.gate, standing === 'clear' && styles.clear]}
          >
            <Icon {...gateLooks[standing]} size={16} />
            <Text variant="meta" color="body" numberOfLines={1}>
              {name}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  gate: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  clear: { backgroundColor: tints.success.fill },
});
