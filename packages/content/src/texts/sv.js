import course from '../../locales/sv/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/sv/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/sv/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/sv/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/sv/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/sv/rules-21-25.json' with { type: 'json' };
import search from '../../locales/sv/search.json' with { type: 'json' };
import situations from '../../locales/sv/situations.json' with { type: 'json' };
import terms from '../../locales/sv/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
