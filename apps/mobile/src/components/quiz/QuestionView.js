import PropTypes from 'prop-types';
import { useRef } from 'react';
import AppText from '../../design-system/components/AppText';
import Column from '../../design-system/components/Column';
import ScreenBody from '../../design-system/components/ScreenBody';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import Picture from '../common/Picture';
import StorageBanner from '../common/StorageBanner';
import { questionPropType } from '../propTypes';
import ChoiceButton from './ChoiceButton';

const CHOICE_LETTERS = 'ABCD';

/** A question and its choices. `answer` and `choiceOrder` hold indexes into the stored choices. */
export default function QuestionView({ question, choiceOrder, answer, isRevealed, onAnswer }) {
  const bodyRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const getVerdict = (choiceIndex) => {
    if (!isRevealed) return undefined;
    if (choiceIndex === question.correct) return 'correct';
    return choiceIndex === answer ? 'wrong' : undefined;
  };

  // The feedback panel shortens the body, which would otherwise hide the choices.
  const keepChoicesVisible = () => {
    if (isRevealed) bodyRef.current?.scrollToEnd({ animated: !isMotionReduced });
  };

  return (
    <ScreenBody ref={bodyRef} hasFooter onLayout={keepChoicesVisible}>
      <StorageBanner />
      {question.image && <Picture id={question.image} aspectRatio={2.55} isRounded />}
      <AppText variant="heading" role="heading">
        {question.prompt}
      </AppText>
      <Column gap="sm" role="radiogroup">
        {choiceOrder.map((choiceIndex, position) => (
          <ChoiceButton
            key={choiceIndex}
            letter={CHOICE_LETTERS[position]}
            text={question.choices[choiceIndex]}
            verdict={getVerdict(choiceIndex)}
            isSelected={choiceIndex === answer}
            isDisabled={isRevealed}
            onPress={() => onAnswer(choiceIndex)}
          />
        ))}
      </Column>
    </ScreenBody>
  );
}

QuestionView.propTypes = {
  question: questionPropType.isRequired,
  choiceOrder: PropTypes.arrayOf(PropTypes.number).isRequired,
  answer: PropTypes.number.isRequired,
  isRevealed: PropTypes.bool.isRequired,
  onAnswer: PropTypes.func.isRequired,
};
