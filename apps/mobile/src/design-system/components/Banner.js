import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../colors';
import { actionPropType, tonePropType } from '../propTypes';
import { radii, spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** An inline notice with an optional action. */
export default function Banner({
  title,
  message,
  icon = 'information-circle',
  tone = 'warning',
  action,
}) {
  const { colors, outline } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      aria-live="polite"
      style={[styles.banner, outline, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.message}>
        {title ? (
          <AppText variant="small" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant={title ? 'label' : 'caption'}>{message}</AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionStrong" color={foreground} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

Banner.propTypes = {
  title: PropTypes.string,
  message: PropTypes.string.isRequired,
  icon: PropTypes.string,
  tone: tonePropType,
  action: actionPropType,
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.button },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: touchTarget.regular,
    maxWidth: '35%',
    minHeight: touchTarget.regular,
  },
});
