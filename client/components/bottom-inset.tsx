import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCovered } from './overlays/store';
import { useBottomInset } from './use-keyboard';

/** The foot of a screen: room for the home bar, or for the screen's own keyboard. */
export function BottomInset(): ReactElement {
  const height = useBottomInset(!useCovered());
  return <View testID="bottom-inset" style={{ height }} />;
}
