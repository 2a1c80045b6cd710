import type { FocusItem } from '@cockpit/core/schemas/focus';
import type { Project } from '@cockpit/core/schemas/projects';
import type { Task } from '@cockpit/core/schemas/tasks';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Tap, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnsent } from '@/hooks/useUnsentEdits';
import { t } from '@/lib/i18n';
import { feel } from '@/services/haptics';
import { space, tints } from '@/theme';
import { describeTask } from './describeTask';

export interface FocusRowActions {
  toggle(item: FocusItem): void;
  moveBy(item: FocusItem, step: number): void;
  open(item: FocusItem): void;
}

interface FocusRowProps {
  item: FocusItem;
  task: Task | undefined;
  projects: Project[] | undefined;
  isFirst: boolean;
  isLast: boolean;
  handle: ReactNode;
  actions: FocusRowActions;
}

/** What it is linked to. */
function notesOn({ item, task, projects }: FocusRowProps): string[] {
  if (!task) return item.refType === 'free' ? [] : [t(`focus.kinds.${item.refType}`)];
  const isDoneForToday = item.done && task.status !== 'done';
  return [describeTask(task, projects), ...(isDoneForToday ? [t('focus.kinds.doneForToday')] : [])];
}

/** Its props stay the same through a tick of another row, so only the ticked one is drawn again. */
export const FocusRow = memo(function FocusRow(props: FocusRowProps): ReactElement {
  const { item, isFirst, isLast, handle, actions } = props;
  const isOffline = useIsOffline();
  const isUnsent = useUnsent((edits) => isOffline && edits.some(({ input }) => input.id === item.id));
  const notes = [...notesOn(props), isUnsent && t('common.pending')].filter(Boolean);
  const moves = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('focus.item.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('focus.item.moveDown') }]),
  ];

  return (
    <Card style={[styles.card, item.done && styles.doneCard]}>
      <Tap
        role="checkbox"
        aria-checked={item.done}
        label={item.text}
        style={styles.tick}
        accessibilityActions={moves}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.moveBy(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => {
          actions.toggle(item);
          feel('tap');
        }}
      >
        <Icon
          name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={item.done ? 'success' : 'violet'}
        />
      </Tap>
      <Tap
        label={t('focus.item.options', { text: item.text })}
        onPress={() => actions.open(item)}
        style={styles.body}
      >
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
});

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
