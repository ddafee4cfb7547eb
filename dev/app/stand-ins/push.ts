import type { PushService } from '@aprumo/client/services/push';
import { recordings } from './recordings';

export const recordingPush: PushService = {
  async permission() {
    return recordings.pushPermission;
  },

  async register() {
    recordings.pushCalls.push({ call: 'register' });
    if (recordings.pushPermission === 'denied') return null;
    recordings.pushPermission = 'granted';
    return 'dev-installation';
  },

  async schedule(appointmentId, instant, message) {
    const at = instant.toISOString();
    recordings.pushCalls.push({ call: 'schedule', appointmentId, at });
    if (instant.getTime() <= Date.now()) return;
    recordings.reminders = recordings.reminders
      .filter((old) => old.appointmentId !== appointmentId || old.at !== at)
      .concat({ appointmentId, at, ...message });
  },

  async cancel(appointmentId) {
    recordings.pushCalls.push({ call: 'cancel', appointmentId });
    recordings.reminders = recordings.reminders.filter(
      (reminder) => reminder.appointmentId !== appointmentId,
    );
  },

  async scheduled() {
    return recordings.reminders.map(({ appointmentId, at }) => ({
      appointmentId,
      at: new Date(at),
    }));
  },

  async clear() {
    recordings.pushCalls.push({ call: 'clear' });
    recordings.reminders = [];
    recordings.shown = [];
  },

  async show(_noticeId, message) {
    recordings.shown.push(message);
  },

  onOpen(listener) {
    recordings.openNotification = listener;
    return () => {
      delete recordings.openNotification;
    };
  },

  async syncInBackground(sync) {
    recordings.backgroundSync = sync;
  },
};
