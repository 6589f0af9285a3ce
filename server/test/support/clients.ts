import { randomBytes } from 'node:crypto';
import { createSession } from '../../src/accounts/sessions';
import { createUser, saveProfile } from '../../src/accounts/users';

const YEAR_MS = 365 * 24 * 60 * 60_000;

/** Each method takes a path below /api and resolves with `{ status, body }`. */
export function createHttpClient(server, token = undefined) {
  const sendRequest = async (method, path, json = undefined) => {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(json),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  };
  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, json = {}) => sendRequest('POST', path, json),
    put: (path, json = {}) => sendRequest('PUT', path, json),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Creates a signed-in account directly, without the mail and password steps that accounts.test.ts covers. */
export async function createAccount(
  server,
  displayName,
  { handicapIndex = 0, isPro = false, username = `user_${randomBytes(5).toString('hex')}` } = {},
) {
  const { db, clock } = server.services;
  const id = await createUser(db, clock.now());
  await saveProfile(server.services, id, { username, displayName, handicapIndex });
  if (isPro)
    await db('users')
      .where({ id })
      .update({ pro_expires_at: new Date(clock.now().getTime() + YEAR_MS) });
  const session = await createSession(server.services, id);
  return {
    id,
    username,
    displayName,
    handicapIndex,
    session,
    token: session.token,
    ...createHttpClient(server, session.token),
  };
}
