import { basename } from 'node:path';
import type { Plugin, RenderedChunk } from 'rolldown';

const LAZY_IMPORT = /Promise\.resolve\(\)(?=\.then\(\(\) => [^;\n]*?require\("\.\/([^"]+)"\))/g;

/** As the chunk that requires it writes its name. */
const nameOf = (file: string): string => `./${basename(file)}`;

/** A chunk's file, then all that it needs. */
function withImports(file: string, chunks: Record<string, Pick<RenderedChunk, 'imports'>>): string[] {
  const files = new Set([file]);
  files.forEach((each) => chunks[each]?.imports.forEach((needed) => files.add(needed)));
  return [...files];
}

/** Turns CommonJS chunks into scripts for frontend/web/chunkLoader.ts. */
export const classicScripts: Plugin = {
  name: 'classic-scripts',
  renderChunk(source, { fileName, isEntry }, { format }, { chunks }) {
    if (format !== 'cjs') return null;
    const filesOf = (file: string): string => JSON.stringify(withImports(file, chunks).map(nameOf));
    const name = JSON.stringify(nameOf(fileName));
    const body = source.replace(LAZY_IMPORT, (_, file) => `chunks.fetch(${filesOf(`assets/${file}`)})`);
    const start = isEntry ? `chunks.launch(${filesOf(fileName)});` : '';
    return {
      code: `chunks.define(${name}, function (require, exports) { 'use strict'; ${body}\n});${start}`,
      map: null,
    };
  },
};
