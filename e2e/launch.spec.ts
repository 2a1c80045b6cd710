import type { Page } from '@playwright/test';
import type { Person, TestServer } from '../backend/test/support/server';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';
import { focusItem } from './support/focus';

const chart = (page: Page) => page.getByRole('slider', { name: /^Burndown chart/ });
const storedReads = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

async function forgetStoredReads(page: Page) {
  await page.goto('/api/health');
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.includes('|') && localStorage.removeItem(key)),
  );
}

test('Today is drawn from what the page asked for before the app arrived', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'));
  await forgetStoredReads(page);
  const early = Promise.all(
    ['me', 'projects', 'today'].map((read) => page.waitForResponse(`**/api/${read}*`)),
  );
  await page.route('**/assets/*.js', async (route) => {
    await early;
    await route.continue();
  });
  // The app's own requests are XHR, and get no answer here.
  await page.route('**/api/**', (route) => route.request().resourceType() === 'xhr' || route.continue());
  await page.goto('/');
  await expect(chart(page)).toBeVisible();
  await expect(page.getByText('Ferry app · Sprint 14').first()).toBeVisible();
});

test('when the page’s own requests fail, the app asks again', async ({ server, open }) => {
  const page = await open((await formSprintingTeam(server)).member);
  await forgetStoredReads(page);
  await page.route('**/api/**', (route) =>
    route.request().resourceType() === 'fetch' ? route.fulfill({ body: 'Wi-Fi sign-in' }) : route.continue(),
  );
  await page.goto('/');
  await expect(chart(page)).toBeVisible();
});

test('someone who was removed while away keeps nothing of the team', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  const page = await open(member);
  await expect.poll(() => storedReads(page)).toContain(sprint.id);
  await page.goto('/api/health');
  await lead.call('DELETE /members/:userId', { userId: member.id });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Create or join a team' })).toBeVisible();
  await expect.poll(() => storedReads(page)).not.toContain(sprint.id);
});

test('a sign-in that ended while away leads to the sign-in page', async ({ server, open }) => {
  const { member, sprint } = await formSprintingTeam(server);
  const page = await open(member);
  await expect.poll(() => storedReads(page)).toContain(sprint.id);
  await page.goto('/api/health');
  await member.call('POST /auth/logout');
  await page.goto('/');
  await expect(button(page, 'Try the demo')).toBeVisible();
  await expect.poll(() => storedReads(page)).not.toContain(sprint.id);
});

test('screens whose download failed are fetched again on a second try', async ({ server, open }) => {
  const page = await open((await formSprintingTeam(server)).member);
  await page.route('**/laterParts*', (route) => route.abort());
  await page.goto('/projects');
  await expect(page.getByText('This didn’t load')).toBeVisible();
  // The download is also tried by itself, so it is let through only once the button is going down.
  await button(page, 'Try again').hover();
  await page.mouse.down();
  await page.unroute('**/laterParts*');
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Projects', level: 1 })).toBeVisible();
});

test('a tab that is older than the server’s build reloads on a second try', async ({ server, open }) => {
  const page = await open((await formSprintingTeam(server)).member);
  let visits = 0;
  page.on('request', (request) => request.isNavigationRequest() && (visits += 1));
  await page.route('**/laterParts*', (route) =>
    visits > 1 ? route.continue() : route.fulfill({ status: 404 }),
  );
  await page.goto('/projects');
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Projects', level: 1 })).toBeVisible();
});

test('a launch that can’t fetch the app says so, and works on a second try', async ({ server, open }) => {
  const page = await open((await formSprintingTeam(server)).member);
  await page.route('**/assets/router-*', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveText(/^The app didn’t load/);
  await checkScreen(page, 'launch-failed');
  await page.unroute('**/assets/router-*');
  await button(page, 'Try again').click();
  await expect(chart(page)).toBeVisible();
});

/** Opens Today with one focus item. `arrive` lets the dragging libraries in, and waits until they have run. */
async function beforeDragging(server: TestServer, open: (person: Person) => Promise<Page>) {
  const { member } = await formSprintingTeam(server);
  await member.call('POST /focus', { date: '2027-03-04', refType: 'free', text: 'Call Ana' });
  const page = await open(member);
  let letIn = () => {};
  const held = new Promise<void>((resolve) => (letIn = resolve));
  await page.route('**/DraggableRows*', (route) => held.then(() => route.continue()));
  await page.goto('/');
  const arrive = () => (letIn(), page.waitForFunction(() => '_WORKLET' in window));
  return { page, item: focusItem(page, 'Call Ana'), arrive };
}

test('a tick that is under way when dragging arrives still counts', async ({ server, open }) => {
  const { page, item, arrive } = await beforeDragging(server, open);
  await item.hover();
  await page.mouse.down();
  await arrive();
  await page.mouse.up();
  await expect(item).toBeChecked();
  await expect(page.getByTestId('drag-handle')).toHaveCount(1);
});

test('the keyboard keeps its place in the focus list when dragging arrives', async ({ server, open }) => {
  const { page, item, arrive } = await beforeDragging(server, open);
  await item.focus();
  await arrive();
  await page.keyboard.press('Space');
  await expect(item).toBeChecked();
  await item.blur();
  await expect(page.getByTestId('drag-handle')).toHaveCount(1);
});
