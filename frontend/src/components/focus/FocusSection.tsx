import type { FocusItem } from '@cockpit/core/schemas/focus';
import type { Today } from '@cockpit/core/schemas/today';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Row, Section, Text } from '@/components/ui';
import { clearDoneItems, moveFocusItem } from '@/hooks/useFocusEdits';
import { sizes } from '@/theme';
import { AllDoneNotice } from './AllDoneNotice';
import { FocusItemSheet } from './FocusItemSheet';
import { FocusRow } from './FocusRow';
import { QuickAdd } from './QuickAdd';
import { SortableRows } from './SortableRows';
import { WaitingItems } from './WaitingItems';

export function FocusSection({ today }: { today: Today }): ReactElement {
  const { t } = useTranslation();
  const { focus } = today;
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = focus.find(({ id }) => id === openId);
  const done = focus.filter((item) => item.done).length;

  const summary = (
    <Row style={styles.summary}>
      {focus.length > 0 && <Text variant="meta">{t('focus.progress', { done, count: focus.length })}</Text>}
      {done > 0 && <Button look="quiet" title={t('focus.clearDone')} onPress={() => clearDoneItems(today)} />}
    </Row>
  );
  return (
    <Section title={t('focus.title')} icon="flash" action={summary}>
      <QuickAdd today={today} />
      {focus.length === 0 ? (
        <Card tone="warm">
          <Row gap="md">
            <Icon name="sunny" size={28} color="pink" />
            <Text variant="row">{t('focus.empty')}</Text>
          </Row>
        </Card>
      ) : (
        <SortableRows<FocusItem>
          items={focus}
          onMove={(from, to) => moveFocusItem(today, from, to)}
          renderRow={(item, index, handle) => (
            <FocusRow
              today={today}
              item={item}
              index={index}
              handle={handle}
              onOpen={() => setOpenId(item.id)}
            />
          )}
        />
      )}
      <AllDoneNotice isShown={done > 0 && done === focus.length && today.waiting.length === 0} />
      <WaitingItems list={today} />
      {opened && <FocusItemSheet today={today} item={opened} onClose={() => setOpenId(null)} />}
    </Section>
  );
}

// As tall as its button, so that the rows don't shift under a finger at the first tick.
const styles = StyleSheet.create({ summary: { minHeight: sizes.target } });
