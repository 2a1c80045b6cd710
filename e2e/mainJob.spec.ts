import { expect, test, type Browser, type Page } from '@playwright/test';
import { launchServer, makeFolder } from '../backend/test/support/processes';
import { PASSWORD } from '../backend/test/support/server';
import { checkScreen } from './support/checkScreen';
import { fill, press } from './support/controls';
import { PHONE } from './support/fixtures';

async function signUp(browser: Browser, address: string, email: string) {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  await page.goto(address);
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  return page;
}

async function expectFigures(page: Page, ...names: string[]) {
  for (const name of names) await expect(page.getByRole('group', { name, exact: true })).toBeInViewport();
}

test('two people take the built server from nothing to a moving chart, which outlives a restart', async ({
  browser,
}) => {
  const folder = makeFolder();
  let server = await launchServer({ DATA_DIR: folder.path });
  try {
    const lena = await signUp(browser, server.address, 'lena@example.com');
    await fill(lena, 'Team name', 'Harbour');
    await press(lena, 'Create team');
    const inviteCode = await lena.getByText(/^[A-Z0-9]{6}$/).innerText();
    await checkScreen(lena, 'today-empty');

    await press(lena, 'Start sprint');
    await fill(lena, 'Committed points', '20');
    await fill(lena, 'Budget', '1000');
    await press(lena, 'Start sprint');
    await fill(lena, 'Points for the new task', '5');
    await fill(lena, 'New task', 'Seat map');
    await press(lena, 'Add task');
    await press(lena, 'Back');
    await expectFigures(lena, '20 points left', '0% done', '0% of budget');

    const milo = await signUp(browser, server.address, 'milo@example.com');
    await milo.getByRole('tab', { name: 'Join' }).click();
    await fill(milo, 'Invite code', ` ${inviteCode.toLowerCase()} `);
    await press(milo, 'Join team');
    await press(milo, 'Board');
    await press(milo, 'Start Seat map');
    await milo.getByRole('tab', { name: 'Doing 1' }).click();
    await press(milo, 'Finish Seat map');
    await press(milo, 'Back');
    await expectFigures(lena, '15 points left', '25% done');

    await press(lena, 'Add spend');
    await fill(lena, 'Amount', '810');
    await press(lena, 'Save');
    await expectFigures(milo, '15 points left', '25% done', '81% of budget');

    await server.stop();
    await expect(milo.getByText('Offline', { exact: true })).toBeVisible();
    server = await launchServer({ DATA_DIR: folder.path, PORT: new URL(server.address).port });
    await expect(milo.getByText('Offline', { exact: true })).toHaveCount(0);
    await expectFigures(
      await signUp(browser, server.address, 'LENA@example.com'),
      '15 points left',
      '81% of budget',
    );
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.stop();
    folder.remove();
  }
});
