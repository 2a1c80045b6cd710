import { takingTurns } from '@cockpit/core/takingTurns';
import { readFile } from 'node:fs/promises';
import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { reorder } from '@cockpit/core/rules/focus';
import { describe, expect, it, vi } from 'vitest';
import { addDesign } from '../../../backend/test/support/pictures';
import type { Person } from '../../../backend/test/support/server';
import { answerWith, gate, lose, openDevice, type Device } from './support/device';
import { addFocus, addSpend, addTask, changeTask, startDevice, THURSDAY } from './support/edits';

const textsOf = ({ focus }: { focus: { text: string }[] }) => focus.map(({ text }) => text);
const onServer = (person: Person) => person.call('GET /today', { date: THURSDAY });
const refusalsOn = (device: Device) => device.edits().map(({ refusal }) => refusal?.code ?? null);

describe('edits made offline', () => {
  it('count once after two restarts and a lost reply', async () => {
    const { device, lead, sprint } = await startDevice({ isOnline: false });
    await lead.call('POST /spend', { sprintId: sprint.id, amount: '790', note: '', date: THURSDAY });
    await addSpend(device, '20');
    await device.restart();
    await device.restart();
    device.network.isOnline = true;
    device.network.wire = (deliver) => deliver().then(lose);
    await device.app().queue.drain();
    await device.reconnect();
    const [view] = (await onServer(lead)).sprints;
    expect([view!.spend.length, view!.budget!.pct, device.edits()]).toEqual([2, 81, []]);
  });

  it('show at once, replay in order and count on the day they were made', async () => {
    const { device, lead, server } = await startDevice({ isOnline: false });
    const task = await addTask(device, 'Seat map', 3);
    await changeTask(device, task, { points: 5 });
    await changeTask(device, task, { status: 'done' });
    await device.restart();
    expect(device.today().sprints[0]!.burndown.remaining).toBe(15);
    server.clock.advance(4 * DAY_MS);
    await device.reconnect();
    const [view] = (await onServer(lead)).sprints;
    expect(view!.tasks).toMatchObject([{ status: 'done', points: 5, doneOn: THURSDAY }]);
    expect(view!.burndown.remaining).toBe(15);
  });

  it('stay queued when the app is killed during the request, and sync once', async () => {
    const { device, lead } = await startDevice();
    const delivered = gate();
    device.network.wire = (deliver) => deliver().then(() => new Promise(delivered.open));
    await addFocus(device, 'Call the harbour');
    await delivered.opened;
    await device.restart();
    expect(device.edits()).toHaveLength(1);
    await device.reconnect();
    expect([textsOf(await onServer(lead)), textsOf(device.today())]).toEqual([
      ['Call the harbour'],
      ['Call the harbour'],
    ]);
  });

  it('keep their order on screen when an older fetch returns', async () => {
    const { device } = await startDevice();
    const [a, b, c] = [
      await addFocus(device, 'A', true),
      await addFocus(device, 'B', true),
      await addFocus(device, 'C', true),
    ];
    const [read, slowReply] = [gate(), gate()];
    device.network.wire = async (deliver, { method }) => {
      const reply = await deliver();
      if (method !== 'get') return reply;
      read.open();
      return slowReply.opened.then(() => reply);
    };
    const olderFetch = device.fetch('GET /today').catch(() => undefined);
    await read.opened;
    const ids = [c.id, a.id, b.id];
    const moves = reorder(device.today().focus, ids).map(({ item, to }) => updated('focusItems', item, to));
    await device.edit('POST /focus/reorder', { date: THURSDAY, ids }, moves);
    await device.edit(
      'PATCH /focus/:id',
      { id: a.id, done: true },
      [updated('focusItems', a, { done: true })],
      true,
    );
    slowReply.open();
    await olderFetch;
    await vi.runOnlyPendingTimersAsync();
    expect(device.today().focus).toMatchObject([{ text: 'C' }, { text: 'A', done: true }, { text: 'B' }]);
  });

  it('wait for a yes when they are older than the server remembers', async () => {
    const { device, lead, server } = await startDevice({ isOnline: false });
    await addFocus(device, 'From last season');
    for (const days of [46, 46]) {
      server.clock.advance(days * DAY_MS);
      await lead.call('GET /me');
    }
    await device.reconnect();
    expect([refusalsOn(device), textsOf(await onServer(lead))]).toEqual([['edit_too_old'], []]);
    await device.app().queue.retry(device.edits()[0]!);
    expect(textsOf(await onServer(lead))).toEqual(['From last season']);
  });
});

