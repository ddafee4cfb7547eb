import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../theme/tokens';
import { isKeyboardOpen } from './use-keyboard';

/** Stays visible below the target: two suggestions, or part of the next field. */
const BOTTOM_MARGIN = 128;
const TOP_MARGIN = space.sm;

/** Every platform implements `getInnerViewRef`, but the type declarations omit it. */
type MeasurableScrollView = ScrollView & { getInnerViewRef: () => View | null };

/** Scrolls one ScrollView so that its most recently added target is visible. */
interface ScrollController {
  setScrollView: (scrollView: ScrollView | null) => void;
  setScrollOffset: (offset: number) => void;
  setViewportHeight: (height: number) => void;
  /** Returns a function that removes the target. */
  addTarget: (target: View) => () => void;
  handleResize: () => void;
}

export function createScrollController(): ScrollController {
  let scrollView: MeasurableScrollView | null = null;
  let scrollOffset = 0;
  let viewportHeight = 0;
  let targets: View[] = [];

  function scrollToTarget(): void {
    const contentView = scrollView?.getInnerViewRef();
    if (!contentView || viewportHeight === 0) return;
    targets.at(-1)?.measureLayout(contentView, (_left, top, _width, height) => {
      const minOffset = top + height + BOTTOM_MARGIN - viewportHeight;
      const maxOffset = Math.max(0, top - TOP_MARGIN);
      const y = Math.min(Math.max(scrollOffset, minOffset), maxOffset);
      if (y !== scrollOffset) scrollView?.scrollTo({ y });
    });
  }

  return {
    setScrollView(instance) {
      scrollView = instance as MeasurableScrollView | null;
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
    },
    setViewportHeight(height) {
      viewportHeight = height;
    },
    addTarget(target) {
      targets.push(target);
      scrollToTarget();
      return () => {
        targets = targets.filter((other) => other !== target);
      };
    },
    // With the keyboard closed, the user may have scrolled away on purpose.
    handleResize() {
      if (isKeyboardOpen()) scrollToTarget();
    },
  };
}

/** Null outside a FormScroll. */
export const ScrollControllerContext = createContext<ScrollController | null>(
  null,
);

/** Returns the ref of a view to scroll to when it gains the keyboard or an error. */
export function useScrollIntoView({
  hasKeyboard = false,
  hasError,
}: {
  hasKeyboard?: boolean;
  hasError: boolean;
}): RefObject<View | null> {
  const controller = use(ScrollControllerContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!viewRef.current || !(hasKeyboard || hasError)) return;
    return controller?.addTarget(viewRef.current);
  }, [controller, hasKeyboard, hasError]);
  return viewRef;
}
