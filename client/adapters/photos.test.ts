import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function choose(width, height, count = 1) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: Array(count).fill({ uri: 'file:///IMG.heic', width: 0, height: 0 }),
  });
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({
      uri: 'file:///small.jpg',
      base64: '/9j/',
    })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

test('a small photo becomes JPEG bytes without being enlarged', async () => {
  const { context, image } = choose(800, 600);
  expect(await photos.pick(1)).toEqual([
    { uri: 'file:///small.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff) },
  ]);
  expect(image.saveAsync.mock.calls[0][0].format).toBe('jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  [8064, 6048, { width: 2000 }],
  [6048, 8064, { height: 2000 }],
])(
  'a photo of %i by %i shrinks by its longer side',
  async (width, height, size) => {
    const { context } = choose(width, height);
    await photos.pick(1);
    expect(context.resize).toHaveBeenCalledWith(size);
  },
);

test('a picker that ignores the limit is held to it', async () => {
  choose(800, 600, 5);
  expect(await photos.pick(2)).toHaveLength(2);
});

test('backing out gives no photos', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick(3)).toEqual([]);
});

test('a file that cannot be decoded rejects', async () => {
  choose(0, 0).context.renderAsync.mockRejectedValue(new Error('Not an image'));
  await expect(photos.pick(1)).rejects.toThrow('Not an image');
});
