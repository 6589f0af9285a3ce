import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createCertificate } from './certificates';
import { exportPrivateKey, generateEcKeyPair } from './keys';

export const APNS_TEAM_ID = 'TEAM123456';

/** An HTTP/2 stand-in for APNs on loopback. It verifies the provider token and keeps the pushes that it accepts. */
export function createApnsService() {
  const signingKeys = generateEcKeyPair();
  const { privateKey, der } = createCertificate('localhost', [
    { extname: 'subjectAltName', array: [{ dns: 'localhost' }] },
  ]);
  const certificate = new X509Certificate(der).toString();
  const pushes = [];
  const refusalsByPushToken = new Map();

  const server = createSecureServer(
    { key: exportPrivateKey(privateKey), cert: certificate },
    async (request, response) => {
      const { headers } = request;
      const pushToken = request.url.replace('/3/device/', '');
      const { aps } = await json(request);
      const refusal = await jwtVerify(headers.authorization.replace('bearer ', ''), signingKeys.publicKey, {
        issuer: APNS_TEAM_ID,
      }).then(
        () => refusalsByPushToken.get(pushToken),
        () => ({ status: 403, reason: 'InvalidProviderToken' }),
      );
      if (!refusal) pushes.push({ pushToken, headers, aps, content: JSON.parse(aps['content-state'].props) });
      response.writeHead(refusal?.status ?? 200).end(refusal && JSON.stringify({ reason: refusal.reason }));
    },
  );

  return {
    certificate,
    signingKey: exportPrivateKey(signingKeys.privateKey),
    refusalsByPushToken,
    listPushes: (pushToken) => pushes.filter((push) => push.pushToken === pushToken),
    async start() {
      await once(server.listen(0, 'localhost'), 'listening');
      return `https://localhost:${server.address().port}`;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
