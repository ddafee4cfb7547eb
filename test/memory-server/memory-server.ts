import type { Transport } from '@aprumo/client/services/api/transport';
import { calls, errors } from '@aprumo/domain/api/index';
import { problemsOf } from '@aprumo/domain/api/problems';
import type { CallName } from '@aprumo/domain/api/types';
import { randomUUID } from 'node:crypto';
import { keyCalls, Refused } from './key-calls';
import { newShop, newUser, now } from './records';

/** What brings each refusal about, so that all later replies agree with it. */
const causes = {
  401: (server) => server.sessions.clear(),
  403: ({ shop }) => Object.assign(shop, { tier: 'free', premiumUntil: null }),
  409: (server, input) =>
    keyCalls['POST /appointments'](server, {
      ...input,
      user: newUser('rival@example.com', 'Rival'),
    }),
};

type Fault = keyof typeof causes | 'timeout';

function findCall(method, path) {
  for (const name of Object.keys(calls)) {
    const pattern = name
      .replace(' ', ' /api/v1')
      .replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
    if (match) return { name, params: { ...match.groups } };
  }
  throw new Error(`${method} ${path} is not a declared call`);
}

function parse(schema, value) {
  const read = schema?.safeParse(value);
  if (read?.error)
    throw new Refused('invalid_input', { fields: problemsOf(read.error) });
  return read?.data;
}

const reply = (status, body) => ({
  status,
  text: JSON.stringify(body) ?? '',
  header: (name) => (name === 'Date' ? now.toUTCString() : null),
});

/**
 * The API's key calls for one shop, with no network or database; any other
 * answers 404. Requests and replies are checked against their declarations.
 */
export class MemoryServer {
  readonly shop = newShop();
  readonly visits = [];
  readonly users = new Map();
  readonly sessions = new Map();
  readonly codes = new Map();
  private readonly faults = new Map();

  signIn(user) {
    const token = randomUUID();
    this.users.set(user.identifier, user);
    this.sessions.set(token, user);
    return token;
  }

  /** Makes the next such call meet that status, or no answer at all. */
  failNext(name: CallName, fault: Fault) {
    this.faults.set(name, fault);
  }

  readonly transport: Transport = async ({
    method,
    url,
    headers,
    body,
    signal,
  }) => {
    const { pathname, searchParams } = new URL(url);
    const { name, params } = findCall(method, pathname);
    const call = calls[name];
    const fault = this.faults.get(name);
    this.faults.delete(name);
    if (fault === 'timeout') {
      await new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    }

    try {
      const input = {
        params,
        query: parse(call.query, Object.fromEntries(searchParams)),
        body: parse(call.body, JSON.parse(String(body ?? '{}'))),
      };
      causes[fault]?.(this, input);
      const user = this.sessions.get(headers.Authorization?.split(' ')[1]);
      const known = user && this.users.get(user.identifier) === user;
      if (call.access !== 'public' && !known) throw new Refused('signed_out');
      if (call.premium && this.shop.tier === 'free')
        throw new Refused('premium_required');
      if (!keyCalls[name]) throw new Refused('not_found');

      const answer = reply(
        call.reply ? 200 : 204,
        keyCalls[name](this, { ...input, user }),
      );
      call.reply?.parse(JSON.parse(answer.text));
      return answer;
    } catch (error) {
      if (!(error instanceof Refused)) {
        console.error(error);
        throw error;
      }
      const [status, message] = errors[error.code];
      return reply(status, {
        error: { code: error.code, message, ...error.details },
      });
    }
  };
}
