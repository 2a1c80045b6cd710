// Saves the sample team as this release stores it. Run it once for each release: npm run fixture:database
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildSampleTeam } from '@cockpit/core/stand-in/sample/team';
import { version } from '../../app/version';
import { makeFolder } from './processes';
import { seedDatabase } from './seeding';
import { manualClock } from './server';

const fixtures = new URL('../fixtures/databases/', import.meta.url);
const folder = makeFolder();
await seedDatabase(folder.path, manualClock(), (ports) => buildSampleTeam(ports, 'Europe/Berlin'));
mkdirSync(fixtures, { recursive: true });
writeFileSync(
  new URL(`${version}.sqlite.gz`, fixtures),
  gzipSync(readFileSync(join(folder.path, 'cockpit.sqlite'))),
);
folder.remove();
