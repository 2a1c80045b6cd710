import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OutputChunk } from 'rolldown';
import sharp from 'sharp';
import { bundleApp, bundleHeadStart } from './bundle';
import { inApp } from '../staleness';

const FAVICON_SIZE = 48;
// A browser opens six connections to a plain HTTP server, so a small file would hold up a font or an answer.
const INLINE_BELOW = 10_000;

/** Writes `index.html` and everything that it loads. */
export async function writePage(folder: string): Promise<void> {
  const [firstLoad, headStart] = await Promise.all([bundleApp(folder), bundleHeadStart()]);
  await sharp(inApp('assets/icon.png')).resize(FAVICON_SIZE).toFile(join(folder, 'favicon.png'));
  const isSmall = ({ code }: OutputChunk): boolean => code.length < INLINE_BELOW;
  const inlined = firstLoad.filter(isSmall).sort((a, b) => Number(a.isEntry) - Number(b.isEntry));
  await Promise.all(inlined.map(({ fileName }) => rm(join(folder, fileName))));
  const scripts = [
    ...firstLoad
      .filter((chunk) => !isSmall(chunk))
      .map(({ fileName }) => `<link rel="preload" as="script" href="/${fileName}" />`),
    ...[headStart, ...inlined.map(({ code }) => code)].map((code) => `<script>${code}</script>`),
  ];
  const page = await readFile(inApp('web/index.html'), 'utf8');
  await writeFile(
    join(folder, 'index.html'),
    page.replace('</body>', (end) => [...scripts, end].join('\n')),
  );
}
