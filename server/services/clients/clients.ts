import type { Client } from '@aprumo/domain/api/clients';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { parsePhone } from '@aprumo/domain/typed/phone';
import { fold } from '@aprumo/domain/typed/text';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import {
  PAGE_ROWS,
  found,
  pastCursor,
  toPage,
  type Cursor,
} from '../../database/rows';
import { folded } from '../../database/text';
import { appointments } from '../../models/appointments';
import { latestVisits } from '../appointments/staff-list';
import { customerNameOf } from '../appointments/views';

type ClientRow = Omit<Client, 'kind' | 'name'> & {
  anonymised: boolean;
  walkInName: string | null;
  accountName: string | null;
  seenAtMs: number;
};

/** Clients, latest first by when they last came or, failing that, booked. */
async function clientRows(
  { db, shop, now }: StaffContext,
  filter: { visits?: SQL; clients?: SQL; cursor?: Cursor },
): Promise<ClientRow[]> {
  const wanted = and(
    filter.clients,
    pastCursor([sql`seen_at`, sql`counted.id`], 'desc', filter.cursor),
  );
  // Without a search, accounts are joined to one page of clients alone.
  const { rows } = await db.execute<ClientRow>(sql`
    with counted as (
      select client_id as id,
        bool_or(anonymised) as anonymised,
        max(walk_in_name) as "walkInName",
        max(walk_in_phone) as walk_in_phone,
        count(*) filter (where status = 'completed')::int as visits,
        count(*) filter (where status = 'no_show')::int as "noShows",
        max(day) filter (where status = 'completed') as "lastVisitOn",
        min(day) filter (where status = 'booked' and "end" > ${now}) as "nextVisitOn",
        max(case when start <= ${now} then start else created_at end) as seen_at
      from appointments
      where ${and(eq(appointments.shopId, shop.id), filter.visits)}
      group by client_id
    ), page as (
      select counted.*
      from counted left join users on users.id = counted.id
      where ${wanted ?? sql`true`}
      order by seen_at desc, counted.id desc
      limit ${PAGE_ROWS}
    )
    select page.*, users.name as "accountName",
      coalesce(walk_in_phone, users.phone) as phone,
      round(date_part('epoch', seen_at) * 1000) as "seenAtMs"
    from page left join users on users.id = page.id
    order by seen_at desc, page.id desc`);
  return rows;
}

function clientView(row: ClientRow): Client {
  const kind = row.walkInName ? 'walk_in' : 'account';
  return {
    id: row.id,
    kind: row.anonymised ? 'deleted' : kind,
    name: customerNameOf(row, row.accountName),
    phone: row.phone,
    visits: row.visits,
    noShows: row.noShows,
    lastVisitOn: row.lastVisitOn,
    nextVisitOn: row.nextVisitOn,
  };
}

/** Every word somewhere in the name, or the digits somewhere in the phone. */
function matching(q: string): SQL | undefined {
  const name = folded(sql`coalesce("walkInName", users.name)`);
  const words = fold(q) || q.replace(/[%_\\]/g, '\\$&');
  const patterns = words.split(' ').map((word) => `%${word}%`);
  const phone = parsePhone(q);
  const digits = phone.ok ? phone.value : q.replace(/[\s().+-]/g, '');
  return or(
    sql`${name} like all(${sql.param(patterns)}::text[])`,
    /^\+?\d+$/.test(digits)
      ? sql`strpos(coalesce(walk_in_phone, users.phone), ${digits}) > 0`
      : undefined,
  );
}

export async function listClients(
  ctx: StaffContext,
  { q, cursor }: Read<'GET /shops/:shopId/clients', 'query'>,
): Promise<Reply<'GET /shops/:shopId/clients'>> {
  const clients = q ? matching(q) : undefined;
  const rows = await clientRows(ctx, { clients, cursor });
  const { items, nextCursor } = toPage(rows, ({ seenAtMs, id }) => [
    new Date(seenAtMs).toISOString(),
    id,
  ]);
  return { items: items.map(clientView), nextCursor };
}

export async function readClient(
  ctx: StaffContext,
  id: string,
): Promise<Client> {
  const visits = eq(appointments.clientId, id);
  return clientView(found(await clientRows(ctx, { visits })));
}

export async function clientVisits(
  ctx: StaffContext,
  id: string,
  cursor?: Cursor,
): Promise<Reply<'GET /shops/:shopId/clients/:clientId/visits'>> {
  const page = await latestVisits(ctx, eq(appointments.clientId, id), cursor);
  // Someone with no visit here is no client of this shop.
  if (!cursor) found(page.items);
  return page;
}
