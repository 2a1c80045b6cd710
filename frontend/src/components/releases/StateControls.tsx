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

/** A Lead's moves. Once the release has shipped, the way back stays in sight, locked, with the reason. */
export function StateControls({ release }: { release: ReleaseView }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe().team;
  const [isAsking, setAsking] = useState(false);
  const { id, state } = release;
  const isShipping =
    usePendingInput('POST /releases/:id/state', id)?.state === 'shipped' && state !== 'shipped';
  const lock = releaseMoveProblem(state, 'planned');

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
          <Button
            look="ghost"
            icon={lock ? 'lock-closed' : 'arrow-undo'}
            title={t('releases.move.toPlanned')}
            disabled={lock !== null}
            onPress={() => moveRelease(release, 'planned', timeZone)}
            style={styles.move}
          />
          {!lock && (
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
