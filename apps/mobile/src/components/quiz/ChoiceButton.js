import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import NumberCircle from '../../design-system/components/NumberCircle';
import Touchable from '../../design-system/components/Touchable';
import { createStyleHook } from '../../design-system/createStyleHook';
import { layoutStyles } from '../../design-system/layoutStyles';
import { radii, spacing, touchTarget } from '../../design-system/tokens';

const VERDICTS = {
  correct: { icon: 'checkmark-circle', color: 'primary', labelKey: 'correctAnswer' },
  wrong: { icon: 'close-circle', color: 'error', labelKey: 'yourAnswer' },
};

/** One choice of a question. A verdict shows as an icon and in words, as well as in colour. */
export default function ChoiceButton({ letter, text, verdict, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const { icon, color, labelKey } = VERDICTS[verdict] ?? {};
  return (
    <Touchable
      role="radio"
      aria-label={verdict ? `${t(labelKey)}: ${text}` : text}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.correct, styles[verdict]]}
    >
      {verdict ? (
        <Icon name={icon} size={30} color={color} />
      ) : (
        <NumberCircle
          value={letter}
          color={isSelected ? colors.onPrimary : colors.text}
          backgroundColor={isSelected ? colors.primary : colors.background}
        />
      )}
      <View style={layoutStyles.fill}>
        {verdict && (
          <AppText variant="small" color={color}>
            {t(labelKey)}
          </AppText>
        )}
        <AppText variant="label">{text}</AppText>
      </View>
    </Touchable>
  );
}

ChoiceButton.propTypes = {
  letter: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  verdict: PropTypes.oneOf(Object.keys(VERDICTS)),
  isSelected: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

const useStyles = createStyleHook(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.large + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
