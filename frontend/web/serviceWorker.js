/* global SHELL */
// Keeps the app shell, so that the web build opens with no network. It never touches the API: data is cached by
// the app, for each user. scripts/buildWeb.ts puts SHELL, this build's version and files, in front of this text.

const CACHE_PREFIX = 'shell-';
const CACHE = `${CACHE_PREFIX}${SHELL.version}`;
const PAGE = '/index.html';
const PATIENCE_MS = 3000;

async function storeShell() {
  await (await caches.open(CACHE)).addAll(SHELL.files);
  await self.skipWaiting();
}

/** The build before this one stays, since a tab that still runs it loads its screens lazily. */
async function takeOver() {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function storedFirst(request) {
  return (await caches.match(request, { ignoreVary: true, ignoreSearch: true })) ?? fetch(request);
}

/** The server's copy, so that a new build shows at once. The stored one when the server is down or slow. */
async function servedFirst(request) {
  const stored = await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true });
  if (!stored) return fetch(request);
  return Promise.race([
    fetch(request).then(
      (response) => (response.status < 500 ? response : stored),
      () => stored,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored)),
  ]);
}

self.addEventListener('install', (event) => event.waitUntil(storeShell()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/api/')) return;
  event.respondWith(request.mode === 'navigate' ? servedFirst(request) : storedFirst(request));
});
