import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeepInSightContext } from '../keep-in-sight';
import { frame } from '../screen-styles';
import { Dialog } from './dialog';
import { useOverlays } from './store';
import { ToastView } from './toast-view';

/**
 * Draws over everything without being a modal. The app hands one in on iOS,
 * which refuses a modal beside another, and is left frozen when a modal goes
 * away together with one that it presents.
 */
export const RaisedWindowContext = createContext<ComponentType<{
  children: ReactNode;
}> | null>(null);

export interface WindowProps {
  label: string;
  /** Android's back button, Escape, or VoiceOver's scrub. */
  onRequestClose?: () => void;
  children?: ReactNode;
}

/** Covers the whole screen. The topmost one also draws the dialog and the toast. */
export function Window({
  label,
  raised,
  topmost,
  onRequestClose,
  children,
}: WindowProps & {
  /** The system's photo picker and share sheet would open beneath it. */
  raised: boolean;
  topmost: boolean;
}): ReactElement {
  const raisedWindow = use(RaisedWindowContext);
  const question = useOverlays((state) => (topmost ? state.question : null));
  const back = question ? (): void => question.answer(false) : onRequestClose;
  const content = (
    <SafeAreaProvider onAccessibilityEscape={back}>
      {/* Flattened, it would hand its children to a new parent on being hidden. */}
      <View
        collapsable={false}
        aria-hidden={question !== null}
        style={frame.fill}
      >
        <KeepInSightContext value={null}>{children}</KeepInSightContext>
      </View>
      {question && <Dialog {...question} />}
      {topmost && <ToastView />}
    </SafeAreaProvider>
  );
  if (raised && raisedWindow) return createElement(raisedWindow, null, content);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={back}
    >
      {content}
    </Modal>
  );
}
