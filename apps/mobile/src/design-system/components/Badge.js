import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../colors';
import { tonePropType } from '../propTypes';
import { radii, spacing } from '../tokens';
import AppText from './AppText';

/** A short status in words on a tinted pill. */
export default function Badge({ label, tone = 'primary' }) {
  const { colors, outline } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, outline, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

Badge.propTypes = { label: PropTypes.string.isRequired, tone: tonePropType };

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
