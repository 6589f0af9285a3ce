import { API_MARKER_HEADER, ApiError, errorBodySchema } from '@golf/core';
import type { Api } from '@golf/server/api';
import { hc } from 'hono/client';
import { NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = ReturnType<typeof hc<Api>>;

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  onUnauthorized?(): void;
  timeoutMs?: number;
  fetch?: typeof fetch;
}

/** The timeout covers the response body, so the body is read here. */
async function fetchWithTimeout(
  options: ApiOptions,
  url: string,
  init: RequestInit,
): Promise<{ response: Response; body: string }> {
  const { fetch: sendRequest = fetch, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  init.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await sendRequest(url, { ...init, signal: controller.signal });
    return { response, body: await response.text() };
  } catch {
    throw new NetworkError();
  } finally {
    clearTimeout(timer);
  }
}

async function sendApiRequest(options: ApiOptions, url: string, init: RequestInit = {}): Promise<Response> {
  const { response, body } = await fetchWithTimeout(options, url, init);
  if (!response.headers.has(API_MARKER_HEADER)) throw new NetworkError();
  if (response.ok) return new Response(body, { status: response.status });

  const { code, message, field } = errorBodySchema.parse(JSON.parse(body)).error;
  if (code === 'unauthorized') options.onUnauthorized?.();
  throw new ApiError(code, message, field);
}

/** A typed client whose calls reject with `ApiError` or `NetworkError`. Response bodies must be text. */
export function createApiClient(options: ApiOptions): ApiClient {
  return hc<Api>(`${options.serverUrl}/api`, {
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: (url: string | URL | Request, init?: RequestInit) => sendApiRequest(options, String(url), init),
  });
}

export async function readJson<Reply extends { json(): Promise<unknown> }>(
  request: Promise<Reply>,
): Promise<Awaited<ReturnType<Reply['json']>>> {
  return (await (await request).json()) as Awaited<ReturnType<Reply['json']>>;
}
