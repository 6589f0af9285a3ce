import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const SECRET_URL = new URL('.session-secret', import.meta.url);

/** Keeps a random secret in an untracked file, so that development sessions survive a restart. */
export function loadSessionSecret(): string {
  if (!existsSync(SECRET_URL)) writeFileSync(SECRET_URL, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(SECRET_URL, 'utf8');
}
