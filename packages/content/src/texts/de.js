import course from '../../locales/de/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/de/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/de/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/de/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/de/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/de/rules-21-25.json' with { type: 'json' };
import search from '../../locales/de/search.json' with { type: 'json' };
import situations from '../../locales/de/situations.json' with { type: 'json' };
import terms from '../../locales/de/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
