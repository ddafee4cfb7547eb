import type * as Firebase from '@react-native-firebase/crashlytics';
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

export function createCrashReports(hasFirebase: boolean): CrashReports {
  if (!hasFirebase) return { setUser() {}, record() {} };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a build that does not link Firebase
  const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
  // Getting the instance is also what starts the reporting of uncaught errors.
  const crashlytics = firebase.getCrashlytics();
  return {
    setUser: (userId) => void firebase.setUserId(crashlytics, userId ?? ''),
    record: (error) =>
      firebase.recordError(crashlytics, withoutContacts(error)),
  };
}
