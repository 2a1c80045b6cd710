import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button, press, shown } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';

test('check 12: a shipped release has its date and can’t move back', async ({ server, open }) => {
  const { lead, member, project, sprint } = await formSprintingTeam(server);
  const { id } = await lead.call('POST /releases', {
    projectId: project.id,
    version: '2.4',
    targetDate: '2027-03-12',
  });
  await lead.call('POST /releases/:id/state', { id, state: 'in_review' });
  await member.call('POST /tasks', {
    sprintId: sprint.id,
    releaseId: id,
    title: 'Refund in one tap',
    points: 5,
  });
  const page = await open(lead, `/release/${id}`);
  const teammate = await open(member, `/release/${id}`);
  await expect(teammate.getByText('In review', { exact: true })).toBeVisible();
  await expect(teammate.getByRole('button', { name: /Ship|Back to|Edit/ })).toHaveCount(0);

  await page.getByRole('button', { name: 'Ship', exact: true }).click();
  const question = page.getByRole('dialog');
  await expect(question.getByText('Refund in one tap')).toBeVisible();
  await expect(question.getByText('No build of this version yet')).toBeVisible();
  await checkScreen(page, 'release-ship');
  await question.getByRole('button', { name: 'Ship anyway' }).click();

  for (const each of [page, teammate])
    await expect(each.getByText('Shipped 4 Mar 2027, 10:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back to planned' })).toBeDisabled();
  await expect(page.getByText('A shipped release can’t move backward')).toBeVisible();
  expect((await lead.attempt('POST /releases/:id/state', { id, state: 'planned' })).status).toBe(409);
  expect(await member.call('GET /releases/:id', { id })).toMatchObject({
    state: 'shipped',
    shippedAt: server.clock.now().toISOString(),
  });
  await checkScreen(page, 'release-shipped');
});

test('a Lead plans a release, moves its date, ties work to it, edits its notes and deletes it', async ({
  server,
  open,
}) => {
  const { lead, project, sprint } = await formSprintingTeam(server);
  await lead.call('POST /tasks', { sprintId: sprint.id, title: 'Wallet tickets', points: 5, status: 'done' });
  const page = await open(lead, `/project/${project.id}/releases`, { timezoneId: 'America/Chicago' });
  const sheet = page.getByRole('dialog');
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await expect(page.getByText('No releases yet')).toBeVisible();
  await checkScreen(page, 'timeline-empty');

  await press('Plan a release');
  await sheet.getByLabel('Version').fill('2.4');
  await press('Save');
  await expect(sheet).toHaveCount(0);
  await press('Plan a release');
  await sheet.getByLabel('Version').fill('v2.4.0');
  await press('Save');
  await expect(sheet.getByText('This project already has release 2.4')).toBeVisible();
  await checkScreen(page, 'release-form');
  await sheet.getByLabel('Version').fill('The long-awaited spring harbour relaunch');
  await sheet.getByLabel('Target date').fill('2026-12-24');
  await press('Save');
  await expect(page.getByText('70 days late')).toBeVisible();
  await checkScreen(page, 'timeline-late');

  await press(/^2\.4/);
  await press('Edit release');
  await sheet.getByLabel('Target date').fill('2027-03-19');
  await press('Save');
  await expect(page.getByText('12 → 19 March').last()).toBeVisible();

  await press('Add build');
  await expect(sheet.getByLabel('Version')).toHaveValue('2.4');
  await press('Save build');
  await expect(page.getByRole('button', { name: /^iOS 2\.4 \(1\)/ })).toBeVisible();

  await press('Choose tasks');
  await press('Add the 1 task that has no release');
  await expect(sheet.getByRole('switch', { name: /Wallet tickets/ })).toBeChecked();
  await checkScreen(page, 'release-tie');
  await press('Close');
  await expect(page.getByText('• Wallet tickets')).toBeVisible();
  await press('Edit notes');
  await sheet.getByLabel('Release notes').fill('Tickets now live in your wallet.');
  await checkScreen(page, 'release-notes');
  await press('Save');
  await expect(page.getByText('Edited by a Lead')).toBeVisible();

  await press('Edit release');
  await press('Delete release');
  await press(/^Delete$/);
  await expect(page.getByRole('heading', { name: 'Releases' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^2\.4/ })).toHaveCount(0);
});

