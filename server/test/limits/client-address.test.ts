import { sendRequest } from '../access/requests';
import { setHitCount } from '../support/rate-limits';
import { setUpTestServer } from '../support/test-server';

/** Uses up a limit as `firstHeader`, and returns whether a request as `secondHeader` is then refused. */
async function isLimitShared(server, firstHeader, secondHeader) {
  const requestNonce = (header) =>
    sendRequest(server, { method: 'POST', path: '/api/social/nonce', headers: { 'x-forwarded-for': header } });
  await server.db('rate_limits').delete();
  await requestNonce(firstHeader);
  await setHitCount(server, 'signInNonce', 300);
  return (await requestNonce(secondHeader)).status === 429;
}

describe('by default', () => {
  const server = setUpTestServer();

  test('X-Forwarded-For is ignored', async () => {
    expect(await isLimitShared(server, '192.0.2.1', '192.0.2.2')).toBe(true);
  });
});

describe('behind one trusted proxy', () => {
  const server = setUpTestServer(async () => ({ environment: { TRUSTED_PROXY_COUNT: '1' } }));

  test.each([
    ['IPv4 addresses', '192.0.2.1', '192.0.2.2'],
    ['IPv6 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('different %s have separate limits', async (_name, firstHeader, secondHeader) => {
    expect(await isLimitShared(server, firstHeader, secondHeader)).toBe(false);
  });

  test.each([
    ['an entry that the client added', '192.0.2.1', '198.51.100.7, 192.0.2.1'],
    ['another port', '192.0.2.1:50001', '192.0.2.1:50002'],
    ['another address in the same IPv6 /64', '2001:db8::1', '[2001:db8::2]:50002'],
  ])('%s does not escape the limit', async (_name, firstHeader, secondHeader) => {
    expect(await isLimitShared(server, firstHeader, secondHeader)).toBe(true);
  });
});
