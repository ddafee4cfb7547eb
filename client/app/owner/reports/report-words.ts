import type { Report } from '@aprumo/domain/api/reports';
import { formatMonth, formatShortDay } from '@aprumo/domain/format/days';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { capitalize } from '@aprumo/domain/format/text';
import { t } from 'i18next';
import type { Figure } from '../../../print/page';
import { formatCountOf } from '../../money/wording';

// The screen and the printed summary word a report with these.

export const rateOrDash = (percent: number | null): string =>
  percent === null ? t('reports.none') : formatPercent(percent, 1);

export const moneyOrDash = (cents: number | null): string =>
  cents === null ? t('reports.none') : formatMoney(cents);

export const shareOf = (part: number, whole: number): string =>
  rateOrDash(whole === 0 ? null : (100 * part) / whole);

export const stepName = ({ step }: Report, date: string): string =>
  capitalize(step === 'day' ? formatShortDay(date) : formatMonth(date));

export function buildMainFigures(
  report: Report,
): Record<'revenue' | 'ticket' | 'noShows', Figure> {
  return {
    revenue: {
      label: t('reports.revenue'),
      value: formatMoney(report.revenueCents),
      hint: formatCountOf(
        'client',
        report.clients.new + report.clients.returning,
      ),
    },
    ticket: {
      label: t('reports.averageTicket'),
      value: moneyOrDash(report.averageTicketCents),
      hint: t('reports.perVisit'),
    },
    noShows: {
      label: t('reports.noShowRate'),
      value: rateOrDash(report.noShowPct),
      hint: formatCountOf('noShow', report.noShows),
    },
  };
}
