import { resetPassword } from '@cockpit/core/features/accounts/resetPassword';
import { DAY_MS, MINUTE_MS } from '@cockpit/core/rules/dates';
import { everyTeamStore, globalStore } from '@cockpit/core/store/stores';
import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startServer, startSprintingTeam } from '../support/api';
import { PASSWORD } from '../support/server';
import { plantAccount, refusal, startMailingServer } from '../support/signIn';
import { formTeam } from '../support/teams';

const email = 'ada@example.com';
const password = 'a brand new password';

describe('devices', () => {
  it('stay signed in for 90 days from their last use', async () => {
    const server = await startServer();
    const ada = await server.signIn(email);
    const statusAfter = async (days: number) => {
      server.clock.advance(days * DAY_MS);
      return (await ada.attempt('GET /me')).status;
    };
    expect([await statusAfter(89), await statusAfter(89), await statusAfter(91)]).toEqual([200, 200, 401]);
  });

  it('are signed out, with their sockets', async () => {
    const server = await startServer();
    const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
    const dropped = nextEvent(await connectSocket(server, laptop), 'disconnect');
    expect((await phone.call('GET /auth/account')).otherDevices).toBe(1);
    await phone.call('POST /auth/logout-others');
    await dropped;
    expect((await laptop.attempt('GET /me')).status).toBe(401);
    await phone.call('POST /auth/logout');
    expect((await phone.attempt('GET /me')).status).toBe(401);
  });
});

describe('a new password', () => {
  it('needs the current one, and signs the other devices out', async () => {
    const server = await startServer();
    const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
    const change = (currentPassword?: string) =>
      phone.attempt('POST /auth/password', { currentPassword, password });
    expect(refusal(await change())).toEqual([422, 'invalid']);
    expect(refusal(await change('not the password'))).toEqual([403, 'wrong_password']);
    expect((await change(PASSWORD)).status).toBe(204);
    expect([(await phone.attempt('GET /me')).status, (await laptop.attempt('GET /me')).status]).toEqual([
      200, 401,
    ]);
    await expect(server.signIn(email)).rejects.toThrow('Wrong password');
    await server.signIn(email, password);
  });

  it('replaces a forgotten one once, soon after a magic code', async () => {
    const { server, visitor, requestCode } = await startMailingServer();
    await plantAccount(server, email, { emailProven: true });
    const byCode = async () =>
      server.client(
        (await visitor.attempt('POST /auth/code', { email, code: await requestCode(email) })).body.token,
      );

    const late = await byCode();
    server.clock.advance(30 * MINUTE_MS);
    expect((await late.attempt('POST /auth/password', { password })).status).toBe(422);
    const prompt = await byCode();
    expect((await prompt.attempt('POST /auth/password', { password })).status).toBe(204);
    expect((await prompt.attempt('POST /auth/password', { password })).status).toBe(422);
    await server.signIn(email, password);
  });

  it('can be set by whoever runs the server', async () => {
    const server = await startServer();
    const ada = await server.signIn(email);
    await expect(resetPassword(server.ports, 'eve@example.com', password)).rejects.toThrow('No account');
    await expect(resetPassword(server.ports, email, 'short')).rejects.toThrow('8 characters');
    await resetPassword(server.ports, ' ADA@example.com', password);
    expect((await ada.attempt('GET /me')).status).toBe(401);
    expect((await server.signIn(email, password)).id).toBe(ada.id);
  });
});

describe('deleting an account', () => {
  const confirmation = { currentPassword: PASSWORD };

  it('needs the password, and another Lead', async () => {
    const { lead, member } = await startSprintingTeam();
    expect((await member.attempt('POST /auth/delete-account', { currentPassword: 'no' })).status).toBe(403);
    expect(refusal(await lead.attempt('POST /auth/delete-account', confirmation))).toEqual([
      409,
      'last_lead',
    ]);
    expect((await lead.call('GET /members')).items).toHaveLength(2);
  });

  it('erases the name in past and present teams, keeps the work and frees the address', async () => {
    const { server, lead, member, sprint } = await startSprintingTeam();
    await member.call('POST /tasks', { sprintId: sprint.id, title: 'Kept', points: 1 });
    await member.call('DELETE /members/:userId', { userId: member.id });
    const other = await formTeam(server, { domain: 'other.example' });
    await member.call('POST /teams/join', { inviteCode: other.team.inviteCode! });

    await member.call('POST /auth/delete-account', confirmation);
    expect((await member.attempt('GET /me')).status).toBe(401);
    for (const viewer of [lead, other.lead]) {
      const { items } = await viewer.call('GET /members', { former: true });
      expect(items.at(-1)).toMatchObject({
        displayName: 'Deleted account',
        email: '',
        leftAt: expect.any(String),
      });
    }
    expect((await lead.call('GET /sprints/:id', { id: sprint.id })).tasks).toHaveLength(1);
    expect((await server.signIn(member.email)).id).not.toBe(member.id);
  });

  it('erases a team with nobody left in it, and no other', async () => {
    const { server, lead, member, team } = await startSprintingTeam();
    const other = await formTeam(server, { domain: 'other.example' });
    await member.call('POST /auth/delete-account', confirmation);
    await lead.call('POST /auth/delete-account', confirmation);
    expect(await globalStore(server.ports.engine).teams.get(team.id)).toBeNull();
    expect(await everyTeamStore(server.ports.engine).projects.pick(['id'])).toEqual([
      { id: other.project.id },
    ]);
  });
});
