const DEFAULT_TIMEOUT_MS = 8000;

/** A response outside 2xx. The message omits the URL's path, which can hold a token. */
export class OutboundRequestError extends Error {
  readonly status: number;
  readonly responseBody: string;

  constructor(url: string, status: number, responseBody: string) {
    super(`${new URL(url).host} responded with status ${status}`);
    this.name = 'OutboundRequestError';
    this.status = status;
    this.responseBody = responseBody;
  }
}

/** Calls an outside service with a timeout. Rejects with `OutboundRequestError` unless the status is 2xx. */
export async function sendOutboundRequest(
  url: string,
  init: RequestInit,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new OutboundRequestError(url, response.status, await response.text());
  return response;
}

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return sendOutboundRequest(url, { method: 'POST', body: new URLSearchParams(fields) });
}
