import { limits } from '@aprumo/domain/limits';
import sharp from 'sharp';

export type PreparedPhoto =
  | { ok: true; small: Buffer; large: Buffer }
  | { ok: false; problem: 'photo_too_large' | 'photo_unreadable' };

const FORMATS = ['jpeg', 'png', 'webp'];
const SMALL_SIDE = 400;
const LARGE_SIDE = 1400;

// Each photo is seen once, so sharp's cache would only hold memory.
sharp.cache(false);

/** sharp drops all metadata, the place where the photo was taken included. */
function toJpeg(bytes: Buffer, side: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer();
}

/** Checks an upload, and makes two upright JPEGs of it. */
export async function preparePhoto(bytes: Buffer): Promise<PreparedPhoto> {
  if (bytes.length > limits.photoBytes) {
    return { ok: false, problem: 'photo_too_large' };
  }
  try {
    // This reads only the header, so any size is safe here.
    const header = sharp(bytes, { limitInputPixels: false });
    const { format, width, height } = await header.metadata();
    if (!FORMATS.includes(format)) {
      return { ok: false, problem: 'photo_unreadable' };
    }
    if (width * height > limits.photoPixels) {
      return { ok: false, problem: 'photo_too_large' };
    }
    const large = await toJpeg(bytes, LARGE_SIDE);
    return { ok: true, large, small: await toJpeg(large, SMALL_SIDE) };
  } catch {
    return { ok: false, problem: 'photo_unreadable' };
  }
}
