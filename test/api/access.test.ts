import { calls } from '@aprumo/domain/api/index';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { setPlan, setStatus } from '../support/builders';
import { openBusyShop } from '../support/busy-shop';
import { outcome } from '../support/client';
import { exampleOf, sendExample } from '../support/examples';
import { takeSnapshot } from '../support/snapshot';
import { at } from '../support/time';

const server = await serverForFile();
const ours = await openBusyShop(server);
const theirs = await openBusyShop(server);
const lapsed = await openBusyShop(server);
await setPlan(server, lapsed.shop, 'lapsed');
const restoreSnapshot = await takeSnapshot(server);
beforeEach(() => server.clock.hold(at('10:00')));

// A call that no list names must refuse everyone but the record's own people.
const FOR_GUESTS = [
  'GET /auth/channels',
  'POST /auth/codes',
  'POST /auth/sessions',
  'GET /cities',
  'GET /shops',
  'GET /shops/:shopId',
  'GET /shops/:shopId/slots',
  'GET /shops/:shopId/availability',
  'GET /links/:slug',
  'GET /invites/:code',
  'POST /store-notifications/apple',
  'POST /store-notifications/google',
];
const FOR_ANY_CUSTOMER = [
  'GET /appointments',
  'POST /appointments',
  'POST /waiting-list',
];
const inShop = (names) =>
  names.map((name) => name.replace(' ', ' /shops/:shopId/'));
const FOR_ANY_BARBER = inShop([
  'GET appointments',
  'GET history',
  'GET history/totals',
  'GET commissions',
]);
const FOR_ACTIVE_BARBERS = inShop([
  'GET setup',
  'GET walk-ins',
  'GET transfer',
  'PUT pix-key',
  'DELETE pix-key',
  'POST leave',
]);
const PREMIUM =
  /^\w+ \/shops\/:shopId\/(finance|ledger|spreadsheet|expense|commissions|advances|payouts|pix-key|reports|link)/;

/** Where a request names a record: `[part, field]`. */
const idsIn = (request) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(request[part] ?? {})
      .filter((field) => field.replace(/s$/, '') in ours.ids)
      .map((field) => [part, field]),
  );

function expectNoSecrets({ body }, secrets = ours.secrets) {
  expect(
    secrets.filter((secret) => JSON.stringify(body ?? '').includes(secret)),
  ).toEqual([]);
}

describe.each(Object.keys(calls))('%s', (name) => {
  const request = exampleOf(name, ours);
  const reads = name.startsWith('GET');
  const forGuests = FOR_GUESTS.includes(name);
  const forAnyone =
    forGuests || FOR_ANY_CUSTOMER.includes(name) || idsIn(request).length === 0;
  const forAnyBarber = forAnyone || FOR_ANY_BARBER.includes(name);

  test('accepts an authorised user and returns the declared reply', async () => {
    if (!reads) onTestFinished(restoreSnapshot);
    const { owner, waiter, barber } = ours.people;
    const userByCall = {
      'DELETE /waiting-list/:entryId': waiter,
      'POST /shops/:shopId/transfer/accept': barber,
    };
    if (!reads && name.includes('/transfer')) {
      await owner.must.put(`${ours.shop.path}/transfer`, ours.ids);
    }
    const response = await sendExample(
      userByCall[name] ?? owner,
      name,
      request,
    );
    expect(outcome(response)).toMatch(
      reads ? /^200$/ : /^(20[04]|409|422 (?!invalid_input))/,
    );
    if (response.status === 200)
      expect(calls[name].reply.parse(response.body)).toEqual(response.body);
  });

  test('as a guest', async () => {
    const answer = await sendExample(server.guest, name, request);
    expect(answer.status === 401).toBe(!forGuests);
    expectNoSecrets(answer, [
      ...ours.secrets,
      'commission',
      ...(request.params.code ? [] : [ours.invited.code]),
    ]);
  });

  // An allowed write would change the shop under the other tests.
  const outsiders = [
    ['another customer', theirs.people.waiter, forAnyone],
    ["another shop's owner", theirs.people.owner, forAnyone],
    [
      'a colleague',
      ours.people.colleague,
      forAnyBarber || FOR_ACTIVE_BARBERS.includes(name),
    ],
    ['a deactivated barber', ours.people.former, forAnyBarber],
  ].filter(([, , allowed]) => reads || !allowed);

  test.each(outsiders)('as %s', async (_, person, allowed) => {
    const answer = await sendExample(person, name, request);
    expect(outcome(answer)).toBe(allowed ? '200' : '404 not_found');
    const known = person === theirs.people.owner ? theirs.secrets : [];
    expectNoSecrets(
      answer,
      ours.secrets.filter((secret) => !known.includes(secret)),
    );
  });

  test.each(idsIn(request).slice(1))(
    "with another shop's id as %s.%s",
    async (part, field) => {
      const mixed = exampleOf(name, theirs);
      mixed[part][field] = request[part][field];
      expect(outcome(await sendExample(theirs.people.owner, name, mixed))).toBe(
        '404 not_found',
      );
    },
  );

  if (PREMIUM.test(name)) {
    test('is locked once Premium lapses', async () => {
      expect(
        outcome(
          await sendExample(lapsed.people.owner, name, exampleOf(name, lapsed)),
        ),
      ).toBe('403 premium_required');
    });
  }
});

test("another shop's service cannot be added to a visit", async () => {
  const answer = await setStatus(
    theirs.people.owner,
    theirs.startedVisit,
    'completed',
    { addedServiceIds: [ours.ids.serviceId] },
  );
  expect(outcome(answer)).toBe('404 not_found');
});

test('the OpenAPI file holds every call', async () => {
  const { paths } = await server.guest.must.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(calls).sort());
});
