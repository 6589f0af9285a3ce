/** Holds every request that a phone makes until the simulation decides what happens to it. */
export class SimulatedNetwork {
  pendingRequests = [];
  /** Copies of requests that will reach the server long after their phone gave up on them. */
  delayedRequests = [];
  /** Every request that reached the server, with the server's answer, whether or not the phone received it. */
  exchanges = [];

  fetch = (url, { signal, ...init }) =>
    new Promise((resolve, reject) => {
      const request = { url, init, resolve, reject };
      this.pendingRequests.push(request);
      signal.addEventListener('abort', () => this.dropRequest(request));
    });

  async forwardToServer({ url, init }) {
    const response = await fetch(url, init);
    const text = await response.text();
    const token = new Headers(init.headers).get('authorization').replace('Bearer ', '');
    this.exchanges.push({ token, request: JSON.parse(init.body), status: response.status, reply: JSON.parse(text) });
    return new Response(text, response);
  }

  respondWith(request, response) {
    this.pendingRequests = this.pendingRequests.filter((other) => other !== request);
    request.resolve(response);
  }

  dropRequest(request) {
    this.pendingRequests = this.pendingRequests.filter((other) => other !== request);
    request.reject(new TypeError('Network request failed'));
  }
}
