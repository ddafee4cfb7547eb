// Fails if a phone bundle holds anything from dev/ or test/. Metro's source maps
// name each bundled file by its path from the repository's root.
import { readFile, stat } from 'node:fs/promises';

const output = new URL('../../client/dist/', import.meta.url);

async function readJson<Shape>(path: string): Promise<Shape> {
  return JSON.parse(await readFile(new URL(path, output), 'utf8')) as Shape;
}

const { fileMetadata } = await readJson<{
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}>('metadata.json');

for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/client/index.ts')) {
    throw new Error(
      `The ${platform} source map does not name the app's entry.`,
    );
  }
  const strays = sources.filter((path) =>
    /^\/(dev|test)\/|\.test\.tsx?$/.test(path),
  );
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }
  const { size } = await stat(new URL(bundle, output));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB from ${sources.length} files, none from dev/ or test/`,
  );
}
