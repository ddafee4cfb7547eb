import type { noticeCalls } from '@aprumo/domain/api/notices';
import type { Routes } from '../http/route';
import { inboxState, listNotices, markRead } from '../services/notices/inbox';
import { changeSettings, readSettings } from '../services/notices/settings';

export const noticeRoutes: Routes<typeof noticeCalls> = {
  'GET /notices': (ctx, { query }) => listNotices(ctx, query.cursor),
  'GET /notices/state': inboxState,
  'POST /notices/read': (ctx, { body }) => markRead(ctx, body.ids),
  'PUT /me/push-token': (ctx, { body }) =>
    ctx.adapters.push.register(ctx, body.pushToken),
  'GET /me/notification-settings': readSettings,
  'PATCH /me/notification-settings': (ctx, { body }) =>
    changeSettings(ctx, body),
};
