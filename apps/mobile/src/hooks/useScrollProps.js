import { useMemo } from 'react';
import { spacing } from '../design-system/tokens';
import { useBottomInset } from './useBottomInset';

/** Returns the padding and keyboard props shared by every screen's scroll view or list. */
export function useScrollProps({ gap = 0, hasFooter = false } = {}) {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      contentContainerStyle: {
        gap,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
      },
    }),
    [gap, hasFooter, bottomInset],
  );
}
