import type { Page } from '@playwright/test';
import { formSprintingTeam, formTeam, USUAL_SPRINT } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { expect, test, withSampleTeam } from './support/fixtures';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('check 2: finishing a 5-point task of 20 leaves 15, at 25%', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  await lead.call('POST /tasks', {
    sprintId: sprint.id,
    title: 'Seat map',
    points: 5,
    assigneeId: member.id,
  });
  const [lena, milo] = [await open(lead), await open(member)];
  await expect(figure(lena, '20 points left')).toBeVisible();
  await expect(lena.getByText('20 committed, 5 in tasks')).toBeVisible();

  await milo.getByRole('textbox').fill('Seat');
  await milo.getByRole('button', { name: /Seat map/ }).click();
  await milo.getByRole('checkbox', { name: 'Seat map' }).click();

  for (const page of [milo, lena]) {
    await expect(figure(page, '15 points left')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveText('25%');
  }
  await expect(lena.getByRole('button', { name: 'Seat map Finished, 5 points Milo' })).toBeVisible();
  await expect(milo.getByText('Since you last looked')).toHaveCount(0);
  await lena.getByRole('button', { name: 'Got it' }).click();
  await expect(lena.getByText('Since you last looked')).toHaveCount(0);
  await expect.poll(async () => (await lead.call('GET /digest')).items).toEqual([]);
});

test('check 3: a spend of 20 on 790 of 1000 shows 81% as a warning', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  await lead.call('POST /spend', { sprintId: sprint.id, amount: '790', note: 'Devices', date: '2027-03-02' });
  const [lena, milo] = [await open(lead), await open(member)];
  await expect(lena.getByText('Within budget')).toBeVisible();

  await lena.getByRole('button', { name: 'Add spend' }).click();
  await lena.getByRole('textbox', { name: 'Amount' }).fill('20,005.1234');
  await lena.getByRole('button', { name: 'Save' }).click();
  await expect(lena.getByRole('alert')).toHaveText('That’s more decimals than EUR has');
  await lena.getByRole('textbox', { name: 'Amount' }).fill('€ 20,00');
  await expect(lena.getByText('Reads as €20.00')).toBeVisible();
  await checkScreen(lena, 'spend-sheet');
  await lena.getByRole('button', { name: 'Save' }).click();

  for (const page of [lena, milo]) {
    await expect(page.getByRole('progressbar', { name: 'Budget', exact: true })).toHaveText('81%');
    await expect(page.getByText('Warning', { exact: true })).toBeVisible();
  }
  await expect(milo.getByRole('button', { name: 'Add spend' })).toHaveCount(0);
  await checkScreen(milo, 'today-warning');
});

