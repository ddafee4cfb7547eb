import { readdir } from 'node:fs/promises';
import { limits } from '@aprumo/domain/limits';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { openShop } from '../support/builders';
import { outcome, tally } from '../support/client';
import { jpeg, picture, served } from '../support/pictures';
import { at } from '../support/time';

const server = await serverForFile();
const bytes = await jpeg();

const upload = (shop, body = bytes, headers) =>
  shop.owner.post(`${shop.path}/photos`, body, headers);
const profile = (shop) => server.guest.must.get(shop.path);
const statusOf = async (path) => (await fetch(server.url + path)).status;
const urls = ({ smallUrl, largeUrl }) => ({ smallUrl, largeUrl });

test('a photo is served upright in two sizes, cacheable and without its location', async () => {
  const shop = await openShop(server);
  const sideways = await picture(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '3/1 7/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const { body: photo } = await upload(shop, sideways);

  const large = await (await served(server, photo.largeUrl)).metadata();
  expect(large).toMatchObject({ width: 700, height: 1400 });
  expect(large.exif).toBeUndefined();
  expect(await (await served(server, photo.smallUrl)).metadata()).toMatchObject(
    { width: 200, height: 400 },
  );
  const { headers } = await fetch(server.url + photo.smallUrl);
  expect(headers.get('Content-Type')).toBe('image/jpeg');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

test('the first photo is the cover, through every move and removal', async () => {
  const shop = await openShop(server);
  const a = (await upload(shop)).body;
  const b = (await upload(shop)).body;
  const c = (await upload(shop)).body;
  const path = (photo) => `${shop.path}/photos/${photo.id}`;
  expect(await profile(shop)).toMatchObject({
    cover: urls(a),
    gallery: [a, b, c],
  });

  await shop.owner.must.patch(path(c), { position: 0 });
  await shop.owner.must.patch(path(a), { position: 11 });
  expect(await profile(shop)).toMatchObject({
    cover: urls(c),
    gallery: [c, b, a],
  });

  await shop.owner.must.delete(path(c));
  const d = (await upload(shop)).body;
  expect(await profile(shop)).toMatchObject({
    cover: urls(b),
    gallery: [b, a, d],
  });

  for (const photo of [a, b, d]) await shop.owner.must.delete(path(photo));
  expect(await profile(shop)).toMatchObject({ cover: null, gallery: [] });
  await server.runJobs();
  expect(await statusOf(a.largeUrl)).toBe(404);
});

test('of 14 photos sent together 12 are kept, and the files of the rest are swept', async () => {
  const shop = await openShop(server);
  const fileCount = async () => (await readdir(server.photoDirectory)).length;
  await server.runJobs();
  const before = await fileCount();

  const answers = await Promise.all(
    Array.from({ length: 14 }, () => upload(shop)),
  );
  expect(tally(answers)).toEqual({ 200: 12, '422 gallery_full': 2 });

  server.clock.hold(at('09:00'));
  await server.runJobs();
  expect(await fileCount()).toBe(before + 12 * 2);
});

test('a retry after a lost reply adds one photo', async () => {
  const shop = await openShop(server);
  const first = await upload(shop, bytes, { 'Idempotency-Key': 'once' });
  expect(await upload(shop, bytes, { 'Idempotency-Key': 'once' })).toEqual(
    first,
  );
  expect((await profile(shop)).gallery).toHaveLength(1);
});

test('what is no photo, or too large a one, is refused by name', async () => {
  const shop = await openShop(server);
  const refusal = async (body) => outcome(await upload(shop, body));
  expect(await refusal(Buffer.from('%PDF-1.7'))).toBe('422 photo_unreadable');
  expect(await refusal(Buffer.alloc(0))).toBe('422 photo_unreadable');
  expect(await refusal(Buffer.alloc(limits.photoBytes + 1))).toBe(
    '413 photo_too_large',
  );
  expect(await refusal(await picture(7100, 7100).jpeg().toBuffer())).toBe(
    '413 photo_too_large',
  );
  expect((await profile(shop)).gallery).toEqual([]);
});

test.each(['services', 'barbers'])(
  'a photo of one of the %s is replaced and removed with its files',
  async (kind) => {
    const shop = await openShop(server);
    const path = `${shop.path}/${kind}/${shop[kind][0].id}/photo`;
    const first = await shop.owner.must.put(path, bytes);
    const second = await shop.owner.must.put(path, bytes);
    await server.runJobs();
    expect((await profile(shop))[kind][0].photo).toEqual(second);
    expect(await statusOf(first.smallUrl)).toBe(404);
    expect(await statusOf(second.smallUrl)).toBe(200);

    const other = await openShop(server);
    const throughOther = path.replace(shop.path, other.path);
    expect(outcome(await other.owner.put(throughOther, bytes))).toBe(
      '404 not_found',
    );
    expect(outcome(await other.owner.delete(throughOther))).toBe(
      '404 not_found',
    );

    await shop.owner.must.delete(path);
    await server.runJobs();
    expect((await profile(shop))[kind][0].photo).toBeNull();
    expect(await statusOf(second.largeUrl)).toBe(404);
  },
);
