import { getRuleNumber } from '@redstake/content';
import { getRuleSection } from './getRuleSection';
import { matchConcept } from './matchConcept';
import { scoreDocuments } from './scoreDocuments';

// Rules from this number on restate the others for one format or group of players.
const FIRST_SPECIALIST_RULE = 21;
const UNREQUESTED_SPECIALIST_WEIGHT = 0.5;
const MIN_REQUEST_COVERAGE = 0.9;
const DIVERSIFIED_RESULT_COUNT = 5;
const DIVERSIFICATION_WINDOW = 30;
const UNPROMOTED_RESULT_COUNT = 3;
// One word names a topic whose entries belong together. A question has several readings.
const REPEATED_SECTION_WEIGHTS = { topic: 0.85, question: 0.6 };

/** Returns the numbers of the rules of which the query contains a whole keyword phrase. */
function findRequestedRules(index, concepts) {
  const { offsets } = index.fields.keywords;
  const coveredLengths = new Map();
  const ruleNumbers = new Set();
  concepts.forEach((concept) => {
    matchConcept(index, concept).keywords.forEach(({ documentIndex, passageIndex, start, end }) => {
      const { type, id } = index.documents[documentIndex];
      if (type !== 'rule') return;
      const coveredLength = (coveredLengths.get(passageIndex) ?? 0) + end - start + 1;
      coveredLengths.set(passageIndex, coveredLength);
      const passageLength = offsets[passageIndex + 1] - offsets[passageIndex];
      if (coveredLength >= MIN_REQUEST_COVERAGE * passageLength) ruleNumbers.add(Number(id));
    });
  });
  return ruleNumbers;
}

/** Reorders the first results so that one rule section does not fill them all. */
function diversifyCandidates(sortedCandidates, repetitionWeight) {
  const remaining = sortedCandidates
    .slice(0, DIVERSIFICATION_WINDOW)
    .map(({ document, score }) => ({
      document,
      score,
      section: getRuleSection(document.ruleRefs[0]),
    }));
  const selected = [];
  const weightBySection = new Map();
  const getWeight = (section) => weightBySection.get(section) ?? 1;
  while (remaining.length > 0 && selected.length < DIVERSIFIED_RESULT_COUNT) {
    const scores = remaining.map(({ score, section }) => score * getWeight(section));
    const [candidate] = remaining.splice(scores.indexOf(Math.max(...scores)), 1);
    selected.push(candidate);
    new Set(candidate.document.ruleRefs.map(getRuleSection)).forEach((section) => {
      weightBySection.set(section, getWeight(section) * repetitionWeight);
    });
  }
  return [...selected, ...remaining].concat(sortedCandidates.slice(DIVERSIFICATION_WINDOW));
}

/** Moves the best result of each type that the first results lack to just after them. */
function promoteMissingTypes(documents) {
  const leading = documents.slice(0, UNPROMOTED_RESULT_COUNT);
  const bestOfEachType = documents.filter(
    (document) => documents.find(({ type }) => type === document.type) === document,
  );
  return [...new Set([...leading, ...bestOfEachType, ...documents])];
}

/** Inserts `candidate` into `candidates`, which stays sorted by score and at most `limit` long. */
function insertCandidate(candidates, candidate, limit) {
  let position = candidates.length;
  while (position > 0 && candidates[position - 1].score < candidate.score) position -= 1;
  if (position === limit) return;
  candidates.splice(position, 0, candidate);
  if (candidates.length > limit) candidates.pop();
}

/** Returns the best `limit` documents that match `concepts` and satisfy `isIncluded`, in order. */
export function rankDocuments(index, concepts, { isIncluded, limit }) {
  const requestedRules = findRequestedRules(index, concepts);
  const candidateLimit = Math.max(limit, DIVERSIFICATION_WINDOW);
  const candidates = [];
  scoreDocuments(index, concepts).forEach((relevance, documentIndex) => {
    const document = index.documents[documentIndex];
    if (relevance === 0 || !isIncluded(document)) return;
    const ruleNumber = getRuleNumber(document.ruleRefs[0]);
    const isUnrequested = ruleNumber >= FIRST_SPECIALIST_RULE && !requestedRules.has(ruleNumber);
    const score = relevance * document.prior * (isUnrequested ? UNREQUESTED_SPECIALIST_WEIGHT : 1);
    insertCandidate(candidates, { document, score }, candidateLimit);
  });
  const queryKind = concepts.length > 1 ? 'question' : 'topic';
  const documents = diversifyCandidates(candidates, REPEATED_SECTION_WEIGHTS[queryKind]).map(
    ({ document }) => document,
  );
  return (queryKind === 'topic' ? promoteMissingTypes(documents) : documents).slice(0, limit);
}
