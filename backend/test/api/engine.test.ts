import { globalStore, teamStore } from '@cockpit/core/store/stores';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { USUAL_NOW } from '../support/server';

it('lists any text and any number as it was stored, in the order asked for', async () => {
  const { server, team, lead } = await startSprintingTeam();
  const { focusItems } = teamStore(server.ports.engine, team.id);
  const text = fc.string({ unit: 'binary' }).filter((each) => !each.includes('\0'));
  const samples = fc.sample(fc.tuple(text, fc.double({ min: 1e-9, max: 1e9, noNaN: true })), {
    seed: 7,
    numRuns: 200,
  });
  const rows = [...samples, ['["looks like JSON"]', 0.1 + 0.2] as const].map(([text, order], seq) => ({
    ...{ id: `item ${seq}`, seq, createdAt: USUAL_NOW, userId: lead.id, date: '2027-03-04' },
    ...{ refType: 'free' as const, refId: null, text, order, done: seq % 2 === 0 },
  }));
  await focusItems.insertAll(rows);
  expect(await focusItems.list({ orderBy: [['seq', 'desc']] })).toMatchObject(rows.toReversed());
});

it('keeps the transactions that succeed when one beside them fails', async () => {
  const { server, team } = await startSprintingTeam();
  const { engine } = server.ports;
  const revision = async () => (await globalStore(engine).teams.require(team.id)).revision;
  const before = await revision();
  const outcomes = await Promise.allSettled(
    Array.from({ length: 40 }, (_, index) =>
      engine.transaction(async (inner) => {
        await globalStore(inner).teams.increment(team.id, 'revision');
        if (index % 4 === 1) throw new Error('refused');
      }),
    ),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(30);
  expect(await revision()).toBe(before + 30);
});
