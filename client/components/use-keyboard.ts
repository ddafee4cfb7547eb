import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// KeyboardAvoidingView misses a keyboard that opened before it mounted, and
// takes its parent for the whole screen. So the height is followed from the start.
const useKeyboard = create(() => ({ height: 0 }));

// Only iOS tells beforehand.
const when = Platform.OS === 'ios' ? 'Will' : 'Did';

Keyboard.addListener(`keyboard${when}Show`, (event) => {
  const { height } = event.endCoordinates;
  if (height === useKeyboard.getState().height) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboard.setState({ height });
});
Keyboard.addListener(`keyboard${when}Hide`, () =>
  useKeyboard.setState({ height: 0 }),
);

export const isKeyboardOpen = (): boolean => useKeyboard.getState().height > 0;

export const useKeyboardOpen = (): boolean => useKeyboard(isKeyboardOpen);

/**
 * How much of the window's foot is covered: by the home bar, or by the keyboard
 * while `typing`. Neither system resizes a window that is drawn edge to edge.
 */
export function useBottomInset(typing = true): number {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboard(({ height }) => (typing ? height : 0));
  // Android measures its keyboard from the top of the navigation bar.
  return Platform.OS === 'android'
    ? bottom + keyboard
    : Math.max(bottom, keyboard);
}
