import { calls, errors } from '@aprumo/domain/api/index';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { openBusyShop } from '../support/busy-shop';
import { outcome } from '../support/client';
import { exampleOf, sendExample } from '../support/examples';

const server = await serverForFile();
const shared = await openBusyShop(server);

const NEVER_RIGHT = [{ a: { b: 1 } }, [[]], 'x'.repeat(3000) + '\u0000'];
// Some fields take some of these, which is fine.
const AWKWARD = [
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

/** Every place in a value, going into the first item of each list. */
function placesIn(value, path) {
  if (typeof value !== 'object' || value instanceof Uint8Array) return [];
  const keys = Array.isArray(value)
    ? Object.keys(value).slice(0, 1)
    : Object.keys(value);
  return keys.flatMap((key) => [
    [...path, key],
    ...placesIn(value[key], [...path, key]),
  ]);
}

function replaced(whole, [key, ...rest], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = rest.length > 0 ? replaced(whole[key], rest, value) : value;
  return copy;
}

const withInput = Object.entries(calls).filter(
  ([name, call]) => name.includes(':') || call.query || call.body,
);

test.each(withInput)(
  '%s answers bad input with a clear 4xx',
  async (name, call) => {
    const scene = name.startsWith('GET') ? shared : await openBusyShop(server);
    const request = exampleOf(name, scene);
    const send = (changed) => sendExample(scene.people.owner, name, changed);

    if (call.body) {
      expect(
        outcome(await send({ ...request, body: Buffer.from('{"a":') })),
      ).toBe('400 unreadable');
      expect(
        outcome(await send({ ...request, body: { a: 'x'.repeat(100_001) } })),
      ).toBe('413 body_too_large');
      expect(outcome(await send({ ...request, body: [] }))).toBe(
        '422 invalid_input',
      );
    }

    for (const place of ['params', 'query', 'body'].flatMap((part) =>
      placesIn(request[part], [part]),
    )) {
      for (const value of [...NEVER_RIGHT, ...AWKWARD]) {
        const { status, body } = await send(replaced(request, place, value));
        const tried = `${place.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
        expect(status, tried).toBeLessThan(500);
        if (place[0] === 'body' && NEVER_RIGHT.includes(value))
          expect(status, tried).toBe(422);
        if (status < 400) continue;
        expect(errors[body.error.code][0], tried).toBe(status);
        expect(body.error.message, tried).toMatch(/\w+ \w+/);
      }
    }
  },
);