test('Today explains the sprint: its verdict, each day, and the sums', async ({ server, open }) => {
  const { lead, member, sprint } = await formSprintingTeam(server);
  const add = (title: string, points: number) =>
    member.call('POST /tasks', { sprintId: sprint.id, title, points, status: 'done' });
  const [kept, reopened] = [await add('Receipts', 2), await add('Wallet passes', 5)];
  await member.call('PATCH /tasks/:id', { id: kept.id, points: 3 });
  await member.call('PATCH /tasks/:id', { id: reopened.id, status: 'doing' });
  await lead.call('POST /spend', { sprintId: sprint.id, amount: '680' });
  const page = await open(lead);

  await expect(page.getByText('3 points behind · 68% of budget for 15% of the work')).toBeInViewport();
  for (const name of ['17 points left', '15% done', '68% of budget'])
    await expect(figure(page, name)).toBeInViewport();
  await expect(page.getByText('26 Mar', { exact: true })).toBeVisible();

  const chart = page.getByRole('slider', { name: /Burndown chart/ });
  const { x, y, width } = (await chart.boundingBox())!;
  await page.mouse.move(x + width - 10, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.27, y + 80, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText('20 remaining · ideal 14 · scope 20')).toBeVisible();
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /4 March: 17 remaining, ideal 12/);
  await expect(page.getByRole('button', { name: 'Wallet passes Reopened' }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Receipts Re-estimated, 2 → 3' })).toBeVisible();
  await checkScreen(page, 'today-day');

  await page.getByRole('button', { name: 'How is this worked out?' }).click();
  await expect(page.getByText('20 total − 3 done = 17')).toBeVisible();
  await checkScreen(page, 'today-workings');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Receipts Finished · 3 points' }).click();
  await expect(page.getByRole('dialog').getByText('Re-estimated, 2 → 3 points')).toBeVisible();
});

test('a Lead edits and deletes spend in the ledger, with Undo', async ({ server, open }) => {
  const { lead, sprint } = await formSprintingTeam(server);
  const page = await open(lead, `/sprint/${sprint.id}/ledger`);
  await expect(page.getByText('No spend yet')).toBeVisible();
  await checkScreen(page, 'ledger-empty');
  await lead.call('POST /spend', { sprintId: sprint.id, amount: '400', note: 'Devices', date: '2027-03-02' });

  await page.getByRole('button', { name: /Devices/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1.000,04');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('€0.04 over')).toBeVisible();
  await expect(page.getByText('Over budget')).toBeVisible();
  await checkScreen(page, 'ledger-alert');

  await page.getByRole('button', { name: /Devices/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No spend yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /Devices/ })).toBeVisible();
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  expect((await lead.call('GET /sprints/:id', { id: sprint.id })).budget).toMatchObject({ spent: '1000.04' });
});

test('with several sprints, the chosen one is remembered', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'));
  await expect(page.getByRole('radio', { name: /Ferry app/ })).toBeChecked();
  await expect(page.getByText('Since you last looked')).toBeVisible();
  await checkScreen(page, 'today');
  await page.getByRole('radio', { name: /Booking API/ }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: /Booking API/ })).toBeChecked();
});

const standings = [
  ['not begun', { startDate: '2027-03-08', endDate: '2027-03-19' }, 0, /^Begins Mon,? 8 Mar/],
  ['overrun', { startDate: '2027-02-15', endDate: '2027-02-26' }, 5, /^Past its end, with 15 points left/],
  ['beyond plan', {}, 23, /^3 points beyond plan · 115%/],
  ['zero total', { committedPoints: 0, budgetTotal: '0' }, 0, /^No points committed$/],
  [
    'very long',
    {
      name: 'Unbroken'.repeat(10),
      endDate: '2027-04-26',
      committedPoints: 100_000,
      budgetTotal: '999999999999',
    },
    40,
    /points behind/,
  ],
] as const;

for (const [name, plan, donePoints, verdict] of standings) {
  test(`a sprint reads sensibly when it is ${name}`, async ({ server, open }) => {
    const { lead, sprint } = await formSprintingTeam(server, { sprint: plan });
    await lead.call('POST /tasks', {
      sprintId: sprint.id,
      title: 'Work',
      points: donePoints,
      status: 'done',
    });
    const page = await open(lead);
    await expect(page.getByText(verdict).first()).toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Budget' })).toHaveCount(name === 'zero total' ? 0 : 1);
    await checkScreen(page, `today-${name.replace(' ', '-')}`);
  });
}

test('between sprints, Today names the one that is planned first', async ({ server, open }) => {
  const { lead, member } = await formTeam(server);
  const { id: projectId } = await lead.call('POST /projects', { name: 'Website', key: 'WEB' });
  const plan = { ...USUAL_SPRINT, projectId };
  await lead.call('POST /sprints', { ...plan, name: 'Spring', startDate: '2027-03-08' });
  await lead.call('POST /sprints', {
    ...plan,
    name: 'Summer',
    startDate: '2027-06-07',
    endDate: '2027-06-18',
  });
  const [lena, milo] = [await open(lead), await open(member)];
  for (const page of [lena, milo])
    await expect(page.getByText('Spring is planned for 8 Mar – 12 Mar.')).toBeVisible();
  await checkScreen(lena, 'today-between-sprints');
  await lena.getByRole('button', { name: 'Start sprint' }).click();
  await expect(lena.getByRole('button', { name: 'Start Spring' })).toBeVisible();
  await milo.getByRole('button', { name: 'Open Spring' }).click();
  await expect(milo.getByRole('heading', { name: 'Spring', level: 1 })).toBeVisible();
});
