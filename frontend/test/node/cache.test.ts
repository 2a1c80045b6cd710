import { DAY_MS } from '@cockpit/core/rules/dates';
import { QueryObserver } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import { followChanges } from '../../src/lib/cache/liveUpdates';
import { cacheLimits } from '../../src/lib/cache/persistence';
import { createQueryClient } from '../../src/lib/cache/queryClient';
import { memoryStorage, type KeyValueStorage } from '../../src/lib/deviceStorage';
import { gate, lose, StorageFull, type Device } from './support/device';
import { addFocus, startDevice } from './support/edits';

async function bytesIn(storage: KeyValueStorage, except = '') {
  const pairs = await storage.multiGet((await storage.getAllKeys()).filter((key) => key !== except));
  return pairs.reduce((sum, [, value]) => sum + Buffer.byteLength(value ?? ''), 0);
}

function smallDisk() {
  const storage = memoryStorage();
  const disk = {
    ...storage,
    capacity: Infinity,
    async setItem(key: string, value: string) {
      if ((await bytesIn(storage, key)) + value.length > disk.capacity)
        throw new Error('database or disk is full');
      await storage.setItem(key, value);
    },
  };
  return disk;
}

function cacheDoc(device: Device, id: string, body: string) {
  device.app().queryClient.setQueryData(['GET /docs/:id', { id }], { id, body });
  return device.app().persistence.flush();
}

it('shows Today, Projects and a sprint that was never opened, a week later and after a failed refetch', async () => {
  const { device, server, sprint } = await startDevice();
  await device.fetch('GET /projects');
  device.network.wire = lose;
  await expect(device.fetch('GET /today')).rejects.toThrow();
  await vi.advanceTimersByTimeAsync(1_000);
  server.clock.advance(7 * DAY_MS);
  await device.restart();
  expect(device.today().sprints[0]!.today).toBe('2027-03-11');
  expect(device.shown('GET /projects').items).toMatchObject([{ name: 'Ferry app' }]);
  expect(device.shown('GET /sprints/:id', { id: sprint.id }).burndown.remaining).toBe(20);
});

it('stays within Android’s limits in bytes, giving up the oldest answers and never Today', async () => {
  const { device } = await startDevice();
  for (let number = 1; number <= 20; number++) await cacheDoc(device, `doc${number}`, '港'.repeat(100_000));
  await cacheDoc(device, 'huge', '港'.repeat(700_000));
  expect(await bytesIn(device.storage)).toBeLessThanOrEqual(cacheLimits.totalBytes);
  await device.restart();
  const isKept = (id: string) => device.shown('GET /docs/:id', { id }) !== undefined;
  expect(['doc1', 'doc20', 'huge'].map(isKept)).toEqual([false, true, false]);
  expect(device.today().sprints).toHaveLength(1);
});

it('forgets what the server says is gone, and all of a team that the user left', async () => {
  const { device } = await startDevice();
  const id = '00000000-0000-4000-8000-000000000001';
  await cacheDoc(device, id, 'Deleted since');
  await expect(device.fetch('GET /docs/:id', { id })).rejects.toMatchObject({ status: 404 });
  await device.fetch('GET /me');
  await device.app().persistence.flush();
  expect((await device.storage.getAllKeys()).join()).not.toContain(id);
  await device.app().queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'GET /me' });
  await device.app().persistence.flush();
  expect(await device.storage.getAllKeys()).toEqual([expect.stringContaining('GET /me')]);
});

it('gives up cached answers on a full disk to store an edit', async () => {
  const disk = smallDisk();
  const { device } = await startDevice({ storage: disk, isOnline: false });
  await cacheDoc(device, 'doc', 'x'.repeat(5_000));
  disk.capacity = await bytesIn(disk);
  await addFocus(device, 'Squeezed in');
  await device.restart();
  expect(device.today().focus).toMatchObject([{ text: 'Squeezed in' }]);
});

it('takes back an edit that can’t be stored, never sends it, and reports the full disk until there is room', async () => {
  const disk = smallDisk();
  const { device, lead } = await startDevice({ storage: disk });
  const { persistence, queue } = device.app();
  disk.capacity = 0;
  await expect(addFocus(device, 'No room')).rejects.toBeInstanceOf(StorageFull);
  await queue.drain();
  expect([device.today().focus, (await lead.call('GET /today')).focus]).toEqual([[], []]);
  expect(persistence.trouble.getState()).toBe('full');

  disk.capacity = Infinity;
  await device.fetch('GET /today');
  await persistence.flush();
  expect(persistence.trouble.getState()).toBeNull();
});

it('reads again when a teammate’s change overtakes a first load', async () => {
  const queryClient = createQueryClient();
  const listeners = new Map<string, (payload: never) => void>();
  const stop = followChanges(queryClient, {
    on: (name, listener) => (listeners.set(name, listener), () => undefined),
  });
  const [firstLoad, current] = [gate(), gate()];
  const queryFn = vi
    .fn(async () => 'after')
    .mockImplementationOnce(() => firstLoad.opened.then(() => 'before'));
  const observer = new QueryObserver(queryClient, { queryKey: ['GET /projects', {}], queryFn });
  const unsubscribe = observer.subscribe(({ data }) => data === 'after' && current.open());
  listeners.get('changed')!({ revision: 7, tables: ['projects'] } as never);
  firstLoad.open();
  await current.opened;
  expect(queryFn).toHaveBeenCalledTimes(2);
  stop();
  unsubscribe();
});
