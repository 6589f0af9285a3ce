import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { createTokenSigner, exportPrivateKey, generateEcKeyPair, setUpKeyFile } from './keys';
import { setUpLoopbackService } from './loopback-service';

export const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
export const CLIENT_IDS = { apple: 'com.example.golfmatch', google: 'web.apps.googleusercontent.com' };
const APPLE_TEAM_ID = 'TEAM123456';
const APPLE_KEY_ID = 'KEY1234567';

/** Both providers' key sets, and Apple's token and revocation endpoints, on loopback. */
export function setUpIdentityService() {
  const signers = { apple: createTokenSigner(), google: createTokenSigner() };
  const clientKeys = generateEcKeyPair();
  const subjectByCode = new Map();
  const subjectByRefreshToken = new Map();
  const revokedSubjects = [];

  async function requireClientSecret(context, next) {
    const form = await context.req.parseBody();
    const { protectedHeader } = await jwtVerify(form.client_secret, clientKeys.publicKey, {
      issuer: APPLE_TEAM_ID,
      audience: ISSUERS.apple,
      subject: CLIENT_IDS.apple,
    });
    const isValid = form.client_id === CLIENT_IDS.apple && protectedHeader.kid === APPLE_KEY_ID;
    return isValid ? next() : context.json({ error: 'invalid_client' }, 400);
  }

  const app = new Hono()
    .get('/certs', (context) => context.json(signers.google.keySet))
    .get('/auth/keys', (context) => context.json(signers.apple.keySet))
    .post('/auth/token', requireClientSecret, async (context) => {
      const { code } = await context.req.parseBody();
      const subject = subjectByCode.get(code);
      if (!subject) return context.json({ error: 'invalid_grant' }, 400);
      const refreshToken = randomUUID();
      subjectByRefreshToken.set(refreshToken, subject);
      return context.json({ refresh_token: refreshToken, id_token: await signers.apple.signToken({ sub: subject }) });
    })
    .post('/auth/revoke', requireClientSecret, async (context) => {
      const { token } = await context.req.parseBody();
      revokedSubjects.push(subjectByRefreshToken.get(token));
      return context.body(null);
    });
  const service = setUpLoopbackService(app);
  const keyFile = setUpKeyFile(() => exportPrivateKey(clientKeys.privateKey));

  return {
    signers,
    revokedSubjects,
    issueAuthorizationCode(subject) {
      const code = randomUUID();
      subjectByCode.set(code, subject);
      return code;
    },
    getEnvironment: () => ({
      APPLE_SIGN_IN_URL: service.url,
      APPLE_SIGN_IN_CLIENT_ID: CLIENT_IDS.apple,
      APPLE_SIGN_IN_TEAM_ID: APPLE_TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: APPLE_KEY_ID,
      APPLE_SIGN_IN_KEY_FILE: keyFile,
      GOOGLE_SIGN_IN_KEYS_URL: `${service.url}/certs`,
      GOOGLE_SIGN_IN_CLIENT_IDS: `ios.apps.googleusercontent.com, ${CLIENT_IDS.google}`,
    }),
  };
}
