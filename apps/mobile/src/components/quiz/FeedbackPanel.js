import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import Icon from '../../design-system/components/Icon';
import RichText from '../../design-system/components/RichText';
import Row from '../../design-system/components/Row';
import { createStyleHook } from '../../design-system/createStyleHook';
import { actionPropType } from '../../design-system/propTypes';
import { radii, spacing } from '../../design-system/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';
import RuleChips from '../common/RuleChips';
import { questionPropType } from '../propTypes';

/** The verdict, explanation and rule of an answered question, above the action that moves on. */
export default function FeedbackPanel({ question, isCorrect, action }) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  const bottomInset = useBottomInset();
  const color = isCorrect ? 'primary' : 'error';
  return (
    <Column style={[styles.panel, { paddingBottom: bottomInset + spacing.md }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row justify="space-between" wraps>
          <Row gap="sm">
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={26} color={color} />
            <AppText variant="subheading" color={color} role="heading">
              {t(isCorrect ? 'feedback.correct' : 'feedback.wrong')}
            </AppText>
          </Row>
          <RuleChips ruleRefs={[question.ruleRef]} />
        </Row>
        <RichText text={question.explanation} />
      </ScrollView>
      <Button {...action} />
    </Column>
  );
}

FeedbackPanel.propTypes = {
  question: questionPropType.isRequired,
  isCorrect: PropTypes.bool.isRequired,
  action: actionPropType.isRequired,
};

const useStyles = createStyleHook(({ colors, border }) => ({
  panel: {
    ...border,
    maxHeight: '50%',
    marginHorizontal: -border.borderWidth,
    padding: spacing.lg,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm },
}));
