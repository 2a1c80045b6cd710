import type { FocusList } from '@cockpit/core/schemas/focus';
import type { ReactElement } from 'react';
import { Card, IconButton, ListRow, Text } from '@/components/ui';
import { removeFocusItem } from '@/hooks/useFocusEdits';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';

export function WaitingItems({ list }: { list: FocusList }): ReactElement | null {
  if (list.waiting.length === 0) return null;
  return (
    <Card tone="muted">
      <Text variant="label" color="body" level={3}>
        {t('focus.waiting.title', { count: list.waiting.length })}
      </Text>
      {list.waiting.map((item) => (
        <ListRow
          key={item.id}
          bare
          title={item.text}
          subtitle={t('focus.waiting.since', { date: formatDay(item.date, 'medium') })}
          actions={
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('focus.edits.remove', { text: item.text })}
              onPress={() => removeFocusItem(list, item)}
            />
          }
        />
      ))}
    </Card>
  );
}
