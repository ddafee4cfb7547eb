import { formatCount, formatMoney } from '@aprumo/domain/format/numbers';
import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import i18next, { t } from 'i18next';
import { LANGUAGE } from './i18n';

/** Why a field was refused, naming the limit that it passed. */
export function wordProblem({ code, limit = 0 }: FieldProblem): string {
  const format = code === 'money_too_big' ? formatMoney : formatCount;
  return t(`common.fields.${code}`, { limit: format(limit) });
}

/** Whatever a call threw, in the words of the area that knows its `code`. */
export function wordError(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  const areas: Record<string, { errors?: Record<string, string> }> =
    i18next.getResourceBundle(LANGUAGE, 'translation');
  return (
    Object.values(areas)
      .map((area) => area.errors?.[String(code)])
      .find(Boolean) ?? t('common.errors.internal')
  );
}
