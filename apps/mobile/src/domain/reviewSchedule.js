import { QUESTION_FACTS } from '@redstake/content';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { isFreeContent } from './access';

// With a single step, a missed question is due the same day and one right answer defers it.
const scheduler = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'] });

/** Returns the FSRS card after an answer, with its dates as timestamps. `card` may be undefined. */
export function scheduleReview(card, isCorrect, nowMs) {
  // FSRS rejects a review dated before `last_review`, which a clock set back would produce.
  const reviewedAtMs = Math.max(nowMs, card?.last_review ?? nowMs);
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { card: nextCard } = scheduler.next(
    card ?? createEmptyCard(reviewedAtMs),
    reviewedAtMs,
    rating,
  );
  const intervalMs = nextCard.due.getTime() - reviewedAtMs;
  return { ...nextCard, due: nowMs + intervalMs, last_review: nowMs };
}

/** Returns the ids of the accessible questions that are due before `dueBeforeMs`, oldest first. */
export function getDueQuestionIds(reviewCards, { dueBeforeMs, isPremium }) {
  return QUESTION_FACTS.filter(
    (question) =>
      reviewCards[question.id]?.due < dueBeforeMs && (isPremium || isFreeContent(question)),
  )
    .map(({ id }) => id)
    .sort((leftId, rightId) => reviewCards[leftId].due - reviewCards[rightId].due);
}
