import course from '../data/course.json' with { type: 'json' };
import moduleQuestions from '../data/module-questions.json' with { type: 'json' };
import ruleQuestions from '../data/rule-questions.json' with { type: 'json' };
import rules1To10 from '../data/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../data/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../data/rules-21-25.json' with { type: 'json' };
import caddie from '../data/situations.json' with { type: 'json' };
import terms from '../data/terms.json' with { type: 'json' };

export const RULE_FACTS = [...rules1To10, ...rules11To20, ...rules21To25];
export const TERM_FACTS = terms;
export const CADDIE_FACTS = caddie;
export const MODULE_FACTS = course.modules;
export const LESSON_FACTS = course.lessons;

/** Every question without its text. `correct` is an index into `choiceIds`. */
export const QUESTION_FACTS = [...moduleQuestions, ...ruleQuestions].map((question) => ({
  ...question,
  correct: question.choiceIds.indexOf(question.correctChoiceId),
}));

export const QUESTION_FACTS_BY_ID = new Map(
  QUESTION_FACTS.map((question) => [question.id, question]),
);

/** The ids of all rules ("17"), sections ("17.1") and lettered sub-rules ("17.1d"). */
export const RULE_IDS = new Set(
  RULE_FACTS.flatMap((rule) => [String(rule.number), ...rule.subRules.map(({ id }) => id)]),
);

/** Returns the number of the rule that `ruleRef` belongs to: 17 for "17.1d". */
export function getRuleNumber(ruleRef) {
  return Number.parseInt(ruleRef, 10);
}
