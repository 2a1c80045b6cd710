import type { Page } from '@playwright/test';
import { openIdentityProvider } from '../backend/test/support/identityProvider';
import { openMailbox, otherCode } from '../backend/test/support/mailbox';
import { PASSWORD } from '../backend/test/support/server';
import { plantAccount } from '../backend/test/support/signIn';
import { formTeam } from '../backend/test/support/teams';
import { checkScreen } from './support/checkScreen';
import { field, fill, press } from './support/controls';
import { expect, test } from './support/fixtures';

const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

async function signInWithPassword(page: Page, email: string, password = PASSWORD) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

test('check 1: a new address signs in, creates a team and sees Today’s empty states', async ({ open }) => {
  const page = await open(null);
  await expect(page.getByRole('button', { name: 'Google sign-in isn’t set up' })).toBeVisible();
  await checkScreen(page, 'sign-in');
  await page.getByRole('tab', { name: 'Magic code' }).click();
  await checkScreen(page, 'magic-code');
  await page.getByRole('tab', { name: 'Password' }).click();
  await signInWithPassword(page, ' Ada.King@Example.com ');

  await expect(title(page, 'Create or join a team')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Ada King');
  await fill(page, 'Team name', 'H');
  await press(page, 'Create team');
  await expect(page.getByText('Use 2 to 40 characters')).toBeVisible();
  await checkScreen(page, 'team-setup');
  await fill(page, 'Team name', 'Harbour');
  await press(page, 'Create team');

  await expect(page.getByText('No active sprint — ask your lead to start one')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start sprint' })).toBeVisible();
  await expect(page.getByText('Focus list empty — add something')).toBeVisible();
});

test('failures show inline and keep what was typed, and a link survives the sign-in', async ({
  server,
  open,
}) => {
  const { member } = await formTeam(server);
  const page = await open(null, '/settings');
  await signInWithPassword(page, member.email, 'not the password');
  await expect(page.getByText('Wrong password')).toBeVisible();

  await page.context().setOffline(true);
  await signInWithPassword(page, member.email);
  await expect(page.getByText('Network unavailable')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await expect(title(page, 'Settings')).toBeVisible();

  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  await member.call('POST /auth/logout-others');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await signInWithPassword(page, member.email);
  await expect(title(page, 'Settings')).toBeVisible();
});

test('an invite link leads through sign-in into the team', async ({ server, open }) => {
  const { lead, team } = await formTeam(server);
  const page = await open(null, `/team-setup?invite=${team.inviteCode}`);
  await signInWithPassword(page, 'nora@example.com');
  await expect(page.getByLabel('Invite code')).toHaveValue(team.inviteCode!);
  await fill(page, 'Your name', 'Nora Quist');
  await checkScreen(page, 'team-join');
  await press(page, 'Join team');
  await expect(title(page, 'Today')).toBeVisible();
  expect((await lead.call('GET /members')).items.at(-1)!.displayName).toBe('Nora Quist');
});

test('a link waits for someone with no team, through reloads, until they have joined', async ({
  server,
  open,
}) => {
  const { team, project } = await formTeam(server);
  const path = `/project/${project.id}`;
  const signedOut = await open(null, path);
  await signInWithPassword(signedOut, 'nora@example.com');
  const signedIn = await open(await server.signIn('omar@example.com'), path);

  for (const page of [signedOut, signedIn]) {
    await expect(page).toHaveURL(/team-setup\?next=/);
    await page.reload();
    await page.getByRole('tab', { name: 'Join' }).click();
    await fill(page, 'Invite code', team.inviteCode!);
    await press(page, 'Join team');
    await expect(title(page, project.name)).toBeVisible();
  }
});

test('the demo runs with no server, and its stand-in can time out or answer 401', async ({ open }) => {
  const page = await open(null);
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Try the demo');
  await press(page, 'Settings');
  await expect(page.getByText('Maya Okafor (you)')).toBeVisible();
  await checkScreen(page, 'settings-demo');

  const banner = page.getByText(/^Offline/).filter({ visible: true });
  await page.getByRole('radio', { name: 'Times out' }).click();
  await expect(banner.first()).toBeVisible();
  await page.getByRole('radio', { name: 'Works' }).click();
  await expect(banner).toHaveCount(0);
  await page.getByRole('radio', { name: 'Answers 401' }).click();
  await expect(page.getByText('You were signed out.')).toBeVisible();
});

const withServices = test.extend<{
  mailbox: Awaited<ReturnType<typeof openMailbox>>;
  provider: Awaited<ReturnType<typeof openIdentityProvider>>;
}>({
  async provider({ browserName: _ }, provide) {
    const provider = await openIdentityProvider();
    await provide(provider);
    await provider.close();
  },
  async mailbox({ browserName: _ }, provide) {
    const mailbox = await openMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  serverEnv: ({ mailbox, provider }, provide) => provide({ ...mailbox.env, ...provider.env }),
});

withServices(
  'a mailed code makes an account, and replaces a forgotten password',
  async ({ server, open, mailbox }) => {
    const email = 'ada@example.com';
    const page = await open(null);
    await signInWithPassword(page, email);
    await expect(page.getByText(`We mailed a code to ${email}.`)).toBeVisible();
    await fill(page, 'Code', otherCode(mailbox.codeFor(email)));
    await press(page, 'Create account');
    await expect(page.getByText('Wrong code')).toBeVisible();
    await checkScreen(page, 'sign-in-code');
    await fill(page, 'Code', mailbox.codeFor(email));
    await press(page, 'Create account');
    await press(page, 'Sign out');

    await press(page, 'Forgot your password?');
    await fill(page, 'E-mail', email);
    await checkScreen(page, 'forgotten-password');
    await press(page, 'Send a code');
    await fill(page, 'New password', 'a brand new password');
    await fill(page, 'Code', mailbox.codeFor(email));
    await checkScreen(page, 'new-password');
    await press(page, 'Save and sign in');
    await expect(title(page, 'Create or join a team')).toBeVisible();
    await server.signIn(email, 'a brand new password');
  },
);

withServices(
  'an account from before mail was set up proves its address',
  async ({ server, open, mailbox }) => {
    const email = 'ada@example.com';
    const ada = await plantAccount(server, email);
    await ada.call('POST /teams', { name: 'Harbour', timeZone: 'UTC' });
    const page = await open(ada, '/settings');

    await press(page, /^Confirm your address/);
    await expect(field(page, 'Code')).toBeVisible();
    await fill(page, 'Code', otherCode(mailbox.codeFor(email)));
    await press(page, 'Confirm');
    await expect(page.getByText('Wrong code')).toBeVisible();
    await checkScreen(page, 'prove-address');
    await fill(page, 'Code', mailbox.codeFor(email));
    await press(page, 'Confirm');
    await expect(page.getByText('Confirm your address')).toHaveCount(0);
  },
);

withServices('Google and Apple sign in through the relay', async ({ open, provider, mailbox }) => {
  provider.claims = { sub: 'ada-1', email: 'ada@example.com', email_verified: true, name: 'Ada King' };
  const page = await open(null, '/settings');
  await press(page, 'Continue with Google');
  await expect(page.getByText('We mailed a code to ada@example.com.')).toBeVisible();
  await fill(page, 'Code', mailbox.codeFor('ada@example.com'));
  await press(page, 'Sign in');
  await fill(page, 'Team name', 'Harbour');
  await press(page, 'Create team');
  await expect(page.getByRole('button', { name: 'Set a password' })).toBeVisible();
  await press(page, 'Sign out');

  await press(page, 'Continue with Apple');
  await press(page, 'Settings');
  await expect(page.getByText('Ada King (you)')).toBeVisible();
});
