import type { Page } from '@playwright/test';
import type { TestServer } from '../backend/test/support/server';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button, shown } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';

async function newLead(server: TestServer) {
  const lead = await server.signIn('lena@example.com');
  await lead.call('POST /teams', { name: 'Harbour', timeZone: 'UTC' });
  return lead;
}

async function quickAdd(page: Page, title: string, points: number) {
  await page.getByRole('textbox', { name: 'Points for the new task' }).fill(String(points));
  await page.getByRole('textbox', { name: 'New task', exact: true }).fill(title);
  await button(page, 'Add task').click();
  await expect(button(page, `Start ${title}`)).toBeVisible();
}

test('a new Lead runs two whole sprints, with a carry-over', async ({ server, open }) => {
  const lead = await newLead(server);
  let page = await open(lead, '/sprint/new');
  await page.getByLabel('End', { exact: true }).fill('2027-03-04');
  await button(page, 'Start sprint').click();
  await expect(page.getByRole('alert')).toHaveText('The end must come after the start');
  await checkScreen(page, 'first-sprint');
  await page.getByLabel('End', { exact: true }).fill('2027-03-17');
  await page.getByRole('textbox', { name: 'Budget' }).fill('1 000,50');
  await button(page, 'Start sprint').click();

  await quickAdd(page, 'Checkout', 12);
  await quickAdd(page, 'Refunds', 8);
  await button(page, 'Start Checkout').click();
  await page.getByRole('tab', { name: 'Doing 1' }).click();
  await button(page, 'Finish Checkout').click();
  await expect.poll(async () => (await lead.call('GET /today')).sprints[0]?.burndown.remaining).toBe(8);
  const { sprint: first } = (await lead.call('GET /today')).sprints[0]!;

  server.clock.set('2027-03-17T16:00:00Z');
  page = await open(lead, `/project/${first.projectId}`);
  await button(page, 'Close sprint').click();
  await expect(page.getByLabel('Sprint name')).toHaveValue('Sprint 2');
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('2027-03-18');
  await expect(page.getByLabel('Committed points')).toHaveValue('12');
  await checkScreen(page, 'close-sprint');
  await page.getByRole('dialog').getByRole('button', { name: 'Close sprint' }).click();
  await expect(page.getByRole('heading', { name: 'Carried over' })).toBeVisible();
  await button(page, /^Sprint 2/).click();
  await expect(shown(page, 'There is room for 4 more points.')).toBeVisible();
  await button(page, 'Commit to 8').click();
  await button(page, 'Start sprint').click();
  await button(page, 'Start Refunds').click();
  await button(page, 'Finish Refunds').click();
  await button(page, 'Close sprint').click();
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close sprint' }).click();
  await expect(button(page, 'Share recap')).toBeVisible();

  page = await open(lead, `/project/${first.projectId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(button(page, /^Sprint 2.*8 of 8 points done/)).toBeVisible();
  await button(page, /^Sprint 1.*12 of 20 points done/).click();
  await button(page, 'Share recap').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /12 of 20 points done \(60%\)\nSpent €0.00 of €1,000.50.*Done\n- HAR-1 Checkout \(12\)\n\nCarried over\n- HAR-2 Refunds \(8\)$/s,
    );
});

test('the close offers to commit to what carries over, and Project Home then leads to that sprint', async ({
  server,
  open,
}) => {
  const { lead, project, sprint } = await formSprintingTeam(server);
  await lead.call('POST /tasks', { sprintId: sprint.id, title: 'Offline tickets', points: 34 });
  const page = await open(lead, `/project/${project.id}`);
  await button(page, 'Close sprint').click();
  await expect(shown(page, '34 points carry over')).toBeVisible();
  await button(page, 'Commit to 34').click();
  await page.getByLabel('Sprint name').fill('Spring');
  await page.getByRole('dialog').getByRole('button', { name: 'Close sprint' }).click();
  await expect(button(page, 'Share recap')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Open Spring').click();
  await expect(shown(page, 'The tasks match the commitment.')).toBeVisible();
});

test('a new sprint made at the close follows the one that is already planned', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'), '/projects');
  await button(page, /Ferry app/).click();
  await button(page, 'Close sprint').click();
  await page.getByRole('radio', { name: 'A new sprint' }).click();
  await expect(page.getByLabel('Sprint name')).toHaveValue('Sprint 16');
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('2027-03-26');
});

test('the board still offers the import once it has tasks', async ({ server, open }) => {
  const { lead, sprint } = await formSprintingTeam(server);
  const page = await open(lead, `/sprint/${sprint.id}/board`);
  await quickAdd(page, 'Seat map', 3);
  await button(page, 'Import tasks').click();
  await expect(page).toHaveURL(`/sprint/${sprint.id}/import`);
});

test('a project, its sprint and a task are made offline, and the start shows as pending', async ({
  server,
  open,
}) => {
  const lead = await newLead(server);
  const page = await open(lead, '/projects');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await checkScreen(page, 'projects-empty');
  await page.context().route('**/api/**', (route) => route.abort());

  await button(page, 'New project').click();
  await page.getByLabel('Project name').fill('Ferry app');
  await expect(page.getByLabel('Key', { exact: true })).toHaveValue('FA');
  await button(page, 'Create project').click();
  await button(page, 'Start sprint').click();
  await expect(page.getByRole('textbox', { name: 'Sprint name' })).toHaveValue('Sprint 1');
  await button(page, 'Start sprint').click();
  await expect(shown(page, 'Sprint 1 starts once the server confirms it.')).toBeVisible();
  await quickAdd(page, 'Seat map', 3);
  await button(page, /^Seat map/).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await page.getByRole('dialog').getByRole('tab', { name: 'Done' }).click();
  expect((await lead.call('GET /projects')).items).toEqual([]);

  await page.context().unroute('**/api/**');
  await expect(shown(page, 'FA-1 · 5 points').first()).toBeVisible({ timeout: 45_000 });
  await expect.poll(async () => (await lead.call('GET /today')).sprints[0]?.burndown.remaining).toBe(15);
});

test('a Lead edits a sprint and deletes another, then deletes and restores the project', async ({
  server,
  open,
}) => {
  const page = await open(await (await withSampleTeam(server))('maya'), '/projects');
  await expect(shown(page, /18 of \d+ points done/)).toBeVisible();
  await checkScreen(page, 'projects');
  await button(page, /Ferry app/).click();
  await expect(button(page, /^Sprint 13/)).toBeVisible();
  await checkScreen(page, 'project-home');

  await button(page, 'Edit sprint').click();
  await page.getByRole('textbox', { name: 'Committed points' }).fill('42');
  await button(page, 'Add days off').click();
  await page.getByRole('checkbox', { name: /5 Mar/ }).click();
  await button(page, 'Save sprint').click();
  await expect(shown(page, 'Saved Sprint 14')).toBeVisible();
  await checkScreen(page, 'sprint-editor');
  await button(page, 'Back').click();
  await expect(shown(page, '42 committed').first()).toBeVisible();

  await button(page, /^Sprint 12/).click();
  await button(page, 'Delete sprint').click();
  await expect(shown(page, /This deletes its chart, 6 tasks/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, /^Sprint 13/)).toBeVisible();
  await expect(button(page, /^Sprint 12/)).toBeHidden();

  await button(page, 'Edit project').click();
  await checkScreen(page, 'project-form');
  await button(page, 'Delete project').click();
  await button(page, 'Delete').click();
  await button(page, 'Restore Ferry app').click();
  await expect(button(page, /Ferry app Sprint 14/)).toBeVisible();
});

test('planning, a closed sprint, the board and the team view read well', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const { items } = await maya.call('GET /sprints');
  const path = (name: string) => `/sprint/${items.find((sprint) => sprint.name === name)!.id}`;
  const page = await open(maya, path('Sprint 15'));
  await expect(shown(page, '40 points · 11 working days')).toBeVisible();
  await checkScreen(page, 'planning');
  await page.goto(path('Sprint 12'));
  await expect(shown(page, 'Book a return trip in one go')).toBeVisible();
  await checkScreen(page, 'closed-sprint');
  await page.goto(`${path('Sprint 14')}/board`);
  await page.getByRole('tab', { name: /^Doing/ }).click();
  await checkScreen(page, 'board');
  await button(page, /^Add a bike/).click();
  await expect(button(page, 'Unblock')).toBeVisible();
  await checkScreen(page, 'task');
  await page.goto('/team-work');
  await expect(shown(page, 'Publish the delay feed')).toBeVisible();
  await expect(button(page, /^New store screenshots/)).toBeVisible();
  await checkScreen(page, 'team-view');
});
