import { toHttpRequest } from '@cockpit/core/api/address';
import { routeTable, type RouteKey } from '@cockpit/core/api/routes';
import { socketWrites } from '@cockpit/core/ports/events';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { connectSocket } from '../support/api';
import { generateInput, inputFields } from '../support/generatedInputs';
import { readAllRows } from '../support/rows';
import { openSampleServer, SAMPLE_TODAY, thenUndo } from '../support/sampleServer';

const SEED = 20_270_301;

const AWKWARD_VALUES = [
  ...[null, true, -1, 0.5, 1e21, [], [null], [[]], {}, { in: [] }],
  ...['', ' ', 'a\0b', '\ud800', '2027-02-30', '9999-12-31T23:59:59Z', '["x"]', 'x'.repeat(100_001)],
];
const BROKEN_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"a":1}}',
  '['.repeat(200_000) + ']'.repeat(200_000),
];

const { server, lead, teamRows } = await openSampleServer();
afterAll(server.close);
const rows = await teamRows();
const before = await readAllRows(server.ports.engine);

/** A valid input with one field spoiled, for each field and many values. */
function* spoiledInputs(route: string) {
  const valid = generateInput(route, rows, SAMPLE_TODAY);
  for (const [index, field] of inputFields(route).entries()) {
    const random = fc.sample(fc.jsonValue({ maxDepth: 3 }), {
      seed: SEED + route.length + index,
      numRuns: 3,
    });
    for (const value of [undefined, ...AWKWARD_VALUES, ...random])
      yield { field, value, input: { ...valid, [field]: value } };
  }
}

/** What a URL can carry: text that is whole, and short enough for a request line. */
const asText = (value: unknown) =>
  value === undefined
    ? value
    : Buffer.from(typeof value === 'string' ? value : JSON.stringify(value))
        .toString()
        .slice(0, 3_000);

it.each([...routeTable.keys()] as RouteKey[])(
  '%s refuses malformed input and changes nothing',
  async (key) => {
    const schema = routeTable.get(key)!.input;
    const { method, path, body: hasBody } = toHttpRequest(key, generateInput(key, rows, SAMPLE_TODAY));

    for (const { field, value, input } of spoiledInputs(key)) {
      const sent = hasBody && !key.includes(`:${field}`) ? input : { ...input, [field]: asText(value) };
      const label = `${field} = ${JSON.stringify(value)?.slice(0, 60)}`;
      if (schema.safeParse(sent).success) {
        // Odd but valid: it may be stored, and must not fail.
        expect((await thenUndo(server.ports, () => lead.attempt(key, sent))).status, label).toBeLessThan(500);
      } else {
        const { status, body } = await lead.attempt(key, sent);
        expect([404, 413, 422], label).toContain(status);
        expect(body, label).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }
    }
    for (const payload of method === 'GET' ? [] : BROKEN_BODIES) {
      const headers = { authorization: `Bearer ${lead.token}`, 'content-type': 'application/json' };
      const { statusCode } = await server.app.inject({ method, url: `/api${path}`, headers, payload });
      expect([413, 422], payload.slice(0, 20)).toContain(statusCode);
    }
    expect(await readAllRows(server.ports.engine)).toEqual(before);
  },
);

it.each([...Object.entries(socketWrites), ['project:join', undefined]])(
  'the socket event %s refuses malformed input and changes nothing',
  async (event, route) => {
    const socket = await connectSocket(server, lead);
    const spoiled = route
      ? [...spoiledInputs(route)]
          .map(({ input }) => input)
          .filter((input) => !routeTable.get(route)!.input.safeParse(input).success)
      : AWKWARD_VALUES.map((projectId) => ({ projectId }));
    socket.emit(event!);
    socket.emit('no:such:event', {});
    for (const payload of [...AWKWARD_VALUES, Buffer.alloc(8), ...spoiled]) {
      expect((await socket.emitWithAck(event!, payload)).status).toBe(422);
    }
    expect(await readAllRows(server.ports.engine)).toEqual(before);
  },
);

it('answers a broken address, another content type and odd headers without failing', async () => {
  const authorization = `Bearer ${lead.token}`;
  for (const url of ['/api/tasks/%zz', `/api/tasks/${'a'.repeat(500)}`, '/api/nothing']) {
    expect((await server.app.inject({ url, headers: { authorization } })).json().code).toBe('not_found');
  }
  for (const type of ['text/plain', 'application/xml', 'multipart/form-data']) {
    for (const url of ['/api/tasks', '/api/uploads']) {
      const headers = { authorization, 'content-type': type };
      expect((await server.app.inject({ method: 'POST', url, headers, payload: 'a=b' })).statusCode).toBe(
        422,
      );
    }
  }
  for (const age of ['soon', '-5', '1e999']) {
    const input = { id: rows.tasks.find(({ status }) => status === 'todo')!.id, status: 'done' };
    const edit = () => lead.attempt('PATCH /tasks/:id', input, { 'edit-age-ms': age });
    expect((await thenUndo(server.ports, edit)).status).toBe(200);
  }
});
