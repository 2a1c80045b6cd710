import type { Route } from '@playwright/test';
import { formSprintingTeam } from '../backend/test/support/teams';
import { button, fill, press } from './support/controls';
import { expect, test } from './support/fixtures';

test('a finger on a sheet’s backdrop closes the sheet, and presses nothing behind it', async ({
  server,
  open,
}) => {
  const { lead } = await formSprintingTeam(server);
  const page = await open(lead, '/', { hasTouch: true, viewport: { width: 800, height: 1000 } });
  const behind = (await button(page, 'Settings').boundingBox())!;
  await press(page, 'How is this worked out?');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(behind.x + behind.width / 2, behind.y + behind.height / 2);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'How is this worked out?');
  await expect(page).toHaveURL('/');
});

test('the keyboard keeps its place when a new sprint’s project is changed', async ({ server, open }) => {
  const { lead } = await formSprintingTeam(server);
  await lead.call('POST /projects', { name: 'Kiosk', key: 'KSK' });
  await lead.call('POST /projects', { name: 'Website', key: 'WEB' });
  const page = await open(lead, '/sprint/new');
  await expect(button(page, 'Start sprint')).toBeVisible();
  await button(page, /^Project/).press('Enter');
  await page.getByRole('radio', { name: 'Website' }).press('Space');
  await expect(button(page, 'Start sprint')).toBeVisible();
  await expect(button(page, /^Project.*Website/)).toBeFocused();
});

test('a busy button keeps the keyboard’s place, and takes no second press', async ({ server, open }) => {
  const { member } = await formSprintingTeam(server);
  const page = await open(null);
  const held: Route[] = [];
  await page.route('**/api/auth/login', (route) => void held.push(route));
  await fill(page, 'E-mail', member.email);
  await fill(page, 'Password', 'not the password');
  const signIn = button(page, 'Sign in');
  await signIn.press('Enter');
  await expect(signIn).toBeDisabled();
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
  await expect(signIn).toBeFocused();
  await page.keyboard.press('Enter');

  await expect.poll(() => held.length).toBe(1);
  await held[0]!.continue();
  await expect(page.getByText('Wrong password')).toBeVisible();
  expect(held).toHaveLength(1);
});

for (const key of ['Enter', 'Space']) {
  test(`${key} on the burndown opens today’s figures`, async ({ server, open }) => {
    const page = await open((await formSprintingTeam(server)).lead);
    await page.getByRole('slider', { name: /Burndown chart/ }).press(key);
    await expect(page.getByText('20 remaining · ideal 12 · scope 20')).toBeVisible();
  });
}
