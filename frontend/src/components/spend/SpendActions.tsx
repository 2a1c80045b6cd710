import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { later } from '@/components/shell/later';
import { Button, Row } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';

const SpendSheet = later('SpendSheet');

export function SpendActions({
  view,
  inLedger,
}: {
  view: SprintView;
  inLedger?: boolean;
}): ReactElement | null {
  const { isLead } = useMe();
  const [isAdding, setAdding] = useState(false);
  if (inLedger && !isLead) return null;
  return (
    <Row wrap>
      {!inLedger && (
        <Button
          look="ghost"
          icon="receipt-outline"
          title={t('spend.ledger')}
          style={styles.button}
          onPress={() => router.push(links.ledger(view.sprint.id))}
        />
      )}
      {isLead && (
        <Button icon="add" title={t('spend.add')} style={styles.button} onPress={() => setAdding(true)} />
      )}
      {isAdding && <SpendSheet view={view} onClose={() => setAdding(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
