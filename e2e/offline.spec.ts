import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openServer } from '../backend/test/support/server';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { expect, signInBrowser, storedAccount, test, webFolder, withSampleTeam } from './support/fixtures';
import { focusItem, focusOnServer, quickAdd, shownFocus } from './support/focus';

const WITH_WORKER = { serviceWorkers: 'allow' } as const;
const banner = (page: Page) => page.getByRole('button', { name: /^Offline/ });

async function untilKeptForOffline(page: Page) {
  await page.waitForFunction(() => {
    const keys = Object.keys(localStorage).join();
    return (
      navigator.serviceWorker.controller &&
      ['GET /me"', 'GET /today', 'GET /projects'].every((route) => keys.includes(route))
    );
  });
}

async function goOffline(page: Page) {
  await expect(page.getByRole('textbox', { name: 'Add a focus item' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
}

test('check 10: a focus item added offline survives a reload and syncs on reconnecting', async ({
  server,
  open,
}) => {
  const { member } = await formSprintingTeam(server);
  const page = await open(member, '/', WITH_WORKER);
  await untilKeptForOffline(page);
  await goOffline(page);
  await quickAdd(page, 'Call the harbour');
  await expect(banner(page)).toContainText('1 edit waiting');

  await page.reload();
  await expect(focusItem(page, 'Call the harbour')).toBeVisible();
  await expect(banner(page)).toContainText('1 edit waiting');
  expect(await focusOnServer(member)).toEqual([]);

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect.poll(() => focusOnServer(member)).toEqual(['Call the harbour']);
  expect(await shownFocus(page)).toEqual(['Call the harbour']);
});

test('a week later with no network, Today rolls over, and Projects and the sprint open', async ({
  server,
  open,
}) => {
  const maya = await (await withSampleTeam(server))('maya');
  const { sprints, focus } = await maya.call('GET /today');
  const page = await open(maya, '/', WITH_WORKER);
  await untilKeptForOffline(page);
  await page.context().setOffline(true);
  server.clock.set('2027-03-11T10:00:00Z');
  await page.clock.setSystemTime(server.clock.now());

  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect.poll(() => shownFocus(page)).toEqual(focus.slice(1).map(({ text }) => text));
  await focusItem(page, 'Refund a cancelled sailing in one tap').click();
  await checkScreen(page, 'offline-today');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByRole('button', { name: /Booking API/ })).toBeVisible();
  const { sprint, tasks } = sprints.find((view) => view.sprint.name === 'Sprint 14')!;
  await page.goto(`/sprint/${sprint.id}`);
  await expect(page.getByRole('heading', { name: 'Sprint 14' }).first()).toBeVisible();

  server.clock.set('2027-03-12T10:00:00Z');
  await page.clock.setSystemTime(server.clock.now());
  await page.context().setOffline(false);
  const { id } = tasks.find(({ title }) => title.startsWith('Refund a cancelled'))!;
  await expect.poll(async () => (await maya.call('GET /tasks/:id', { id })).doneOn).toBe('2027-03-11');
});

test('refused edits wait in the outbox, to fix or discard', async ({ server, open }) => {
  const { member } = await formSprintingTeam(server);
  const page = await open(member, '/outbox');
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await checkScreen(page, 'outbox-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await goOffline(page);
  for (const text of ['Fits', 'Call the harbuor', 'Not needed']) await quickAdd(page, text);
  await focusItem(page, 'Not needed').click();
  await banner(page).click();
  await expect(page.getByText('Tick: Not needed')).toBeVisible();
  await checkScreen(page, 'outbox-waiting');

  const fillers = [];
  for (let count = 0; count < 11; count++) {
    fillers.push(
      await member.call('POST /focus', { date: '2027-03-04', refType: 'free', text: 'From the laptop' }),
    );
  }
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /2 edits weren’t saved/ })).toBeVisible();
  await expect(page.getByText('Waits for an edit above')).toBeVisible();
  await checkScreen(page, 'outbox-refused');

  await page
    .getByRole('group', { name: 'Add to focus: Not needed' })
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(page.getByText('nor will 1 later edit')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Tick: Not needed')).toBeHidden();

  await member.call('DELETE /focus/:id', { id: fillers[0]!.id });
  await page.getByRole('button', { name: 'Fix' }).click();
  const text = page.getByRole('textbox', { name: 'Text' });
  await text.fill(' ');
  await page.getByRole('button', { name: 'Save and send' }).click();
  await expect(page.getByRole('dialog').getByText('Write what you’ll focus on')).toBeVisible();
  await checkScreen(page, 'outbox-fix');
  await text.fill('Call the harbour');
  await page.getByRole('button', { name: 'Save and send' }).click();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  expect((await focusOnServer(member)).slice(-2)).toEqual(['Fits', 'Call the harbour']);
});

test('two tabs see and keep each other’s edits', async ({ server, open }) => {
  const { member } = await formSprintingTeam(server);
  const first = await open(member);
  await expect(first.getByRole('textbox', { name: 'Add a focus item' })).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/');
  await goOffline(second);
  await quickAdd(first, 'From the first tab');
  await expect(focusItem(second, 'From the first tab')).toBeVisible();
  await quickAdd(second, 'From the second tab');
  await expect(banner(first)).toContainText('2 edits waiting');
  await second.close();
  await first.context().setOffline(false);
  await expect.poll(() => focusOnServer(member)).toEqual(['From the first tab', 'From the second tab']);
});

test('the stored shell follows a new build, holds no data, and opens with the server down', async ({
  browser,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'cockpit-web-'));
  await cp(webFolder, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await openServer({ webFolder: folder });
  const { member } = await formSprintingTeam(server);
  const address = await server.listen();
  const context = await browser.newContext({ storageState: storedAccount(address, member.id) });
  await signInBrowser(context, address, member);
  const page = await context.newPage();
  await page.goto(address);
  await untilKeptForOffline(page);

  const rewrite = async (file: string, from: RegExp, to: string) =>
    writeFile(join(folder, file), (await readFile(join(folder, file), 'utf8')).replace(from, to));
  await rewrite('index.html', /<html /, '<html data-build="next" ');
  await rewrite('service-worker.js', /"version":"\w+"/, '"version":"next"');
  await page.evaluate(async () => {
    const replaced = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  const stored = await page.evaluate(async () =>
    (await (await caches.open('shell-next')).keys()).map(({ url }) => url),
  );
  expect(stored.filter((url) => url.includes('/api/'))).toEqual([]);

  await server.close();
  await expect(banner(page)).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-build', 'next');
  await expect(banner(page)).toBeVisible();
  await context.close();
  await rm(folder, { recursive: true });
});
