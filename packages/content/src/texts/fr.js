import course from '../../locales/fr/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/fr/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/fr/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/fr/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/fr/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/fr/rules-21-25.json' with { type: 'json' };
import search from '../../locales/fr/search.json' with { type: 'json' };
import situations from '../../locales/fr/situations.json' with { type: 'json' };
import terms from '../../locales/fr/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
