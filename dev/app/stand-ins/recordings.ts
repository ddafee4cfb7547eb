import type {
  PushData,
  PushMessage,
  PushPermission,
} from '@aprumo/client/services/push';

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
  /** Set by a test to simulate the system's notification permission. */
  pushPermission: PushPermission;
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
  pushPermission: 'granted',
  reminders: [],
  shown: [],
  crashes: [],
  sharedTexts: [],
  printed: [],
};

Object.assign(globalThis, { recordings });
