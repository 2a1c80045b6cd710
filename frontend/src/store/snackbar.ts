import { create } from 'zustand';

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
