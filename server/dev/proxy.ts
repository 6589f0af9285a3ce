import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';

const SQLITE_WASM_PATH = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');

/** Puts the API and Metro on one origin, as the API and the browser app are in production. */
export async function startProxy(port: number, apiUrl: string, metroUrl: string): Promise<void> {
  // Metro closes idle connections, which would fail a request that reuses one at that moment.
  const proxy = createProxyServer({ agent: false });
  const getTarget = (request: IncomingMessage): string => (request.url?.startsWith('/api/') ? apiUrl : metroUrl);
  const server = createServer((request, response) => {
    // SQLite's worker requests its WebAssembly file from the directory of its own script.
    if (request.url?.endsWith('/sqlite3.wasm')) {
      createReadStream(SQLITE_WASM_PATH).pipe(response.setHeader('Content-Type', 'application/wasm'));
      return;
    }
    proxy.web(request, response, { target: getTarget(request) }).catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, { target: getTarget(request) }, head).catch(() => socket.destroy());
  });
  await once(server.listen(port), 'listening');
}
