import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { createLocalPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
const library = jest.mocked(Notifications);

const message = {
  title: 'Corte',
  body: 'Hoje às 15:30',
  data: { appointmentId: 'a' },
};
const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);
let push;

beforeEach(() => {
  const pending = new Map();
  library.scheduleNotificationAsync.mockImplementation(async (request) =>
    pending.set(request.identifier, request),
  );
  library.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    pending.delete(id),
  );
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pending.values(),
  ]);
  push = createLocalPush();
});

test('registering makes the channel before it prompts, and keeps one token', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  const token = await push.register();
  expect(token).toHaveLength(36);
  expect(await push.register()).toBe(token);
});

test('a refusal gives no token', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await push.register()).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j reads "%s"', async (reply, permission) => {
  library.getPermissionsAsync.mockResolvedValue(reply);
  expect(await push.permission()).toBe(permission);
});

test('a visit holds one reminder per instant, and cancelling spares other visits', async () => {
  const [soon, later] = [inHours(1), inHours(23)];
  for (const at of [soon, soon, later]) await push.schedule('a', at, message);
  await push.schedule('b', soon, message);
  expect(await push.scheduled()).toHaveLength(3);

  await push.cancel('a');
  expect(await push.scheduled()).toMatchObject([
    { appointmentId: 'b', at: soon },
  ]);
});

test('a reminder already due is skipped', async () => {
  await push.schedule('a', inHours(-0.1), message);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a notice shows at once, also while the app is open, and is no reminder', async () => {
  await push.show('n', message);
  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'appointments',
  });
  const [handler] = library.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
  expect(await push.scheduled()).toEqual([]);
});

test('clearing also takes down what is showing', async () => {
  await push.clear();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app is reported, and so are later ones', () => {
  const tap = (data) => ({ notification: { request: { content: { data } } } });
  const [listener, remove] = [jest.fn(), jest.fn()];
  library.getLastNotificationResponse.mockReturnValue(tap({ id: 'launch' }));
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = push.onOpen(listener);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  library.addNotificationResponseReceivedListener.mock.calls[0][0](
    tap({ id: 'later' }),
  );
  stop();

  expect(listener.mock.calls).toEqual([[{ id: 'launch' }], [{ id: 'later' }]]);
  expect(remove).toHaveBeenCalled();
});

test('the background task tells the system how the sync went', async () => {
  const sync = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('offline'));
  await push.syncInBackground(sync);
  const [name, task] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(await task()).toBe(BackgroundTaskResult.Success);
  expect(await task()).toBe(BackgroundTaskResult.Failed);
});
