/**
 * Calls the API as one person. `get`, `post` and the rest give `{status, body}`;
 * the same under `must` give the body and throw unless the call succeeded.
 */
export function apiClient(origin, token = '', always = {}) {
  async function send(method, path, body, headers = {}) {
    const response = await fetch(
      `${origin}${path.startsWith('/dev/') ? '' : '/api/v1'}${path}`,
      {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...always,
          ...headers,
        },
        body: body instanceof Uint8Array ? body : JSON.stringify(body),
      },
    );
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300)
      throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (call) => ({
    get: (path, query) =>
      call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (...args) => call('POST', ...args),
    put: (...args) => call('PUT', ...args),
    patch: (...args) => call('PATCH', ...args),
    delete: (...args) => call('DELETE', ...args),
  });
  return { token, send, ...verbs(send), must: verbs(succeed) };
}

/** An answer in short: `200`, or `409 slot_taken`. */
export const outcome = ({ status, body }) =>
  body?.error ? `${status} ${body.error.code}` : String(status);

/** How many answers had each outcome. */
export function tally(answers) {
  const counts = {};
  for (const key of answers.map(outcome)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}
