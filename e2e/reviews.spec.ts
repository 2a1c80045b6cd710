import { iosBuild, proposeRequest } from '../backend/test/support/reviews';
import { formSprintingTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { button, field } from './support/controls';
import { expect, test, withSampleTeam } from './support/fixtures';

test('check 4: approving +3 locks the request, raises the total and reaches a Member’s Updates', async ({
  server,
  open,
}) => {
  const { lead, member, project, sprint } = await formSprintingTeam(server);
  const { id } = await proposeRequest(member, project.id);
  const [lena, milo] = [await open(lead, `/change/${id}`), await open(member, '/activity')];
  await expect(button(milo, /^Change proposed: Dark mode/)).toBeVisible();
  await expect(lena.getByText('20 → 23 points; needs 3.3 a day, up from 2.9')).toBeVisible();

  await button(lena, 'Approve: Dark mode').click();
  await checkScreen(lena, 'change-decision');
  await button(lena, 'Approve and lock').click();
  await expect(lena.getByText(/^Approved by .* on 4 March. This request is locked/)).toBeVisible();
  await expect(button(lena, /^(Approve|Reject):/)).toHaveCount(0);
  await expect(field(lena, 'Write a comment')).toHaveCount(0);
  await checkScreen(lena, 'change-approved');

  const { burndown, tasks } = await lead.call('GET /sprints/:id', { id: sprint.id });
  expect([burndown.total, tasks.map(({ points }) => points)]).toEqual([23, [3]]);
  await button(milo, /^Change approved: Dark mode \(\+3 points\)/).click();
  await expect(milo.getByText(/This request is locked/)).toBeVisible();
  await expect(button(milo, 'Edit request')).toHaveCount(0);
});

test('check 5: a Member proposes and discusses, and only the Lead beside them can decide', async ({
  server,
  open,
}) => {
  const { lead, member, project } = await formSprintingTeam(server);
  const room = `/project/${project.id}/changes`;
  const [lena, milo] = [await open(lead, room), await open(member, room)];
  await button(milo, 'Propose a change').click();
  await field(milo, 'Title').fill('Dark mode');
  await field(milo, 'Change in points').fill('+3');
  await checkScreen(milo, 'change-editor');
  await button(milo, 'Save as draft').click();
  await button(milo, /^Dark mode/).click();
  await expect(milo.getByText('Only you can see this draft.')).toBeVisible();
  await expect(lena.getByText('Nothing to decide')).toBeVisible();
  await checkScreen(lena, 'changes-empty');

  await button(milo, 'Propose to the team').click();
  await button(lena, /^Dark mode/).click();
  await expect(button(lena, /^(Approve|Reject):/)).toHaveCount(2);
  await expect(milo.getByText('Waiting for a Lead to decide.')).toBeVisible();
  await expect(button(milo, /^(Approve|Reject)/)).toHaveCount(0);
  await field(milo, 'Write a comment').fill('Night crews asked for it');
  await button(milo, 'Send').click();
  await expect(lena.getByText('Night crews asked for it')).toBeVisible();

  await button(lena, 'Approve: Dark mode').click();
  await button(milo, 'Edit request').click();
  await field(milo, 'Change in points').fill('13');
  await button(milo, 'Save').click();
  await expect(milo.getByRole('dialog')).toHaveCount(0);
  await button(lena, 'Approve and lock').click();
  await expect(lena.getByRole('alert').filter({ hasText: 'edited after you read it' })).toBeVisible();
});

test('check 6: a lower build number is refused, and the next one goes through review', async ({
  server,
  open,
}) => {
  const { lead, member, project } = await formSprintingTeam(server);
  await lead.call('POST /builds', iosBuild(project.id, '1.2', 7));
  const [lena, milo] = [await open(lead), await open(member, `/project/${project.id}/builds`)];
  await expect(button(milo, /^iOS 1.2 \(7\)/)).toBeVisible();
  await button(milo, 'Add build').click();
  await expect(field(milo, 'Version')).toHaveValue('1.2');
  await expect(field(milo, 'Build number')).toHaveValue('8');
  await field(milo, 'Build number').fill('6');
  await button(milo, 'Save build').click();
  await expect(
    milo.getByRole('alert').filter({ hasText: 'Build number must be higher than 7' }),
  ).toBeVisible();
  await checkScreen(milo, 'build-add');

  await field(milo, 'Build number').fill('8');
  await button(milo, 'Save build').click();
  await button(milo, /^iOS 1.2 \(8\)/).click();
  await button(milo, 'Hand to reviewer').click();
  await milo.getByRole('radio', { name: /lena/i }).click();
  await button(lena, 'Fail: iOS 1.2 (8)').click();
  await field(lena, 'What went wrong').fill('Crashes at launch');
  await checkScreen(lena, 'build-result');
  await button(lena, 'Fail build').click();
  await expect(lena.getByRole('heading', { name: 'Review queue' })).toHaveCount(0);

  await expect(milo.getByText('Crashes at launch')).toBeVisible();
  await button(milo, 'Supersede with a new build').click();
  await expect(field(milo, 'Build number')).toHaveValue('9');
  await button(milo, 'Save build').click();
  await expect(button(milo, 'Open the build that superseded it')).toBeVisible();
  await expect(button(lena, 'Pass: iOS 1.2 (9)')).toBeVisible();
});

test('an approval made offline from Today stays pending until the server agrees', async ({
  server,
  open,
}) => {
  const { lead, member, project } = await formSprintingTeam(server);
  const { id } = await proposeRequest(member, project.id);
  const page = await open(lead);
  await button(page, 'Approve: Dark mode').click();
  await expect(button(page, 'Approve and lock')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Approve and lock').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Your approval is pending')).toBeVisible();
  expect((await lead.call('GET /change-requests/:id', { id })).state).toBe('proposed');

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Review queue' })).toHaveCount(0);
  expect((await lead.call('GET /change-requests/:id', { id })).state).toBe('approved');
});

test('the rooms, the queue and Updates hold up with the sample team and very long text', async ({
  server,
  open,
}) => {
  const signIn = await withSampleTeam(server);
  const [maya, jonas] = [await signIn('maya'), await signIn('jonas')];
  const { reviewQueue } = await maya.call('GET /today');
  const projectId = reviewQueue[0]!.projectId;
  const long = await proposeRequest(jonas, projectId, {
    title: 'W'.repeat(200),
    description: 'w'.repeat(400),
    pointsDelta: -100_000,
  });
  const screens = [
    ['queue', '/', 'Review queue'],
    ['updates', '/activity', /^Build failed/],
    ['changes', `/project/${projectId}/changes`, 'Add a dog to a booking'],
    ['change', `/change/${reviewQueue.find(({ type }) => type === 'change_request')!.id}`, /No server work/],
    ['change-long', `/change/${long.id}`, /^No comments yet/],
    ['builds', `/project/${projectId}/builds`, 'Superseded'],
    ['build', `/build/${reviewQueue.find(({ type }) => type === 'build')!.id}`, /^Handed to you/],
  ] as const;
  for (const [name, path, text] of screens) {
    const page = await open(maya, path);
    await expect(page.getByText(text).first()).toBeVisible();
    await checkScreen(page, name);
    await page.close();
  }
});
