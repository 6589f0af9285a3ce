import { once } from 'node:events';
import { WebSocket } from 'ws';

export function createSocket(server, headers = {}) {
  return new WebSocket(`${server.url.replace('http', 'ws')}/api/socket`, { headers });
}

/** Sends `frame` as it is on a new socket. Resolves with `subscribed`, or with the code with which the server closed. */
export async function sendFirstFrame(server, frame, { binary = false, headers = {} } = {}) {
  const socket = createSocket(server, headers);
  socket.on('open', () => socket.send(frame, { binary }));
  const outcome = await Promise.race([
    once(socket, 'message').then(() => 'subscribed'),
    once(socket, 'close').then(([code]) => code),
  ]);
  socket.close();
  return outcome;
}
