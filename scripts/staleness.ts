import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const projectRoot = fileURLToPath(new URL('..', import.meta.url));
export const inApp = (path = ''): string => join(projectRoot, 'frontend', path);

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Empties `output` and runs `build`, unless it was last built from these same inputs and settings. */
export async function buildIfStale(
  { output, inputs, settings = [] }: { output: string; inputs: string[]; settings?: unknown[] },
  build: (outputFolder: string) => Promise<unknown>,
): Promise<void> {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap((input) => filesUnder(join(projectRoot, input)))) {
    hash.update(file.slice(projectRoot.length)).update(readFileSync(file));
  }
  const wanted = hash.digest('hex');
  const folder = join(projectRoot, output);
  const stampFile = `${folder}.built-from`;
  if (existsSync(folder) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === wanted) return;

  [stampFile, folder].forEach((path) => rmSync(path, { recursive: true, force: true }));
  await build(folder);
  writeFileSync(stampFile, wanted);
}
