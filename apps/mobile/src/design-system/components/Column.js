import { View } from 'react-native';
import { spacingPropType, stylePropType } from '../propTypes';
import { spacing } from '../tokens';

/** Lays out its children vertically, separated by a spacing token. */
export default function Column({ gap = 'md', style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

Column.propTypes = { gap: spacingPropType, style: stylePropType };
