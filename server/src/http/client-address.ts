import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { AppEnv } from './env';

/** Reads X-Forwarded-For from the right, and only as far as `TRUSTED_PROXY_COUNT` allows. */
export function getClientAddress<Env extends AppEnv>(context: Context<Env>): string {
  const peerAddress = getConnInfo(context).remote.address ?? 'unknown';
  const proxyCount = context.get('services').settings.TRUSTED_PROXY_COUNT;
  if (proxyCount === 0) return peerAddress;
  return context.req.header('x-forwarded-for')?.split(',').at(-proxyCount)?.trim() ?? peerAddress;
}
