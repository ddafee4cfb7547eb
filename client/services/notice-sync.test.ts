import { beforeEach, expect, jest, test } from '@jest/globals';
import { recordingPush } from '../../dev/app/stand-ins/push';
import { recordings } from '../../dev/app/stand-ins/recordings';
import { applyInbox, forgetInbox, syncInbox } from './notice-sync';
import { beginSession } from './session';

const reminderIn = (minutes, appointmentId = 'visit') => ({
  appointmentId,
  at: new Date(Date.now() + minutes * 60_000).toISOString(),
  title: 'Lembrete',
  body: 'Corte',
});
const inbox = (...reminders) => ({ unread: 0, alerts: [], reminders });

beforeEach(async () => {
  jest.useFakeTimers();
  beginSession('token');
  await forgetInbox(recordingPush);
});

test('schedules only the soonest 60, as iOS drops the rest', async () => {
  const many = Array.from({ length: 70 }, (_, index) =>
    reminderIn(index + 1, `visit ${index}`),
  );
  await applyInbox(recordingPush, inbox(...many));
  expect(recordings.reminders).toMatchObject(many.slice(0, 60));
});

test('leaves a due reminder for Android to ring late', async () => {
  const [dayBefore, twoHours] = [reminderIn(1), reminderIn(22 * 60)];
  await applyInbox(recordingPush, inbox(dayBefore, twoHours));
  jest.advanceTimersByTime(5 * 60_000);
  await applyInbox(recordingPush, inbox(twoHours));
  expect(recordings.reminders).toMatchObject([dayBefore, twoHours]);
});

test('catches up once notifications are allowed', async () => {
  const state = inbox(reminderIn(60));
  await applyInbox(
    { ...recordingPush, permission: async () => 'denied' },
    state,
  );
  expect(recordings.reminders).toEqual([]);
  await applyInbox(recordingPush, state);
  expect(recordings.reminders).toHaveLength(1);
});

test('a background sync that finds the sign-in over clears the reminders', async () => {
  await applyInbox(recordingPush, inbox(reminderIn(60)));
  const transport = async () => ({
    status: 401,
    text: JSON.stringify({ error: { code: 'signed_out' } }),
    header: () => null,
  });
  await expect(
    syncInbox(recordingPush, { apiUrl: '', transport }),
  ).rejects.toThrow('signed_out');
  expect(recordings.reminders).toEqual([]);
});
