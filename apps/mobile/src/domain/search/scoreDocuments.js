import { matchConcept } from './matchConcept';

// A match earns `base`, plus `coverage` in proportion to how much of its passage the query covers.
// "ball" alone thus earns little from the keyword "wrong ball".
const FIELD_WEIGHTS = {
  title: { base: 0.65, coverage: 0.75, adjacency: 0.25 },
  keywords: { base: 0.45, coverage: 0.8, adjacency: 0.25 },
  body: { base: 0.28, coverage: 0, adjacency: 0.1 },
};
// The share that a concept's other matches in a document add to its best match, and their cap.
const REPETITION_WEIGHT = 0.3;
const MAX_ADJACENT_GAP = 8;
const QUERY_COVERAGE_EXPONENT = 0.5;

function measureCoveredLengths(field, matchLists) {
  const lengths = new Uint16Array(field.documentIndexes.length);
  matchLists.forEach((matches) => {
    matches.forEach(({ passageIndex, start, end }) => {
      lengths[passageIndex] += end - start + 1;
    });
  });
  return lengths;
}

/** Adds the matches of one field to each concept's best and total weight per document. */
function accumulateField(field, weights, matchLists, tallies) {
  const { offsets } = field;
  const coveredLengths = measureCoveredLengths(field, matchLists);
  const nextConceptIndexes = new Int8Array(coveredLengths.length);
  const previousEnds = new Int32Array(coveredLengths.length);
  matchLists.forEach((matches, conceptIndex) => {
    const { best, total, documentIndexes } = tallies[conceptIndex];
    matches.forEach(({ passageIndex, documentIndex, start, end, strength }) => {
      const passageLength = offsets[passageIndex + 1] - offsets[passageIndex];
      const coverage = Math.min(1, coveredLengths[passageIndex] / passageLength);
      const gap = start - previousEnds[passageIndex];
      const followsPreviousConcept =
        conceptIndex > 0 && nextConceptIndexes[passageIndex] === conceptIndex;
      const isAdjacent = followsPreviousConcept && gap >= 0 && gap <= MAX_ADJACENT_GAP;
      nextConceptIndexes[passageIndex] = conceptIndex + 1;
      previousEnds[passageIndex] = end;

      const bonus = weights.coverage * coverage * coverage + (isAdjacent ? weights.adjacency : 0);
      const weight = strength * (weights.base + bonus);
      if (total[documentIndex] === 0) documentIndexes.push(documentIndex);
      if (weight > best[documentIndex]) best[documentIndex] = weight;
      total[documentIndex] += weight;
    });
  });
}

/** Returns the text relevance of each document to `concepts`, in the order of `index.documents`. */
export function scoreDocuments(index, concepts) {
  const documentCount = index.documents.length;
  const conceptMatches = concepts.map((concept) => matchConcept(index, concept));
  const tallies = conceptMatches.map(({ idf }) => ({
    idf,
    best: new Float32Array(documentCount),
    total: new Float32Array(documentCount),
    documentIndexes: [],
  }));
  Object.entries(FIELD_WEIGHTS).forEach(([name, weights]) => {
    const matchLists = conceptMatches.map((matches) => matches[name]);
    accumulateField(index.fields[name], weights, matchLists, tallies);
  });

  const scores = new Float64Array(documentCount);
  const matchedIdfs = new Float64Array(documentCount);
  tallies.forEach(({ idf, best, total, documentIndexes }) => {
    documentIndexes.forEach((documentIndex) => {
      const others = total[documentIndex] - best[documentIndex];
      const repetition = (REPETITION_WEIGHT * others) / (others + 1);
      scores[documentIndex] += idf * (best[documentIndex] + repetition);
      matchedIdfs[documentIndex] += idf;
    });
  });
  return scores.map(
    (score, documentIndex) => score * matchedIdfs[documentIndex] ** QUERY_COVERAGE_EXPONENT,
  );
}
