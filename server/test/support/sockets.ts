import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

/** Opens a real socket, and resolves once the server has accepted or refused the subscription. */
export async function subscribeToChannel(server, channel, token = undefined) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/socket`);
  const subscription = {
    messages: [],
    closeCode: undefined,
    waitForMessage: (type) => waitUntil(() => subscription.messages.find((message) => message.type === type)),
    waitForClose: () => waitUntil(() => subscription.closeCode),
    close: () => socket.close(),
  };
  socket.on('open', () => socket.send(JSON.stringify({ channel, token })));
  socket.on('message', (data) => subscription.messages.push(JSON.parse(data)));
  socket.on('close', (code) => (subscription.closeCode = code));
  await waitUntil(() => subscription.messages.length > 0 || subscription.closeCode);
  return subscription;
}
