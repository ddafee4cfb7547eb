import { create } from 'zustand';
import type { Accent } from '../../theme/accent';

export interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  /** Null leaves a single button, for something that is only told. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  accent: Accent;
  answer: (confirmed: boolean) => void;
}

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error';
  untilMs: number;
}

interface Overlays {
  /** The open layers' ids, the topmost last. */
  layers: string[];
  question: OpenQuestion | null;
  toast: ToastMessage | null;
}

export const useOverlays = create<Overlays>(() => ({
  layers: [],
  question: null,
  toast: null,
}));

export const useHasOpenLayer = (): boolean =>
  useOverlays(({ layers }) => layers.length > 0);
