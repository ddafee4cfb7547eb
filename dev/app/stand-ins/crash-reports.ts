import type { CrashReports } from '@aprumo/client/services/crash-reports';
import { recordings } from './recordings';

let userId: string | null = null;

export const recordingCrashReports: CrashReports = {
  setUser(id) {
    userId = id;
  },

  record(error) {
    recordings.crashes.push({ userId, message: String(error) });
    console.warn('Crash report:', error);
  },
};
