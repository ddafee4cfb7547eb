import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { Dialog } from './overlays/dialog';
import { useOverlays } from './overlays/store';
import { ToastView } from './overlays/toast-view';
import { frame } from './screen-styles';

interface LayerProps {
  label: string;
  /** Android's back button, or Escape. */
  onRequestClose?: () => void;
  children?: ReactNode;
}

// iOS presents one modal at a time, so the dialog and the toast are not modals
// of their own: the topmost one draws them.
function Window({
  label,
  visible,
  topmost,
  onRequestClose,
  children,
}: LayerProps & { visible: boolean; topmost: boolean }): ReactElement {
  const question = useOverlays((state) => (topmost ? state.question : null));
  return (
    <Modal
      aria-label={label}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={question ? () => question.answer(false) : onRequestClose}
    >
      <View aria-hidden={question !== null} style={frame.fill}>
        {children}
      </View>
      {question && <Dialog {...question} />}
      {topmost && <ToastView />}
    </Modal>
  );
}

/**
 * Covers the app while it is mounted: the base of sheets and viewers. One that
 * opens over another must be rendered among that one's children.
 */
export function Layer(props: LayerProps): ReactElement {
  const id = useId();
  const layers = useOverlays((state) => state.layers);
  useEffect(() => {
    useOverlays.setState((state) => ({ layers: [...state.layers, id] }));
    return () =>
      useOverlays.setState((state) => ({
        layers: state.layers.filter((other) => other !== id),
      }));
  }, [id]);
  // Shown only once listed, by when a layer that it replaces has gone.
  return (
    <Window
      visible={layers.includes(id)}
      topmost={layers.at(-1) === id}
      {...props}
    />
  );
}

/** Draws the dialog and the toast while no layer is open. It goes last in the root. */
export function OverlayHost(): ReactElement | null {
  const covered = useOverlays((state) => state.layers.length > 0);
  const question = useOverlays((state) => state.question);
  if (covered) return null;
  return question ? (
    <Window label={question.title} visible topmost />
  ) : (
    <ToastView />
  );
}
