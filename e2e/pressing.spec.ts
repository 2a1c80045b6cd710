import { formSprintingTeam } from '../backend/test/support/teams';
import { button, press } from './support/controls';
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

for (const key of ['Enter', 'Space']) {
  test(`${key} on the burndown opens today’s figures`, async ({ server, open }) => {
    const page = await open((await formSprintingTeam(server)).lead);
    await page.getByRole('slider', { name: /Burndown chart/ }).press(key);
    await expect(page.getByText('20 remaining · ideal 12 · scope 20')).toBeVisible();
  });
}
