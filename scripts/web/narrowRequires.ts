import { readFile } from 'node:fs/promises';
import type { Plugin } from 'rolldown';

const LIBRARIES = /^(react-native(-screens|-safe-area-context)?|@react-navigation\/[\w-]+|expo(-\w+)?)$/;
const PREFIX = '\0members:';

/** What a file of TypeScript's CommonJS output reads from a library, or null if it takes the library whole. */
async function membersRead(library: string, file: string): Promise<string[] | null> {
  const source = await readFile(file, 'utf8');
  const variable = source.match(new RegExp(`(\\w+_1) = require\\("${library}"\\)`))?.[1];
  return variable ? [...new Set(source.match(new RegExp(`(?<=\\b${variable}\\.)\\w+`, 'g')))].sort() : null;
}

/** expo-router and FlashList are CommonJS, where one `require` would keep all of a library in the bundle. */
export const narrowRequires: Plugin = {
  name: 'narrow-requires',
  resolveId: {
    filter: { id: LIBRARIES },
    async handler(library, importer, { kind }) {
      const members = importer && kind === 'require-call' && (await membersRead(library, importer));
      return members ? PREFIX + JSON.stringify([(await this.resolve(library, importer))?.id, members]) : null;
    },
  },
  load: {
    filter: { id: new RegExp(`^${PREFIX}`) },
    handler(id) {
      const [file, members]: [string, string[]] = JSON.parse(id.slice(PREFIX.length));
      return `export { ${members.join()} } from ${JSON.stringify(file)};`;
    },
  },
};
