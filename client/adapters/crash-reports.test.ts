import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { createCrashReports } from './crash-reports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

test('the user id is set, and emptied at sign-out', () => {
  const reports = createCrashReports(true);
  reports.setUser('user-1');
  reports.setUser(null);
  expect(jest.mocked(setUserId).mock.calls).toEqual([
    ['instance', 'user-1'],
    ['instance', ''],
  ]);
});

test.each(['ana@email.com', '+5592991234567', '(92) 99123-4567'])(
  '%s is kept out of a report',
  (contact) => {
    createCrashReports(true).record(
      new TypeError(`Cannot reach ${contact} now`),
    );
    const [, sent] = jest.mocked(recordError).mock.lastCall;
    expect(String(sent)).toBe('TypeError: Cannot reach [removed] now');
    expect(sent.stack).toContain('crash-reports.test');
    expect(sent.stack).not.toContain(contact);
  },
);

test('a thrown value that is no Error is sent as one', () => {
  createCrashReports(true).record('timedout');
  expect(recordError).toHaveBeenCalledWith('instance', new Error('timedout'));
});

test('a build without Firebase never calls it', () => {
  const reports = createCrashReports(false);
  reports.setUser('user-1');
  reports.record(new Error('lost'));
  for (const call of [getCrashlytics, setUserId, recordError])
    expect(call).not.toHaveBeenCalled();
});
