import type { FocusItem } from '@cockpit/core/schemas/focus';
import type { Today } from '@cockpit/core/schemas/today';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Tap, Text } from '@/components/ui';
import { linkedTask, moveFocusItem, toggleFocusItem } from '@/hooks/useFocusEdits';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useProjects } from '@/hooks/useProjects';
import { useUnsent } from '@/hooks/useUnsentEdits';
import { feel } from '@/services/haptics';
import { space, tints } from '@/theme';
import { describeTask } from './describeTask';

interface FocusRowProps {
  today: Today;
  item: FocusItem;
  index: number;
  handle: ReactNode;
  onOpen(): void;
}

export function FocusRow({ today, item, index, handle, onOpen }: FocusRowProps): ReactElement {
  const { t } = useTranslation();
  const projects = useProjects().data?.items;
  const isOffline = useIsOffline();
  const isUnsent = useUnsent((edits) => isOffline && edits.some(({ input }) => input.id === item.id));
  const task = linkedTask(today, item)?.task;
  const notes = [
    task ? describeTask(task, projects) : item.refType !== 'free' && t(`focus.kinds.${item.refType}`),
    item.done && task && task.status !== 'done' && t('focus.kinds.doneForToday'),
    isUnsent && t('common.pending'),
  ].filter(Boolean);
  const moves = [
    { name: 'moveUp', label: t('focus.item.moveUp'), to: index - 1 },
    { name: 'moveDown', label: t('focus.item.moveDown'), to: index + 1 },
  ].filter(({ to }) => today.focus[to]);

  return (
    <Card style={[styles.card, item.done && styles.doneCard]}>
      <Tap
        role="checkbox"
        aria-checked={item.done}
        label={item.text}
        style={styles.tick}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name }) => name === nativeEvent.actionName);
          if (move) moveFocusItem(today, index, move.to);
        }}
        onPress={() => {
          toggleFocusItem(today, item);
          feel('tap');
        }}
      >
        <Icon
          name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={item.done ? 'success' : 'violet'}
        />
      </Tap>
      <Tap label={t('focus.item.options', { text: item.text })} onPress={onOpen} style={styles.body}>
        <Column gap="none" fill>
          <Text
            variant="row"
            color={item.done || isUnsent ? 'muted' : 'white'}
            numberOfLines={3}
            style={item.done && styles.done}
          >
            {item.text}
          </Text>
          {notes.length > 0 && <Text variant="meta">{notes.join(' · ')}</Text>}
        </Column>
        <Icon name="ellipsis-horizontal" size={16} color="muted" />
      </Tap>
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  doneCard: { borderColor: tints.success.border },
  tick: { width: 52, alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 54,
    paddingVertical: space.sm,
  },
  done: { textDecorationLine: 'line-through' },
});
