import { limits } from '@aprumo/domain/limits';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { Refusal } from '../refusal';

/** The one row that a query gives, or 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

export type Cursor = [at: Date, id: string];

/** The rows past a cursor, in a list ordered by these two columns. */
export function pastCursor(
  [at, id]: [SQLWrapper, SQLWrapper],
  order: 'asc' | 'desc',
  cursor: Cursor | undefined,
): SQL | undefined {
  const past = sql.raw(order === 'asc' ? '>' : '<');
  return cursor && sql`(${at}, ${id}) ${past} (${cursor[0]}, ${cursor[1]})`;
}

/** The limit for a paged query: the extra row tells that there is more. */
export const PAGE_ROWS = limits.pageSize + 1;

export function toPage<Item>(
  rows: Item[],
  cursorOf: (item: Item) => (string | number)[],
): { items: Item[]; nextCursor?: string } {
  const items = rows.slice(0, limits.pageSize);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? cursorOf(last).join('_') : undefined };
}
