import { buildDocuments } from './buildDocuments';
import { getRuleSection } from './getRuleSection';
import { normalizeText } from './normalizeText';
import { compileVocabulary } from './vocabulary';

/** Separates the documents in the text of a field. */
export const DOCUMENT_SEPARATOR = '\f';

const indexByContent = new WeakMap();

/**
 * Joins one field of all documents into a single string, so that normalising and scanning it are
 * native calls. A passage is a title, a body or one keyword phrase: passage `i` starts at
 * `offsets[i]` and belongs to document `documentIndexes[i]`.
 */
function buildField(values, passageSeparator = DOCUMENT_SEPARATOR) {
  const text = normalizeText(values.join(DOCUMENT_SEPARATOR));
  const offsets = [0];
  const documentIndexes = [];
  let offset = 0;
  text.split(DOCUMENT_SEPARATOR).forEach((value, documentIndex) => {
    value.split(passageSeparator).forEach((passage) => {
      offset += passage.length + 1;
      offsets.push(offset);
      documentIndexes.push(documentIndex);
    });
  });
  return { text, offsets, documentIndexes };
}

/** Identifies each document's rule section by the index of the last document in that section. */
function listSectionIndexes(documents) {
  const sections = documents.map(({ ruleRefs }) => getRuleSection(ruleRefs[0]));
  const indexBySection = new Map(sections.map((section, index) => [section, index]));
  return sections.map((section) => indexBySection.get(section));
}

function buildSearchIndex(content) {
  const documents = buildDocuments(content);
  const keywordLists = documents.map(({ keywords = '' }) => keywords.split(', ').join(','));
  return {
    documents,
    sectionIndexes: listSectionIndexes(documents),
    vocabulary: compileVocabulary(content.search),
    fields: {
      title: buildField(documents.map(({ title }) => title)),
      keywords: buildField(keywordLists, ','),
      body: buildField(documents.map(({ text, context = '' }) => `${text}\n${context}`)),
    },
    queryCache: new Map(),
    wordCache: new Map(),
    matchCache: new Map(),
    highlightCache: new Map(),
  };
}

/** Returns the normalised text and vocabulary of `content`, built on first use. */
export function getSearchIndex(content) {
  if (!indexByContent.has(content)) indexByContent.set(content, buildSearchIndex(content));
  return indexByContent.get(content);
}
