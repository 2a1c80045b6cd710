import type { Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });
/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, words: Name) => page.getByText(words).filter({ visible: true });

export const press = (page: Page, name: Name) => button(page, name).click();
export const fill = (page: Page, name: Name, text: string) => field(page, name).fill(text);
