import course from '../../locales/zh/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/zh/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/zh/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/zh/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/zh/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/zh/rules-21-25.json' with { type: 'json' };
import search from '../../locales/zh/search.json' with { type: 'json' };
import situations from '../../locales/zh/situations.json' with { type: 'json' };
import terms from '../../locales/zh/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
