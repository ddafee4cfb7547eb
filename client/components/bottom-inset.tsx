import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasOpenLayer } from './overlays/store';
import { useBottomInset } from './use-keyboard';

/** A screen's bottom spacer. It ignores a keyboard that belongs to an open layer. */
export function BottomInset(): ReactElement {
  const height = useBottomInset({ avoidKeyboard: !useHasOpenLayer() });
  return <View testID="bottom-inset" style={{ height }} />;
}
