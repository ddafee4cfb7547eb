import { calls, errors } from '@aprumo/domain/api/index';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { openBusyShop } from '../support/busy-shop';
import { outcome } from '../support/client';
import { exampleOf, sendExample } from '../support/examples';
import { takeSnapshot } from '../support/snapshot';

const server = await serverForFile();
const busyShop = await openBusyShop(server);
const restoreSnapshot = await takeSnapshot(server);
beforeEach(restoreSnapshot);

const INVALID_VALUES = [{ a: { b: 1 } }, [[]], 'x'.repeat(3000) + '\u0000'];
// A field may accept some of these, but none may cause a 5xx.
const EDGE_CASE_VALUES = [
  null,
  true,
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '💈✂️',
  '\ud83d',
  "'; drop table shops; --",
  '%_\\',
  'constructor',
  '2027-02-30',
  '2027-02-30T10:00:00Z',
  '0000-01-01',
  '9999-12-31',
  '2000-01-01',
  '2099-12-31',
  '2099-12-31T23:59:00Z',
  '25:61',
  '24:00',
  -1,
  0,
  0.005,
  2 ** 31,
  2 ** 53,
  1e308,
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  ...fc.sample(
    fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' })),
    { seed: 20270230, numRuns: 6 },
  ),
];

/** Lists the key path of every nested field. Only an array's first item is visited. */
function listFieldPaths(value, parentPath) {
  if (typeof value !== 'object' || value instanceof Uint8Array) return [];
  const keys = Array.isArray(value)
    ? Object.keys(value).slice(0, 1)
    : Object.keys(value);
  return keys.flatMap((key) => [
    [...parentPath, key],
    ...listFieldPaths(value[key], [...parentPath, key]),
  ]);
}

function replaceField(parent, [key, ...childPath], value) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] =
    childPath.length > 0 ? replaceField(parent[key], childPath, value) : value;
  return copy;
}

const callsWithInput = Object.entries(calls).filter(
  ([name, call]) => name.includes(':') || call.query || call.body,
);

describe.each(callsWithInput)('%s', (name, call) => {
  const validRequest = exampleOf(name, busyShop);
  const sendRequest = (request) =>
    sendExample(busyShop.people.owner, name, request);

  if (call.body) {
    test('refuses a malformed, oversized or non-object body', async () => {
      const sendBody = async (body) =>
        outcome(await sendRequest({ ...validRequest, body }));
      expect(await sendBody(Buffer.from('{"a":'))).toBe('400 unreadable');
      expect(await sendBody({ a: 'x'.repeat(100_001) })).toBe(
        '413 body_too_large',
      );
      expect(await sendBody([])).toBe('422 invalid_input');
    });
  }

  test('answers a bad value in any field with a declared 4xx, never a 5xx', async () => {
    const fieldPaths = ['params', 'query', 'body'].flatMap((part) =>
      listFieldPaths(validRequest[part], [part]),
    );
    for (const path of fieldPaths) {
      for (const value of [...INVALID_VALUES, ...EDGE_CASE_VALUES]) {
        const { status, body } = await sendRequest(
          replaceField(validRequest, path, value),
        );
        const label = `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
        expect(status, label).toBeLessThan(500);
        if (path[0] === 'body' && INVALID_VALUES.includes(value))
          expect(status, label).toBe(422);
        if (status < 400) continue;
        expect(errors[body.error.code][0], label).toBe(status);
        expect(body.error.message, label).toMatch(/\w+ \w+/);
      }
    }
  });
});
