import { create } from 'zustand';
import { t } from '@/lib/i18n';

export interface Snack {
  message: string;
  isProblem?: boolean;
  action?: { label: string; onPress(): void };
}

interface SnackbarState {
  snack: Snack | null;
  /** An open sheet covers the screen's snackbar, so the topmost one shows it. */
  sheets: string[];
}

export const useSnackbar = create<SnackbarState>(() => ({ snack: null, sheets: [] }));

export function showSnack(snack: Snack | null): void {
  useSnackbar.setState({ snack });
}

export function offerUndo(message: string, undo: () => void): void {
  showSnack({ message, action: { label: t('common.undo'), onPress: undo } });
}
