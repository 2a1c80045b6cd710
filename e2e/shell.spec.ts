import { checkScreen } from './support/checkScreen';
import { press } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';

test('the tabs lead to Today, Projects and Activity', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'));
  for (const name of ['Projects', 'Activity', 'Today']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});

test('a link that leads nowhere says so, and offers Today', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('jonas'), '/no/such/page');
  await expect(page.getByText('This link doesn’t lead anywhere.')).toBeVisible();
  await checkScreen(page, 'missing-page');
  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page.getByRole('heading', { name: 'Today', level: 1 })).toBeVisible();
});

test('a screen that fails to load says so, and loads on a second try', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('jonas'), '/projects');
  await page.route('**/api/team-work*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong on the server' } }),
  );
  await press(page, 'Team view');
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await checkScreen(page, 'failed-load');
  await page.unroute('**/api/team-work*');
  await press(page, 'Try again');
  await expect(page.getByText('Publish the delay feed')).toBeVisible();
});

test('a screen that crashes says so, and works again on a second try', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('jonas'), '/projects');
  await page.route('**/api/team-work*', (route) =>
    route.fulfill({ json: { loads: [], current: null, finished: null } }),
  );
  await press(page, 'Team view');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await checkScreen(page, 'crashed');
  await page.unroute('**/api/team-work*');
  await press(page, 'Try again');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await press(page, 'Team view');
  await expect(page.getByText('Publish the delay feed')).toBeVisible();
});
