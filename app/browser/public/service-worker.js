importScripts('/notification-clicks.js');

/** Serves the files that offline-loading.ts has cached. API requests pass through. */
const CACHE_NAME = 'app-files';
const NETWORK_TIMEOUT_MS = 4000;
const CONTENT_HASH = /[0-9a-f]{32}/;

/** True when the last page came from the cache. Its files then do too, without waiting for the network again. */
let isServingCachedPage = false;

async function fetchWithTimeout(request) {
  const timeout = new Promise((resolve) => setTimeout(resolve, NETWORK_TIMEOUT_MS, null));
  return Promise.race([fetch(request).catch(() => null), timeout]);
}

async function handleRequest(request) {
  const isPage = request.mode === 'navigate';
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(isPage ? '/' : request, { ignoreVary: true });
  if (!cachedResponse) return fetch(request);
  if (!isPage && (isServingCachedPage || CONTENT_HASH.test(new URL(request.url).pathname))) return cachedResponse;

  const response = await fetchWithTimeout(request);
  if (isPage) isServingCachedPage = !response?.ok;
  return response?.ok ? response : cachedResponse;
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const url = new URL(event.request.url);
  if (event.request.method !== 'GET' || url.origin !== self.location.origin || url.pathname.startsWith('/api/')) return;
  event.respondWith(handleRequest(event.request));
});
