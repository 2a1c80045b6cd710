import { globalStore } from '@cockpit/core/store/stores';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../backend/test/support/server';
import { formTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { press } from './support/controls';
import { expect, test } from './support/fixtures';

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a Lead promotes and removes a member, whose device drops the team', async ({ server, open }) => {
  const { lead, member, team } = await formTeam(server);
  await member.call('PATCH /me', {
    displayName: 'Milo Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh III',
  });
  const [lena, milo] = [await open(lead, '/settings'), await open(member, '/settings')];
  await expect(lena.getByText(team.inviteCode!)).toBeVisible();
  await expect(milo.getByText('To invite someone, ask a Lead for the code.')).toBeVisible();
  await checkScreen(lena, 'settings');

  await press(lena, /Milo Wolfe/);
  await checkScreen(lena, 'member-sheet');
  await press(lena, 'Make a Lead');
  await expect(milo.getByText(team.inviteCode!)).toBeVisible();
  await expect.poll(() => stored(milo)).toContain('Ferry app');

  await press(lena, /Milo Wolfe/);
  await press(lena, 'Remove from team');
  await press(lena, 'Remove');
  await expect(milo.getByRole('heading', { name: 'Create or join a team' })).toBeVisible();
  await expect.poll(() => stored(milo)).not.toMatch(/Ferry app|Harbour|lena@/);
  await expect(lena.getByText(/Milo Wolfe/)).toHaveCount(0);
  await expect(lena.getByText((await lead.call('GET /me')).team!.inviteCode!)).toBeVisible();
});

test('a Lead sets the team’s zone and working days, and a new password', async ({ server, open }) => {
  const { lead } = await formTeam(server);
  const page = await open(lead, '/settings');
  await press(page, /Team settings/);
  await press(page, 'Time zone: UTC');
  await page.getByLabel('Search').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await checkScreen(page, 'team-settings');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('America/New York · Mon, Tue, Wed, Thu', { exact: true })).toBeVisible();
  expect((await lead.call('GET /me')).team).toMatchObject({
    timeZone: 'America/New_York',
    workingDays: [1, 2, 3, 4],
  });

  await press(page, 'Change password');
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('a brand new password');
  await press(page, 'Save');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await checkScreen(page, 'password-sheet');
  await page.getByLabel('Current password').fill(PASSWORD);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await server.signIn(lead.email, 'a brand new password');
});

test('signing out offline asks about unsent edits, wipes the device and revokes on reconnect', async ({
  server,
  open,
}) => {
  const { member } = await formTeam(server);
  const page = await open(member, '/settings');
  await expect(page.getByText('Milo (you)')).toBeVisible();
  // The service worker is off in these tests, so only the API is cut, and the app's own files still load.
  await page.route('**/api/**', (route) => route.abort());
  await page.getByRole('button', { name: 'milo@example.com' }).first().click();
  await page.getByLabel('Your name').fill('Milo Reyes');
  await press(page, 'Save');
  await press(page, 'Sign out');
  await expect(page.getByText('1 edit or draft hasn’t reached the server')).toBeVisible();
  await press(page, 'Discard and sign out');
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Harbour|Milo/);
  expect((await member.attempt('GET /me')).body.user.displayName).toBe('Milo');

  await page.unroute('**/api/**');
  await expect.poll(async () => (await member.attempt('GET /me')).status, { timeout: 60_000 }).toBe(401);
});

test('a member leaves the team, then deletes their account', async ({ server, open }) => {
  const { member } = await formTeam(server);
  const page = await open(member, '/settings');
  await press(page, /Milo \(you\)/);
  await press(page, 'Leave team');
  await press(page, 'Leave');
  await expect(page.getByRole('heading', { name: 'Create or join a team' })).toBeVisible();
  await press(page, 'Delete account');
  await page.getByLabel('Current password').fill(PASSWORD);
  await checkScreen(page, 'delete-account');
  await press(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
  await expect(page.getByText('You were signed out.')).toHaveCount(0);
  expect(await globalStore(server.ports.engine).users.get(member.id)).toBeNull();
});
