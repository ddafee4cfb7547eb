import type { Spreadsheet } from '@aprumo/domain/api/finance';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { daysBetween } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import { lineStateNames, methodNames } from '@aprumo/domain/format/payment';
import { formatList } from '@aprumo/domain/format/text';
import { inWeeks, type DayRange } from '@aprumo/domain/periods';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { transact } from '../../database/transaction';
import { listCompletedLines } from '../commissions/lines';
import { listCommissions } from '../commissions/totals';
import { selectExpenses } from '../expenses/queries';
import { spentIn } from './conditions';

/** A number is written with two decimals, and a null as an empty cell. */
type Cell = string | number | null;

/** Gives its rows a week at a time, so that a busy year never holds up other requests. */
type Table = (ctx: StaffContext, period: DayRange) => AsyncGenerator<Cell[][]>;

const reais = (cents: number): number => cents / 100;

async function ledgerRows(
  ctx: StaffContext,
  days: DayRange,
): Promise<Cell[][]> {
  const visits = await listCompletedLines(ctx, days);
  const spent = await selectExpenses(ctx.db)
    .where(spentIn(ctx, days))
    .orderBy(({ position }) => position);
  return [...visits, ...spent]
    .sort((a, b) => daysBetween(b.date, a.date))
    .map((entry) => [
      formatDate(entry.date),
      ...('time' in entry
        ? [
            entry.time,
            'Receita',
            'Atendimento',
            formatList(entry.serviceNames),
            entry.customerName,
          ]
        : [null, 'Despesa', entry.category, entry.note, null]),
      entry.barberName,
      entry.paymentMethod && methodNames[entry.paymentMethod],
      reais('time' in entry ? entry.priceCents : -entry.amountCents),
    ]);
}

/** Its last column adds up to the period's balance. */
const ledger: Table = async function* (ctx, period) {
  yield [
    [
      'Data',
      'Hora',
      'Tipo',
      'Categoria',
      'Descrição',
      'Cliente',
      'Barbeiro',
      'Forma de pagamento',
      'Valor (R$)',
    ],
  ];
  for (const week of inWeeks(period)) yield ledgerRows(ctx, week);
};

const commissions: Table = async function* (ctx, period) {
  const amounts = [
    ['Receita (R$)', 'revenueCents'],
    ['Comissão (R$)', 'earnedCents'],
    ['Arredondamento (R$)', 'roundingCents'],
    ['Já pago ou abatido (R$)', 'paidCents'],
    ['Vales e estornos (R$)', 'deductedCents'],
    ['A pagar (R$)', 'owedCents'],
    ['A descontar depois (R$)', 'carriedCents'],
  ] as const;
  yield [['Barbeiro', 'Atendimentos', ...amounts.map(([title]) => title)]];
  yield (await listCommissions(ctx, period)).map((barber) => [
    barber.barberName,
    String(barber.visits),
    ...amounts.map(([, field]) => reais(barber[field])),
  ]);
};

/** Each barber's rounding has a line, so that the last column adds up to what they earned. */
const commissionVisits: Table = async function* (ctx, period) {
  yield [
    [
      'Barbeiro',
      'Data',
      'Hora',
      'Cliente',
      'Descrição',
      'Situação',
      'Preço (R$)',
      'Percentual (%)',
      'Comissão (R$)',
    ],
  ];
  const listed = new Map<string, number>();
  for (const week of inWeeks(period)) {
    const visits = await listCompletedLines(ctx, week);
    for (const { barberId, commissionCents } of visits) {
      listed.set(barberId, (listed.get(barberId) ?? 0) + commissionCents);
    }
    yield visits.map((visit) => [
      visit.barberName,
      formatDate(visit.date),
      visit.time,
      visit.customerName,
      formatList(visit.serviceNames),
      lineStateNames[visit.state],
      reais(visit.priceCents),
      visit.commissionPct,
      reais(visit.commissionCents),
    ]);
  }
  const blanks = [null, null, null];
  for (const { barberId, barberName, earnedCents } of await listCommissions(
    ctx,
    period,
  )) {
    const rounding = reais(earnedCents - (listed.get(barberId) ?? 0));
    if (rounding === 0) continue;
    yield [[barberName, ...blanks, 'Arredondamento', ...blanks, rounding]];
  }
};

const files: Record<Spreadsheet, [name: string, table: Table]> = {
  ledger: ['extrato', ledger],
  commissions: ['comissoes', commissions],
  'commission-visits': ['comissoes-por-atendimento', commissionVisits],
};

/** Brazilian Excel wants semicolons and decimal commas, and a BOM to read accents. */
const toCsv = (rows: Cell[][], first: boolean): string =>
  stringify(rows, {
    bom: first,
    delimiter: ';',
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { number: (value) => value.toFixed(2).replace('.', ',') },
  });

type Export = 'GET /shops/:shopId/spreadsheet';

export function spreadsheetOf(
  ctx: StaffContext,
  { of, ...period }: Read<Export, 'query'>,
): Promise<Reply<Export>> {
  const [name, table] = files[of];
  return transact(ctx, async (tx) => {
    // One snapshot, or a visit completed meanwhile would pass for rounding.
    await tx.db.execute(sql`set transaction isolation level repeatable read`);
    let text = '';
    for await (const rows of table(tx, period)) text += toCsv(rows, !text);
    return { name: `${name}-${period.from}-a-${period.to}.csv`, text };
  });
}
