import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and its `onLayout`. Out of sight it measures nothing, and keeps the last. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  ];
}
