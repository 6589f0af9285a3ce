import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import { createTokenSigner, exportPrivateKey, generateRsaKeyPair, setUpKeyFile } from './keys';
import { setUpLoopbackService } from './loopback-service';
import { BUNDLE_ID, PRODUCT_ID } from './subscriptions';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;
const SERVICE_ACCOUNT_EMAIL = 'server@example.iam.gserviceaccount.com';
export const PUSH_EMAIL = 'push@example.iam.gserviceaccount.com';
export const PUSH_AUDIENCE = 'golf-match-push';

/** Google's token endpoint, key set and Play Developer API on loopback. Tests fill `purchases` by token. */
export function setUpPlayService() {
  const serviceAccountKeys = generateRsaKeyPair();
  const pushSigner = createTokenSigner();
  const accessToken = randomUUID();
  const purchases = new Map();
  const acknowledgedTokens = [];
  /** Requests with one of these HTTP methods get status 503. */
  const failingMethods = new Set();
  afterEach(() => failingMethods.clear());

  const app = new Hono()
    .get('/certs', (context) => context.json(pushSigner.keySet))
    .post('/token', async (context) => {
      const form = await context.req.parseBody();
      const { payload } = await jwtVerify(form.assertion, serviceAccountKeys.publicKey, {
        issuer: SERVICE_ACCOUNT_EMAIL,
        audience: context.req.url,
      });
      const isValid =
        form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return isValid ? context.json({ access_token: accessToken, expires_in: 3599 }) : context.json({}, 400);
    })
    .use(`${PURCHASES_PATH}/*`, bearerAuth({ token: accessToken }), async (context, next) =>
      failingMethods.has(context.req.method) ? context.json({}, 503) : next(),
    )
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (context) => {
      const purchase = purchases.get(context.req.param('token'));
      return purchase ? context.json(purchase) : context.json({}, 400);
    })
    .post(`${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/:tokenAndAction`, (context) => {
      const [token, action] = context.req.param('tokenAndAction').split(':');
      if (action !== 'acknowledge') return context.json({}, 404);
      purchases.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      acknowledgedTokens.push(token);
      return context.body(null, 204);
    });
  const service = setUpLoopbackService(app);
  const serviceAccountFile = setUpKeyFile(() =>
    JSON.stringify({
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: exportPrivateKey(serviceAccountKeys.privateKey),
      token_uri: `${service.url}/token`,
    }),
  );

  return {
    purchases,
    acknowledgedTokens,
    failingMethods,
    pushSigner,
    getEnvironment: () => ({
      PLAY_PACKAGE_NAME: BUNDLE_ID,
      PLAY_API_URL: service.url,
      PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFile,
      PLAY_PUSH_KEYS_URL: `${service.url}/certs`,
      PLAY_PUSH_AUDIENCE: PUSH_AUDIENCE,
      PLAY_PUSH_EMAIL: PUSH_EMAIL,
    }),
  };
}
