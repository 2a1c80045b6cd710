import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';

interface Choice {
  title: string;
  onPress(): void;
}

/** `subject` tells one pair from the next for screen readers. */
export function VerdictButtons({
  subject,
  no,
  yes,
}: {
  subject: string;
  no: Choice;
  yes: Choice;
}): ReactElement {
  const { t } = useTranslation();
  const labelOf = ({ title }: Choice): string => t('common.labelWithValue', { label: title, value: subject });
  return (
    <Row wrap>
      <Button {...no} label={labelOf(no)} look="ghost" icon="close" style={styles.half} />
      <Button {...yes} label={labelOf(yes)} icon="checkmark" style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
