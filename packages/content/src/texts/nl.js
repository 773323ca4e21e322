import course from '../../locales/nl/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/nl/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/nl/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/nl/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/nl/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/nl/rules-21-25.json' with { type: 'json' };
import search from '../../locales/nl/search.json' with { type: 'json' };
import situations from '../../locales/nl/situations.json' with { type: 'json' };
import terms from '../../locales/nl/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
