import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The confirmation that the web build is showing. Phones use the system's alert. */
export const useQuestion = create<{ open: (Question & { answer(isConfirmed: boolean): void }) | null }>(
  () => ({
    open: null,
  }),
);
