import { describe, expect, it } from 'vitest';
import { EXAMS, getRuleNumber, loadContent, RULE_IDS } from '../src/index.js';
import { findDuplicates, findIds, getIds } from './contentQueries.js';

const RULE_NUMBER_CHOICE = /^(Rule \d+|\d+\.\d+[a-z]?$)/;

const { lessonsById, modules, questions, rules } = loadContent('en');

function countQuestions(predicate) {
  return questions.filter(predicate).length;
}

describe('the question bank', () => {
  it('has at least 400 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(400);
  });

  it.each(modules)('has at least 20 questions for module $index', ({ examQuestionIds }) => {
    expect(examQuestionIds.length).toBeGreaterThanOrEqual(20);
  });

  it.each(rules)('has at least 6 rule-level questions for rule $number', ({ number }) => {
    const questionCount = countQuestions(
      ({ moduleIndex, ruleRef }) => moduleIndex === null && getRuleNumber(ruleRef) === number,
    );

    expect(questionCount).toBeGreaterThanOrEqual(6);
  });

  it('has at least 50 questions on etiquette and safety', () => {
    expect(countQuestions(({ category }) => category === 'etiquette')).toBeGreaterThanOrEqual(50);
  });

  it('has at least 20 scoring exercises', () => {
    expect(countQuestions(({ category }) => category === 'scoring')).toBeGreaterThanOrEqual(20);
  });

  it('has at least 100 questions with an image', () => {
    expect(countQuestions(({ image }) => image)).toBeGreaterThanOrEqual(100);
  });
});

describe('questions', () => {
  it('have unique ids', () => {
    expect(findDuplicates(getIds(questions))).toEqual([]);
  });

  it('have distinct prompts', () => {
    expect(findDuplicates(questions.map(({ prompt }) => prompt))).toEqual([]);
  });

  it('have a known category', () => {
    const categories = ['rules', 'etiquette', 'scoring'];

    expect(findIds(questions, ({ category }) => !categories.includes(category))).toEqual([]);
  });

  it('have at least two choices', () => {
    expect(findIds(questions, ({ choiceIds }) => choiceIds.length < 2)).toEqual([]);
  });

  it('have unique choice ids', () => {
    expect(findIds(questions, ({ choiceIds }) => findDuplicates(choiceIds).length > 0)).toEqual([]);
  });

  it('have the correct choice at the index `correct`', () => {
    expect(
      findIds(
        questions,
        ({ choiceIds, correct, correctChoiceId }) =>
          correct < 0 || choiceIds[correct] !== correctChoiceId,
      ),
    ).toEqual([]);
  });

  it('cite a rule that exists', () => {
    expect(findIds(questions, ({ ruleRef }) => !RULE_IDS.has(ruleRef))).toEqual([]);
  });

  it('link only to lessons that exist', () => {
    expect(
      findIds(questions, ({ lessonId }) => lessonId !== null && !lessonsById.has(lessonId)),
    ).toEqual([]);
  });

  it('in a module exam link to a lesson of that module', () => {
    const moduleQuestions = questions.filter(({ moduleIndex }) => moduleIndex !== null);

    expect(
      findIds(
        moduleQuestions,
        ({ lessonId, moduleIndex }) => lessonsById.get(lessonId)?.moduleIndex !== moduleIndex,
      ),
    ).toEqual([]);
  });

  it('never offer a rule number as a choice', () => {
    expect(
      findIds(questions, ({ choices }) => choices.some((text) => RULE_NUMBER_CHOICE.test(text))),
    ).toEqual([]);
  });
});

describe.each(EXAMS.filter(({ kind }) => kind === 'simulation'))('exam $id', ({ parts }) => {
  it.each(parts)('has $questionCount $category questions that a lesson teaches', (part) => {
    const questionCount = countQuestions(
      ({ category, lessonId }) =>
        category === part.category &&
        lessonId !== null &&
        (!part.lessonId || lessonId === part.lessonId),
    );

    expect(questionCount).toBeGreaterThanOrEqual(part.questionCount);
  });
});
