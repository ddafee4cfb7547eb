import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps } from 'react-native';
import { createKeeper, KeepInSightContext } from './keep-in-sight';

function setRef<Value>(ref: Ref<Value> | undefined, value: Value | null): void {
  if (typeof ref === 'function') ref(value);
  else if (ref) ref.current = value;
}

/**
 * A scroller for whatever may hold fields. The one being typed in stays in
 * sight, a first tap reaches its button, and dragging puts the keyboard away.
 */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const [keeper] = useState(createKeeper);
  const attach = useCallback(
    (scroller: ScrollView | null) => {
      keeper.attach(scroller);
      setRef(ref, scroller);
    },
    [keeper, ref],
  );
  return (
    <KeepInSightContext value={keeper.keep}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        {...props}
        ref={attach}
        onLayout={(event) => {
          keeper.resized(event.nativeEvent.layout.height);
          props.onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          keeper.resized();
          props.onContentSizeChange?.(width, height);
        }}
        onScroll={(event) => {
          keeper.scrolled(event.nativeEvent.contentOffset.y);
          props.onScroll?.(event);
        }}
        // In a browser `keyboardDismissMode` would act on any scrolling at all.
        onScrollBeginDrag={(event) => {
          Keyboard.dismiss();
          props.onScrollBeginDrag?.(event);
        }}
      />
    </KeepInSightContext>
  );
}