describe('a refused edit', () => {
  async function withRefusedBuild() {
    const started = await startDevice({ isOnline: false });
    const { device, member, project } = started;
    const input = {
      projectId: project.id,
      platform: 'ios',
      version: '2.4',
      signed: true,
      artifactNote: 'TestFlight',
    } as const;
    const id = '00000000-0000-4000-8000-000000000009';
    await device.edit('POST /builds', { ...input, id, buildNumber: 9 }, [
      created('builds', { id, buildNumber: 9 } as never),
    ]);
    await device.edit('POST /builds/:id/reviewer', { id, reviewerId: member.id });
    await addFocus(device, 'Unrelated');
    await member.call('POST /builds', { ...input, buildNumber: 10 });
    await device.reconnect();
    await device.restart();
    return started;
  }

  it('stays with its reason, holds back what needs it, and lets the rest through', async () => {
    const { device, lead } = await withRefusedBuild();
    expect(device.edits()).toMatchObject([
      { input: { buildNumber: 9 }, refusal: { field: 'buildNumber' } },
      { refusal: null },
    ]);
    expect(textsOf(await onServer(lead))).toEqual(['Unrelated']);
  });

  it('stays as it was after a failed fix, and goes through with what needs it after a good one', async () => {
    const { device, member } = await withRefusedBuild();
    const fix = (buildNumber: number) => device.app().queue.retry(device.edits()[0]!, { buildNumber });
    await expect(fix(10)).rejects.toMatchObject({ status: 409 });
    expect(device.edits()[0]!.changes[0]!.row).toMatchObject({ buildNumber: 9 });
    await fix(11);
    await device.app().queue.drain();
    expect([device.edits().length, (await onServer(member)).reviewQueue.length]).toEqual([0, 1]);
  });

  it('is discarded along with what needs it', async () => {
    const { device } = await withRefusedBuild();
    await device.app().queue.discard(device.edits()[0]!);
    await device.restart();
    expect(device.edits()).toEqual([]);
  });

  it('goes back to an open form instead of the outbox', async () => {
    const { device } = await startDevice();
    await expect(addFocus(device, 'x'.repeat(201), true)).rejects.toMatchObject({ field: 'text' });
    expect([device.edits(), device.today().focus]).toEqual([[], []]);
  });
});

describe('a server in trouble', () => {
  it('is tried again with growing pauses, and no sooner than it asks', async () => {
    const { device } = await startDevice();
    const wire = vi.fn(answerWith(503, 'unavailable'));
    device.network.wire = wire;
    await addFocus(device, 'Patient', true);
    await vi.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);
    expect(wire).toHaveBeenCalledTimes(4);
    wire.mockImplementation(answerWith(429, 'too_many_tries', { 'retry-after': '120' }));
    await vi.advanceTimersByTimeAsync(8_000 + 119_000);
    expect([wire.mock.calls.length, refusalsOn(device)]).toEqual([5, [null]]);
  });

  it('has an edit parked only when it keeps failing on it, so that others pass', async () => {
    const { device, server, lead } = await startDevice();
    device.network.wire = (deliver, request) =>
      request.data.includes('Poison') ? answerWith(500, 'failed')(deliver, request) : deliver();
    await addFocus(device, 'Poison', true);
    await addFocus(device, 'Fine', true);
    expect(refusalsOn(device)).toEqual([null, null]);
    server.clock.advance(61_000);
    await device.app().queue.drain();
    expect([refusalsOn(device), textsOf(await onServer(lead))]).toEqual([['edit_kept_failing'], ['Fine']]);
  });

  it('pauses the queue on 401, and loses nothing', async () => {
    const { device, lead } = await startDevice();
    const wire = vi.fn(answerWith(401, 'not_signed_in'));
    device.network.wire = wire;
    await addFocus(device, 'Kept', true);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(wire).toHaveBeenCalledTimes(1);
    await device.restart();
    await device.reconnect();
    expect(textsOf(await onServer(lead))).toEqual(['Kept']);
  });
});

