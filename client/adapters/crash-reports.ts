import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type { CrashReports } from '../services/crash-reports';

const EMAIL_OR_PHONE = /[^\s"'<>]+@[^\s"'<>]+|\+?\(?\d[\d\s().-]{7,}\d/g;

/** An error's message may quote what someone typed. */
function withoutContacts(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const message = error.message.replace(EMAIL_OR_PHONE, '[removed]');
  return Object.assign(new Error(message), {
    name: error.name,
    stack: error.stack?.replace(error.message, () => message),
  });
}

export function createCrashReports(): CrashReports {
  // A build without the Firebase files has no app. Getting the instance is
  // also what starts the reporting of uncaught errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  return {
    setUser(userId) {
      if (crashlytics) void setUserId(crashlytics, userId ?? '');
    },

    record(error) {
      if (crashlytics) recordError(crashlytics, withoutContacts(error));
    },
  };
}
