import { checkScreen } from './support/checkScreen';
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
