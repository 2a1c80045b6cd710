import { routeTable } from '@cockpit/core/api/routes';
import { expect, it } from 'vitest';
import { connectSocket, startServer, startSprintingTeam } from '../support/api';

it('answers the health probe, by GET and HEAD', async () => {
  const { app } = await startServer();
  for (const method of ['GET', 'HEAD'] as const) {
    expect((await app.inject({ method, url: '/api/health' })).statusCode).toBe(200);
  }
});

it('lets the page reach no other host, unless crash reports are set up', async () => {
  const policyWith = async (env = {}) =>
    (await (await startServer({ env })).app.inject('/api/health')).headers['content-security-policy'];
  expect(await policyWith()).toMatch(/^default-src 'self';script-src 'self';/);
  expect(await policyWith()).not.toMatch(/https?:|\*/);
  expect(await policyWith({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1' })).toMatch(
    /connect-src [^;]+ https:\/\/sentry\.example\.com;/,
  );
});

it('describes every route in OpenAPI', async () => {
  const { paths } = (await (await startServer()).app.inject('/api/openapi.json')).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods as object).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(described).toEqual(expect.arrayContaining([...routeTable.keys()]));
  const { parameters, requestBody } = paths['/tasks/{id}'].patch;
  expect(parameters[0]).toMatchObject({ name: 'id', in: 'path', required: true });
  expect(requestBody.content['application/json'].schema.properties.points).toMatchObject({ maximum: 40 });
});

it('limits each user by the minute, over HTTP and sockets together', async () => {
  const { server, lead, member, project } = await startSprintingTeam({ env: { RATE_LIMIT_PER_MIN: '20' } });
  const socket = await connectSocket(server, member);
  server.clock.advance(60_000);
  for (let count = 0; count < 20; count += 1) await member.call('GET /me');
  server.clock.advance(15_000);

  expect(await member.attempt('GET /me')).toMatchObject({ status: 429, headers: { 'retry-after': '45' } });
  expect((await socket.emitWithAck('project:join', { projectId: project.id })).status).toBe(429);
  expect((await lead.attempt('GET /me')).status).toBe(200);
  server.clock.advance(45_000);
  expect((await member.attempt('GET /me')).status).toBe(200);
});

it('takes a JSON content type with no body', async () => {
  const { server, member } = await startSprintingTeam();
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  expect((await server.app.inject({ method: 'POST', url: '/api/auth/logout', headers })).statusCode).toBe(
    204,
  );
});

it('refuses plain HTTP that came around its proxy, except for the health probe', async () => {
  const { app } = await startServer({ env: { TRUST_PROXY: 'loopback' } });
  const remoteAddress = '203.0.113.5';
  expect((await app.inject({ url: '/api/me', remoteAddress })).json().code).toBe('tls_required');
  expect((await app.inject({ url: '/api/health', remoteAddress })).statusCode).toBe(200);
});
