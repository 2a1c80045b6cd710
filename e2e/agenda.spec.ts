import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import ICAL from 'ical.js';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const DEMO = {
  kind: 'demo',
  title: 'Demo, then drinks',
  startsAt: '2027-03-04T12:30:00Z',
  durationMin: 30,
} as const;

async function download(button: Locator) {
  const [file] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await file.path(), 'utf8')));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, startDate } = new ICAL.Event(component);
    return { uid, sequence, summary, start: startDate.toString() };
  });
}

test('Today’s next demo opens the agenda, whose files follow a move', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  const { id } = await lead.call('POST /events', { sprintId: sprint.id, ...DEMO });
  const review = {
    kind: 'review',
    title: 'スプリントレビュー '.repeat(12),
    startsAt: '2027-03-04T09:45:00Z',
  } as const;
  await lead.call('POST /events', { sprintId: sprint.id, ...DEMO, ...review });
  const page = await open(member);
  await expect(page.getByText(/^In 2 h \d+ min$/)).toBeVisible();
  await page.getByRole('button', { name: 'Agenda' }).click();

  const demo = page.getByRole('group', { name: DEMO.title });
  await expect(page.getByText('Happening now')).toBeVisible();
  await expect(page.getByRole('button', { name: /Schedule|Edit/ })).toHaveCount(0);
  expect(await download(demo.getByRole('button', { name: 'Add to calendar' }))).toEqual([
    { uid: id, sequence: 0, summary: DEMO.title, start: DEMO.startsAt },
  ]);
  await expect(demo.getByText('Downloaded')).toBeVisible();

  await lead.call('PATCH /events/:id', { id, startsAt: '2027-03-05T16:00:00Z' });
  await expect(demo.getByText('Changed since you downloaded it')).toBeVisible();
  await checkScreen(page, 'agenda');
  expect(await download(demo.getByRole('button', { name: 'Download again' }))).toMatchObject([
    { uid: id, sequence: 1, start: '2027-03-05T16:00:00Z' },
  ]);
  expect(await download(page.getByRole('button', { name: 'Add all Sprint 1 events' }))).toHaveLength(2);

  await lead.call('DELETE /events/:id', { id });
  await expect(page.getByText('Demo, then drinks was cancelled.')).toBeVisible();
  await expect(demo).toHaveCount(0);
});

test('a Lead in another zone schedules, moves and cancels a review', async ({ server, open }) => {
  const { lead } = await formSprintingTeam(server, { timeZone: 'Europe/Berlin' });
  const page = await open(lead, '/agenda', { timezoneId: 'America/New_York' });
  const sheet = page.getByRole('dialog');
  const startTimes = async () => (await lead.call('GET /events')).items.map(({ startsAt }) => startsAt);
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await checkScreen(page, 'agenda-empty');

  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await sheet.getByRole('radio', { name: 'Review' }).click();
  await expect(sheet.getByLabel('Title')).toHaveValue('Sprint 1 review');
  await sheet.getByLabel('Starts').fill('2027-03-12T09:00');
  await expect(sheet.getByText(/15:00 in the team’s zone, Europe\/Berlin/)).toBeVisible();
  await checkScreen(page, 'event-form');
  await sheet.getByRole('button', { name: 'Schedule' }).click();
  await expect.poll(startTimes).toEqual(['2027-03-12T14:00:00.000Z']);

  const edit = page.getByRole('button', { name: 'Edit Sprint 1 review' });
  await edit.click();
  await sheet.getByLabel('Starts').fill('2027-03-12T10:00');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect.poll(startTimes).toEqual(['2027-03-12T15:00:00.000Z']);

  await edit.click();
  await sheet.getByRole('button', { name: 'Cancel event' }).click();
  await page
    .getByRole('dialog', { name: 'Cancel Sprint 1 review?' })
    .getByRole('button', { name: 'Cancel event' })
    .click();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect.poll(startTimes).toEqual([]);
});

test('the first file can be made offline, once the app is cached', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  await lead.call('POST /events', { sprintId: sprint.id, ...DEMO });
  const page = await open(member, '/agenda', { serviceWorkers: 'allow' });
  const add = page.getByRole('button', { name: 'Add to calendar' });
  await expect(add).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
  await page.context().setOffline(true);
  expect(await download(add)).toMatchObject([{ summary: DEMO.title }]);
});
