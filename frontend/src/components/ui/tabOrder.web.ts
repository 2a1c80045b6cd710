import type { KeyboardEvent } from 'react';

const rowOf = (control: Element): number => Number(control.closest<HTMLElement>('[data-row]')?.dataset.row);

/** A list reuses its elements as it scrolls, so their order in the page is not the order of its rows. */
function followRows(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Tab') return;
  const inPage = [...event.currentTarget.querySelectorAll<HTMLElement>('[data-row] [tabindex="0"]')];
  const inRows = [...inPage].sort((a, b) => rowOf(a) - rowOf(b));
  const at = inRows.indexOf(event.target as HTMLElement);
  if (at < 0) return;
  const next = inRows[event.shiftKey ? at - 1 : at + 1];
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // The browser moves on from here, which takes it out of the list.
    inPage.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}

export const tabsInRowOrder = { onKeyDown: followRows };

export function rowAt(index: number): object {
  return { dataSet: { row: index } };
}
