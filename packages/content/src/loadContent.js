import {
  buildLessons,
  buildModules,
  buildQuestions,
  buildRules,
  buildSituations,
  buildTerms,
} from './buildContent.js';
import {
  CADDIE_FACTS,
  LESSON_FACTS,
  MODULE_FACTS,
  QUESTION_FACTS,
  RULE_FACTS,
  TERM_FACTS,
} from './facts.js';
import { loadTexts } from './texts/loadTexts.js';

const contentByLanguage = new Map();

function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

function createContent(language) {
  const texts = loadTexts(language);
  const rules = buildRules(RULE_FACTS, texts.rules);
  const terms = buildTerms(TERM_FACTS, texts.terms);
  const situations = buildSituations(CADDIE_FACTS, texts.situations);
  const lessons = buildLessons(LESSON_FACTS, texts.course.lessons);
  const questions = buildQuestions(QUESTION_FACTS, texts.questions);
  return {
    language,
    rules,
    terms,
    situations,
    modules: buildModules({ modules: MODULE_FACTS, lessons, questions }, texts.course.modules),
    lessons,
    questions,
    search: texts.search,
    subRulesById: indexById(rules.flatMap((rule) => rule.subRules)),
    termsById: indexById(terms),
    situationsById: indexById(situations),
    lessonsById: indexById(lessons),
    questionsById: indexById(questions),
  };
}

/**
 * Returns all content with its text in `language`. The result is cached and shared between
 * callers, so it must not be modified.
 */
export function loadContent(language) {
  if (!contentByLanguage.has(language)) {
    contentByLanguage.set(language, createContent(language));
  }
  return contentByLanguage.get(language);
}
