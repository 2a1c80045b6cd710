import { openItemFor } from '@cockpit/core/rules/focus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { addFocusItem } from '@/hooks/useFocusEdits';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { explainProblem } from '@/lib/problems';
import { showSnack } from '@/store/snackbar';

interface AddToFocusButtonProps {
  refType: 'task' | 'bug';
  refId: string;
  text: string;
}

export function AddToFocusButton({ refType, refId, text }: AddToFocusButtonProps): ReactElement {
  const list = useToday().data ?? { focus: [], waiting: [] };
  const isListed = openItemFor(list, refId) !== undefined;
  const add = (): Promise<void> =>
    addFocusItem(list, { refType, refId, text }).then(
      () => showSnack({ message: t('focus.said.added') }),
      (error: unknown) => showSnack({ message: explainProblem(error), isProblem: true }),
    );

  return (
    <Button
      look="ghost"
      icon={isListed ? 'checkmark' : 'flash'}
      title={t(isListed ? 'focus.button.added' : 'focus.button.add')}
      disabled={isListed}
      onPress={add}
    />
  );
}
