import type { Day } from '@cockpit/core/rules/dates';
import { openGates } from '@cockpit/core/rules/releaseReadiness';
import type { TimelineEntry } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Card, Row, Text } from '@/components/ui';
import { useRelease } from '@/hooks/useReleases';
import { useIsUnsent, usePendingInput } from '@/hooks/useUnsentEdits';
import { openItem } from '@/lib/links';
import { space } from '@/theme';
import { GateStrip, ReleaseProgress } from './Readiness';
import { slipText, stateLooks, timingBadge } from './releaseText';

export function SlipBadge({ release }: { release: TimelineEntry }): ReactElement | null {
  const { t } = useTranslation();
  const slip = slipText(release);
  return slip ? (
    <Badge
      text={t('releases.timing.moved', { slip })}
      icon="calendar-outline"
      tone={release.targetDate > release.firstTargetDate ? 'warning' : 'success'}
    />
  ) : null;
}

interface TimelineCardProps {
  release: TimelineEntry;
  today: Day;
  /** Reads the release's own page too, whose tally moves with unsent edits since it lists the rows behind it. */
  isFollowed: boolean;
}

export function TimelineCard({ release, today, isFollowed }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, state } = release;

  const { tally } = useRelease(isFollowed ? id : null).data ?? release;
  const isMoving = usePendingInput('POST /releases/:id/state', id) !== undefined;
  const isUnsent = useIsUnsent(id) || isMoving;
  const isReady = state !== 'shipped' && openGates(tally).length === 0;
  return (
    <Card tone={stateLooks[state].tone} onPress={() => openItem('release', id)} style={styles.card}>
      <Row spread wrap gap="xs">
        <Text variant="heading" numberOfLines={2} style={styles.version}>
          {release.version}
        </Text>
        <Badge {...timingBadge(release, today)} />
      </Row>
      {(isReady || isUnsent || slipText(release) !== null) && (
        <Row wrap gap="xs">
          <SlipBadge release={release} />
          {isReady && <Badge text={t('releases.ready')} tone="success" icon="checkmark-circle" />}
          {isUnsent && <UnsentBadge />}
        </Row>
      )}
      <ReleaseProgress release={{ ...release, tally }} />
      {state === 'in_review' && <GateStrip tally={tally} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  version: { maxWidth: '100%' },
});
