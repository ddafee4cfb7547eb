import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoService, PickedPhoto } from '../services/photos';

// At this size and quality even pure noise stays under the 5 MB upload limit.
const LONGEST_SIDE = 2000;
const QUALITY = 0.8;

/** Every photo is re-encoded, since the server cannot read an iPhone's HEIC. */
async function toJpeg(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the picker may report 0, or a photo's sides
  // before it is turned upright.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > LONGEST_SIDE) {
    context.resize(
      original.width > original.height
        ? { width: LONGEST_SIDE }
        : { height: LONGEST_SIDE },
    );
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: QUALITY,
    base64: true,
  });
  for (const native of [context, original, image]) native.release();
  return {
    uri: saved.uri,
    bytes: Uint8Array.from(atob(saved.base64 ?? ''), (byte) =>
      byte.charCodeAt(0),
    ),
  };
}

export const photos: PhotoService = {
  async pick(most) {
    // The system's picker needs no permission: it hands over only what is chosen.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    });
    const picked: PickedPhoto[] = [];
    // One at a time, as a decoded photo can take 200 MB.
    for (const { uri } of assets?.slice(0, most) ?? []) {
      picked.push(await toJpeg(uri));
    }
    return picked;
  },
};
