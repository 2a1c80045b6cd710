import type { ReactElement } from 'react';
import { t } from '@/lib/i18n';
import { useQuestion } from '@/store/question';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function QuestionSheet(): ReactElement | null {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text variant="large">{message}</Text>
      <Column gap="sm">
        <Button
          look={isDestructive ? 'danger' : 'emphasis'}
          title={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button look="ghost" title={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
      </Column>
    </Sheet>
  );
}
