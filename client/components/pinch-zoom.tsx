import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

interface PinchZoomProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scales its children around the focal point of a pinch, until it is released. */
export function PinchZoom({ style, children }: PinchZoomProps): ReactElement {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));
  return (
    // On Android, a modal is outside the app's own GestureHandlerRootView.
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={pinch} touchAction="pan-x">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, zoomStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'left top' },
});
