import type { Page } from '@playwright/test';
import type { Person } from '../../backend/test/support/server';

export const focusItem = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

export function shownFocus(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((box) => box.getAttribute('aria-label')));
}

export async function focusOnServer(person: Person) {
  return (await person.call('GET /today')).focus.map(({ text }) => text);
}

export async function quickAdd(page: Page, text: string) {
  const box = page.getByRole('textbox', { name: 'Add a focus item' });
  await box.fill(text);
  await box.press('Enter');
}
