import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps } from 'react-native';
import {
  createScrollController,
  ScrollControllerContext,
} from './scroll-into-view';

function setRef<Value>(ref: Ref<Value> | undefined, value: Value | null): void {
  if (typeof ref === 'function') ref(value);
  else if (ref) ref.current = value;
}

/**
 * A ScrollView for content with fields. It scrolls to the focused field and to
 * new errors, passes the first tap to its button, and dismisses the keyboard on drag.
 */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const [controller] = useState(createScrollController);
  const attachScrollView = useCallback(
    (scrollView: ScrollView | null) => {
      controller.setScrollView(scrollView);
      setRef(ref, scrollView);
    },
    [controller, ref],
  );
  return (
    <ScrollControllerContext value={controller}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        {...props}
        ref={attachScrollView}
        onLayout={(event) => {
          controller.setViewportHeight(event.nativeEvent.layout.height);
          controller.handleResize();
          props.onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          controller.handleResize();
          props.onContentSizeChange?.(width, height);
        }}
        onScroll={(event) => {
          controller.setScrollOffset(event.nativeEvent.contentOffset.y);
          props.onScroll?.(event);
        }}
        // On the public site, `keyboardDismissMode` also fires on programmatic scrolling.
        onScrollBeginDrag={(event) => {
          Keyboard.dismiss();
          props.onScrollBeginDrag?.(event);
        }}
      />
    </ScrollControllerContext>
  );
}
