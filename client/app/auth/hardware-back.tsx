import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenFocusContext } from '../../components/screen-context';

/**
 * While mounted on the focused screen, Android's back button calls `onPress`.
 * Unlike `useLeaveGuard`, it also works on a root screen, which is never popped.
 */
export function HardwareBack({ onPress }: { onPress: () => void }): null {
  const isScreenFocused = use(ScreenFocusContext);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isScreenFocused, onPress]);
  return null;
}
