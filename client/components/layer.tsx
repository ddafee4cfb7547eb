import { use, useEffect, useId, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useCovered, useOverlays } from './overlays/store';
import { ToastView } from './overlays/toast-view';
import { Window, type WindowProps } from './overlays/window';
import { InViewContext } from './screen-context';

/** iOS drops a modal that comes while the one that it replaces is still going. */
const IOS_PAUSE_MS = 50;

function open(id: string): () => void {
  const list = (): void =>
    useOverlays.setState(({ layers }) => ({ layers: [...layers, id] }));
  Keyboard.dismiss();
  const pause =
    Platform.OS === 'ios' ? setTimeout(list, IOS_PAUSE_MS) : undefined;
  if (!pause) list();
  return () => {
    clearTimeout(pause);
    useOverlays.setState(({ layers }) => ({
      layers: layers.filter((other) => other !== id),
    }));
  };
}

/**
 * Covers the app while it is mounted: the base of sheets and viewers. It steps
 * aside while another screen is in front, as after a tapped notification.
 */
export function Layer(props: WindowProps): ReactElement | null {
  const id = useId();
  const inView = use(InViewContext);
  const layers = useOverlays((state) => state.layers);
  useEffect(() => (inView ? open(id) : undefined), [id, inView]);
  if (!layers.includes(id)) return null;
  return (
    <Window
      raised={layers[0] !== id}
      topmost={layers.at(-1) === id}
      {...props}
    />
  );
}

/** Draws the dialog and the toast while no layer is open. It goes last in the root. */
export function OverlayHost(): ReactElement | null {
  const covered = useCovered();
  const question = useOverlays((state) => state.question);
  if (covered) return null;
  return question ? (
    <Window label={question.title} raised topmost />
  ) : (
    <ToastView />
  );
}
