import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const stampFile = new URL('../node_modules/.installed-from', import.meta.url);

// Native modules are built for one Node version.
const wanted = createHash('sha256')
  .update(readFileSync(new URL('../package-lock.json', import.meta.url)))
  .update(process.versions.modules)
  .digest('hex');

export function isInstalled() {
  return existsSync(stampFile) && readFileSync(stampFile, 'utf8') === wanted;
}

export function markInstalled() {
  writeFileSync(stampFile, wanted);
}
