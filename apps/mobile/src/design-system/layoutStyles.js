import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** Theme-independent styles that most screens share. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  padded: { padding: spacing.lg },
  gutter: { paddingHorizontal: spacing.lg },
  tabularDigits: { fontVariant: ['tabular-nums'] },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
