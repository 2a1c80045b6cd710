import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Plugin, PluginContext } from 'rolldown';
import subsetFont from 'subset-font';
import { filesUnder, inApp } from '../staleness';

/** The glyphs whose names the app's source has in quotes. An icon's name must not be built from parts. */
function glyphsNamed(glyphMapFile: string): Record<string, number> {
  const source = filesUnder(inApp('src'))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const glyphs: Record<string, number> = JSON.parse(readFileSync(glyphMapFile, 'utf8'));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

function addressOf(context: PluginContext, name: string, source: Buffer): string {
  const file = context.getFileName(context.emitFile({ type: 'asset', name, source }));
  return `export default ${JSON.stringify(`/${file}`)};`;
}

/** An imported picture or font is its address. The icon font keeps only the glyphs in use. */
export const assetFiles: Plugin = {
  name: 'asset-files',
  load: {
    filter: { id: /(\.png|\.woff2|Ionicons\.(ttf|json))$/ },
    async handler(file) {
      if (file.endsWith('.json')) return JSON.stringify(glyphsNamed(file));
      const content = readFileSync(file);
      if (!file.endsWith('.ttf')) return { code: addressOf(this, basename(file), content), moduleType: 'js' };
      const glyphs = Object.values(
        glyphsNamed(file.replace(/Fonts(.)Ionicons\.ttf$/, 'glyphmaps$1Ionicons.json')),
      );
      const font = await subsetFont(content, String.fromCodePoint(...glyphs), { targetFormat: 'woff2' });
      return { code: addressOf(this, 'Ionicons.woff2', font), moduleType: 'js' };
    },
  },
};
