import { randomUUID } from 'node:crypto';
import { teamStore } from '@cockpit/core/store/stores';
import { formSprintingTeam, USUAL_SPRINT } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { DESKTOP, expect, test } from './support/fixtures';

test('a member adds, finds and moves tasks, and the Lead sees it', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  const page = await open(member, `/sprint/${sprint.id}/board`);
  const leadPage = await open(lead, `/sprint/${sprint.id}/board`, { viewport: DESKTOP });
  await expect(page.getByText('Add the first task')).toBeVisible();
  await checkScreen(page, 'board-empty');

  const title = page.getByRole('textbox', { name: 'New task', exact: true });
  const points = page.getByLabel('Points for the new task');
  await points.fill('41');
  await title.fill('Seat map');
  await title.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Points are a whole number from 0 to 40');
  await points.fill('5');
  await title.press('Enter');
  await expect(page.getByText('APP-1 · 5 points · Unassigned')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await title.fill('Refunds');
  await title.press('Enter');
  await expect(page.getByText('APP-2 · 5 points')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'To do 1' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mine' }).click();

  await page.getByRole('button', { name: 'Start Seat map' }).click();
  await expect(leadPage.getByText('APP-1 · 5 points · Milo')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(leadPage.getByText('APP-1 · 5 points · Unassigned')).toBeVisible();
  await page.getByRole('button', { name: 'Start Seat map' }).click();
  await checkScreen(page, 'board-moved');
  await page.getByLabel('Search tasks').fill('app 1');
  await page.getByRole('button', { name: 'Finish Seat map' }).click();
  await expect(leadPage.getByRole('group', { name: 'Done' }).getByText('Seat map')).toBeVisible();
  await expect(leadPage.getByText('5 of 20 points done')).toBeVisible();
  await page.getByRole('tab', { name: 'Done 1' }).click();
  await page.getByRole('button', { name: 'Reopen Seat map' }).click();
  await expect(leadPage.getByText('0 of 20 points done')).toBeVisible();
});

test('a task’s sheet estimates, assigns, blocks, moves and deletes it', async ({ server, open }) => {
  const { lead, member, project, sprint } = await formSprintingTeam(server);
  const next = await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId: project.id, name: 'Sprint 2' });
  const { id } = await member.call('POST /tasks', {
    sprintId: sprint.id,
    title: `Seat map ${'W'.repeat(150)}`,
    points: 3,
  });
  const page = await open(lead, `/task/${id}`);

  await page.getByRole('radio', { name: '8', exact: true }).click();
  await page.getByRole('button', { name: /^Assignee/ }).click();
  await page.getByRole('radio', { name: /milo/i }).click();
  await page.getByRole('button', { name: 'Mark blocked' }).click();
  await page.getByLabel('What blocks it?').fill('No deck plan yet');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('What blocks it?')).toBeHidden();
  await checkScreen(page, 'task-long');
  expect(await member.call('GET /tasks/:id', { id })).toMatchObject({
    points: 8,
    assigneeId: member.id,
    blockedReason: 'No deck plan yet',
  });

  const today = await open(lead);
  await expect(today.getByRole('heading', { name: 'Blocked work' })).toBeVisible();

  await page.getByRole('button', { name: /^Sprint:/ }).click();
  await page.getByRole('radio', { name: 'Sprint 2' }).click();
  await expect.poll(async () => (await member.call('GET /tasks/:id', { id })).sprintId).toBe(next.id);
  await page.getByRole('button', { name: 'Delete task' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Add the first task')).toBeVisible();
  await expect.poll(async () => (await member.attempt('GET /tasks/:id', { id })).status).toBe(404);
});

test('a board of 2,000 tasks draws only those in view', async ({ server, open }) => {
  const { member, sprint } = await formSprintingTeam(server);
  const first = await member.call('POST /tasks', { sprintId: sprint.id, title: 'Task 1', points: 1 });
  const { team } = await member.call('GET /me');
  await teamStore(server.ports.engine, team!.id).tasks.insertAll(
    Array.from({ length: 1_999 }, (_, index) => ({
      ...first,
      id: randomUUID(),
      seq: first.seq + index + 1,
      number: index + 2,
      title: `Task ${index + 2}`,
    })),
  );
  const page = await open(member, `/sprint/${sprint.id}/board`);
  await expect(page.getByRole('tab', { name: 'To do 2,000' })).toBeVisible();
  await page.getByText('Task 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(page.getByText('Task 2000', { exact: true })).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^Start Task/ }).count()).toBeLessThan(80);
});
