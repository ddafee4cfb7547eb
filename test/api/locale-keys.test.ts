import * as areas from '@aprumo/client/locales/pt-br/index';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../../dev/expo';

const EXCLUDED_DIRECTORIES = ['node_modules', 'dist', 'pt-br'];

function readSources(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (EXCLUDED_DIRECTORIES.includes(entry.name)) return [];
    if (entry.isDirectory()) return readSources(path);
    return /(?<!\.test)\.tsx?$/.test(path) ? readFileSync(path, 'utf8') : [];
  });
}

/** Dotted keys without their plural suffix. */
function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** Converts each template such as `visit.status.${status}` to a pattern of keys. */
function listKeyPatterns(source) {
  return [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => {
      const literals = template.split(/\$\{[^}]*\}/);
      const escaped = literals.map((text) => text.replace(/\W/g, '\\$&'));
      return new RegExp(`^${escaped.join('([\\w-]+)')}$`);
    },
  );
}

test('every locale key is referenced by the source', () => {
  const source = ['client', 'domain', 'web']
    .flatMap((directory) => readSources(join(root, directory)))
    .join('\n');
  const dottedNames = new Set(source.match(/\w+(\.\w+)+/g));
  const words = new Set(source.match(/[\w-]+/g));
  const patterns = listKeyPatterns(source);
  const objectKeys = source.match(/[\w.]+(?=',\s*\{\s*returnObjects)/g) ?? [];
  const isReadAsObject = (key) =>
    objectKeys.some((objectKey) => key.startsWith(`${objectKey}.`));
  const matchesTemplate = (key) =>
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((segment) => words.has(segment)),
    );

  const unusedKeys = listKeys(areas)
    // wording.test.ts matches these against the API's error codes.
    .filter((key) => !key.includes('.errors.'))
    .filter(
      (key) =>
        !dottedNames.has(key) && !isReadAsObject(key) && !matchesTemplate(key),
    );

  expect(unusedKeys).toEqual([]);
});
