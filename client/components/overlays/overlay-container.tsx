import {
  createContext,
  createElement,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { frame } from '../screen-styles';
import { ScrollControllerContext } from '../scroll-into-view';
import { Dialog } from './dialog';
import { useOverlays } from './store';
import { ToastView } from './toast-view';

/**
 * A full-screen container that is not a native modal. The app provides one on
 * iOS, which cannot present sibling modals, and freezes when a modal unmounts
 * together with one that it presents.
 */
export const StackedContainerContext = createContext<ComponentType<{
  children: ReactNode;
}> | null>(null);

export interface OverlayProps {
  label: string;
  /** Android's back button, the Escape key, or VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  children?: ReactNode;
}

interface OverlayContainerProps extends OverlayProps {
  /**
   * Uses the StackedContainerContext component; read only at mount. iOS presents
   * its photo picker and share sheet beneath a stacked overlay.
   */
  isStacked: boolean;
  /** The topmost overlay also renders the dialog and the toast. */
  isTopmost: boolean;
}

export function OverlayContainer({
  label,
  isStacked,
  isTopmost,
  onRequestClose,
  children,
}: OverlayContainerProps): ReactElement {
  const stackedContainer = use(StackedContainerContext);
  // Switching containers would remount the children and lose their state.
  const [wasStackedAtMount] = useState(isStacked);
  const question = useOverlays((state) => (isTopmost ? state.question : null));
  const requestClose = question
    ? (): void => question.answer(false)
    : onRequestClose;
  const content = (
    <SafeAreaProvider onAccessibilityEscape={requestClose}>
      {/* A flattened view would reparent its children when `aria-hidden` changes. */}
      <View
        collapsable={false}
        aria-hidden={question !== null}
        style={frame.fill}
      >
        <ScrollControllerContext value={null}>
          {children}
        </ScrollControllerContext>
      </View>
      {question && <Dialog {...question} />}
      {isTopmost && <ToastView edge="top" />}
    </SafeAreaProvider>
  );
  if (wasStackedAtMount && stackedContainer) {
    return createElement(stackedContainer, null, content);
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      {content}
    </Modal>
  );
}
