import { buildSampleTeam } from '@cockpit/core/stand-in/sample/team';
import { expect, it } from 'vitest';
import { startServer } from '../support/api';

it.each([
  ['2027-03-04T10:00:00Z', 'Europe/Berlin'],
  ['2027-03-07T12:05:00Z', 'Pacific/Auckland'],
  ['2027-03-06T20:00:00Z', 'America/Los_Angeles'],
])('the sample team is in mid-sprint at %s in %s', async (now, timeZone) => {
  const server = await startServer({ now });
  const { token } = await buildSampleTeam(server.ports, timeZone);
  const [view] = (await server.client(token).call('GET /today')).sprints;
  expect(view!.burndown.progressPct).toBeGreaterThan(20);
  expect(view!.burndown.remaining).toBeGreaterThan(0);
  expect(view!.sprint.endDate > view!.today).toBe(true);
});
