import course from '../../locales/es/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/es/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/es/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/es/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/es/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/es/rules-21-25.json' with { type: 'json' };
import search from '../../locales/es/search.json' with { type: 'json' };
import situations from '../../locales/es/situations.json' with { type: 'json' };
import terms from '../../locales/es/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
