import { AccessibilityInfo } from 'react-native';
import { useOverlays, type ToastMessage } from './overlays/store';

const SHOWN_MS = { success: 3000, error: 6000 };

function show(text: string, kind: ToastMessage['kind']): void {
  useOverlays.setState({
    toast: { text, kind, untilMs: Date.now() + SHOWN_MS[kind] },
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string): void => show(text, 'success'),
  error: (text: string): void => show(text, 'error'),
};
