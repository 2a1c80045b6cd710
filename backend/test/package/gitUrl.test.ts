import { pathToFileURL } from 'node:url';
import { it } from 'vitest';
import { projectRoot } from '../../../scripts/staleness';
import { expectMainJobFrom, run } from '../support/installs';

it('runs from a git URL of the last commit', async () => {
  await expectMainJobFrom(
    `git+${pathToFileURL(projectRoot)}#${await run('git', ['rev-parse', 'HEAD'], projectRoot)}`,
  );
});
