import { z } from 'zod';
import { limits } from '../limits';
import { noticeKinds } from '../notices';
import { roles } from '../visit';
import type { Calls } from './call';
import * as f from './fields';

const notice = z.object({
  id: z.string(),
  kind: z.enum(noticeKinds),
  /** The role in which the account was told. */
  audience: z.enum(roles),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
  read: z.boolean(),
  shopId: z.string(),
  appointmentId: z.string().nullable(),
  barberId: z.string().nullable(),
  date: z.string().optional(),
  time: z.string().optional(),
  serviceIds: z.array(z.string()).optional(),
  payoutId: z.string().optional(),
});
export type Notice = z.infer<typeof notice>;

const inboxState = z.object({
  unread: z.int(),
  /** The latest unread notices that the phone should announce. */
  alerts: z.array(notice),
  /** All that the phone should have scheduled, soonest first. */
  reminders: z.array(
    z.object({
      appointmentId: z.string(),
      at: z.string(),
      title: z.string(),
      body: z.string(),
    }),
  ),
});
export type InboxState = z.infer<typeof inboxState>;

const settings = z.object({
  reminders: z.boolean(),
  agenda: z.boolean(),
  email: z.boolean(),
  sms: z.boolean(),
});

export const noticeCalls = {
  'GET /notices': {
    summary: "The caller's inbox in all their roles, newest first",
    access: 'user',
    query: z.object({ cursor: f.position.optional() }),
    reply: f.list(notice),
  },
  'GET /notices/state': {
    summary: 'What a phone syncs: the unread count, alerts and reminders',
    access: 'user',
    reply: inboxState,
  },
  'POST /notices/read': {
    summary: 'Mark notices as read; without ids, all of them',
    access: 'user',
    body: z.object({ ids: z.array(f.id).max(limits.pageSize).optional() }),
  },
  'PUT /me/push-token': {
    summary: "Keep the push token of the caller's phone; null forgets it",
    access: 'user',
    body: z.object({ pushToken: f.line(limits.pushTokenLength).nullable() }),
  },
  'GET /me/notification-settings': {
    summary: 'What the caller wants to be told, and how',
    access: 'user',
    reply: settings,
  },
  'PATCH /me/notification-settings': {
    summary: 'Change the notification settings',
    access: 'user',
    body: settings.partial(),
    reply: settings,
  },
} as const satisfies Calls;
