import { limits } from '@aprumo/domain/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { preparePhoto } from './images';

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a sideways photo comes out upright, in two sizes, without metadata', async () => {
  const upload = await picture(2000, 1000)
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Ana' } } })
    .jpeg()
    .toBuffer();
  const photo = await preparePhoto(upload);
  const large = await sharp(photo.large).metadata();
  expect(large).toMatchObject({ format: 'jpeg', width: 700, height: 1400 });
  expect(large.exif).toBeUndefined();
  expect(await sharp(photo.small).metadata()).toMatchObject({ height: 400 });
});

test.each([
  ['nothing', 'photo_unreadable', () => Buffer.alloc(0)],
  ['text', 'photo_unreadable', () => Buffer.from('not a photo')],
  [
    'a drawing',
    'photo_unreadable',
    () => Buffer.from('<svg width="9" height="9"/>'),
  ],
  [
    'half a file',
    'photo_unreadable',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
  [
    'too many bytes',
    'photo_too_large',
    () => Buffer.alloc(limits.photoBytes + 1),
  ],
  [
    'too many pixels',
    'photo_too_large',
    () => picture(7100, 7100).jpeg().toBuffer(),
  ],
])('%s is refused as %s', async (_, problem, upload) => {
  expect(await preparePhoto(await upload())).toEqual({ ok: false, problem });
});
