import { API_MARKER_HEADER, ApiError } from '@golf/core';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { routePath } from 'hono/route';
import { api } from '../api';
import type { SocketHub } from '../realtime/socket-hub';
import { createSocketHandler } from '../realtime/socket-route';
import type { Services } from '../services';
import { appLinkRoutes } from './app-link-routes';
import { createBrowserAppRoutes } from './browser-app';
import type { AppEnv } from './env';
import { handleError } from './errors';

const MAX_BODY_BYTES = 1024 * 1024;
/** This route sets its own, larger limit. */
const IMAGE_UPLOAD_ROUTE = '/api/scorecards/:id/image';

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('tooLarge', 'That request is larger than 1 MB.');
  },
});

/** Node enforces Content-Length, so such a request can skip `bodyLimit`, which wraps each body in a costly web stream. */
function declaresAllowedSize({ req }: Context): boolean {
  return req.header('transfer-encoding') === undefined && Number(req.header('content-length') ?? 0) <= MAX_BODY_BYTES;
}

const setApiHeaders: MiddlewareHandler = (context, next) => {
  context.header(API_MARKER_HEADER, '1');
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
};

/** Logs the route pattern instead of the path, which can hold follow codes and link tokens. */
const logRequest: MiddlewareHandler<AppEnv> = async (context, next) => {
  const startTime = performance.now();
  await next();
  const durationMs = Math.round(performance.now() - startTime);
  context.var.services.logger.info(
    { method: context.req.method, route: routePath(context), status: context.res.status, durationMs },
    'Request',
  );
};

export function createApp(services: Services, hub: SocketHub, browserAppDirectory: string | undefined): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.onError(handleError);
  app.use((context, next) => {
    context.set('services', services);
    return next();
  });
  app.get('/api/socket', createSocketHandler(hub));
  app.use('/api/*', logRequest, setApiHeaders, except([IMAGE_UPLOAD_ROUTE, declaresAllowedSize], limitBodySize));
  app.route('/api', api);
  app.all('/api/*', () => {
    throw new ApiError('notFound', 'There is no such API route.');
  });
  app.route('/.well-known', appLinkRoutes);
  if (browserAppDirectory) app.route('/', createBrowserAppRoutes(browserAppDirectory));
  return app;
}
