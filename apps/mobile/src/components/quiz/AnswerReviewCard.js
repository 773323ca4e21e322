import { UNANSWERED } from '@redstake/content';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Banner from '../../design-system/components/Banner';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import RichText from '../../design-system/components/RichText';
import RuleChips from '../common/RuleChips';
import { questionPropType } from '../propTypes';

/** One question of a finished attempt, with the given and the correct answer. */
export default function AnswerReviewCard({ position, question, answer }) {
  const { t } = useTranslation('quiz');
  const { prompt, choices, correct, explanation, ruleRef } = question;
  const isCorrect = answer === correct;
  return (
    <Card>
      <AppText variant="subheading">{`${position}. ${prompt}`}</AppText>
      <Column gap="sm">
        {!isCorrect && (
          <Banner
            tone="error"
            icon="close-circle"
            title={t('yourAnswer')}
            message={answer === UNANSWERED ? t('results.unanswered') : choices[answer]}
          />
        )}
        <Banner
          tone="primary"
          icon="checkmark-circle"
          title={t(isCorrect ? 'results.answeredCorrectly' : 'correctAnswer')}
          message={choices[correct]}
        />
      </Column>
      <RichText text={explanation} />
      <RuleChips ruleRefs={[ruleRef]} />
    </Card>
  );
}

AnswerReviewCard.propTypes = {
  position: PropTypes.number.isRequired,
  question: questionPropType.isRequired,
  answer: PropTypes.number.isRequired,
};
