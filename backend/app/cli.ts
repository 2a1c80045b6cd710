import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSampleTeam } from '@cockpit/core/stand-in/sample/team';
import { globalStore } from '@cockpit/core/store/stores';
import { buildApp } from './app';
import { migrate } from './db/migrate';
import { createSqlEngine } from './db/sqlEngine';
import { openSqlite } from './db/sqlite';
import { readSettings } from './settings';

const isDemo = process.argv[2] === 'demo';
const settings = readSettings({ ...(isDemo ? { DATA_DIR: './data-demo' } : {}), ...process.env });
mkdirSync(settings.DATA_DIR, { recursive: true });
const db = openSqlite(join(settings.DATA_DIR, 'cockpit.sqlite'));
await migrate(db);
const { app, ports } = await buildApp({
  settings,
  engine: createSqlEngine(db),
  clock: { now: () => new Date() },
  webFolder: fileURLToPath(new URL('../web', import.meta.url)),
});
if (isDemo && (await globalStore(ports.engine).teams.count()) === 0) await buildSampleTeam(ports, 'UTC');
process.stdout.write(`${await app.listen({ port: settings.PORT, host: settings.HOST })}\n`);
