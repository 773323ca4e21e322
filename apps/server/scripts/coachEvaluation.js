import { createHash } from 'node:crypto';
import { getRuleNumber, loadContent } from '@redstake/content';
import { requestReply } from '../src/services/coach.service.js';
import { getPercentile } from './percentile.js';

const getSectionId = (ruleRef) => ruleRef.replace(/[a-z]$/, '');

/** Returns `sampleSize` rules questions. The same `seed` gives the same ids in every language. */
export function sampleQuestions({ language, sampleSize, seed }) {
  const getSortKey = ({ id }) => createHash('sha256').update(`${seed}:${id}`).digest();
  return loadContent(language)
    .questions.filter(({ category, ruleRef }) => category === 'rules' && ruleRef)
    .sort((first, second) => Buffer.compare(getSortKey(first), getSortKey(second)))
    .slice(0, sampleSize);
}

/** Puts the prompt of `question`, without its choices, to the model as `POST /coach` does. */
export async function evaluateQuestion(context, question, language) {
  const coachQuestion = { text: question.prompt, language, playFormat: 'strokePlay' };
  const startedAtMs = performance.now();
  const outcome = await requestReply(context, coachQuestion).catch((error) => ({
    ruleRefs: [],
    errorCode: error.code,
    errorMessage: (error.cause ?? error).message,
  }));
  const latencyMs = Math.round(performance.now() - startedAtMs);
  return { questionId: question.id, expectedRuleRef: question.ruleRef, ...outcome, latencyMs };
}

/** Counts right citations at four levels of strictness. Latency covers answered questions only. */
export function summarizeResults(results) {
  const countFirstCitations = (getId) =>
    results.filter(
      ({ ruleRefs: [firstRuleRef], expectedRuleRef }) =>
        firstRuleRef && getId(firstRuleRef) === getId(expectedRuleRef),
    ).length;
  const latenciesMs = results
    .filter(({ errorCode }) => !errorCode)
    .map(({ latencyMs }) => latencyMs);
  const refusalCount = results.filter(({ errorCode }) => errorCode === 'COACH_REFUSED').length;

  return {
    questionCount: results.length,
    firstCitationExactCount: countFirstCitations((ruleRef) => ruleRef),
    firstCitationSectionCount: countFirstCitations(getSectionId),
    firstCitationRuleCount: countFirstCitations(getRuleNumber),
    anyCitationExactCount: results.filter(({ ruleRefs, expectedRuleRef }) =>
      ruleRefs.includes(expectedRuleRef),
    ).length,
    refusalCount,
    failureCount: results.length - latenciesMs.length - refusalCount,
    latencyP50Ms: getPercentile(latenciesMs, 50),
    latencyP95Ms: getPercentile(latenciesMs, 95),
  };
}
