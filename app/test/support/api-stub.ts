import { API_MARKER_HEADER, ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@golf/core';

const offlineFetch = globalThis.fetch;
afterEach(() => void (globalThis.fetch = offlineFetch));

function createResponse(body, status) {
  return new Response(JSON.stringify(body), { status, headers: { [API_MARKER_HEADER]: '1' } });
}

/**
 * Replaces `fetch` for the current test. `handlers` are keyed like "GET /me", take the request's JSON, and
 * return the response's JSON or throw an `ApiError`. Every other request fails as it does without a signal.
 */
export function stubApi(handlers) {
  globalThis.fetch = async (url, { method, body }) => {
    const handleRequest = handlers[`${method} ${url.replace('http://localhost/api', '')}`];
    if (!handleRequest) throw new TypeError('Network request failed');
    try {
      return createResponse(await handleRequest(body && JSON.parse(body)), 200);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { code, message } = error;
      return createResponse({ error: { code, message } }, HTTP_STATUS_BY_ERROR_CODE[code]);
    }
  };
}
