import { join } from 'node:path';
import { it } from 'vitest';
import { projectRoot } from '../../../scripts/staleness';
import { version } from '../../app/version';
import { expectMainJobFrom, run } from '../support/installs';
import { scratchFolder } from '../support/system';

it('runs from the tarball that npm pack makes', async () => {
  const folder = scratchFolder();
  await run('npm', ['pack', '--pack-destination', folder], projectRoot);
  await expectMainJobFrom(join(folder, `sprint-cockpit-${version}.tgz`));
});
