import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';

export function UnsentBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="muted" icon="time-outline" text={t('common.pending')} />;
}
