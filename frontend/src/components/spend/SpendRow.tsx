import type { SpendEntry } from '@cockpit/core/schemas/spend';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatDay, formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';

export function latestFirst(spend: readonly SpendEntry[]): SpendEntry[] {
  return [...spend].sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.seq - a.seq);
}

interface SpendRowProps {
  entry: SpendEntry;
  currency: string;
  onEdit(entry: SpendEntry): void;
}

export function SpendRow({ entry, currency, onEdit }: SpendRowProps): ReactElement {
  const { isLead } = useMe();
  const byline = t('spend.entryLine', {
    date: formatDay(entry.date, 'medium'),
    name: useMembers().shortNameOf(entry.createdBy),
  });
  return (
    <ListRow
      icon="wallet"
      tone="pink"
      title={formatMoney(entry.amount, currency)}
      subtitle={[entry.note, byline].filter(Boolean).join('\n')}
      isUnsent={useIsUnsent(entry.id)}
      onPress={isLead ? () => onEdit(entry) : undefined}
    />
  );
}
