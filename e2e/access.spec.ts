import { SAMPLE_PASSWORD, samplePeople } from '@cockpit/core/stand-in/sample/cast';
import type { Locator } from '@playwright/test';
import type { Person } from '../backend/test/support/server';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button, field } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';

const holdsFocus = (target: Locator) =>
  target.evaluate((element) => element.contains(document.activeElement));

/** Reaches a control with the Tab key alone, and sees its focus ring. */
async function tabTo(target: Locator) {
  for (let presses = 0; presses < 80 && !(await holdsFocus(target)); presses++)
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

async function activate(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** One item of each kind in the sample team: its link, and words that its page shows. */
async function sampleLinks(person: Person) {
  const { sprint } = (await person.call('GET /today')).sprints.find(
    (view) => view.sprint.name === 'Sprint 14',
  )!;
  const inProject = { projectId: sprint.projectId };
  const titled = (kind: string, items: { id: string; title: string }[]) => ({
    path: `/${kind}/${items[0]!.id}`,
    words: items[0]!.title,
  });
  const versioned = (kind: string, items: { id: string; version: string }[]) => ({
    path: `/${kind}/${items[0]!.id}`,
    words: items[0]!.version,
  });
  const testCases = (await person.call('GET /test-cases', inProject)).items;
  const runs = await Promise.all(
    testCases.map(({ id }) => person.call('GET /test-runs', { testCaseId: id })),
  );
  return {
    project: { path: `/project/${sprint.projectId}`, words: 'Workflow' },
    sprint: { path: `/sprint/${sprint.id}`, words: 'Burndown' },
    task: titled(
      'task',
      (await person.call('GET /sprints/:id', { id: sprint.id })).tasks.filter(
        (task) => task.status === 'todo',
      ),
    ),
    change: titled('change', (await person.call('GET /change-requests', inProject)).items),
    build: versioned('build', (await person.call('GET /builds', inProject)).items),
    release: versioned('release', (await person.call('GET /releases', inProject)).items),
    design: titled('design', (await person.call('GET /designs', inProject)).items),
    doc: titled('doc', (await person.call('GET /docs', inProject)).items),
    bug: titled('bug', (await person.call('GET /bugs', inProject)).items),
    testCase: titled('test-case', testCases),
    testRun: titled(
      'test-run',
      runs.flatMap(({ items }) => items),
    ),
  };
}

test('every item’s link outlives a reload of the sign-in page, the sign-in and another reload', async ({
  server,
  open,
}) => {
  test.slow();
  const maya = await (await withSampleTeam(server))('maya');
  async function signInAt(path: string) {
    const page = await open(null, path);
    await expect(field(page, 'E-mail')).toBeVisible();
    await page.reload();
    await field(page, 'E-mail').fill(samplePeople.maya.email);
    await field(page, 'Password').fill(SAMPLE_PASSWORD);
    await page.keyboard.press('Enter');
    return page;
  }

  const items = await sampleLinks(maya);
  const withQuery = {
    path: items.project.path.replace('/project/', '/team-work?projectId='),
    words: 'Ferry app',
  };
  const elsewhere = { path: '/sign-in?next=//127.0.0.1:1', words: 'points left' };
  for (const { path, words } of [...Object.values(items), withQuery, elsewhere]) {
    const page = await signInAt(path);
    const shown = page.getByText(words).first();
    await expect(shown, path).toBeVisible();
    await expect(page).toHaveURL(path === elsewhere.path ? '/' : path);
    await page.reload();
    await expect(shown, path).toBeVisible();
    await page.close();
  }
});

test('Today, a form, the board and a task’s sheet work with the keyboard alone', async ({ server, open }) => {
  const { lead, sprint } = await formSprintingTeam(server);
  const page = await open(lead);
  const { keyboard } = page;
  const sheet = page.getByRole('dialog');
  async function typeAndEnter(name: string, text: string) {
    await tabTo(field(page, name));
    await keyboard.type(text);
    await keyboard.press('Enter');
  }

  await typeAndEnter('Add a focus item', 'Call the harbour');
  const item = page.getByRole('checkbox', { name: 'Call the harbour' });
  await activate(item, 'Space');
  await expect(item).toBeChecked();

  await activate(button(page, 'Add spend'));
  await expect(field(page, 'Amount')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 12; presses++) {
      await keyboard.press(key);
      expect(await holdsFocus(sheet)).toBe(true);
    }
  }
  await typeAndEnter('Amount', '250');
  await expect(sheet).toHaveCount(0);
  await expect(button(page, 'Add spend')).toBeFocused();

  await activate(button(page, /^Board$/));
  await typeAndEnter('New task', 'Seat map');
  await activate(button(page, 'Start Seat map'));
  await activate(page.getByRole('tab', { name: 'Doing 1' }), 'Space');
  const row = button(page, /^Seat map/);
  await activate(row);
  await activate(sheet.getByRole('radio', { name: '5', exact: true }), 'Space');
  await keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(row).toBeFocused();
  await activate(button(page, 'Finish Seat map'));

  await page.goto(`/sprint/${sprint.id}/edit`);
  await typeAndEnter('Committed points', '30');
  await expect
    .poll(async () => (await lead.call('GET /sprints/:id', { id: sprint.id })).burndown.remaining)
    .toBe(25);
});

test('the Tab key walks a long list in order, both ways, and leaves it at its ends', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  const titles = Array.from({ length: 40 }, (_, index) => `Bug ${index + 1}.`);
  for (const title of titles)
    await lead.call('POST /bugs', { projectId: project.id, title, severity: 'low', steps: '' });
  const page = await open(lead, `/project/${project.id}/qa`);
  const row = (title: string) => page.getByRole('button', { name: title });
  async function walk(key: string, inOrder: string[]) {
    for (const title of inOrder) {
      await expect(row(title)).toBeAttached();
      await page.keyboard.press(key);
      await expect(row(title)).toBeFocused();
    }
  }

  await tabTo(row('Bug 40.'));
  await walk('Tab', titles.slice(0, -1).reverse());
  await walk('Shift+Tab', titles.slice(1));
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('radio', { name: 'Fixed and closed' })).toBeFocused();
});

