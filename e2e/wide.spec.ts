import { formSprintingTeam } from '../backend/test/support/teams';
import { button, field, fill, press, shown } from './support/controls';
import { DESKTOP, PHONE, expect, test, withSampleTeam } from './support/fixtures';

test('a thread lists the others beside it, and keeps typed text through a resize or a switch', async ({
  server,
  open,
}) => {
  const page = await open(await (await withSampleTeam(server))('maya'), '/activity', { viewport: DESKTOP });
  await press(page, /^Booking API/);
  await fill(page, 'Message', 'Half a thought');
  await page.setViewportSize(PHONE);
  await expect(button(page, /^Ferry app/)).toHaveCount(0);
  await page.setViewportSize(DESKTOP);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  await press(page, /^Ferry app/);
  await press(page, 'Discard');
  await expect(shown(page, /^Seat map is in/)).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
  await press(page, 'Back');
  await expect(page).toHaveURL('/activity');
});

test('a doc is previewed as it is typed, and then lists the other docs beside it', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  await lead.call('POST /docs', {
    projectId: project.id,
    kind: 'note',
    title: 'Gates',
    body: 'Scanners come in May',
  });
  const page = await open(lead, `/project/${project.id}/docs`, { viewport: DESKTOP });
  await press(page, 'New doc');
  await fill(page, 'Title', 'Refunds');
  await fill(page, 'Text', 'To the **card**');
  await expect(page.getByRole('group', { name: 'Preview' })).toHaveText('PreviewTo the card');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Other docs' })).toBeVisible();
  await press(page, /^Gates/);
  await expect(shown(page, 'Scanners come in May')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(`/project/${project.id}/docs`);
});

test('a finished run sums up its steps and leads to its test case', async ({ server, open }) => {
  const page = await open(await (await withSampleTeam(server))('maya'), '/activity', { viewport: DESKTOP });
  await press(page, /^Test run failed/);
  await expect(page.getByRole('main')).toContainText('1passed1failed1skipped');
  await press(page, 'Open the test case');
  await expect(button(page, 'Run')).toBeVisible();
  await expect(page).toHaveURL(/test-case/);
});
