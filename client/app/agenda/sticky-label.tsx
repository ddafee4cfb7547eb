import { ROW_MIN } from '@aprumo/domain/schedule/day-grid';
import type { Span } from '@aprumo/domain/schedule/hours';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { LABEL_LINE_MIN, type GridScale } from './grid-scale';

interface StickyLabelProps {
  span: Span;
  scale: GridScale;
  scrollY: Animated.Value;
  children: ReactNode;
}

/** Keeps the label of a block taller than one row visible while its top is scrolled out. */
export function StickyLabel({
  span,
  scale,
  scrollY,
  children,
}: StickyLabelProps): ReactNode {
  const { top, height: maxOffset } = scale.getBounds({
    start: span.start,
    end: span.end - LABEL_LINE_MIN,
  });
  if (span.end - span.start <= ROW_MIN || maxOffset === 0) return children;
  const translateY = scrollY.interpolate({
    inputRange: [top, top + maxOffset],
    outputRange: [0, maxOffset],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
