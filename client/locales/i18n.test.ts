import { t } from 'i18next';
import { startI18n } from './i18n';
import { common } from './pt-br/common';

// Hermes does not implement it.
delete Intl.PluralRules;
startI18n({ common });

test.each([
  [0, 'Avisos'],
  [1, 'Avisos, 1 novo'],
  [2, 'Avisos, 2 novos'],
])(
  'a count of %i is pluralized without Intl.PluralRules',
  (count, expected) => {
    expect(t('common.withCount', { label: 'Avisos', count })).toBe(expected);
  },
);
