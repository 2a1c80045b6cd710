// The app's files are classic scripts, not modules. Chromium compiles those for good when the service worker stores
// them, and fetches one again after a failure. scripts/web/classicScripts.ts writes the calls to `chunks`.
import { showLaunchFailure } from './launchFailure';

type Chunk = (require: (file: string) => object, exports: object) => void;

const arrived = new Map<string, Chunk>();
const fetches = new Map<string, Promise<unknown>>();
const exported = new Map<string, object>();

function run(file: string): object {
  const known = exported.get(file);
  if (known) return known;
  const exports = {};
  exported.set(file, exports);
  arrived.get(file)?.(run, exports);
  return exports;
}

function fetchScript(file: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const onerror = (): void => {
      fetches.delete(file);
      reject(new Error(`Could not fetch ${file}`));
    };
    const src = `/assets/${file}`;
    document.head.append(Object.assign(document.createElement('script'), { src, onload: resolve, onerror }));
  });
}

function fetchOnce(file: string): Promise<unknown> | undefined {
  if (!arrived.has(file) && !fetches.has(file)) fetches.set(file, fetchScript(file));
  return fetches.get(file);
}

const fetchAll = (files: string[]): Promise<unknown> => Promise.all(files.map(fetchOnce));

export const chunks = {
  define: (file: string, chunk: Chunk): unknown => arrived.set(file, chunk),
  fetch: fetchAll,
  launch: (files: [entry: string, ...string[]]): unknown =>
    fetchAll(files).then(() => run(files[0]), showLaunchFailure),
};
