import type { Ports } from '@cockpit/core/ports/index';
import { SAMPLE_PASSWORD, samplePeople, type PersonName } from '@cockpit/core/stand-in/sample/cast';
import { buildSampleTeam } from '@cockpit/core/stand-in/sample/team';
import { readAllRows } from './rows';
import { openServer, USUAL_NOW } from './server';

export const SAMPLE_TODAY = USUAL_NOW.slice(0, 10);

/** A server that holds the sample team, for a whole file's tests to share. The caller closes it. */
export async function openSampleServer() {
  const server = await openServer({ env: { RATE_LIMIT_PER_MIN: '1000000' } });
  await buildSampleTeam(server.ports, 'UTC');
  const signIn = (name: PersonName) => server.signIn(samplePeople[name].email, SAMPLE_PASSWORD);
  const lead = await signIn('maya');
  const teamId = (await lead.call('GET /me')).team!.id;
  return { server, signIn, lead, teamId, teamRows: () => readAllRows(server.ports.engine, teamId) };
}

/** Takes back whatever the server stores during `work`. */
export async function thenUndo<Result>(ports: Ports, work: () => Promise<Result>) {
  const { engine } = ports;
  const undo = new Error('undo');
  let result: Result;
  await engine
    .transaction(async (inner) => {
      ports.engine = inner;
      result = await work().finally(() => (ports.engine = engine));
      throw undo;
    })
    .catch((error) => (error === undo ? undefined : Promise.reject(error)));
  return result!;
}
