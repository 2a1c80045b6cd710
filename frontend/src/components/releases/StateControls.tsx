import { releaseMoveProblem } from '@cockpit/core/rules/releases';
import type { ReleaseView } from '@cockpit/core/schemas/releases';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { moveRelease } from '@/hooks/useReleases';
import { usePendingInput } from '@/hooks/useUnsentEdits';
import { ShipSheet } from './ShipSheet';

/** A Lead's moves. Once the release has shipped, the backward ones stay in sight, locked, with the reason. */
export function StateControls({ release }: { release: ReleaseView }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe().team;
  const [isAsking, setAsking] = useState(false);
  const { id, state } = release;
  const isShipping =
    usePendingInput('POST /releases/:id/state', id)?.state === 'shipped' && state !== 'shipped';
  const lock = releaseMoveProblem(state, 'planned');
  const backTo = (earlier: 'planned' | 'in_review'): ReactElement => (
    <Button
      look="ghost"
      icon={lock ? 'lock-closed' : 'arrow-undo'}
      title={t(earlier === 'planned' ? 'releases.move.toPlanned' : 'releases.move.toReview')}
      disabled={lock !== null}
      onPress={() => moveRelease(release, earlier, timeZone)}
      style={styles.move}
    />
  );

  return (
    <Column gap="sm">
      {isShipping ? (
        <Notice icon="time" text={t('releases.move.shipping')} />
      ) : state === 'planned' ? (
        <Button
          icon="eye"
          title={t('releases.move.review')}
          onPress={() => moveRelease(release, 'in_review', timeZone)}
        />
      ) : (
        <Row wrap>
          {backTo('planned')}
          {lock ? (
            backTo('in_review')
          ) : (
            <Button
              look="emphasis"
              icon="rocket"
              title={t('releases.move.ship')}
              onPress={() => setAsking(true)}
              style={styles.move}
            />
          )}
        </Row>
      )}
      {lock && (
        <Text variant="meta" centered>
          {lock}
        </Text>
      )}
      {isAsking && <ShipSheet release={release} onClose={() => setAsking(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ move: { flexGrow: 1 } });
