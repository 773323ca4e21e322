import { getRuleSection } from './getRuleSection';
import { matchConcept } from './matchConcept';
import { scoreDocuments } from './scoreDocuments';

// Rules from this number on restate the others for one format or group of players.
const FIRST_SPECIALIST_RULE = 21;
const UNREQUESTED_SPECIALIST_WEIGHT = 0.5;
const MIN_REQUEST_COVERAGE = 0.9;
const DIVERSIFIED_RESULT_COUNT = 5;
const DIVERSIFICATION_WINDOW = 30;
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
      sections: document.ruleRefs.map(getRuleSection),
    }));
  const selected = [];
  const countSelected = (section) =>
    selected.filter(({ sections }) => sections.includes(section)).length;
  while (remaining.length > 0 && selected.length < DIVERSIFIED_RESULT_COUNT) {
    const scores = remaining.map(
      ({ score, sections }) => score * repetitionWeight ** countSelected(sections[0]),
    );
    selected.push(...remaining.splice(scores.indexOf(Math.max(...scores)), 1));
  }
  return [...selected, ...remaining].concat(sortedCandidates.slice(DIVERSIFICATION_WINDOW));
}

/** Returns the documents that match `concepts` and satisfy `isIncluded`, best first. */
export function rankDocuments(index, concepts, isIncluded) {
  const requestedRules = findRequestedRules(index, concepts);
  const candidates = [];
  scoreDocuments(index, concepts).forEach((relevance, documentIndex) => {
    const document = index.documents[documentIndex];
    if (relevance === 0 || !isIncluded(document)) return;
    const ruleNumber = parseInt(document.ruleRefs[0], 10);
    const isUnrequested = ruleNumber >= FIRST_SPECIALIST_RULE && !requestedRules.has(ruleNumber);
    const score = relevance * document.prior * (isUnrequested ? UNREQUESTED_SPECIALIST_WEIGHT : 1);
    candidates.push({ document, documentIndex, score });
  });
  candidates.sort((a, b) => b.score - a.score || a.documentIndex - b.documentIndex);
  const repetitionWeight = REPEATED_SECTION_WEIGHTS[concepts.length > 1 ? 'question' : 'topic'];
  return diversifyCandidates(candidates, repetitionWeight).map(({ document }) => document);
}
