import { AccessibilityInfo } from 'react-native';
import { useOverlays, type ToastMessage } from './overlays/store';

function show(message: ToastMessage): void {
  useOverlays.setState({ toast: message });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export const toast = {
  success: (text: string): void => show({ text, kind: 'success' }),
  error: (text: string): void => show({ text, kind: 'error' }),
};