describe('one device', () => {
  it('sends and shows nothing of one user as the next, even when a late reply arrives', async () => {
    const { device, server, lead, member } = await startDevice();
    const [delivered, lateReply] = [gate(), gate()];
    device.network.wire = (deliver) => deliver().finally(() => (delivered.open(), lateReply.opened));
    await addFocus(device, 'In flight');
    await addFocus(device, 'Behind it');
    await delivered.opened;
    const lastDrain = device.app().queue.drain();
    device.app().close();

    const next = await openDevice(server, member, { storage: device.storage });
    expect([next.edits(), next.today()]).toEqual([[], undefined]);
    lateReply.open();
    await Promise.all([lastDrain, next.reconnect(), next.fetch('GET /today')]);
    expect([textsOf(next.today()), textsOf(await onServer(member))]).toEqual([[], []]);
    expect(textsOf(await onServer(lead))).toEqual(['In flight']);
  });

  it('sends the edits of two tabs once each, in the order they were made', async () => {
    const otherTabs = { alone: takingTurns(), onWrite: () => () => undefined };
    const { device: first, server, lead } = await startDevice({ isOnline: false, otherTabs });
    const second = await openDevice(server, lead, { storage: first.storage, isOnline: false, otherTabs });
    for (const [tab, text] of [
      [first, 'A'],
      [second, 'B'],
      [first, 'C'],
    ] as const) {
      server.clock.advance(1_000);
      await addFocus(tab, text);
    }
    await Promise.all([second.reconnect(), first.reconnect()]);
    expect([textsOf(await onServer(lead)), first.edits(), second.edits()]).toEqual([['A', 'B', 'C'], [], []]);
  });

  // Never edit the fixture: phones hold such queues. A new format adds a file beside it.
  it('opens and sends a queue that release 0.1 saved, beside a damaged entry and a later release’s', async () => {
    const { device, lead, sprint, project } = await startDevice({ isOnline: false });
    const saved = (await readFile(new URL('fixtures/queue-0.1.json', import.meta.url), 'utf8'))
      .replaceAll('USER_ID', lead.id)
      .replaceAll('SPRINT_ID', sprint.id)
      .replaceAll('PROJECT_ID', project.id);
    for (const [key, value] of Object.entries(JSON.parse(saved)))
      await device.storage.setItem(key, JSON.stringify(value));
    await device.storage.setItem(`cockpit||${lead.id}|edit.v1.damaged`, '{"version":1,"ke');
    await device.storage.setItem(`cockpit||${lead.id}|edit.v1.later`, '{"version":2}');

    await device.restart();
    expect([textsOf(device.today()), device.today().sprints[0]!.burndown.remaining]).toEqual([
      ['Call the harbour'],
      15,
    ]);
    await device.reconnect();
    const today = await onServer(lead);
    expect([textsOf(today), today.sprints[0]!.burndown.remaining]).toEqual([['Call the harbour'], 15]);
    expect(refusalsOn(device)).toEqual(['invalid']);
    expect(await device.storage.getAllKeys()).toContain(`cockpit||${lead.id}|edit.v1.later`);
  });

  it('shows and sends stored deletes that hold only their row’s id', async () => {
    const { device, server, lead, project } = await startDevice({ isOnline: false });
    const projectId = project.id;
    const doc = await lead.call('POST /docs', { projectId, kind: 'note', title: 'Gates', body: '' });
    const design = await addDesign(server, lead, projectId);
    const release = await lead.call('POST /releases', { projectId, version: '2.4', targetDate: THURSDAY });
    const lists = ['GET /docs', 'GET /designs', 'GET /releases'] as const;
    for (const list of lists) expect((await device.fetch(list, { projectId })).items).toHaveLength(1);
    await device.app().persistence.flush();
    await device.edit('DELETE /docs/:id', { id: doc.id }, [removed('docs', { id: doc.id })]);
    await device.edit('DELETE /designs/:id', { id: design.id }, [removed('designs', { id: design.id })]);
    await device.edit('DELETE /releases/:id', { id: release.id }, [removed('releases', { id: release.id })]);

    await device.restart();
    for (const list of lists) expect(device.shown(list, { projectId }).items).toEqual([]);
    await device.reconnect();
    for (const list of lists) expect((await lead.call(list, { projectId })).items).toEqual([]);
  });
});
