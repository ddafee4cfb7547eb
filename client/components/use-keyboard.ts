import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// KeyboardAvoidingView ignores a keyboard that opened before it mounted, and
// assumes that its parent fills the screen, so the height is tracked globally.
const useKeyboard = create(() => ({ height: 0 }));

// Android emits only the `Did` events.
const eventPhase = Platform.OS === 'ios' ? 'Will' : 'Did';

Keyboard.addListener(`keyboard${eventPhase}Show`, (event) => {
  const { height } = event.endCoordinates;
  if (height === useKeyboard.getState().height) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboard.setState({ height });
});
Keyboard.addListener(`keyboard${eventPhase}Hide`, () =>
  useKeyboard.setState({ height: 0 }),
);

export const isKeyboardOpen = (): boolean => useKeyboard.getState().height > 0;

export const useKeyboardOpen = (): boolean => useKeyboard(isKeyboardOpen);

/**
 * The height that the system bar covers at the bottom of the window or, with
 * `avoidKeyboard`, that the keyboard does. An edge-to-edge window is never resized.
 */
export function useBottomInset({ avoidKeyboard = true } = {}): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboard(({ height }) =>
    avoidKeyboard ? height : 0,
  );
  // Android's keyboard height excludes the navigation bar.
  return Platform.OS === 'android'
    ? bottom + keyboardHeight
    : Math.max(bottom, keyboardHeight);
}
