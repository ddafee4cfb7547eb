import { useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { space } from '../../../theme/tokens';

const PARTS = ['what', 'when', 'details'] as const;
type Part = (typeof PARTS)[number];

export interface Anchors {
  attach: (scroll: ScrollView | null) => void;
  measure: (part: Part) => (event: LayoutChangeEvent) => void;
  scrollTo: (part: Part) => void;
}

// A browser reports a change of size but not of place, so heights are summed.
function createAnchors(): Anchors {
  const heights = { what: 0, when: 0, details: 0 };
  let page: ScrollView | null = null;
  return {
    attach(scroll) {
      page = scroll;
    },
    measure: (part) => (event) => {
      heights[part] = event.nativeEvent.layout.height;
    },
    scrollTo(part) {
      const above = PARTS.slice(0, PARTS.indexOf(part));
      page?.scrollTo({
        y: above.reduce((y, each) => y + heights[each] + space.xl, 0),
      });
    },
  };
}

/** Scrolls the booking page to the part that needs attention. */
export const useAnchors = (): Anchors => useState(createAnchors)[0];
