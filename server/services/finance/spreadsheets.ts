import type { Spreadsheet } from '@aprumo/domain/api/finance';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { formatDate } from '@aprumo/domain/format/days';
import { lineStateNames, methodNames } from '@aprumo/domain/format/payment';
import { formatList } from '@aprumo/domain/format/text';
import { sumOf } from '@aprumo/domain/money/sum';
import type { DayRange } from '@aprumo/domain/periods';
import { stringify } from 'csv-stringify/sync';
import type { StaffContext } from '../../context';
import { completedLines } from '../commissions/lines';
import { commissionsOf } from '../commissions/totals';
import { selectExpenses } from '../expenses/queries';
import { spentIn } from './conditions';

/** A number is written with two decimals, and a null as an empty cell. */
type Cell = string | number | null;
type Table = (ctx: StaffContext, period: DayRange) => Promise<Cell[][]>;

const reais = (cents: number): number => cents / 100;

/** Its last column adds up to the period's balance. */
const ledger: Table = async (ctx, period) => {
  const visits = await completedLines(ctx, period);
  const spent = await selectExpenses(ctx.db)
    .where(spentIn(ctx, period))
    .orderBy(({ position }) => position);
  const entries = [
    ...visits.map((visit) => ({
      ...visit,
      type: 'Receita',
      category: 'Atendimento',
      note: formatList(visit.serviceNames),
      cents: visit.priceCents,
    })),
    ...spent.map((expense) => ({
      ...expense,
      type: 'Despesa',
      time: null,
      customerName: null,
      cents: -expense.amountCents,
    })),
  ].sort((a, b) => a.date.localeCompare(b.date));
  return [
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
    ...entries.map((entry) => [
      formatDate(entry.date),
      entry.time,
      entry.type,
      entry.category,
      entry.note,
      entry.customerName,
      entry.barberName,
      entry.paymentMethod && methodNames[entry.paymentMethod],
      reais(entry.cents),
    ]),
  ];
};

const commissions: Table = async (ctx, period) => {
  const amounts = [
    ['Receita (R$)', 'revenueCents'],
    ['Comissão (R$)', 'earnedCents'],
    ['Arredondamento (R$)', 'roundingCents'],
    ['Já pago (R$)', 'paidCents'],
    ['Descontos (R$)', 'deductedCents'],
    ['A pagar (R$)', 'owedCents'],
    ['A descontar depois (R$)', 'carriedCents'],
  ] as const;
  return [
    ['Barbeiro', 'Atendimentos', ...amounts.map(([title]) => title)],
    ...(await commissionsOf(ctx, period)).map((barber) => [
      barber.barberName,
      String(barber.visits),
      ...amounts.map(([, field]) => reais(barber[field])),
    ]),
  ];
};

/** Each barber's rounding has a line, so that the last column adds up to what they earned. */
const commissionVisits: Table = async (ctx, period) => {
  const visits = await completedLines(ctx, period);
  const rows = (await commissionsOf(ctx, period)).flatMap((barber) => {
    const own = visits.filter(({ barberId }) => barberId === barber.barberId);
    const lines = own.map((visit): Cell[] => [
      barber.barberName,
      formatDate(visit.date),
      visit.time,
      visit.customerName,
      formatList(visit.serviceNames),
      lineStateNames[visit.state],
      reais(visit.priceCents),
      visit.commissionPct,
      reais(visit.commissionCents),
    ]);
    const rounding = barber.earnedCents - sumOf(own, 'commissionCents');
    if (rounding !== 0) {
      const blanks = [null, null, null];
      lines.push([
        barber.barberName,
        ...blanks,
        'Arredondamento',
        ...blanks,
        reais(rounding),
      ]);
    }
    return lines;
  });
  return [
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
    ...rows,
  ];
};

const files: Record<Spreadsheet, [name: string, table: Table]> = {
  ledger: ['extrato', ledger],
  commissions: ['comissoes', commissions],
  'commission-visits': ['comissoes-por-atendimento', commissionVisits],
};

type Export = 'GET /shops/:shopId/spreadsheet';

/** Brazilian Excel wants semicolons and decimal commas, and a BOM to read accents. */
export async function spreadsheetOf(
  ctx: StaffContext,
  { of, ...period }: Read<Export, 'query'>,
): Promise<Reply<Export>> {
  const [name, table] = files[of];
  const text = stringify(await table(ctx, period), {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { number: (value) => value.toFixed(2).replace('.', ',') },
  });
  return { name: `${name}-${period.from}-a-${period.to}.csv`, text };
}
