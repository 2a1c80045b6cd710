import { sep } from 'node:path';
import type { Plugin } from 'rolldown';
import { filesUnder, inApp } from '../staleness';

const ROUTES = inApp('app');

/** Gives expo-router the route files by their paths, as Metro's `require.context` does on phones. */
export const routeFiles: Plugin = {
  name: 'route-files',
  load: {
    filter: { id: /expo-router[\\/]_ctx\.web\.js$/ },
    handler() {
      const files = filesUnder(ROUTES);
      const key = (file: string): string =>
        JSON.stringify(`.${file.slice(ROUTES.length).replaceAll(sep, '/')}`);
      return `
        ${files.map((file, index) => `import * as route${index} from ${JSON.stringify(file)};`).join('')}
        const routes = { ${files.map((file, index) => `${key(file)}: route${index}`).join()} };
        export const ctx = Object.assign((key) => routes[key], { keys: () => Object.keys(routes) });`;
    },
  },
};
