import course from '../../locales/ja/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/ja/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/ja/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/ja/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/ja/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/ja/rules-21-25.json' with { type: 'json' };
import search from '../../locales/ja/search.json' with { type: 'json' };
import situations from '../../locales/ja/situations.json' with { type: 'json' };
import terms from '../../locales/ja/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
