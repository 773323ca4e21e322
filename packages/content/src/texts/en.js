import course from '../../locales/en/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/en/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/en/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/en/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/en/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/en/rules-21-25.json' with { type: 'json' };
import search from '../../locales/en/search.json' with { type: 'json' };
import situations from '../../locales/en/situations.json' with { type: 'json' };
import terms from '../../locales/en/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
