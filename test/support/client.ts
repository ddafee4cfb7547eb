import { request } from 'node:http';
import { text } from 'node:stream/consumers';

// `node:http` takes a fraction of the CPU time of `fetch` per request.
const sendHttpRequest = (url, options, payload) =>
  new Promise((resolve, reject) => {
    request(url, options, resolve).on('error', reject).end(payload);
  });

/**
 * Calls the API as one user. `get`, `post` and the rest return `{status, body}`.
 * The same methods under `must` return the body, and throw on an error status.
 */
export function createApiClient(origin, token = '', defaultHeaders = {}) {
  async function send(method, path, body, headers = {}) {
    const response = await sendHttpRequest(
      `${origin}${path.startsWith('/dev/') ? '' : '/api/v1'}${path}`,
      {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...defaultHeaders,
          ...headers,
        },
      },
      body instanceof Uint8Array ? body : JSON.stringify(body),
    );
    const responseText = await text(response);
    return {
      status: response.statusCode,
      body: responseText ? JSON.parse(responseText) : undefined,
    };
  }

  async function sendOrThrow(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300)
      throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const bindMethods = (sendRequest) => ({
    get: (path, query) =>
      sendRequest(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path,
      ),
    post: (...args) => sendRequest('POST', ...args),
    put: (...args) => sendRequest('PUT', ...args),
    patch: (...args) => sendRequest('PATCH', ...args),
    delete: (...args) => sendRequest('DELETE', ...args),
  });
  return { token, send, ...bindMethods(send), must: bindMethods(sendOrThrow) };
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
