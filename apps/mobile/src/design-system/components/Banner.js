import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  isAnnounced = false,
}) {
  const { colors, outline } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced && message);
  return (
    <Row style={[styles.banner, outline, { backgroundColor: colors[background] }]}>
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
  /** For a notice that appears in response to an event, so that screen readers speak it. */
  isAnnounced: PropTypes.bool,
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
