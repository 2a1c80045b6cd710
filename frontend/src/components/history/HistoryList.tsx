import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Loaded, ShowMore, Text } from '@/components/ui';
import { useItemHistory } from '@/hooks/useHistory';
import { EntryRow } from './EntryRow';

export function HistoryList({ refId }: { refId: string }): ReactElement {
  const { t } = useTranslation();
  const read = useItemHistory(refId);
  return (
    <Column gap="sm">
      <Text variant="title" level={3}>
        {t('history.title')}
      </Text>
      {read.status === 'offline' ? (
        <Text color="muted">{t('history.offline')}</Text>
      ) : (
        <Loaded read={read}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="muted">{t('history.empty')}</Text>
            ) : (
              items.map((entry) => <EntryRow key={entry.id} entry={entry} ofOneItem />)
            )
          }
        </Loaded>
      )}
      <ShowMore read={read} />
    </Column>
  );
}
