import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort, withoutRoot } from './machine';

/** The database that each API test's own is copied from. */
export const MIGRATED = 'migrated';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name: string) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).findLast(existsSync) ?? name;
}

export async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

/** A throwaway cluster on loopback. It skips syncing to disk, which only a power cut would show. */
export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'cockpit-postgres-'));
  const owner = withoutRoot('postgres');
  if (owner.uid) chownSync(folder, owner.uid, owner.gid!);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', folder, ...args], { ...owner, cwd: folder }).catch((error) => {
      throw error.code === 'ENOENT'
        ? new Error('These tests need PostgreSQL: apt-get install postgresql')
        : error;
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -F -N 200`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const stop = (mode = 'immediate') => run('pg_ctl', 'stop', '-w', '-m', mode);
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop();
      rmSync(folder, { recursive: true });
    },
  };
}

export async function createDatabase(
  clusterUrl: string,
  template = 'template0',
  name = `test_${randomUUID().replaceAll('-', '')}`,
) {
  await runSql(clusterUrl, `create database ${name} template ${template}`);
  return {
    url: new URL(name, clusterUrl).href,
    drop: async () => void (await runSql(clusterUrl, `drop database ${name} with (force)`)),
  };
}
