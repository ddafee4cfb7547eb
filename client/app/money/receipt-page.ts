import type { Receipt } from '@aprumo/domain/api/payouts';
import type { Day } from '@aprumo/domain/days';
import { formatDate, formatPeriod } from '@aprumo/domain/format/days';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import {
  getCoveredPeriod,
  hasRoundedLine,
} from '@aprumo/domain/money/commission';
import { sumOf } from '@aprumo/domain/money/sum';
import { fold } from '@aprumo/domain/typed/text';
import { t } from 'i18next';
import { html, type Html } from '../../print/html';
import { figures, printedPage, table } from '../../print/page';
import { formatVisitCount, dotted, reasonFor } from './wording';

export function receiptFileName({ barberName, paidOn }: Receipt): string {
  const name = fold(barberName).replaceAll(' ', '-');
  return t('payouts.receipt.fileName', { name, date: paidOn });
}

function deductionsTable({ absorbed }: Receipt): Html {
  const { date, description, amount } = t('payouts.receipt.columns', {
    returnObjects: true,
  });
  return table({
    title: t('commissions.deducted'),
    columns: [date, description, amount],
    textColumns: 2,
    rows: absorbed.map(({ deduction, amountCents }) => [
      formatDate(deduction.date),
      dotted(
        t(`commissions.deductions.${deduction.kind}`),
        reasonFor(deduction),
      ),
      formatMoney(-amountCents),
    ]),
  });
}

function visitsTable({ visits, commissionCents }: Receipt): Html {
  const { date, customer, services, price, rate, total } = t(
    'payouts.receipt.columns',
    { returnObjects: true },
  );
  return table({
    title: formatVisitCount(visits.length),
    columns: [
      date,
      customer,
      services,
      price,
      rate,
      t('payouts.receipt.commission'),
    ],
    textColumns: 3,
    rows: visits.map((line) => [
      formatDate(line.date),
      line.customerName,
      dotted(
        formatList(line.serviceNames),
        line.state === 'reverted' && t('commissions.lineStates.reverted'),
      ),
      formatMoney(line.priceCents),
      formatPercent(line.commissionPct ?? 0),
      formatMoney(line.commissionCents),
    ]),
    total: [
      total,
      '',
      '',
      formatMoney(sumOf(visits, 'priceCents')),
      '',
      formatMoney(commissionCents),
    ],
  });
}

function renderDeclaration(receipt: Receipt, period: string): Html {
  const { amountCents, commissionCents, undoneOn, absorbed } = receipt;
  if (undoneOn) {
    const warning = t('payouts.undoneOn', { date: formatDate(undoneOn) });
    return html`<strong>${warning}</strong>`;
  }
  const variant = absorbed.length > 0 ? 'withDeductions' : 'plain';
  const declaration = t(`payouts.receipt.declaration.${variant}`, {
    shop: receipt.shopName,
    amount: formatMoney(amountCents),
    deducted: formatMoney(commissionCents - amountCents),
    visits: formatVisitCount(receipt.visits.length),
    period,
  });
  return html`<p>${declaration}</p>
    <p class="signature">${receipt.barberName}</p>`;
}

/** The receipt on A4. The signature precedes the tables, so it is on the first page. */
export function buildReceiptPage(receipt: Receipt, today: Day): string {
  const { amountCents, commissionCents, paymentMethod, undoneOn } = receipt;
  const { from, to } = getCoveredPeriod(receipt);
  const period = formatPeriod(from, to);
  const totals = figures([
    {
      label: t('payouts.receipt.commission'),
      value: formatMoney(commissionCents),
    },
    {
      label: t('commissions.deducted'),
      value: formatMoney(amountCents - commissionCents),
    },
    {
      label: t('payouts.receipt.amount'),
      value: formatMoney(amountCents),
      hint: dotted(
        formatDate(receipt.paidOn),
        paymentMethod && t(`visit.payment.${paymentMethod}`),
      ),
    },
  ]);
  const roundingNote =
    hasRoundedLine(receipt.visits) && t('commissions.roundedOnce');
  return printedPage({
    title: t(`payouts.receipt.${undoneOn ? 'printedUndone' : 'printedTitle'}`),
    shopName: receipt.shopName,
    subtitle: dotted(receipt.barberName, period),
    today,
    body: html`${totals}
      <section class="whole">${renderDeclaration(receipt, period)}</section>
      ${receipt.absorbed.length > 0 && deductionsTable(receipt)}
      ${visitsTable(receipt)}
      <small>${roundingNote}</small>`,
  });
}
