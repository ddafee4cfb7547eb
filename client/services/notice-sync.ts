import type { InboxState } from '@aprumo/domain/api/notices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackend, type BackendSettings } from './backend';
import { serverNow } from './clock';
import { MOST_REMINDERS, type PushService } from './push';
import { restoreSession, useSession } from './session';

const KEY = 'aprumo.synced-inbox';

type Reminder = InboxState['reminders'][number];

interface Synced {
  announcedIds: string[];
  reminders: Reminder[];
}

let lastStep: Promise<unknown> = Promise.resolve();

/** The open app, the background task and signing out must not interleave. */
function inTurn(step: () => Promise<void>): Promise<void> {
  const done = lastStep.then(step, step);
  lastStep = done;
  return done;
}

/** Redoes the reminders of each visit whose times or words have changed. */
async function matchReminders(
  push: PushService,
  wanted: Reminder[],
  last: Reminder[],
): Promise<void> {
  const scheduled = await push.scheduled();
  const now = serverNow();
  const visitIds = [...scheduled, ...wanted].map((one) => one.appointmentId);
  for (const appointmentId of new Set(visitIds)) {
    // Android may ring late, so one that is just due is no reason to cancel.
    const coming = (one: {
      appointmentId: string;
      at: Date | string;
    }): boolean =>
      one.appointmentId === appointmentId && new Date(one.at) > now;
    const plan = wanted.filter(coming);
    const inPlace =
      scheduled.filter(coming).length === plan.length &&
      JSON.stringify(last.filter(coming)) === JSON.stringify(plan);
    if (inPlace) continue;
    await push.cancel(appointmentId);
    for (const { at, title, body } of plan) {
      const message = { title, body, data: { appointmentId } };
      await push.schedule(appointmentId, new Date(at), message);
    }
  }
}

/** Brings the phone's notifications in line with the server's inbox. */
export function applyInbox(
  push: PushService,
  { alerts, ...inbox }: InboxState,
): Promise<void> {
  return inTurn(async () => {
    if (!useSession.getState().token) return;
    if ((await push.permission()) !== 'granted') return;
    const saved = await AsyncStorage.getItem(KEY);
    const last = saved ? (JSON.parse(saved) as Synced) : null;

    const reminders = inbox.reminders.slice(0, MOST_REMINDERS);
    await matchReminders(push, reminders, last?.reminders ?? []);

    // What was waiting before the first sync is no news.
    const news = alerts.filter(
      ({ id }) => last && !last.announcedIds.includes(id),
    );
    for (const notice of news.reverse()) {
      const { id, title, body } = notice;
      const data = { notice: JSON.stringify(notice) };
      await push.show(id, { title, body, data });
    }

    const synced: Synced = {
      announcedIds: alerts.map(({ id }) => id),
      reminders,
    };
    await AsyncStorage.setItem(KEY, JSON.stringify(synced));
  });
}

export function forgetInbox(push: PushService): Promise<void> {
  return inTurn(async () => {
    await push.clear();
    await AsyncStorage.removeItem(KEY);
  });
}

/** For the background task, which may run with no screen mounted. */
export async function syncInbox(
  push: PushService,
  settings: BackendSettings,
): Promise<void> {
  await restoreSession();
  if (!useSession.getState().token) return;
  try {
    const { api } = createBackend(settings);
    await applyInbox(push, await api.call('GET /notices/state', {}));
  } finally {
    // The server may have answered that this sign-in is over.
    if (!useSession.getState().token) await forgetInbox(push);
  }
}
