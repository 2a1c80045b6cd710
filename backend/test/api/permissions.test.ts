import { routeTable, type RouteKey } from '@cockpit/core/api/routes';
import { socketWrites } from '@cockpit/core/ports/events';
import { afterAll, describe, expect, it } from 'vitest';
import { connectSocket, nextEvent } from '../support/api';
import { generateInput, inputFields } from '../support/generatedInputs';
import { openSampleServer, SAMPLE_TODAY, thenUndo } from '../support/sampleServer';
import type { Person } from '../support/server';
import { formSprintingTeam } from '../support/teams';

const { server, signIn, lead, teamId, teamRows } = await openSampleServer();
afterAll(server.close);

const [member, removed] = [await signIn('jonas'), await signIn('hana')];
await lead.call('DELETE /members/:userId', { userId: removed.id });
const other = await formSprintingTeam(server, { domain: 'other.example' });
const rows = await teamRows();
const teamIds = [teamId, ...Object.values(rows).flatMap((table) => table.map(({ id }) => String(id)))];
const idsIn = (value: unknown) => teamIds.filter((id) => (JSON.stringify(value) ?? '').includes(id));

const routes = [...routeTable].map(([key, { access, readOnly }]) => ({
  key: key as RouteKey,
  access,
  isWrite: !key.startsWith('GET ') && !readOnly,
}));

it('opens only sign-in to the public, and keeps what Leads manage to Leads', () => {
  const managed = / \/(projects|sprints|spend|events|releases|team)(\/|$)|decision$|^PATCH \/members/;
  expect(routes.filter(({ key, access }) => access === 'public' && !key.includes(' /auth/'))).toEqual([]);
  expect(
    routes.filter(({ key, access, isWrite }) => isWrite && managed.test(key) && access !== 'lead'),
  ).toEqual([]);
});

describe.each(routes)('$key', ({ key, access, isWrite }) => {
  const isTeamRoute = access === 'member' || access === 'lead';
  const send = (person: Pick<Person, 'attempt'>, input: object) =>
    thenUndo(server.ports, () => person.attempt(key, input));

  it('answers each kind of caller as its access says', async () => {
    const input = generateInput(key, rows, SAMPLE_TODAY);
    const asLead = await send(lead, input);
    const asMember = await send(member, input);
    const asRemoved = await send(removed, input);
    const asNobody = await send(server.client(), input);
    const outcome = ({ status, body }: typeof asLead) => `${status} ${body?.code ?? ''}`;

    expect(outcome(asLead)).not.toMatch(/^500|not_signed_in|lead_only|no_team/);
    expect(outcome(asNobody) === '401 not_signed_in').toBe(access !== 'public');
    expect(outcome(asRemoved) === '403 no_team').toBe(isTeamRoute);
    expect(idsIn([asRemoved.body, asNobody.body]).filter((id) => id !== removed.id)).toEqual([]);
    if (access === 'lead') expect(outcome(asMember)).toBe('403 lead_only');
    else expect(outcome(asMember)).not.toMatch(/^500|not_signed_in|no_team/);
    // The ids are real, so that the other team's 404 below means something.
    if (isTeamRoute) expect(outcome(asLead)).not.toMatch(/^404/);
  });

  it('gives another team’s Lead nothing of this team, and lets them change nothing', async () => {
    const whole = generateInput(key, rows, SAMPLE_TODAY);
    const links = inputFields(key).filter((field) => /Id$/.test(field) && !(field in whole));
    for (const extra of [[], ...links.map((field) => [field])]) {
      const input = generateInput(key, rows, SAMPLE_TODAY, extra);
      await thenUndo(server.ports, async () => {
        const { status, body } = await other.lead.attempt(key, input);
        expect(status).not.toBe(500);
        expect(idsIn(body).filter((id) => !idsIn(input).includes(id))).toEqual([]);
        // The focus list's bulk edits pass over items that are gone, and so over these.
        if (isWrite && idsIn(whole).length > 0 && !key.startsWith('POST /focus/')) expect(status).toBe(404);
        if (isWrite && status < 300) expect(await teamRows()).toEqual(rows);
      });
    }
  });
});

describe('sockets', () => {
  const projectId = rows.projects[0]!.id;

  it('refuse nobody, and a made-up token', async () => {
    for (const token of [undefined, 'made-up']) {
      await expect(connectSocket(server, { token })).rejects.toThrow('not_signed_in');
    }
  });

  it('let only the team into a project’s room', async () => {
    const statuses = [];
    for (const person of [lead, member, removed, other.lead]) {
      const socket = await connectSocket(server, person);
      statuses.push((await socket.emitWithAck('project:join', { projectId })).status);
    }
    expect(statuses).toEqual([204, 204, 404, 404]);
  });

  it.each(Object.entries(socketWrites))(
    'take %s from the team alone, and tell only the team',
    async (event, route) => {
      const input = generateInput(route, rows, SAMPLE_TODAY);
      const [inside, ...outside] = await Promise.all(
        [member, removed, other.lead].map((person) => connectSocket(server, person)),
      );
      const overheard: string[] = [];
      for (const socket of outside) {
        socket.onAny((name) => overheard.push(name));
        await socket.emitWithAck('project:join', { projectId });
      }
      const heard = nextEvent(inside!, 'changed');
      for (const socket of [await connectSocket(server, lead), inside!]) {
        expect((await thenUndo(server.ports, () => socket.emitWithAck(event, input))).status).toBe(201);
      }
      await heard;
      // A socket keeps order, so anything sent to these arrives before their answers.
      const refusals = await Promise.all(outside.map((socket) => socket.emitWithAck(event, input)));
      expect(refusals.map(({ status }) => status)).toEqual([403, 404]);
      expect(overheard).toEqual([]);
    },
  );
});
