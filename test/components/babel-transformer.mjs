// Babel is about half of a cold Jest run. Its output depends on the platform
// only where it inlines `process.env.EXPO_OS`, so all other files share one
// cache entry between the iOS and Android projects.
import { createTransformer as createBabelTransformer } from 'babel-jest';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

const toolchainHash = createHash('sha1')
  .update(readFileSync(new URL(import.meta.url)))
  .update(readFileSync(new URL('../../package-lock.json', import.meta.url)))
  .digest('hex');

function createTransformer({ platform }) {
  const transformer = createBabelTransformer({
    // The preset and engine that Metro uses by default.
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function getCacheKey(source, path, { instrument }) {
    const variant = source.includes('EXPO_OS') ? platform : 'shared';
    return createHash('sha1')
      .update([toolchainHash, variant, instrument, path, source].join('\0'))
      .digest('hex');
  }

  return { ...transformer, getCacheKey };
}

export default { createTransformer };
