// Metro puts what lazy chunks share into one more chunk, which it would load with the page. The build leaves that
// one's address in a meta tag instead, and it is fetched here, beside the first lazy chunk that is asked for.
const metro = globalThis as unknown as { __loadBundleAsync(path: string): Promise<unknown> };

export function deferSharedChunk(): void {
  const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  const load = metro.__loadBundleAsync;
  if (shared) metro.__loadBundleAsync = (path) => Promise.all([load(shared), load(path)]);
}
