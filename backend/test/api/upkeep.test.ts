import { runUpkeep } from '@cockpit/core/features/upkeep/upkeep';
import { storeImage } from '@cockpit/core/features/designs/images';
import { writeTeam } from '@cockpit/core/api/teamScope';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import { expect, it, onTestFinished } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { readAllRows } from '../support/rows';
import { openSampleServer } from '../support/sampleServer';
import { USUAL_NOW } from '../support/server';

it('purges an archived project after 30 days, with all that is in it and nothing else', async () => {
  const { server, lead, teamRows } = await openSampleServer();
  onTestFinished(server.close);
  const projectId = (await teamRows()).projects.find(({ key }) => key === 'APP')!.id as string;
  await lead.call('DELETE /projects/:id', { id: projectId });
  const archived = await teamRows();

  server.clock.advance(limits.archiveDays * DAY_MS - 1);
  await runUpkeep(server.ports);
  expect(await teamRows()).toEqual(archived);

  server.clock.advance(2);
  await Promise.all([runUpkeep(server.ports), runUpkeep(server.ports)]);
  const left = Object.values(await teamRows()).flat();
  const purged = Object.values(archived)
    .flat()
    .filter((row) => row.projectId === projectId || row.id === projectId);
  const leftText = JSON.stringify(left);
  expect(purged.length).toBeGreaterThan(50);
  expect(purged.filter(({ id }) => leftText.includes(id as string))).toEqual([]);
  const ofOtherProjects = (row: Record<string, unknown>) => row.projectId && row.projectId !== projectId;
  expect(left.filter(ofOtherProjects)).toEqual(Object.values(archived).flat().filter(ofOtherProjects));
  expect((await lead.attempt('POST /projects', { name: 'Again', key: 'APP' })).status).toBe(201);
});

it('keeps a receipt for longer than an edit can wait, then drops it with idle tokens and unused images', async () => {
  const { server, member, team, sprint } = await startSprintingTeam();
  const add = () =>
    member.call('POST /tasks', { sprintId: sprint.id, title: 'Once', points: 1 }, { 'idempotency-key': 'k' });
  const first = await add();
  await writeTeam(server.ports, { teamId: team.id, actorId: null, now: USUAL_NOW }, (scope) =>
    storeImage(scope, { contentType: 'image/png', width: 1, height: 1, bytes: Buffer.from('png') }),
  );

  server.clock.advance((limits.editAgeDays + 1) * DAY_MS);
  await runUpkeep(server.ports);
  expect(await add()).toEqual(first);
  expect((await readAllRows(server.ports.engine)).images).toHaveLength(1);

  server.clock.advance((limits.receiptDays - limits.editAgeDays) * DAY_MS);
  await runUpkeep(server.ports);
  const { receipts, images, tokens } = await readAllRows(server.ports.engine);
  expect([receipts, images, tokens.map(({ userId }) => userId)]).toEqual([[], [], [member.id]]);
});
