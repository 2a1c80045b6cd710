import { formSprintingTeam } from '../backend/test/support/teams';
import { button, field, press } from './support/controls';
import { expect, test } from './support/fixtures';

test('Workflow counts edits made offline, and agrees with the server once they are sent', async ({
  server,
  open,
}) => {
  const { lead, project } = await formSprintingTeam(server);
  const projectId = project.id;
  await lead.call('POST /bugs', {
    projectId,
    title: 'Blank barcode',
    severity: 'low',
    steps: '',
    assigneeId: lead.id,
  });
  await lead.call('POST /releases', { projectId, version: '2.4', targetDate: '2027-03-12' });
  const page = await open(lead, `/project/${projectId}`);
  await press(page, 'QA Lite 1 open bug 1 waits for you');
  await expect(button(page, /^Blank barcode/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Releases 1 on the way');
  await press(page, /^2\.4/);
  await press(page, 'Edit release');

  await page.context().setOffline(true);
  await press(page, 'Delete release');
  await press(page, 'Delete');
  await press(page, 'Back');
  await press(page, /^QA Lite/);
  await press(page, /^Blank barcode/);
  await page.getByRole('radio', { name: 'Fixed', exact: true }).click();
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, /^Change Requests/);
  await press(page, 'New change request');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Wallet passes');
  await field(page, 'Change in points').fill('3');
  await press(page, 'Propose to the team');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Back');

  const rows = [
    'QA Lite No open bugs',
    'Change Requests 1 to decide 1 waits for you',
    'Releases Planned, in review and shipped',
  ];
  for (const row of rows) await expect(button(page, `${row} Waiting to send`)).toBeVisible();
  await page.context().setOffline(false);
  for (const row of rows) await expect(button(page, row)).toBeVisible({ timeout: 45_000 });
});
