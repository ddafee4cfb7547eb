import { errors } from '@aprumo/domain/api/index';
import { startI18n } from './i18n';
import * as areas from './pt-br';
import { wordError, wordProblem } from './wording';

startI18n(areas);

test('every error code is worded by exactly one area', () => {
  const worded = Object.values(areas).flatMap((area) =>
    Object.keys(area.errors ?? {}),
  );
  expect(worded.sort()).toEqual(
    [...Object.keys(errors), 'offline', 'timeout'].sort(),
  );
});

test('an unknown failure still reads as Portuguese', () => {
  expect(wordError(new TypeError('x is undefined'))).toBe(
    'Algo deu errado. Tente novamente.',
  );
});

test('a field problem names its limit', () => {
  expect(wordProblem({ code: 'too_long', limit: 1000 })).toBe(
    'Use no máximo 1.000 caracteres.',
  );
  expect(wordProblem({ code: 'money_too_big', limit: 1_000_000 })).toMatch(
    /R\$\s10\.000,00/,
  );
});
