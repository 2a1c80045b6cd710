import { readFile } from 'node:fs/promises';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const JIRA = `Summary,Issue key,Status,Assignee,Custom field (Story Points),Days
"Ship, then tag",OPS-1,In Progress,milo@example.com,3.0,8
=1+1 café,OPS-2,To Do,Zed,0.5,2
Old work,OPS-3,Done,,2,1
`;

test('a file is previewed, remapped, imported once and exported safely', async ({ server, open }) => {
  const { member, sprint } = await formSprintingTeam(server);
  const page = await open(member, `/sprint/${sprint.id}/import`);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button('Choose a file').click();
    await (await chooser).setFiles({ name: 'jira.csv', mimeType: 'text/csv', buffer });
  }

  await choose(Buffer.from(JIRA, 'latin1'));
  await expect(page.getByRole('alert').filter({ hasText: 'jira.csv isn’t UTF-8 text' })).toBeVisible();
  await checkScreen(page, 'import');
  await choose(Buffer.from(JIRA));
  await page.getByRole('tab', { name: '1 skipped' }).click();
  await expect(page.getByText('Row 4: It isn’t open work: “Done”')).toBeVisible();
  await page.getByRole('tab', { name: '1 flagged' }).click();
  await expect(page.getByText(/^Row 3: Points are whole.*“Zed” isn’t in the team/)).toBeVisible();
  await checkScreen(page, 'import-preview');

  await button('Change columns').click();
  await checkScreen(page, 'import-columns');
  await button(/^Points:/).click();
  await page.getByRole('radio', { name: 'Days' }).click();
  await expect(button('Points: Days')).toBeEnabled();
  await button('Show the rows').click();
  await button('Import 2 tasks').click();
  await expect(page).toHaveURL(/\/board$/);

  await page.goto(`/sprint/${sprint.id}/import`);
  await page.getByRole('textbox', { name: 'Paste tasks, one to a line' }).fill(`${JIRA}New one,OPS-4,To Do`);
  await button('Preview').click();
  await expect(page.getByRole('tab', { name: '3 skipped' })).toBeVisible();
  await button('Import 1 task').click();
  await expect(page).toHaveURL(/\/board$/);

  await page.goto(`/sprint/${sprint.id}`);
  const download = page.waitForEvent('download');
  await button('Tasks as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n')).toHaveLength(4);
  expect(csv).toContain('"APP-1","Ship, then tag",8,"Doing"');
  expect(csv).toContain(`"APP-2","'=1+1 café",2,"To do"`);
});
