/** Both must match service-worker.js. */
const CACHE_NAME = 'app-files';
const CONTENT_HASH = /[0-9a-f]{32}/;

/** The build's file list, plus what this page loaded, which covers the development server's unlisted bundles. */
async function listAppUrls(): Promise<Set<string>> {
  const { origin } = window.location;
  const builtPaths = (await (await fetch('/app-files.json')).json()) as string[];
  const loadedUrls = performance
    .getEntriesByType('resource')
    .map((entry) => entry.name)
    .filter(
      (url) =>
        url.startsWith(`${origin}/`) && !url.startsWith(`${origin}/api/`) && /\.\w+$/.test(new URL(url).pathname),
    );
  const wasmUrls = loadedUrls.filter((url) => url.includes('.worker')).map((url) => new URL('sqlite3.wasm', url).href);
  return new Set([...builtPaths.map((path) => new URL(path, origin).href), ...loadedUrls, ...wasmUrls]);
}

/** Stores the app's files, so that the service worker can open the app without a network. */
export async function enableOfflineLoading(): Promise<void> {
  void navigator.storage.persist();
  const urls = await listAppUrls();
  const cache = await caches.open(CACHE_NAME);
  const cachedUrls = (await cache.keys()).map((request) => request.url);
  const pageUrl = `${window.location.origin}/`;
  const isCurrent = (url: string): boolean => cachedUrls.includes(url) && CONTENT_HASH.test(new URL(url).pathname);
  // `addAll` is atomic, so the cached page never names a script that is missing from the cache.
  await cache.addAll([pageUrl, ...[...urls].filter((url) => !isCurrent(url))]);
  await Promise.all(cachedUrls.filter((url) => url !== pageUrl && !urls.has(url)).map((url) => cache.delete(url)));
  await navigator.serviceWorker.register('/service-worker.js');
}
