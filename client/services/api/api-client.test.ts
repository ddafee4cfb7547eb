import { createApiClient, TIMEOUT_MS } from './api-client';
import { encryptedUrl } from './encrypted-url';

const reply =
  (status, body, headers = {}) =>
  async () => ({
    status,
    text: typeof body === 'string' ? body : JSON.stringify(body),
    header: (name) => headers[name] ?? null,
  });
const ok = reply(200, {});
const refusal = (status, code) => reply(status, { error: { code } });
const lost = () => Promise.reject(new Error('No reply'));
const silence = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

/** A client whose requests meet these outcomes, in turn. */
function clientMeeting(...outcomes) {
  const settings = {
    baseUrl: 'https://aprumo.test',
    transport: jest.fn((request) => outcomes.shift()(request)),
    token: jest.fn(() => 'token'),
    onReachable: jest.fn(),
    onServerTime: jest.fn(),
    onSignedOut: jest.fn(),
    onLocked: jest.fn(),
  };
  const api = createApiClient(settings);
  return {
    ...settings,
    probe: api.probe,
    call: (name, input = {}) =>
      api.call(name, input).then(
        () => 'ok',
        ({ code }) => code,
      ),
    sent: () => settings.transport.mock.calls.map(([request]) => request),
  };
}

const keysOf = (client) =>
  client.sent().map(({ headers }) => headers['Idempotency-Key']);
const rename = (client, name = 'Ana') =>
  client.call('PATCH /me', { body: { name } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('params and query stay text in the address', async () => {
  const client = clientMeeting(ok);
  await client.call('GET /invites/:code', {
    params: { code: '../me' },
    query: { q: 'a&b é', cursor: undefined },
  });
  expect(client.sent()).toMatchObject([
    {
      url: 'https://aprumo.test/api/v1/invites/..%2Fme?q=a%26b%20%C3%A9',
      headers: { Authorization: 'Bearer token' },
    },
  ]);
});

test.each([
  ['a lost reply', lost, true],
  ['a failing server', refusal(503, 'unavailable'), true],
  ['a refusal', refusal(409, 'slot_taken'), false],
  ['a success', ok, false],
])('the key of a write repeated after %s', async (_name, first, kept) => {
  const client = clientMeeting(first, ok);
  await rename(client);
  await rename(client);
  expect(new Set(keysOf(client)).size).toBe(kept ? 1 : 2);
});

test('a write is no retry once something else has been saved', async () => {
  const client = clientMeeting(lost, ok, ok);
  for (const name of ['Ana', 'Bia', 'Ana']) await rename(client, name);
  expect(new Set(keysOf(client)).size).toBe(3);
});

test('an upload times out only once it has stopped moving', async () => {
  const client = clientMeeting(silence);
  const outcome = client.call('POST /shops/:shopId/photos', {
    bytes: new Uint8Array(8),
  });
  const [{ onProgress, signal }] = client.sent();
  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  onProgress(0.5);
  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await outcome).toBe('timeout');
});

test.each([200, 401, 403, 502])(
  "someone else's page with status %d means offline",
  async (status) => {
    const client = clientMeeting(reply(status, '<html>Wi-Fi</html>'));
    expect(await client.call('GET /me')).toBe('offline');
    expect(client.onReachable.mock.calls).toEqual([[false]]);
    expect(client.onSignedOut).not.toHaveBeenCalled();
  },
);

test('a late 401 for an earlier sign-in does not end this one', async () => {
  const client = clientMeeting(
    refusal(401, 'signed_out'),
    refusal(401, 'signed_out'),
  );
  client.token.mockReturnValueOnce('earlier');
  await client.call('GET /me');
  expect(client.onSignedOut).not.toHaveBeenCalled();
  await client.call('GET /me');
  expect(client.onSignedOut).toHaveBeenCalledTimes(1);
});

test("the clock follows the API's replies alone", async () => {
  const headers = { Date: 'Mon, 01 Mar 2027 11:00:00 GMT' };
  const client = clientMeeting(
    reply(200, {}, headers),
    reply(200, {}, headers),
  );
  await client.probe();
  expect(client.onServerTime).not.toHaveBeenCalled();
  await client.call('GET /me');
  expect(client.onServerTime).toHaveBeenCalledWith(
    new Date('2027-03-01T11:00Z'),
  );
});

test.each([undefined, '', 'http://aprumo.test', 'aprumo.test', 'https://'])(
  'a release refuses the address %p',
  (address) => {
    expect(() => encryptedUrl(address)).toThrow('https://');
  },
);
