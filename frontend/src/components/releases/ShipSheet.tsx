import { holdUps, openGates, type ReleaseGate } from '@cockpit/core/rules/releaseReadiness';
import type { ReleaseView } from '@cockpit/core/schemas/releases';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Sheet, Text } from '@/components/ui';
import { shipRelease } from '@/hooks/useReleases';
import { explainProblem } from '@/lib/problems';
import { showSnack } from '@/store/snackbar';
import { pathItems } from './pathItems';
import { holdUpText } from './releaseText';

const MOST_NAMED = 5;

function OpenGate({ gate, release }: { gate: ReleaseGate; release: ReleaseView }): ReactElement {
  const { t } = useTranslation();
  const named = pathItems(gate, release.path)
    .filter(({ standing }) => standing === 'holding')
    .slice(0, MOST_NAMED);
  const unnamed = holdUps(release.tally)[gate] - MOST_NAMED;
  return (
    <Column gap="xs">
      <Text variant="label" color="warning">
        {holdUpText(gate, release.tally)}
      </Text>
      {named.map(({ id, title }) => (
        <Text key={id} numberOfLines={2}>
          • {title}
        </Text>
      ))}
      {unnamed > 0 && <Text color="muted">{t('releases.ship.more', { count: unnamed })}</Text>}
    </Column>
  );
}

/** Asks first, and lists what is still open without standing in the way. */
export function ShipSheet({ release, onClose }: { release: ReleaseView; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { version } = release;
  const open = openGates(release.tally);
  const shipping = useMutation({
    networkMode: 'always',
    mutationFn: () => shipRelease(release),
    onSuccess({ status }) {
      onClose();
      if (status === 'saved') showSnack({ message: t('releases.ship.done', { version }) });
    },
  });
  return (
    <Sheet title={t('releases.ship.title', { version })} onClose={onClose}>
      <Notice
        tone={open.length > 0 ? 'warning' : 'success'}
        text={t(open.length > 0 ? 'releases.ship.open' : 'releases.ship.clear')}
      />
      {open.map((gate) => (
        <OpenGate key={gate} gate={gate} release={release} />
      ))}
      <Text variant="large">{t('releases.ship.final')}</Text>
      {shipping.error && <Notice tone="danger" text={explainProblem(shipping.error)} />}
      <Column gap="sm">
        <Button
          look="emphasis"
          icon="rocket"
          title={t(open.length > 0 ? 'releases.ship.anyway' : 'releases.ship.confirm')}
          isBusy={shipping.isPending}
          onPress={() => shipping.mutate()}
        />
        <Button look="ghost" title={t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