test('offline, a move shows at once and shipping stays pending until the server agrees', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  const { id } = await lead.call('POST /releases', {
    projectId: project.id,
    version: '2.4',
    targetDate: '2027-03-12',
  });
  const page = await open(lead, `/release/${id}`);
  await expect(page.getByRole('button', { name: 'Send to review' })).toBeVisible();
  await page.context().setOffline(true);
  for (const name of ['Send to review', 'Ship', 'Ship anyway'])
    await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Shipping is waiting for the server.')).toBeVisible();
  await expect(page.getByText(/^Shipped/)).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(page.getByText('Shipped 4 Mar 2027, 10:00')).toBeVisible();
});

test('the sample team’s timeline leads to a release’s path', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const [app] = (await maya.call('GET /projects')).items;
  const page = await open(maya, `/project/${app!.id}/releases`);
  for (const name of ['Shipped', 'In review', 'Planned'])
    await expect(page.getByRole('heading', { name })).toBeAttached();
  await expect(page.getByText('Today, 4 March')).toBeVisible();
  await checkScreen(page, 'timeline');
  await page.getByRole('button', { name: /^2\.4/ }).click();
  await expect(page.getByRole('heading', { name: 'Path to release' })).toBeVisible();
  await checkScreen(page, 'release');
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Ferry app 2\.4.*Not ready/ })).toBeVisible();
  await checkScreen(page, 'today-next-release');
});

test('a timeline of 500 releases draws only what is in view, and scrolls to its end', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  for (let minor = 1; minor <= 500; minor++) {
    await lead.call('POST /releases', {
      projectId: project.id,
      version: `1.${minor}`,
      targetDate: '2027-04-01',
    });
  }
  const page = await open(lead, `/project/${project.id}/releases`);
  const cards = page.getByRole('button', { name: /^1\.\d+/ });
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('1.500', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [50] });
  expect(await cards.count()).toBeLessThan(60);
});

test('offline, the timeline, the team view and the workflow follow edits that are still unsent', async ({
  server,
  open,
}) => {
  const { lead, project, sprint } = await formSprintingTeam(server);
  const release = await lead.call('POST /releases', {
    projectId: project.id,
    version: '2.4',
    targetDate: '2027-03-12',
  });
  await lead.call('POST /tasks', { sprintId: sprint.id, releaseId: release.id, title: 'Refunds', points: 5 });
  const page = await open(lead, `/project/${project.id}`);
  async function visit(name: string | RegExp, words: string) {
    await press(page, name);
    await expect(shown(page, words)).toBeVisible();
    await press(page, 'Back');
  }
  await visit('Team', '1 task · 0 of 5 points done');
  await press(page, /^Releases/);
  await visit(/^2\.4/, 'To do · 5 points');
  await press(page, 'Back');

  await page.context().setOffline(true);
  await press(page, 'Start Refunds');
  await press(page, 'Finish Refunds');
  await visit('Team', '1 task · 5 of 5 points done');
  await press(page, /^Releases/);
  await press(page, /^2\.4.*5 of 5 points done/);
  await press(page, 'Send to review');
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(button(page, /^Releases.*Waiting to send/)).toBeVisible();
  await press(page, /edits waiting/);
  for (const label of ['Move to Doing: Refunds', 'Move to Done: Refunds'])
    await expect(shown(page, label)).toBeVisible();
});

test('a long sprint’s tasks join a release 50 at a time, until none is left', async ({ server, open }) => {
  const { lead, project, sprint } = await formSprintingTeam(server);
  for (let number = 1; number <= 52; number++)
    await lead.call('POST /tasks', { sprintId: sprint.id, title: `Task ${number}`, points: 1 });
  const release = await lead.call('POST /releases', {
    projectId: project.id,
    version: '2.4',
    targetDate: '2027-03-12',
  });
  const page = await open(lead, `/release/${release.id}`);
  await page.getByRole('button', { name: 'Choose tasks' }).click();
  await page.getByRole('button', { name: 'Add 50 of the 52 tasks that have no release' }).click();
  await page.getByRole('button', { name: 'Add the 2 tasks that have no release' }).click();
  await expect(page.getByRole('button', { name: 'These all have a release' })).toBeDisabled();
  await expect
    .poll(async () => (await lead.call('GET /releases/:id', { id: release.id })).tally.tasks)
    .toBe(52);
});
