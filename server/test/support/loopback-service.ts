import { once } from 'node:events';
import { serve } from '@hono/node-server';

/** Serves the hono `app` on loopback for the enclosing jest file. `url` is set before the first test. */
export function setUpLoopbackService(app) {
  const service = { url: '' };
  let httpServer;
  beforeAll(async () => {
    httpServer = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
    await once(httpServer, 'listening');
    service.url = `http://127.0.0.1:${httpServer.address().port}`;
  });
  afterAll(() => httpServer.close().closeAllConnections());
  return service;
}
