import type { Day } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import { t } from 'i18next';
import { html, type Html } from './html';
import { pageStyle } from './page-style';

interface Page {
  title: string;
  shopName: string;
  subtitle: string;
  today: Day;
  body: Html | Html[];
}

/** A whole A4 document, for the print service. */
export function printedPage(page: Page): string {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · ${page.shopName}</title>
        ${pageStyle}
      </head>
      <body>
        <header>
          <div>
            <p class="shop">${page.shopName}</p>
            <h1>${page.title}</h1>
            <p>${page.subtitle}</p>
          </div>
          <small>${t('print.issued', { date: formatDate(page.today) })}</small>
        </header>
        ${page.body}
      </body>
    </html>`.markup;
}

export interface Figure {
  label: string;
  value: string;
  hint?: string;
}

/** Large figures, three across. */
export function figures(items: Figure[]): Html {
  const tiles = items.map(
    ({ label, value, hint }) =>
      html`<div>
        <small>${label}</small><strong>${value}</strong><small>${hint}</small>
      </div>`,
  );
  return html`<section class="figures whole">${tiles}</section>`;
}

export interface Table {
  title: string;
  columns: string[];
  rows: string[][];
  total?: string[];
  /** The columns after these hold numbers. */
  textColumns?: number;
}

/** A table of up to this many rows is never split between pages. */
const SHORT_TABLE_ROWS = 12;
/** Only longer text may break inside a word, so that dates stay whole. */
const SHORT_TEXT_LENGTH = 24;

export function table({
  title,
  columns,
  rows,
  total,
  textColumns = 1,
}: Table): Html {
  const look = (text: string, column: number): string | false =>
    column >= textColumns
      ? 'number'
      : text.length > SHORT_TEXT_LENGTH && 'long';
  const cells = (row: string[]): Html[] =>
    row.map(
      (text, column) => html`<td class="${look(text, column)}">${text}</td>`,
    );
  const heads = columns.map(
    (text, column) => html`<th class="${look(text, column)}">${text}</th>`,
  );
  const content =
    rows.length === 0
      ? html`<small>${t('print.nothing')}</small>`
      : html`<table>
          <thead>
            <tr>
              ${heads}
            </tr>
          </thead>
          <tbody>
            ${rows.map(
              (row) =>
                html`<tr>
                  ${cells(row)}
                </tr>`,
            )}
            ${
              total &&
              html`<tr class="total">
                ${cells(total)}
              </tr>`
            }
          </tbody>
        </table>`;
  return html`<section class="${rows.length <= SHORT_TABLE_ROWS && 'whole'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}
