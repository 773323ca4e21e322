import { matchConcept } from './matchConcept';

// A match scores `base`, plus `coverage` by how much of its passage the query covers, plus
// `adjacency` if it follows the previous concept. "ball" alone thus scores little on "wrong ball".
const FIELD_WEIGHTS = {
  title: { base: 0.45, coverage: 1, adjacency: 0.25, lengthDecay: 0 },
  keywords: { base: 0.25, coverage: 1, adjacency: 0.25, lengthDecay: 0 },
  body: { base: 0.5, coverage: 0, adjacency: 0.35, lengthDecay: 1 / 1200 },
};
// The most that a concept's other matches in a document can add to its best match.
const MAX_REPETITION_BONUS = 0.5;
const MAX_ADJACENT_GAP = 8;
// A long question spreads its words over the entries of one rule section, so they share evidence.
const SECTION_WEIGHT = 0.8;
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

/**
 * Adds the matches of one field to each concept's best and total weight per document.
 * The inner loop runs for every match at every keystroke, and a callback there is slow on Hermes.
 */
function accumulateField(field, { base, coverage, adjacency, lengthDecay }, matchLists, tallies) {
  const { offsets } = field;
  const coveredLengths = measureCoveredLengths(field, coverage === 0 ? [] : matchLists);
  const nextConceptIndexes = new Int8Array(coveredLengths.length).fill(-1);
  const previousEnds = new Int32Array(coveredLengths.length);
  for (let conceptIndex = 0; conceptIndex < matchLists.length; conceptIndex += 1) {
    const matches = matchLists[conceptIndex];
    const { best, total, documentIndexes } = tallies[conceptIndex];
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex += 1) {
      const { passageIndex, documentIndex, start, end, strength } = matches[matchIndex];
      const gap = start - previousEnds[passageIndex];
      const isAdjacent =
        gap >= 0 && gap <= MAX_ADJACENT_GAP && nextConceptIndexes[passageIndex] === conceptIndex;
      nextConceptIndexes[passageIndex] = conceptIndex + 1;
      previousEnds[passageIndex] = end;

      const passageLength = offsets[passageIndex + 1] - offsets[passageIndex];
      const coveredShare = coveredLengths[passageIndex] / passageLength;
      const coverageBonus = coveredShare < 1 ? coverage * coveredShare * coveredShare : coverage;
      const bonus = coverageBonus + (isAdjacent ? adjacency : 0);
      const weight = (strength * (base + bonus)) / (1 + lengthDecay * passageLength);
      const previousTotal = total[documentIndex];
      if (previousTotal === 0) documentIndexes.push(documentIndex);
      if (weight > best[documentIndex]) best[documentIndex] = weight;
      total[documentIndex] = previousTotal + weight;
    }
  }
}

function combineTallies(sectionIndexes, tallies) {
  const createScores = () => new Float64Array(sectionIndexes.length);
  const documentScores = createScores();
  const sectionScores = createScores();
  const matchedIdfs = createScores();
  tallies.forEach(({ idf, best, total, documentIndexes }) => {
    const bestInSection = createScores();
    documentIndexes.forEach((documentIndex) => {
      const others = total[documentIndex] - best[documentIndex];
      const score = idf * (best[documentIndex] + (MAX_REPETITION_BONUS * others) / (others + 1));
      documentScores[documentIndex] += score;
      matchedIdfs[documentIndex] += idf;

      const sectionIndex = sectionIndexes[documentIndex];
      if (score <= bestInSection[sectionIndex]) return;
      sectionScores[sectionIndex] += score - bestInSection[sectionIndex];
      bestInSection[sectionIndex] = score;
    });
  });
  return documentScores.map(
    (score, documentIndex) =>
      (score + SECTION_WEIGHT * sectionScores[sectionIndexes[documentIndex]]) *
      matchedIdfs[documentIndex] ** QUERY_COVERAGE_EXPONENT,
  );
}

/** Returns the text relevance of each document to `concepts`, in the order of `index.documents`. */
export function scoreDocuments(index, concepts) {
  const conceptMatches = concepts.map((concept) => matchConcept(index, concept));
  const tallies = conceptMatches.map(({ idf }) => ({
    idf,
    best: new Float32Array(index.documents.length),
    total: new Float32Array(index.documents.length),
    documentIndexes: [],
  }));
  Object.entries(FIELD_WEIGHTS).forEach(([name, weights]) => {
    const matchLists = conceptMatches.map((matches) => matches[name]);
    accumulateField(index.fields[name], weights, matchLists, tallies);
  });
  return combineTallies(index.sectionIndexes, tallies);
}
