/** Receives nothing personal beyond the user's id. */
export interface CrashReports {
  setUser(userId: string | null): void;
  /** A non-fatal error. Crashes are reported without a call. */
  record(error: unknown): void;
}
