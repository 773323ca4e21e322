import { describe, expect, it } from 'vitest';
import { LESSON_FACTS, QUESTION_FACTS } from '../src/index.js';
import { getIds } from './contentQueries.js';
import RELEASED_IDS from './releasedIds.json' with { type: 'json' };

// Stored progress holds lesson ids, question ids and indexes into choiceIds. Add each new lesson
// and question to releasedIds.json, and never change or remove an entry.
describe('released ids', () => {
  it('match the lessons', () => {
    expect(getIds(LESSON_FACTS)).toEqual(RELEASED_IDS.lessonIds);
  });

  it('match the questions and the order of their choices', () => {
    const choiceIdsByQuestionId = Object.fromEntries(
      QUESTION_FACTS.map(({ id, choiceIds }) => [id, choiceIds]),
    );

    expect(choiceIdsByQuestionId).toEqual(RELEASED_IDS.choiceIdsByQuestionId);
  });
});