test('a Lead plans and ships a release, and schedules and downloads a demo, with the keyboard alone', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  const page = await open(lead, `/project/${project.id}`);
  await activate(button(page, /^Releases/));
  await expect(page).toHaveTitle('Releases · Ferry app · Sprint Cockpit');
  await activate(button(page, 'Plan a release').first());
  await expect(field(page, 'Version')).toBeFocused();
  await page.keyboard.type('2.4');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const name of [/^2\.4/, 'Send to review', 'Ship', 'Ship anyway']) await activate(button(page, name));
  await expect(page.getByText('Shipped 4 Mar 2027, 10:00')).toBeVisible();

  await page.goto('/agenda');
  await activate(button(page, 'Schedule a review or demo'));
  await activate(page.getByRole('dialog').getByRole('button', { name: 'Schedule' }));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await activate(button(page, 'Add to calendar'));
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
});

test('the screens and small sheets that no other test opens pass the checks', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const { project, sprint, task, design, bug, release } = await sampleLinks(maya);
  const sheets = [
    ['task-form', task.path, 'Edit task'],
    ['task-block', task.path, /block/i],
    ['select', task.path, /^Assignee/],
    ['question', task.path, 'Delete task'],
    ['pin-sheet', design.path, /^Pin a comment/],
    ['design-form', design.path, 'Edit'],
    ['open-pin', design.path, /^Pin 2/],
    ['bug-form', bug.path, 'Edit'],
    ['release-edit', release.path, 'Edit release'],
    ['event-edit', '/agenda', 'Edit Sprint 14 review'],
    ['spend-edit', `${sprint.path}/ledger`, /SMS credits/],
    ['profile-sheet', '/settings', /^Maya Okafor maya/],
  ] as const;
  const page = await open(maya, sprint.path);
  await expect(page.getByText(sprint.words)).toBeVisible();
  await checkScreen(page, 'active-sprint');
  await page.goto('/sprint/new');
  await expect(field(page, 'Sprint name')).toBeVisible();
  await checkScreen(page, 'next-sprint');
  await page.goto(`${project.path}/qa`);
  await page.getByRole('tab', { name: 'Test cases' }).click();
  await expect(button(page, /steps/).first()).toBeVisible();
  await checkScreen(page, 'test-cases');

  for (const [name, path, opener] of sheets) {
    await page.goto(path);
    await button(page, opener).click();
    await expect(page.getByLabel('Close', { exact: true })).toHaveCount(path === task.path ? 2 : 1);
    await checkScreen(page, name);
  }
});
