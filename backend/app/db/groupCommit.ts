import { CompiledQuery, type Kysely } from 'kysely';
import type { Schema } from './conditions';

const LARGEST_GROUP = 32;
const BEGIN = CompiledQuery.raw('savepoint one');
const UNDO = CompiledQuery.raw('rollback to one');
const END = CompiledQuery.raw('release one');

export type RunTransaction = <Result>(
  work: (transaction: Kysely<Schema>) => Promise<Result>,
) => Promise<Result>;

interface Waiting {
  work(transaction: Kysely<Schema>): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * SQLite has one writer, which spends most of a write waiting for the disk. Transactions that arrive together
 * run in turn, each in a savepoint, and share one commit. None is answered before that commit is on disk.
 */
export function groupCommits(db: Kysely<Schema>): RunTransaction {
  const queue: Waiting[] = [];

  async function runOne(
    { work, resolve, reject }: Waiting,
    transaction: Kysely<Schema>,
  ): Promise<() => void> {
    await transaction.executeQuery(BEGIN);
    let answer: () => void;
    try {
      const result = await work(transaction);
      answer = () => resolve(result);
    } catch (error) {
      // When SQLite has rolled the whole group back, as on a full disk, this is the reason for all of it.
      await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
      answer = () => reject(error);
    }
    await transaction.executeQuery(END);
    return answer;
  }

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, LARGEST_GROUP);
    if (queue.length > 0) setImmediate(commitGroup);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        for (const waiting of group) answers.push(await runOne(waiting, transaction));
      });
      answers.forEach((answer) => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (queue.push({ work, resolve, reject }) === 1) setImmediate(commitGroup);
    });
}
