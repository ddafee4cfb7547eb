/** Travels with a notification and comes back when it is tapped. */
export type PushData = Record<string, string>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export type PushPermission = 'granted' | 'denied' | 'unasked';

/** Notifications that the phone schedules for itself; there is no vendor. */
export interface PushService {
  /** Never prompts. */
  permission(): Promise<PushPermission>;
  /** Asks for permission. Gives this installation's token, or null if refused. */
  register(): Promise<string | null>;
  /**
   * Sets a visit's reminder for that instant, replacing one already there.
   * An instant that has passed is skipped.
   */
  schedule(
    appointmentId: string,
    at: Date,
    message: PushMessage,
  ): Promise<void>;
  /** Removes all of a visit's reminders. */
  cancel(appointmentId: string): Promise<void>;
  /** The reminders still to come. */
  scheduled(): Promise<{ appointmentId: string; at: Date }[]>;
  /** Removes every reminder, and every notification already showing. */
  clear(): Promise<void>;
  /** Shows a notice now. */
  show(noticeId: string, message: PushMessage): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (data: PushData) => void): () => void;
  /**
   * Lets the system run `sync` now and then while the app is not open. Call it
   * as the entry point loads: a background launch mounts no components.
   */
  syncInBackground(sync: () => Promise<void>): Promise<void>;
}

/** iOS holds 64 pending notifications and silently drops the rest. */
export const MOST_REMINDERS = 60;
