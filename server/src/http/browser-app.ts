import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';

const STATIC_FILE_PATH = /^\/(_expo|assets)\//;
const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves an exported single-page app: its files, and index.html for every route. */
export function createBrowserAppRoutes(directory: string): Hono {
  const serveIndex = serveStatic({ root: directory, path: 'index.html', precompressed: true });
  return new Hono()
    .use(
      secureHeaders({
        contentSecurityPolicy: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          workerSrc: ["'self'", 'blob:'],
        },
      }),
    )
    .use(async (context, next) => {
      await next();
      const isImmutable = context.res.ok && CONTENT_HASH.test(context.req.path);
      context.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .use(except((context) => CONTENT_HASH.test(context.req.path), etag()))
    .get('*', serveStatic({ root: directory, precompressed: true }))
    .get('*', (context, next) => (STATIC_FILE_PATH.test(context.req.path) ? next() : serveIndex(context, next)));
}
