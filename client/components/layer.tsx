import { use, useEffect, useId, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import {
  OverlayContainer,
  type OverlayProps,
} from './overlays/overlay-container';
import { useHasOpenLayer, useOverlays } from './overlays/store';
import { ToastView } from './overlays/toast-view';
import { ScreenFocusContext } from './screen-context';

/** iOS ignores a modal that is presented while the previous one is being dismissed. */
const IOS_PRESENT_DELAY_MS = 50;

function addLayer(id: string): void {
  useOverlays.setState(({ layers }) => ({ layers: [...layers, id] }));
}

function removeLayer(id: string): void {
  useOverlays.setState(({ layers }) => ({
    layers: layers.filter((otherId) => otherId !== id),
  }));
}

/** Returns a function that closes the layer. */
function openLayer(id: string): () => void {
  Keyboard.dismiss();
  if (Platform.OS !== 'ios') {
    addLayer(id);
    return () => removeLayer(id);
  }
  const timer = setTimeout(() => addLayer(id), IOS_PRESENT_DELAY_MS);
  return () => {
    clearTimeout(timer);
    removeLayer(id);
  };
}

/**
 * Covers the app while it is mounted: the base of sheets and viewers. It is
 * hidden while its screen is not focused, as after a tapped notification.
 */
export function Layer(props: OverlayProps): ReactElement | null {
  const id = useId();
  const isScreenFocused = use(ScreenFocusContext);
  const layers = useOverlays((state) => state.layers);
  useEffect(() => {
    if (isScreenFocused) return openLayer(id);
  }, [id, isScreenFocused]);
  if (!layers.includes(id)) return null;
  return (
    <OverlayContainer
      isStacked={layers[0] !== id}
      isTopmost={layers.at(-1) === id}
      {...props}
    />
  );
}

/** Renders the dialog and the toast while no layer is open. It goes last in the root. */
export function OverlayHost(): ReactElement | null {
  const hasOpenLayer = useHasOpenLayer();
  const question = useOverlays((state) => state.question);
  if (hasOpenLayer) return null;
  return question ? (
    <OverlayContainer label={question.title} isStacked isTopmost />
  ) : (
    <ToastView edge="bottom" />
  );
}
