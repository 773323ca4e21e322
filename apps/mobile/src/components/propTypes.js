import PropTypes from 'prop-types';

const { arrayOf, bool, number, oneOfType, shape, string } = PropTypes;

export const penaltyValuePropType = oneOfType([number, string]);

export const optionPropType = shape({
  label: string.isRequired,
  penalty: shape({ strokePlay: penaltyValuePropType, matchPlay: penaltyValuePropType }).isRequired,
  dropArea: string.isRequired,
  diagram: string.isRequired,
  ruleRef: string.isRequired,
  isBreach: bool.isRequired,
});

export const casePropType = shape({
  id: string.isRequired,
  label: string.isRequired,
  condition: string.isRequired,
  options: arrayOf(optionPropType).isRequired,
});

export const situationPropType = shape({
  id: string.isRequired,
  title: string.isRequired,
  icon: string.isRequired,
  cases: arrayOf(casePropType).isRequired,
});

export const subRulePropType = shape({
  id: string.isRequired,
  title: string.isRequired,
  text: string.isRequired,
  termIds: arrayOf(string).isRequired,
});

export const rulePropType = shape({
  number: number.isRequired,
  title: string.isRequired,
  subRules: arrayOf(subRulePropType).isRequired,
});

export const modulePropType = shape({
  index: number.isRequired,
  title: string.isRequired,
  lessonIds: arrayOf(string).isRequired,
});

export const questionPropType = shape({
  prompt: string.isRequired,
  choices: arrayOf(string).isRequired,
  correct: number.isRequired,
  explanation: string.isRequired,
  ruleRef: string.isRequired,
});

/** An active run or a finished attempt. */
export const runPropType = shape({
  id: string.isRequired,
  kind: string.isRequired,
  questionIds: arrayOf(string).isRequired,
  answers: arrayOf(number).isRequired,
});

export const certificatePropType = shape({
  id: string.isRequired,
  examId: string.isRequired,
  score: number.isRequired,
  issuedAt: string.isRequired,
  publicSlug: string,
});

export const groupPropType = shape({
  id: string.isRequired,
  name: string.isRequired,
  code: string.isRequired,
  ownerId: string.isRequired,
});

export const duelPropType = shape({
  id: string.isRequired,
  week: string.isRequired,
  state: string.isRequired,
});

export const messagePropType = shape({
  id: string.isRequired,
  text: string.isRequired,
  status: string.isRequired,
  ruleRefs: arrayOf(string).isRequired,
});

export const planPropType = shape({
  id: string.isRequired,
  priceText: string.isRequired,
  hasTrial: bool.isRequired,
  savingFraction: number.isRequired,
});
