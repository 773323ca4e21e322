import { useRef } from 'react';

const ITEMS_AFTER_TARGET = 3;

/**
 * Returns FlatList props that open the list at `targetIndex`, or at its top for -1. The items have
 * no fixed height, so every item up to the target is rendered and measured first.
 */
export function useScrollToIndex(targetIndex) {
  const listRef = useRef(null);
  const isPendingRef = useRef(targetIndex >= 0);

  function scrollIfPending() {
    if (!isPendingRef.current) return;
    isPendingRef.current = false;
    listRef.current?.scrollToIndex({ index: targetIndex, animated: false });
  }

  function retryNextFrame() {
    isPendingRef.current = true;
    requestAnimationFrame(scrollIfPending);
  }

  return {
    ref: listRef,
    initialNumToRender: targetIndex + 1 + ITEMS_AFTER_TARGET,
    onContentSizeChange: () => requestAnimationFrame(scrollIfPending),
    onScrollToIndexFailed: retryNextFrame,
  };
}
