/** Builds the HTTP request of a row's `route` from the result of its `createInput`. `params` fill the path in order. */
export function createRequest(route, { params = [], query = {}, body = undefined }) {
  const [method, pattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pattern.replace(/:\w+/g, () => remainingParams.shift());
  const isBinary = Buffer.isBuffer(body);
  return {
    method,
    path: `${path}?${new URLSearchParams(query)}`,
    headers: { 'content-type': isBinary ? 'image/jpeg' : 'application/json' },
    body: isBinary ? body : JSON.stringify(body),
  };
}

/** `sender` is the account of `role`. A role without an account sends the owner's request. */
export function createRowInput(row, scenario, role = 'owner') {
  return row.createInput?.({ ...scenario, sender: scenario[role] ?? scenario.owner }) ?? {};
}

/** Sends `request` as it is, and resolves with the response's status and text. */
export async function sendRequest(server, { path, headers, ...options }, token = undefined) {
  const response = await fetch(`${server.url}${path}`, {
    ...options,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  return { status: response.status, text: await response.text() };
}

export function sendRowRequest(server, scenario, row, role) {
  return sendRequest(
    server,
    createRequest(row.route, createRowInput(row, scenario, role)),
    scenario.tokensByRole[role],
  );
}
