import { useRef, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from './useReducedMotion';

/** The fraction of a page's width within which a scroll offset counts as being on that page. */
const PAGE_TOLERANCE = 0.05;

/** Returns the state and ScrollView props of screen-wide pages that turn by swipe or `openPage`. */
export function usePager() {
  const scrollViewRef = useRef(null);
  const scrolledIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { left, right } = useSafeAreaInsets();
  const pageWidth = useSafeAreaFrame().width - left - right;

  function openPage(index) {
    setPageIndex(index);
    scrollViewRef.current.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  // Offsets on the page that is being left are ignored, or they would undo `openPage`.
  function trackScroll({ nativeEvent }) {
    const position = nativeEvent.contentOffset.x / pageWidth;
    const index = Math.round(position);
    if (Math.abs(position - index) > PAGE_TOLERANCE || index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    setPageIndex(index);
  }

  return {
    pageIndex,
    pageWidth,
    openPage,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: trackScroll,
    },
  };
}
