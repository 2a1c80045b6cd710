import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { DESKTOP, expect, test, withSampleTeam } from './support/fixtures';

test('check 11: the assistant lists both open critical bugs, with titles and severity', async ({
  server,
  open,
}) => {
  const { member, project } = await formSprintingTeam(server);
  const titles = ['Checkout charges twice', 'Tickets vanish offline'];
  for (const title of titles)
    await member.call('POST /bugs', { projectId: project.id, title, severity: 'critical', steps: '' });
  const page = await open(member, '/activity');
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await checkScreen(page, 'assistant-empty');

  await page.getByRole('textbox', { name: 'Ask a question' }).fill('open bugs');
  await page.keyboard.press('Enter');
  for (const title of titles)
    await expect(page.getByRole('button', { name: `${title} Critical` })).toBeVisible();
  await checkScreen(page, 'assistant');

  await page.getByRole('button', { name: `${titles[0]} Critical` }).click();
  await expect(page).toHaveURL(/\/bug\//);
});

test('a thread reaches a teammate live, links items, and loses or doubles nothing across a reconnect', async ({
  server,
  open,
}) => {
  const { lead, member, project, sprint } = await formSprintingTeam(server);
  await lead.call('POST /tasks', { sprintId: sprint.id, title: 'Seat map', points: 3 });
  const [lena, milo] = [
    await open(lead, `/project/${project.id}/thread`),
    await open(member, `/project/${project.id}/thread`),
  ];
  const say = async (page: typeof lena, text: string) => {
    await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  };
  await expect(lena.getByText('No messages yet')).toBeVisible();
  await checkScreen(lena, 'thread-empty');

  await milo.getByRole('button', { name: 'Link an item' }).click();
  await checkScreen(milo, 'thread-link');
  await milo.getByRole('button', { name: 'Seat map' }).click();
  await say(milo, '<b>Ready</b> for a look');
  await expect(lena.getByText('<b>Ready</b> for a look')).toBeVisible();
  await expect(lena.getByRole('link', { name: 'Task: Seat map' })).toBeVisible();

  await milo.context().setOffline(true);
  await say(milo, 'Written in the tunnel');
  await say(lena, 'Sent while you were away');
  await milo.context().setOffline(false);
  for (const page of [lena, milo]) {
    await expect(page.getByText('Written in the tunnel')).toHaveCount(1);
    await expect(page.getByText('Sent while you were away')).toHaveCount(1);
  }
  expect((await lead.call('GET /messages', { projectId: project.id })).items).toHaveLength(3);

  await expect(milo.getByRole('button', { name: 'Delete message: Sent while' })).toHaveCount(0);
  await lena.getByRole('button', { name: 'Delete message: Written in' }).click();
  await lena.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(milo.getByText('Written in the tunnel')).toHaveCount(0);

  await milo.getByRole('link', { name: 'Task: Seat map' }).press('Enter');
  await expect(milo).toHaveURL(/\/task\//);
});

test('a long thread opens at its newest message and pages back', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const projectId = (await maya.call('GET /projects')).items[0]!.id;
  const page = await open(maya, '/activity?show=threads');
  await expect(page.getByRole('button', { name: 'Ferry app' })).toBeVisible();
  await checkScreen(page, 'threads');
  await page.getByRole('button', { name: 'Ferry app' }).click();
  await expect(page.getByText('Seat map is in.')).toBeVisible();
  await checkScreen(page, 'thread');

  for (let number = 1; number <= 60; number++)
    await maya.call('POST /messages', { projectId, body: `Note ${number}` });
  await maya.call('POST /messages', { projectId, body: `Newest ${'unbroken'.repeat(20)}` });
  const fresh = await open(maya, `/project/${projectId}/thread`);
  await expect(fresh.getByText(/^Newest/)).toBeInViewport();
  await checkScreen(fresh, 'thread-long');
  const scrollUpTo = (text: string) =>
    expect(async () => {
      await fresh.mouse.move(200, 400);
      await fresh.mouse.wheel(0, -6_000);
      await expect(fresh.getByText(text)).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo('Earlier messages');
  await fresh.getByRole('button', { name: 'Earlier messages' }).click();
  await scrollUpTo('Wallet passes work');
});

test('a notification opens its item', async ({ server, open }) => {
  const { lead, member, project } = await formSprintingTeam(server);
  const page = await open(lead, '/projects');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('notifiedUpTo'));
  const bug = await member.call('POST /bugs', {
    projectId: project.id,
    title: 'Crash at the gate',
    severity: 'critical',
    steps: '',
  });
  await expect(page.getByRole('status').filter({ hasText: 'Crash at the gate' })).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page).toHaveURL(`/bug/${bug.id}`);
});

test('a wide screen shows the updates, the threads and the assistant together', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'), '/activity', { viewport: DESKTOP });
  for (const name of [/^Build failed/, /^Ferry app/, 'Sprint status'])
    await expect(page.getByRole('button', { name })).toBeInViewport();
  await checkScreen(page, 'activity-wide');
});
