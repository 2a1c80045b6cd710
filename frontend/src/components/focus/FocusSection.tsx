import type { FocusItem } from '@cockpit/core/schemas/focus';
import type { Today } from '@cockpit/core/schemas/today';
import { useDeferredValue, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { later } from '@/components/shell/later';
import { Button, Card, Icon, Row, Section, Text } from '@/components/ui';
import {
  addFocusItem,
  clearDoneItems,
  linkedTask,
  moveFocusItem,
  toggleFocusItem,
  type FocusDraft,
} from '@/hooks/useFocusEdits';
import { useProjects } from '@/hooks/useProjects';
import { t } from '@/lib/i18n';
import { sizes } from '@/theme';
import { AllDoneNotice } from './AllDoneNotice';
import { FocusRow, type FocusRowActions } from './FocusRow';
import { QuickAdd } from './QuickAdd';
import { SortableRows } from './SortableRows';
import { WaitingItems } from './WaitingItems';

const FocusItemSheet = later('FocusItemSheet');

interface ListActions extends FocusRowActions {
  add(draft: FocusDraft): Promise<void>;
  move(from: number, to: number): void;
  clearDone(): void;
}

/** The same functions on every render, each acting on the latest list. */
function useListActions(today: Today, setOpenId: (id: string) => void): ListActions {
  const latest = useRef(today);
  useLayoutEffect(() => void (latest.current = today), [today]);
  return useMemo(
    () => ({
      add: (draft) => addFocusItem(latest.current, draft),
      clearDone: () => clearDoneItems(latest.current),
      toggle: (item) => toggleFocusItem(latest.current, item),
      open: ({ id }) => setOpenId(id),
      move: (from, to) => moveFocusItem(latest.current, from, to),
      moveBy({ id }, step) {
        const from = latest.current.focus.findIndex((item) => item.id === id);
        moveFocusItem(latest.current, from, from + step);
      },
    }),
    [setOpenId],
  );
}

export function FocusSection({ today }: { today: Today }): ReactElement {
  const { focus } = today;
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = focus.find(({ id }) => id === openId);
  const done = focus.filter((item) => item.done).length;
  const suggestedFrom = useDeferredValue(today);
  const projects = useProjects().data?.items;
  const actions = useListActions(today, setOpenId);

  const clearButton = <Button look="quiet" title={t('focus.clearDone')} onPress={actions.clearDone} />;
  const summary = (
    <Row style={styles.summary}>
      {focus.length > 0 && <Text variant="meta">{t('focus.progress', { done, count: focus.length })}</Text>}
      {done > 0 && clearButton}
    </Row>
  );
  return (
    <Section title={t('focus.title')} icon="flash" action={summary}>
      <QuickAdd today={suggestedFrom} add={actions.add} />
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
          onMove={actions.move}
          renderRow={(item, index, handle) => (
            <FocusRow
              item={item}
              task={linkedTask(today, item)?.task}
              projects={projects}
              isFirst={index === 0}
              isLast={index === focus.length - 1}
              handle={handle}
              actions={actions}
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
