import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SignJWT } from 'jose';

/** Writes a temporary file for the enclosing jest file, and returns the path for a setting to name. */
export function setUpKeyFile(getContent) {
  const directory = mkdtempSync(path.join(tmpdir(), 'golf-keys-'));
  const filePath = path.join(directory, 'key');
  beforeAll(() => writeFileSync(filePath, getContent()));
  afterAll(() => rmSync(directory, { recursive: true }));
  return filePath;
}

export function generateRsaKeyPair() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' });
}

export function exportPrivateKey(privateKey) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

/** Every signer uses the same key id, so a second signer's tokens differ from the first's only in their signature. */
export function createTokenSigner() {
  const { publicKey, privateKey } = generateRsaKeyPair();
  return {
    keySet: { keys: [{ ...publicKey.export({ format: 'jwk' }), kid: 'key-1', use: 'sig' }] },
    signToken: (claims, alg = 'RS256') =>
      new SignJWT(claims).setProtectedHeader({ alg, kid: 'key-1' }).sign(privateKey),
  };
}

/** Returns the JWT time that is `minutes` from the present on `server`'s clock. */
export function getJwtTime(server, minutes) {
  return Math.floor(server.clock.now().getTime() / 1000) + minutes * 60;
}
