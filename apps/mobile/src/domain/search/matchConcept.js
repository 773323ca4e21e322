import { findOccurrences } from './findOccurrences';
import { getCached } from './getCached';

// A mention in a body says less about a document's subject than a title or keyword does.
const BODY_FREQUENCY_WEIGHT = 0.5;

/** Returns the best occurrence of any of `forms` in each passage of the field. */
function matchField(index, forms, { text, offsets, documentIndexes }) {
  const matchesByPassage = new Map();
  forms.forEach((form) => {
    let passageIndex = 0;
    findOccurrences(index, form, text).forEach(({ start, end, quality }) => {
      while (offsets[passageIndex + 1] <= start) passageIndex += 1;
      const strength = quality * form.weight;
      if (strength > (matchesByPassage.get(passageIndex)?.strength ?? 0)) {
        const documentIndex = documentIndexes[passageIndex];
        matchesByPassage.set(passageIndex, { passageIndex, documentIndex, start, end, strength });
      }
    });
  });
  return Array.from(matchesByPassage.values());
}

/** The square root stops one rare but incidental word from outweighing the rest of a question. */
function computeIdf(documentCount, { title, keywords, body }) {
  const subjectCount = new Set(title.concat(keywords).map((match) => match.documentIndex)).size;
  const frequency = 2 + subjectCount + BODY_FREQUENCY_WEIGHT * body.length;
  return Math.sqrt(Math.log(1 + documentCount / frequency));
}

/**
 * Scans every field for `concept`. The result is cached, so a keystroke scans only for the word
 * that it changed.
 * @returns {{ idf: number, title: object[], keywords: object[], body: object[] }} The inverse
 * document frequency times the concept's weight, and the matches in each field.
 */
export function matchConcept(index, { key, forms, weight }) {
  const { documents, fields, matchCache } = index;
  return getCached(matchCache, key, () => {
    // A single letter starts a word in almost every document, so it is matched in titles only.
    const longForms = forms.filter(({ stem }) => !/^[a-z]$/.test(stem));
    const matches = {
      title: matchField(index, forms, fields.title),
      keywords: matchField(index, longForms, fields.keywords),
      body: matchField(index, longForms, fields.body),
    };
    return { ...matches, idf: weight * computeIdf(documents.length, matches) };
  });
}
