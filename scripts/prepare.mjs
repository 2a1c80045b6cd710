// npm runs this before it packs the project, also when it installs it from a git URL, and after an install here.
import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { markInstalled } from './installStamp.mjs';

const startedHere = `${realpathSync(process.env.INIT_CWD ?? '.')}${sep}`.startsWith(`${process.cwd()}${sep}`);

if (!startedHere || ['pack', 'publish'].includes(process.env.npm_command)) {
  // The options of the npm that is installing the package, such as --global, are not meant for this folder.
  const inherited = /^npm_config_(global|location|prefix|omit|dry_run|json)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)));
  // `npm pack` prints the tarball's name on standard output, and nothing else belongs there.
  const { status } = spawnSync('npm run -s build', {
    env,
    shell: true,
    stdio: ['ignore', process.stderr, 'inherit'],
  });
  process.exit(status ?? 1);
} else if (existsSync('node_modules/tsx') && !process.env.npm_config_package_lock_only) {
  // A whole install has just ended, so the next command needn't repeat it.
  markInstalled();
}
