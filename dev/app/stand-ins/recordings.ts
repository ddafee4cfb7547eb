import type { PushData, PushMessage } from '@aprumo/client/services/push';

export interface Reminder extends PushMessage {
  appointmentId: string;
  at: string;
}

/** What the stand-ins were asked to do. Browser tests read it as `recordings`. */
export interface Recordings {
  pushCalls: {
    call: 'register' | 'schedule' | 'cancel' | 'clear';
    appointmentId?: string;
    at?: string;
  }[];
  reminders: Reminder[];
  shown: PushMessage[];
  crashes: { userId: string | null; message: string }[];
  sharedTexts: string[];
  printed: string[];
  /** Acts as a tap on a notification. */
  openNotification?: (data: PushData) => void;
  /** Acts as the system waking the app. */
  backgroundSync?: () => Promise<void>;
}

export const recordings: Recordings = {
  pushCalls: [],
  reminders: [],
  shown: [],
  crashes: [],
  sharedTexts: [],
  printed: [],
};

Object.assign(globalThis, { recordings });
