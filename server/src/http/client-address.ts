import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { AppEnv } from './env';

/** One subscriber controls a whole IPv6 /64, so limits count that prefix. */
function toSubscriberAddress(address: string): string {
  return isIPv6(address) && !address.includes('.') ? expandIPv6(address).split(':').slice(0, 4).join(':') : address;
}

/** Some proxies forward `192.0.2.1:54321` or `[2001:db8::1]:54321`, and the port differs with each connection. */
function removePort(address: string): string {
  return address.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
}

/** Reads X-Forwarded-For from the right, and only as far as `TRUSTED_PROXY_COUNT` allows. */
export function getClientAddress<Env extends AppEnv>(context: Context<Env>): string {
  const proxyCount = context.get('services').settings.TRUSTED_PROXY_COUNT;
  const forwardedAddress =
    proxyCount > 0 ? context.req.header('x-forwarded-for')?.split(',').at(-proxyCount) : undefined;
  return toSubscriberAddress(removePort(forwardedAddress?.trim() ?? getConnInfo(context).remote.address ?? 'unknown'));
}
