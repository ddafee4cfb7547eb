import { DAY_MIN, MINUTE_MS, type Day } from './days';

/** What others did to a visit. */
export const visitNoticeKinds = [
  'visit_booked',
  'visit_moved',
  'visit_reassigned',
  'visit_assigned',
  'visit_unassigned',
  'visit_cancelled',
] as const;

export const noticeKinds = [
  ...visitNoticeKinds,
  'barber_joined',
  'barber_left',
  'barber_away',
  'barber_deactivated',
  'barber_reactivated',
  'reminder',
  'time_opened',
  'payout_made',
  'payout_undone',
  'transfer_offered',
  'transfer_accepted',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** What a notice says that may change later. It never holds a name. */
export interface NoticeFacts {
  date?: Day;
  time?: string;
  previousDate?: Day;
  previousTime?: string;
  serviceIds?: string[];
  amountCents?: number;
  payoutId?: string;
}

export interface NotificationSettings {
  /** The day before a visit and 2 hours before it. */
  reminders: boolean;
  /** Off, staff find changes to their agenda in the inbox alone. */
  agenda: boolean;
  email: boolean;
  /** Urgent notices to a customer whom no e-mail reaches. */
  sms: boolean;
}

export const defaultNotificationSettings: NotificationSettings = {
  reminders: true,
  agenda: true,
  email: true,
  sms: true,
};

// The 2-hour reminder arrives just as cancelling closes, hence the earlier one.
const REMINDER_LEADS_MIN = [DAY_MIN, 120];

/** When to remind of a visit. A reminder that is already due is skipped. */
export function reminderTimes(start: Date, now: Date): Date[] {
  return REMINDER_LEADS_MIN.map(
    (lead) => new Date(start.getTime() - lead * MINUTE_MS),
  ).filter((at) => at > now);
}
