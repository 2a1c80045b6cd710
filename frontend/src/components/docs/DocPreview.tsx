import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Text } from '@/components/ui';
import { DocBody } from './DocBody';

/** It follows behind the typing, which a long doc would otherwise slow down. */
export function DocPreview({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const shown = useDeferredValue(body);
  const drawn = useMemo(() => <DocBody body={shown} />, [shown]);
  return (
    <Column gap="xs" role="group" aria-label={t('docs.preview')}>
      <Text variant="label">{t('docs.preview')}</Text>
      <Card>{drawn}</Card>
    </Column>
  );
}
