import { askToConfirm } from '@/services/confirm';
import { t } from './i18n';

/** `effect` says what goes with it. */
export function confirmDelete(title: string, effect: string): Promise<boolean> {
  return askToConfirm({ title, message: effect, confirmLabel: t('common.delete'), isDestructive: true });
}

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.unsaved.title'),
    message: t('common.unsaved.message'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.unsaved.keep'),
    isDestructive: true,
  });
}
