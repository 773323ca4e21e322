import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Banner from '../../design-system/components/Banner';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import Icon from '../../design-system/components/Icon';
import NumberCircle from '../../design-system/components/NumberCircle';
import RichText from '../../design-system/components/RichText';
import Row from '../../design-system/components/Row';
import { createStyleHook } from '../../design-system/createStyleHook';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import { selectPlayFormat } from '../../store/settingsSlice';
import PenaltyBadge from '../common/PenaltyBadge';
import Picture from '../common/Picture';
import RuleChips from '../common/RuleChips';
import { optionPropType } from '../propTypes';

/** One option of a case. The consequence of a breach has a warning sign in place of a `number`. */
export default function OptionCard({ option, number, choiceCount = 0 }) {
  const styles = useStyles();
  const { t } = useTranslation('caddie');
  const { colors } = useTheme();
  const playFormat = useSelector(selectPlayFormat);
  return (
    <Card
      isPadded={false}
      role="group"
      aria-label={option.label}
      style={[option.isBreach && styles.breach, option.localRule && styles.localRule]}
    >
      <Row style={styles.header}>
        {option.isBreach ? (
          <Icon name="warning" size={28} color="error" />
        ) : (
          <NumberCircle value={number} color={colors.surface} backgroundColor={colors.text} />
        )}
        <Row gap="sm" justify="space-between" wraps style={layoutStyles.fill}>
          <View style={layoutStyles.shrink}>
            {choiceCount > 1 && (
              <AppText variant="small" color="textMuted">
                {t('optionPosition', { number, total: choiceCount })}
              </AppText>
            )}
            <AppText variant="subheading" role="heading" color={option.isBreach ? 'error' : 'text'}>
              {option.label}
            </AppText>
          </View>
          <PenaltyBadge penalty={option.penalty[playFormat]} penaltyText={option.penaltyText} />
        </Row>
      </Row>
      <Picture id={option.diagram} aspectRatio={2.4} />
      <Column style={layoutStyles.padded}>
        {option.localRule && (
          <Banner icon="flag" message={t('localRuleCondition', { localRule: option.localRule })} />
        )}
        <RichText text={option.dropArea} />
        {option.nextStroke && <Banner tone="primary" icon="golf" message={option.nextStroke} />}
        <RuleChips ruleRefs={[option.ruleRef]} />
      </Column>
    </Card>
  );
}

OptionCard.propTypes = {
  option: optionPropType.isRequired,
  number: PropTypes.number,
  choiceCount: PropTypes.number,
};

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  breach: { borderColor: colors.error, borderWidth: 2 },
  localRule: { borderColor: colors.textMuted, borderWidth: 2, borderStyle: 'dashed' },
}));
