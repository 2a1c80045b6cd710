import { focusTextSchema, type FocusItem } from '@cockpit/core/schemas/focus';
import type { Today } from '@cockpit/core/schemas/today';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubmitButton, TextField } from '@/components/form';
import { Button, ListRow, Row, Sheet, Text } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { moveFocusItem, removeFocusItem, rewordFocusItem, tickItemOnly } from '@/hooks/useFocusEdits';
import { openItem } from '@/lib/links';

interface FocusItemSheetProps {
  today: Today;
  item: FocusItem;
  onClose(): void;
}

function ItemActions({
  today,
  item,
  onClose,
  onEdit,
}: FocusItemSheetProps & { onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const { refType, refId } = item;
  const index = today.focus.indexOf(item);
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const moveButton = (direction: 'moveUp' | 'moveDown', to: number): ReactElement => (
    <Button
      look="ghost"
      icon={to < index ? 'arrow-up' : 'arrow-down'}
      title={t(`focus.item.${direction}`)}
      disabled={!today.focus[to]}
      onPress={() => moveFocusItem(today, index, to)}
      style={styles.move}
    />
  );

  return (
    <>
      {refType === 'task' && !item.done && (
        <ListRow
          bare
          icon="checkmark-done"
          tone="success"
          title={t('focus.item.doneForToday')}
          subtitle={t('focus.item.doneForTodayHint')}
          onPress={closeAnd(() => tickItemOnly(item))}
        />
      )}
      {refType !== 'free' && refId && (
        <ListRow
          bare
          icon="open"
          title={t(refType === 'task' ? 'focus.item.openTask' : 'focus.item.openBug')}
          onPress={closeAnd(() => openItem(refType, refId))}
        />
      )}
      <ListRow bare icon="create" title={t('focus.item.edit')} onPress={onEdit} />
      <Text variant="meta" aria-live="polite">
        {t('focus.item.position', { position: index + 1, count: today.focus.length })}
      </Text>
      <Row wrap>
        {moveButton('moveUp', index - 1)}
        {moveButton('moveDown', index + 1)}
      </Row>
      <Button
        look="danger"
        icon="trash"
        title={t('focus.item.remove')}
        onPress={closeAnd(() => removeFocusItem(today, item))}
      />
    </>
  );
}

export function FocusItemSheet({ today, item, onClose }: FocusItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const form = useEditForm({
    schema: focusTextSchema,
    defaults: { text: item.text },
    async save({ text }) {
      if (text !== item.text) await rewordFocusItem(item, text);
      onClose();
    },
  });

  return (
    <Sheet title={item.text} hasUnsavedText={form.isDirty} onClose={onClose}>
      {isEditing ? (
        <>
          <TextField
            form={form}
            name="text"
            label={t('focus.item.text')}
            autoFocus
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} submitLabel={t('common.save')} />
        </>
      ) : (
        <ItemActions today={today} item={item} onClose={onClose} onEdit={() => setEditing(true)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ move: { flexGrow: 1 } });
