import { join } from 'node:path';
import { build } from 'esbuild';
import { buildIfStale, projectRoot } from './staleness';

export function buildServer(): Promise<void> {
  const inputs = ['backend/app', 'core/src', 'package-lock.json', 'scripts/buildServer.ts'];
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
      external: ['better-sqlite3', '@node-rs/argon2', 'sharp', 'heic-decode', 'pg'],
      banner: {
        js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
      },
    });
  });
}
