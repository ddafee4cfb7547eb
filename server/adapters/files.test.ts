import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { diskFileStore } from './files';

const root = await mkdtemp(join(tmpdir(), 'aprumo-files-'));
const files = diskFileStore(join(root, 'photos'));
afterAll(() => rm(root, { recursive: true }));

test('a file is there from saving until removing', async () => {
  await files.save('a.jpg', Buffer.from('bytes'));
  expect(String(await files.read('a.jpg'))).toBe('bytes');
  await files.remove('a.jpg');
  await files.remove('a.jpg');
  expect(await files.read('a.jpg')).toBeUndefined();
});

test('a name cannot leave the folder', async () => {
  await writeFile(join(root, 'outside.txt'), 'private');
  expect(await files.read('../outside.txt')).toBeUndefined();
  await expect(files.remove('../outside.txt')).rejects.toThrow('file name');
});
