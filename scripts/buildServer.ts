import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { buildIfStale, projectRoot } from './staleness';

export function buildServer(): Promise<void> {
  const inputs = ['backend/app', 'core/src', 'package.json', 'package-lock.json', 'scripts/buildServer.ts'];
  return buildIfStale({ output: 'dist/server', inputs }, (outdir) => {
    console.log('Building the server…');
    return build({
      entryPoints: [join(projectRoot, 'backend/app/cli.ts')],
      outdir,
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // What the published package installs beside the bundle: native code, and what loads it.
      external: Object.keys(manifest.dependencies),
      banner: {
        js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
      },
    });
  });
}
