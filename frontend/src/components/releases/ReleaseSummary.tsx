import { openGates } from '@cockpit/core/rules/releaseReadiness';
import type { ReleaseView } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useTeamDay } from '@/hooks/useReleases';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatDay, formatInstant } from '@/lib/format';
import { GateStrip, ReleaseProgress } from './Readiness';
import { holdUpText, stateLooks, timingBadge } from './releaseText';
import { SlipBadge } from './TimelineCard';

/** A card's worth: where a release stands, when it is due and whether it is ready. */
export function ReleaseSummary({ release, name }: { release: ReleaseView; name?: string }): ReactElement {
  const { t } = useTranslation();
  const today = useTeamDay();
  const isUnsent = useIsUnsent(release.id);
  const { state, tally, targetDate, shippedAt } = release;
  const open = openGates(tally);
  const target = formatDay(targetDate, targetDate.startsWith(today.slice(0, 4)) ? 'full' : 'withYear');
  const stateName = t(`releases.state.${state}`);
  const shipped =
    shippedAt &&
    t('releases.timing.shipped', {
      time: `${formatInstant(shippedAt, 'withYear')}, ${formatInstant(shippedAt, 'time')}`,
    });
  return (
    <>
      <Column gap="none">
        <Text variant="heading" numberOfLines={2}>
          {name ?? shipped ?? stateName}
        </Text>
        <Text>{t('releases.timing.target', { day: target })}</Text>
      </Column>
      <Row wrap gap="xs">
        {name && <Badge text={stateName} {...stateLooks[state]} />}
        <Badge {...timingBadge(release, today)} />
        <SlipBadge release={release} />
        {isUnsent && <UnsentBadge />}
      </Row>
      <ReleaseProgress release={release} />
      {state !== 'shipped' && (
        <>
          <GateStrip tally={tally} />
          <Text>
            <Text variant="label" color={open.length > 0 ? 'warning' : 'success'}>
              {t(open.length > 0 ? 'releases.notReady' : 'releases.ready')}
            </Text>
            {open.map((gate) => ` · ${holdUpText(gate, tally)}`).join('')}
          </Text>
        </>
      )}
    </>
  );
}
