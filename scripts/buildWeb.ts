import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildIfStale, filesUnder, inApp } from './staleness';
import { writePage } from './web/page';

const inputs = [
  ...['app', 'src', 'web', 'assets', 'compiledParts.js'].map((path) => `frontend/${path}`),
  'core/src',
  'package-lock.json',
  'scripts/buildWeb.ts',
  'scripts/web',
];

async function precompress(file: string, quality: number): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
  );
}

/** Its text changes with any file of the build, which is what makes browsers fetch the new shell. */
async function writeServiceWorker(folder: string): Promise<void> {
  const shellFiles = filesUnder(folder);
  const hash = createHash('sha256');
  for (const file of shellFiles) hash.update(await readFile(file));
  const shell = {
    version: hash.digest('hex').slice(0, 16),
    files: shellFiles.map((file) => encodeURI(file.slice(folder.length).replaceAll(sep, '/'))),
  };
  const source = await readFile(inApp('web/serviceWorker.js'), 'utf8');
  await writeFile(join(folder, 'service-worker.js'), `const SHELL = ${JSON.stringify(shell)};\n${source}`);
}

export function buildWeb(): Promise<void> {
  // The best compression takes several seconds, which a quick rebuild can do without.
  const quality = process.env.QUICK_BUILD ? 1 : constants.BROTLI_MAX_QUALITY;
  const settings = [quality, Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))];
  return buildIfStale({ output: 'dist/web', inputs, settings }, async (folder) => {
    console.log('Building the web app…');
    await writePage(folder);
    await writeServiceWorker(folder);
    const compressible = filesUnder(folder).filter((file) => /\.(js|html)$/.test(file));
    await Promise.all(compressible.map((file) => precompress(file, quality)));
  });
}
