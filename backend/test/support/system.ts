import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { launchServer, makeFolder } from './processes';
import type { Person } from './server';

export function scratchFolder() {
  const { path, remove } = makeFolder();
  onTestFinished(remove);
  return path;
}

/** A server process that ends with the test. */
export async function startProcess(...args: Parameters<typeof launchServer>) {
  const server = await launchServer(...args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export function eventually<Result>(check: () => Promise<Result>) {
  return vi.waitFor(check, { timeout: 60_000, interval: 100 });
}

export const addTask = (person: Pick<Person, 'attempt'>, sprintId: string, key: string) =>
  person.attempt('POST /tasks', { sprintId, title: key, points: 1 }, { 'idempotency-key': key });

/** Adds tasks on eight connections, calls `end` after `count` answers, and goes on until the server is gone. */
export async function writeUntilEnded(
  person: Pick<Person, 'attempt'>,
  sprintId: string,
  count: number,
  end: () => unknown,
) {
  const acknowledged: string[] = [];
  const unanswered: string[] = [];
  const write = async () => {
    while (acknowledged.length < count + 300) {
      const key = randomUUID();
      const answer = await addTask(person, sprintId, key).catch(() => null);
      if (answer?.status !== 201) return void unanswered.push(key);
      if (acknowledged.push(key) === count) end();
    }
  };
  await Promise.all(Array.from({ length: 8 }, write));
  return { acknowledged, unanswered };
}

export async function taskTitles(person: Pick<Person, 'call'>, sprintId: string) {
  return (await person.call('GET /sprints/:id', { id: sprintId })).tasks.map(({ title }) => title).sort();
}
