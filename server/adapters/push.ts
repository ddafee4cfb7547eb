import type { NoticeFacts, NoticeKind } from '@aprumo/domain/notices';
import type { Role } from '@aprumo/domain/visit';
import { eq, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../context';
import { prepared } from '../database/prepared';
import type { jobs } from '../jobs/index';
import { reminders } from '../models/notices';
import { users } from '../models/users';

export interface NewNotice {
  userId: string;
  /** The role in which they are told. */
  audience: Role;
  kind: NoticeKind;
  shopId: string;
  appointmentId?: string;
  barberId?: string | null;
  facts?: NoticeFacts;
}

/** Each call joins the transaction of `ctx`, so a refused change tells nobody. */
export interface PushService {
  register(ctx: UserContext, pushToken: string | null): Promise<void>;
  /** Reminds a visit's customer at each of these instants. */
  schedule(ctx: Context, appointmentId: string, ...at: Date[]): Promise<void>;
  /** Removes all of a visit's reminders. */
  cancel(ctx: Context, appointmentId: string): Promise<void>;
  send(ctx: Context, notices: NewNotice[]): Promise<void>;
}

const appointmentId = sql.placeholder('appointmentId');

const addReminders = prepared('add_reminders', (db) =>
  db
    .insert(reminders)
    .select(
      sql`select ${appointmentId}::uuid, unnest(${sql.placeholder('at')}::timestamptz[])`,
    )
    .onConflictDoNothing(),
);

const dropReminders = prepared('drop_reminders', (db) =>
  db.delete(reminders).where(eq(reminders.appointmentId, appointmentId)),
);

const COPY_JOB: keyof typeof jobs = 'sendNoticeCopy';

// Every booking passes here, so one statement stores the notices and queues
// their copies. Staff without an e-mail address can get none.
const addNotices = prepared('add_notices', (db) => {
  const added = db.$with('added', { id: sql`id`.as('id') }).as(sql`
    insert into notices (user_id, audience, kind, shop_id, appointment_id, barber_id, facts, created_at)
    select given.*, ${sql.placeholder('now')}::timestamptz
    from json_to_recordset(${sql.placeholder('notices')}::json) as given(
      "userId" uuid, audience text, kind text, "shopId" uuid,
      "appointmentId" uuid, "barberId" uuid, facts jsonb)
    returning id, user_id, audience`);
  return db
    .with(added)
    .select({
      job: sql`(graphile_worker.add_job(${COPY_JOB}, json_build_object('noticeId', added.id))).id`,
    })
    .from(added)
    .innerJoin(users, sql`${users.id} = added.user_id`)
    .where(sql`${users.email} is not null or added.audience = 'customer'`);
});

/** With no vendor, notices wait in the inbox, and phones sync it and notify themselves. */
export const inboxPush: PushService = {
  async register({ db, user }, pushToken) {
    await db.update(users).set({ pushToken }).where(eq(users.id, user.id));
  },

  async schedule({ db }, id, ...at) {
    await addReminders(db).execute({ appointmentId: id, at });
  },

  async cancel({ db }, id) {
    await dropReminders(db).execute({ appointmentId: id });
  },

  async send({ db, now }, notices) {
    await addNotices(db).execute({ now, notices: JSON.stringify(notices) });
  },
};
