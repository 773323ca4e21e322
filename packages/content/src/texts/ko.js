import course from '../../locales/ko/course.json' with { type: 'json' };
import moduleQuestions from '../../locales/ko/module-questions.json' with { type: 'json' };
import ruleQuestions from '../../locales/ko/rule-questions.json' with { type: 'json' };
import rules1To10 from '../../locales/ko/rules-01-10.json' with { type: 'json' };
import rules11To20 from '../../locales/ko/rules-11-20.json' with { type: 'json' };
import rules21To25 from '../../locales/ko/rules-21-25.json' with { type: 'json' };
import search from '../../locales/ko/search.json' with { type: 'json' };
import situations from '../../locales/ko/situations.json' with { type: 'json' };
import terms from '../../locales/ko/terms.json' with { type: 'json' };

export const texts = {
  rules: { ...rules1To10, ...rules11To20, ...rules21To25 },
  questions: { ...moduleQuestions, ...ruleQuestions },
  course,
  search,
  situations,
  terms,
};
