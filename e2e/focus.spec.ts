import type { Page } from '@playwright/test';
import type { Person } from '../backend/test/support/server';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { expect, test, withSampleTeam } from './support/fixtures';
import { focusItem, focusOnServer, quickAdd, shownFocus } from './support/focus';

async function plan(person: Person, date: string, texts: string[]) {
  for (const text of texts) await person.call('POST /focus', { date, refType: 'free', text });
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('a task goes from a suggestion to done, and Undo reopens it', async ({ server, open }) => {
  const { member, sprint } = await formSprintingTeam(server);
  const task = await member.call('POST /tasks', {
    sprintId: sprint.id,
    title: 'Café menu',
    points: 5,
    assigneeId: member.id,
  });
  const status = async () => (await member.call('GET /tasks/:id', { id: task.id })).status;
  const page = await open(member);
  await expect(page.getByText('Focus list empty — add something')).toBeVisible();
  await checkScreen(page, 'focus-empty');

  const box = page.getByRole('textbox', { name: 'Add a focus item' });
  await box.pressSequentially('CAFE');
  await press(page, 'Add to focus: Café menu');
  await expect(box).toHaveValue('');
  await expect(page.getByTestId('drag-handle')).toHaveCount(1);
  const progressInSameFrame = await focusItem(page, 'Café menu').evaluate(async (checkbox: HTMLElement) => {
    checkbox.click();
    await Promise.resolve();
    return document.querySelector('[role=progressbar][aria-label=Progress]')?.textContent;
  });
  expect(progressInSameFrame).toBe('25%');
  await expect(page.getByText('That’s everything for today')).toBeVisible();
  await press(page, 'Undo');
  await expect(focusItem(page, 'Café menu')).not.toBeChecked();

  await press(page, 'Options: Café menu');
  await checkScreen(page, 'focus-item');
  await page.getByRole('button', { name: /^Done for today/ }).click();
  await expect(focusItem(page, 'Café menu')).toBeChecked();
  await quickAdd(page, 'Marker');
  await expect(box).toBeFocused();
  await expect.poll(() => focusOnServer(member)).toEqual(['Café menu', 'Marker']);
  expect(await status()).toBe('todo');

  await focusItem(page, 'Café menu').press('Space');
  await expect(focusItem(page, 'Café menu')).not.toBeChecked();
  await page.keyboard.press('Space');
  await expect.poll(status).toBe('done');
});

test('items are dragged, moved by keyboard, reworded and cleared', async ({ server, open }) => {
  const { member } = await formSprintingTeam(server);
  await plan(member, '2027-03-04', ['A', 'B', 'C']);
  const page = await open(member);
  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
  await handles.nth(2).hover();
  const top = (await handles.first().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(top.x + top.width / 2, top.y + 5, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => shownFocus(page)).toEqual(['C', 'A', 'B']);
  const tops = () =>
    handles.evaluateAll((all) =>
      all.map((handle) => handle.getBoundingClientRect().top - all[0]!.getBoundingClientRect().top),
    );
  await expect.poll(tops).toEqual([0, 64, 128]);

  await page.getByRole('button', { name: 'Options: A' }).press('Enter');
  await page.getByRole('button', { name: 'Move down' }).press('Enter');
  await expect(page.getByText('3 of 3 on today’s list')).toBeVisible();
  await press(page, 'Edit text');
  await page.getByRole('textbox', { name: 'Text' }).fill('Alpha');
  await press(page, 'Save');
  await focusItem(page, 'B').click();
  await press(page, 'Clear done');
  await expect.poll(() => focusOnServer(member)).toEqual(['C', 'Alpha']);
  await page.reload();
  await expect.poll(() => shownFocus(page)).toEqual(['C', 'Alpha']);
});

test('a full list refuses a 13th, and a waiting item comes in when there is room', async ({
  server,
  open,
}) => {
  const { member } = await formSprintingTeam(server);
  const twelve = ['W'.repeat(200), ...Array.from({ length: 11 }, (_, index) => `Item ${index + 2}`)];
  await plan(member, '2027-03-02', ['Left from Tuesday']);
  await plan(member, '2027-03-04', twelve);
  const page = await open(member);
  await quickAdd(page, 'One too many');
  await expect(page.getByText('Today holds 12 items.', { exact: false })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add a focus item' })).toHaveValue('One too many');
  await checkScreen(page, 'focus-full');

  await press(page, 'Options: Item 2');
  await press(page, 'Remove');
  await expect(focusItem(page, 'Left from Tuesday')).toBeVisible();
  await press(page, 'Undo');
  await expect(page.getByText('1 item waiting for room')).toBeVisible();
  await focusItem(page, 'Item 3').click();
  await expect.poll(async () => (await member.call('GET /today')).focus[2]?.done).toBe(true);
  expect([await focusOnServer(member), await shownFocus(page)]).toEqual([twelve, twelve]);
});

test('an app left open overnight rolls over once when it returns', async ({ server, open }) => {
  server.clock.set('2027-03-04T23:50:00Z');
  const maya = await (await withSampleTeam(server))('maya');
  const page = await open(maya);
  await expect(page.getByText('1 of 4 done')).toBeVisible();
  await checkScreen(page, 'focus-sample');
  const unfinished = (await shownFocus(page)).slice(1);
  const rollovers: unknown[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/focus/rollover') && rollovers.push(request.postDataJSON()),
  );

  server.clock.set('2027-03-05T08:00:00Z');
  await page.clock.setSystemTime(server.clock.now());
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => focusOnServer(maya)).toEqual(unfinished);
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  expect(rollovers).toEqual([{ date: '2027-03-05' }]);
});
