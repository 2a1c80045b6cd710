import type { Page } from '@playwright/test';
import { addDesign, twoColours } from '../backend/test/support/pictures';
import { formTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button, field, shown } from './support/controls';
import { DESKTOP, expect, test, withSampleTeam } from './support/fixtures';

async function chooseFile(page: Page, source: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

async function expectLoaded(page: Page, title: string) {
  const image = page.getByAltText(title).filter({ visible: true });
  await expect.poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeGreaterThan(0);
  return image;
}

test('check 7: a failed step prefills a bug, and the failed run shows in Activity', async ({
  server,
  open,
}) => {
  const { lead, member, project } = await formTeam(server);
  const page = await open(member, `/project/${project.id}/qa`);
  await expect(shown(page, 'No open bugs')).toBeVisible();
  await page.getByRole('tab', { name: 'Test cases' }).click();
  await button(page, 'New test case').click();
  await field(page, 'Title').fill('Boarding');
  await button(page, 'Save test case').click();
  await expect(shown(page, 'Add at least one step')).toBeVisible();
  await field(page, 'Steps').fill('1. Buy a ticket\n\n2. Open it offline\n3. Scan it');
  await checkScreen(page, 'test-case-sheet');
  await button(page, 'Save test case').click();
  await page.getByRole('button', { name: /Boarding.*3 steps$/ }).click();
  await button(page, 'Run').click();

  await button(page, 'Pass').click();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await button(page, 'Fail').click();
  await expect(shown(page, 'Step 3 of 3')).toBeVisible();
  await checkScreen(page, 'test-run');
  await button(page, 'Log bug').click();
  await expect(field(page, 'Title')).toHaveValue('Boarding, step 2: Open it offline');
  await expect(field(page, 'Steps to reproduce')).toHaveValue('1. Buy a ticket\n2. Open it offline');
  await checkScreen(page, 'bug-sheet');
  await button(page, 'Save bug').click();
  await expect
    .poll(async () => (await lead.call('GET /bugs')).items)
    .toMatchObject([{ title: 'Boarding, step 2: Open it offline', sourceRunId: expect.any(String) }]);

  const leads = await open(lead, '/activity');
  await shown(leads, /Test run failed at step 2: Boarding/).click();
  await expect(shown(leads, '2. Open it offline')).toBeVisible();
  await expect(button(leads, 'Pass')).toBeHidden();
});

test('check 8: a pin appears on the same spot for a teammate on a wider screen', async ({ server, open }) => {
  const { lead, member, project } = await formTeam(server);
  const design = await addDesign(server, member, project.id);
  const phone = await open(member, `/design/${design.id}`);
  const desktop = await open(lead, `/design/${design.id}`, { viewport: DESKTOP });
  await expectLoaded(desktop, 'Ticket');

  const { width, height } = (await (await expectLoaded(phone, 'Ticket')).boundingBox())!;
  await button(phone, 'Pin a comment on the mockup').click({
    position: { x: width * 0.25, y: height * 0.7 },
  });
  await field(phone, 'Comment').fill('This corner is too tight');
  await button(phone, 'Add pin').click();

  for (const page of [phone, desktop]) {
    const pin = (await button(page, 'Pin 1').boundingBox())!;
    const image = (await page.getByAltText('Ticket').boundingBox())!;
    expect(Math.abs((pin.x + pin.width / 2 - image.x) / image.width - 0.25)).toBeLessThan(0.01);
    expect(Math.abs((pin.y + pin.height / 2 - image.y) / image.height - 0.7)).toBeLessThan(0.01);
    expect(image.width > width).toBe(page === desktop);
  }
  await expect(shown(desktop, 'This corner is too tight')).toBeVisible();
  await button(desktop, 'Resolve').click();
  await expect(button(phone, 'Pin 1, resolved')).toBeVisible();
});

test('an upload waits offline, outlives a restart, and a refusal names its cause', async ({
  server,
  open,
}) => {
  const { member, project } = await formTeam(server);
  const page = await open(member, `/project/${project.id}/designs`);
  await button(page, 'Add a mockup').click();
  await chooseFile(page, 'Files', 'huge.png', Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(shown(page, /over 20 MB/)).toBeVisible();
  await chooseFile(page, 'Files', 'Notes.png', Buffer.from('not an image'));
  await expect(field(page, 'Title')).toHaveValue('Notes');
  await checkScreen(page, 'design-sheet');
  await button(page, 'Upload').click();
  await expect(shown(page, /format isn’t supported/).first()).toBeVisible();
  await button(page, 'Discard').click();

  await page.route('**/api/**', (request) => request.abort());
  await button(page, 'New design').click();
  await chooseFile(page, 'Photo library', 'Checkout.png', await twoColours().png().toBuffer());
  await expect(field(page, 'Title')).toHaveValue('Checkout');
  await button(page, 'Upload').click();
  await expect(shown(page, 'Uploads when you’re back online')).toBeVisible();
  await checkScreen(page, 'upload-waiting');

  await page.goto('about:blank');
  await page.unroute('**/api/**');
  await page.goto(`/project/${project.id}/designs`);
  await expectLoaded(page, 'Checkout');
  const { items } = await member.call('GET /designs', { projectId: project.id });
  expect(items).toMatchObject([{ title: 'Checkout', imageWidth: 128 }]);
});

test('a run, its bug and two saves of a doc wait while no write gets through', async ({ server, open }) => {
  const { lead, member, project } = await formTeam(server);
  const projectId = project.id;
  const release = await lead.call('POST /releases', { projectId, version: '2.4', targetDate: '2027-03-12' });
  const testCase = await member.call('POST /test-cases', {
    projectId,
    title: 'Boarding',
    steps: ['Buy', 'Scan'],
  });
  const doc = await member.call('POST /docs', { projectId, kind: 'note', title: 'Call', body: 'First' });
  const [runs, docs] = [
    await open(member, `/test-case/${testCase.id}`),
    await open(member, `/doc/${doc.id}`),
  ];
  await expect(shown(runs, 'Nobody has run this yet.')).toBeVisible();
  await expect(shown(docs, 'First')).toBeVisible();
  for (const page of [runs, docs]) {
    await page.route('**/api/**', (route) =>
      route.request().method() === 'GET' ? route.continue() : route.abort(),
    );
  }

  await button(runs, 'Run').click();
  await button(runs, 'Pass').click();
  await expect(shown(runs, 'Step 2 of 2')).toBeVisible();
  await button(runs, 'Fail').click();
  await button(runs, 'Log bug').click();
  await runs.getByRole('button', { name: /^Release/ }).click();
  await runs.getByRole('radio', { name: /2\.4/ }).click();
  await button(runs, 'Save bug').click();
  await expect(button(runs, 'Save bug')).toBeHidden();
  for (const text of ['Second', 'Third']) {
    await button(docs, 'Edit').click();
    await field(docs, 'Text').fill(text);
    await button(docs, 'Save').click();
    await expect(field(docs, 'Text')).toBeHidden();
    await expect(shown(docs, text)).toBeVisible();
  }

  for (const page of [runs, docs]) {
    await page.unroute('**/api/**');
    await page.reload();
  }
  await expect
    .poll(async () => (await member.call('GET /bugs')).items)
    .toMatchObject([{ releaseId: release.id, sourceRunId: expect.any(String) }]);
  const { items } = await member.call('GET /test-runs', { testCaseId: testCase.id });
  expect(items).toMatchObject([{ results: ['pass', 'fail'] }]);
  await expect
    .poll(() => member.call('GET /docs/:id', { id: doc.id }))
    .toMatchObject({ body: 'Third', conflictedCopies: [] });
});

test('the demo answers an upload with its bundled mockup', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Try the demo').click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: /Ferry app/ }).click();
  await page.getByRole('button', { name: /Design Room/ }).click();
  await button(page, 'New design').click();
  await chooseFile(page, 'Files', 'Checkout.png', await twoColours().png().toBuffer());
  await expect(field(page, 'Title')).toHaveValue('Checkout');
  await button(page, 'Upload').click();
  await expectLoaded(page, 'Checkout');
});

test('a doc keeps a draft on leaving, and both texts on a conflict', async ({ server, open }) => {
  const { lead, member, project } = await formTeam(server);
  const page = await open(member, `/project/${project.id}/docs`);
  await button(page, 'Write one').click();
  await field(page, 'Title').fill('Refunds');
  await page.getByRole('radio', { name: 'Decision' }).click();
  await page.getByLabel('Decided on').fill('2027-03-03');
  await field(page, 'Text').fill('To the card');
  await checkScreen(page, 'doc-editor');
  await button(page, 'Save').click();
  await expect(shown(page, 'Decided 3 Mar')).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Text').fill('To the card, within a day');
  await button(page, 'Back').click();
  await expect(button(page, 'Continue writing')).toBeVisible();
  const [doc] = (await lead.call('GET /docs', { projectId: project.id })).items;
  await lead.call('PATCH /docs/:id', { id: doc!.id, body: 'As a voucher', baseRevision: doc!.revision });

  await page.reload();
  await button(page, 'Continue writing').click();
  await expect(field(page, 'Text')).toHaveValue('To the card, within a day');
  await button(page, 'Save').click();
  await expect(shown(page, /both were kept/)).toBeVisible();
  await expect(shown(page, 'As a voucher')).toBeVisible();
  await expect(button(page, 'Continue writing')).toBeHidden();
  await checkScreen(page, 'doc-conflict');
  await page.getByRole('button', { name: /Open the copy/ }).click();
  await expect(shown(page, 'To the card, within a day')).toBeVisible();
});

test('Markdown loads no image, links to safe schemes alone, and survives odd text', async ({
  server,
  open,
}) => {
  const { member, project } = await formTeam(server);
  const write = async (body: string) =>
    `/doc/${(await member.call('POST /docs', { projectId: project.id, kind: 'note', title: 'x'.repeat(200), body })).id}`;
  const page = await open(
    member,
    await write(
      [
        '# Plan',
        `[guide](https://example.com) [call](tel:123) [run](javascript:alert(1)) <b>tag</b> ${'w'.repeat(200)}`,
        `![chart](${await server.listen()}/chart.png)`,
        '> Quoted `code`',
        '```\nblock\n```',
        '| Gate | Deck |\n|---|---|\n| B2 | Upper |',
      ].join('\n\n'),
    ),
  );
  const guide = page.locator('a[href="https://example.com"][target=_blank][rel~=noopener]');
  await expect(guide).toHaveText('guide');
  await expect(page.getByRole('link', { name: /call|run/ })).toHaveCount(0);
  await expect(shown(page, '[Image not loaded: chart]')).toBeVisible();
  await expect(shown(page, '<b>tag</b>')).toBeVisible();
  await expect(page.locator('img[src$="chart.png"]')).toHaveCount(0);
  await checkScreen(page, 'doc-markdown');

  for (const body of [`${'*'.repeat(2_000)}a${'*'.repeat(2_000)}`, '- a\n'.repeat(25_000)]) {
    await page.goto(await write(body));
    await expect(shown(page, /shown as typed/)).toBeVisible();
  }
});

test('the sample team’s rooms are full, and fit every width', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const [project] = (await maya.call('GET /projects')).items;
  const page = await open(maya, `/project/${project!.id}/designs`);
  await expectLoaded(page, 'Ticket screen');
  await checkScreen(page, 'design-room');
  await button(page, 'Ticket screen').click();
  await expect(shown(page, 'without a signal')).toBeVisible();
  await checkScreen(page, 'design');

  await page.goto(`/project/${project!.id}/docs`);
  await expect(shown(page, 'Accepted')).toBeVisible();
  await checkScreen(page, 'docs-hub');

  await page.goto(`/project/${project!.id}/qa`);
  await expect(shown(page, 'The barcode is blank')).toBeVisible();
  await checkScreen(page, 'bugs');
  await shown(page, 'The barcode is blank').click();
  await expect(shown(page, 'Found in a test run')).toBeVisible();
  await checkScreen(page, 'bug');
  await page.getByRole('radio', { name: 'Fixed' }).click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Long harbour names')).toBeVisible();
  await expect(shown(page, 'The barcode is blank')).toBeHidden();

  await page.getByRole('tab', { name: 'Test cases' }).click();
  await shown(page, 'Board without a signal').click();
  await expect(shown(page, 'Run failed')).toBeVisible();
  await checkScreen(page, 'test-case');
});
