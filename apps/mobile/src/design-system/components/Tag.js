import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../colors';
import { layoutStyles } from '../layoutStyles';
import { tonePropType } from '../propTypes';
import { radii, spacing } from '../tokens';
import AppText from './AppText';
import Icon from './Icon';

const TAG_SIZE = 40;

/** The tinted square that leads a row. It holds an `icon` or a short `label`. */
export default function Tag({ icon, label, tone = 'primary', minWidth = TAG_SIZE }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.tag, layoutStyles.centered, { minWidth, backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} color={foreground} />
      ) : (
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
      )}
    </View>
  );
}

Tag.propTypes = {
  icon: PropTypes.string,
  label: PropTypes.node,
  tone: tonePropType,
  minWidth: PropTypes.number,
};

const styles = StyleSheet.create({
  tag: { minHeight: TAG_SIZE, paddingHorizontal: spacing.xs, borderRadius: radii.chip },
});
