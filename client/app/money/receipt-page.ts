import type { Receipt } from '@aprumo/domain/api/payouts';
import type { Day } from '@aprumo/domain/days';
import { formatDate, formatPeriod } from '@aprumo/domain/format/days';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { sumOf } from '@aprumo/domain/money/sum';
import { fold } from '@aprumo/domain/typed/text';
import { t } from 'i18next';
import { html, type Html } from '../../print/html';
import { figures, printedPage, table } from '../../print/page';
import { countVisits, dotted, reasonFor } from './wording';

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
    title: countVisits(visits.length),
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

/** The receipt on A4. The signature comes before the lists, so it is on the first page. */
export function receiptPage(receipt: Receipt, today: Day): string {
  const {
    shopName,
    barberName,
    amountCents,
    commissionCents,
    paymentMethod,
    undoneOn,
  } = receipt;
  const amount = formatMoney(amountCents);
  const period = formatPeriod(receipt.periodStart, receipt.periodEnd);
  const sums = figures([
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
      value: amount,
      hint: dotted(
        formatDate(receipt.paidOn),
        paymentMethod && t(`visit.payment.${paymentMethod}`),
      ),
    },
  ]);
  const declaration = undoneOn
    ? html`<strong
        >${t('payouts.undoneOn', { date: formatDate(undoneOn) })}</strong
      >`
    : html`<p>
          ${t('payouts.receipt.declaration', { shop: shopName, amount, period })}
        </p>
        <p class="signature">${barberName}</p>`;
  return printedPage({
    title: t(`payouts.receipt.${undoneOn ? 'printedUndone' : 'printedTitle'}`),
    shopName,
    subtitle: dotted(barberName, period),
    today,
    body: html`${sums}
      <section class="whole">${declaration}</section>
      ${receipt.absorbed.length > 0 && deductionsTable(receipt)}
      ${visitsTable(receipt)}
      <small>${t('commissions.roundedOnce')}</small>`,
  });
}
