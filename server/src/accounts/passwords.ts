import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

const KEY_LENGTH = 32;
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };

/** Returns `scrypt$N$r$p$salt$key`. The stored cost lets a later release raise it for new passwords. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(password.normalize('NFKC'), salt, KEY_LENGTH, SCRYPT_OPTIONS);
  return ['scrypt', SCRYPT_OPTIONS.N, SCRYPT_OPTIONS.r, SCRYPT_OPTIONS.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const [, cost, blockSize, parallelization, salt = '', expectedKey = ''] = passwordHash.split('$');
  const options = { N: Number(cost), r: Number(blockSize), p: Number(parallelization) };
  const key = await deriveKey(password.normalize('NFKC'), salt, KEY_LENGTH, options);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}
