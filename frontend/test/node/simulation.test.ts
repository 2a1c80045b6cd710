import { removed, updated } from '@cockpit/core/offline/rowChanges';
import { reorder } from '@cockpit/core/rules/focus';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Edit } from '../../src/lib/edits/edit';
import { answerWith, lose, openDevice, type Device } from './support/device';
import { addFocus, addSpend, addTask, changeTask, startDevice, THURSDAY } from './support/edits';

const EDITS = 1_000;
const SEED = 2027;

function seededDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 50_000 });
  const below = (bound: number) => rolls.pop()! % bound;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    oneOf: <T>(all: T[]) => all[below(all.length)],
  };
}

/** Edits what the device shows, which may be long out of date. */
function editAtRandom(device: Device, { below, oneOf }: ReturnType<typeof seededDice>, name: string) {
  const { focus, sprints } = device.today();
  const task = oneOf(sprints[0]!.tasks);
  const item = oneOf(focus);
  const kind = below(12);
  if (kind < 1) return addSpend(device, '1', name);
  if (kind < 3 && task) return changeTask(device, task, { points: below(9) });
  if (kind < 5 && task)
    return changeTask(device, task, { status: oneOf(['todo', 'doing', 'done'] as const) });
  if (kind < 6 && task) return device.edit('DELETE /tasks/:id', { id: task.id }, [removed('tasks', task)]);
  if (kind < 7) return addTask(device, name, below(9));
  if (kind < 9 || !item) return addFocus(device, name);
  if (kind < 10) return device.edit('DELETE /focus/:id', { id: item.id }, [removed('focusItems', item)]);
  const done = !item.done;
  if (kind < 11)
    return device.edit('PATCH /focus/:id', { id: item.id, done }, [updated('focusItems', item, { done })]);
  const moves = reorder(focus, [item.id]).map((move) => updated('focusItems', move.item, move.to));
  return device.edit('POST /focus/reorder', { date: THURSDAY, ids: [item.id] }, moves);
}

/** What the server should hold if it ran each of these once, in this order. */
function replay(applied: Edit[], kind: string, fields: string[]) {
  const rows = new Map<unknown, Record<string, unknown>>();
  for (const { route, input } of applied) {
    const given = Object.fromEntries(
      fields.filter((field) => field in input).map((field) => [field, input[field]]),
    );
    if (route === `POST /${kind}`) rows.set(input.id ?? input.note, given);
    if (route === `PATCH /${kind}/:id`) Object.assign(rows.get(input.id)!, given);
    if (route === `DELETE /${kind}/:id`) rows.delete(input.id);
  }
  return [...rows.values()];
}

it('three devices on a bad network agree with the server after 1,000 edits', async () => {
  const dice = seededDice(SEED);
  const { server, lead, member, device: phone } = await startDevice();
  const devices = [phone, await openDevice(server, lead), await openDevice(server, member)];
  const made = new Map<string, Edit>();
  const applied = new Map<string, Edit>();
  const mishaps = { dropped: 0, replyLost: 0, killed: 0, restarted: 0 };
  const killed = new Set<Device>();
  let isStormy = true;

  for (const device of devices) {
    await device.fetch('GET /today');
    await device.app().persistence.flush();
    device.network.wire = async (deliver, request) => {
      const key = request.headers.get('idempotency-key') as string | undefined;
      if (isStormy && dice.chance(10)) return (mishaps.dropped++, lose());
      if (isStormy && dice.chance(3)) return answerWith(503, 'unavailable')(deliver, request);
      const reply = await deliver();
      if (key && reply.status < 300 && !applied.has(key)) applied.set(key, made.get(key)!);
      if (isStormy && dice.chance(10)) return (mishaps.replyLost++, lose());
      if (isStormy && key && dice.chance(3)) {
        mishaps.killed++;
        killed.add(device);
        device.app().close();
      }
      return reply;
    };
  }

  for (let number = 1; number <= EDITS; number++) {
    const device = dice.oneOf(devices)!;
    server.clock.advance(10_000);
    if (dice.chance(10)) device.network.isOnline = !device.network.isOnline;
    if (killed.delete(device) || (dice.chance(4) && ++mishaps.restarted)) await device.restart();
    if (device.network.isOnline && dice.chance(25)) await device.fetch('GET /today').catch(() => undefined);
    const editing = editAtRandom(device, dice, `Edit ${number}`);
    const edit = device.edits().at(-1)!;
    made.set(edit.key, edit);
    await editing;
    await device.app().queue.drain();
  }

  isStormy = false;
  for (const device of devices) {
    await device.restart();
    device.network.isOnline = true;
    await device.app().queue.drain();
  }

  const left = devices.flatMap((device) => device.edits());
  expect(made.size).toBe(EDITS);
  expect([...applied.keys(), ...left.map(({ key }) => key)].sort()).toEqual([...made.keys()].sort());
  const refusedRows = left.filter(({ refusal }) => refusal).map(({ input }) => input.id);
  expect(left.filter(({ refusal, input }) => !refusal?.message && !refusedRows.includes(input.id))).toEqual(
    [],
  );
  expect(Math.min(...Object.values(mishaps), left.length)).toBeGreaterThan(10);
  expect(applied.size).toBeGreaterThan(EDITS / 2);

  const history = [...applied.values()];
  const [view] = (await lead.call('GET /today')).sprints;
  expect(view!.tasks).toMatchObject(replay(history, 'tasks', ['id', 'title', 'points', 'status']));
  expect(view!.spend).toMatchObject(replay(history, 'spend', ['note']));
  const lists = await Promise.all([lead, member].map((person) => person.call('GET /today')));
  const items = lists.flatMap(({ focus }) => focus).sort((a, b) => a.seq - b.seq);
  expect(items).toMatchObject(replay(history, 'focus', ['id', 'text', 'done']));
  for (const device of devices) {
    await device.fetch('GET /today');
    expect(device.today()).toEqual(await device.person.call('GET /today'));
  }
});
