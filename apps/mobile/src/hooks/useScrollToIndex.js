import { useRef, useState } from 'react';

const ITEMS_AFTER_TARGET = 2;

/**
 * Returns FlatList props that open the list at `targetIndex`, or at its top for -1. The items have
 * no fixed height, so every item up to the target is rendered and measured first.
 */
export function useScrollToIndex(targetIndex) {
  const listRef = useRef(null);
  const hasFailedRef = useRef(false);
  const [isScrollPending, setIsScrollPending] = useState(targetIndex >= 0);

  function scrollToTarget() {
    hasFailedRef.current = false;
    // This calls `onScrollToIndexFailed` synchronously while the target is unmeasured.
    listRef.current?.scrollToIndex({ index: targetIndex, animated: false });
    if (hasFailedRef.current) requestAnimationFrame(scrollToTarget);
    else setIsScrollPending(false);
  }

  return {
    isScrollPending,
    listProps: {
      ref: listRef,
      initialNumToRender: targetIndex + 1 + ITEMS_AFTER_TARGET,
      onContentSizeChange: isScrollPending
        ? () => requestAnimationFrame(scrollToTarget)
        : undefined,
      onScrollToIndexFailed: () => {
        hasFailedRef.current = true;
      },
    },
  };
}
