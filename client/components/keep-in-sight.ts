import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../theme/tokens';
import { isKeyboardOpen } from './use-keyboard';

/** Under a field: two suggestions, or a glimpse of the next field. */
const ROOM_BELOW = 128;

/** Scrolls the latest view that it keeps clear of the keyboard. */
interface Keeper {
  attach: (scroller: ScrollView | null) => void;
  /** Until the result is called. */
  keep: (view: View) => () => void;
  scrolled: (offset: number) => void;
  resized: (height?: number) => void;
}

export function createKeeper(): Keeper {
  let scroller: ScrollView | null = null;
  let kept: View[] = [];
  const sight = { offset: 0, height: 0 };

  function reveal(): void {
    const content = isKeyboardOpen() && scroller?.getNativeScrollRef();
    if (!content) return;
    kept.at(-1)?.measureLayout(content, (_left, top, _width, height) => {
      const least = top + height + ROOM_BELOW - sight.height;
      const most = Math.max(0, top - space.sm);
      const y = Math.min(Math.max(sight.offset, least), most);
      if (y !== sight.offset) scroller?.scrollTo({ y });
    });
  }

  return {
    attach(view) {
      scroller = view;
    },
    keep(view) {
      kept.push(view);
      reveal();
      return () => {
        kept = kept.filter((other) => other !== view);
      };
    },
    scrolled(offset) {
      sight.offset = offset;
    },
    resized(height = sight.height) {
      sight.height = height;
      reveal();
    },
  };
}

/** Null where nothing scrolls. */
export const KeepInSightContext = createContext<Keeper['keep'] | null>(null);

/** The ref of a view that the keyboard must not hide while it is focused or wrong. */
export function useKeptInSight({
  focused = false,
  wrong,
}: {
  focused?: boolean;
  wrong: boolean;
}): RefObject<View | null> {
  const keep = use(KeepInSightContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if ((focused || wrong) && view.current) return keep?.(view.current);
  }, [keep, focused, wrong]);
  return view;
}
