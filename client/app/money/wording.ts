import type { Deduction, PixKey } from '@aprumo/domain/api/commissions';
import type { Day } from '@aprumo/domain/days';
import { formatDate, formatShortDate } from '@aprumo/domain/format/days';
import { formatCount } from '@aprumo/domain/format/numbers';
import { formatPixKey } from '@aprumo/domain/format/pix-key';
import { capitalize } from '@aprumo/domain/format/text';
import { includesDay, periodOf, type DayRange } from '@aprumo/domain/periods';
import { t } from 'i18next';

export const dotted = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(' · ');

export const formatCountOf = (
  noun: 'visit' | 'noShow' | 'client',
  count: number,
): string => t(`reports.${noun}Count`, { count, total: formatCount(count) });

export const formatVisitCount = (count: number): string =>
  capitalize(formatCountOf('visit', count));

/** `01/03 a 15/03`, with the years unless both are this one. */
export function shortPeriod({ from, to }: DayRange, today: Day): string {
  const thisYear = periodOf('year', today);
  const format =
    includesDay(thisYear, from) && includesDay(thisYear, to)
      ? formatShortDate
      : formatDate;
  return from === to
    ? format(from)
    : t('finance.span', { from: format(from), to: format(to) });
}

export function reasonFor({ note, customerName }: Deduction): string | null {
  return customerName
    ? t('commissions.deductions.reverted', { name: customerName })
    : note;
}

/** It names the kind of key, since eleven digits can be a CPF or a phone. */
export const namePixKey = (key: PixKey): string =>
  `${t(`commissions.pix.types.${key.type}`)}: ${formatPixKey(key)}`;
