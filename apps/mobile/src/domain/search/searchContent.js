import { stripMarkup } from '../markup';
import { getSearchIndex } from './getSearchIndex';
import { parseQuery } from './parseQuery';
import { rankDocuments } from './rankDocuments';

const resultByDocument = new WeakMap();

/** Returns the first of `ruleIds` that exists, followed by the sub-rules under it. */
function findNumberedDocuments(documents, ruleIds) {
  const ruleId = ruleIds.find((candidate) => documents.some(({ id }) => id === candidate));
  if (!ruleId) return [];
  const childPrefix = ruleId.includes('.') ? ruleId : `${ruleId}.`;
  return documents.filter(({ id }) => id === ruleId || id.startsWith(childPrefix));
}

function buildResult({ type, id, situationId, ruleRefs, title, text }) {
  return {
    type,
    id,
    ...(situationId && { situationId }),
    ruleRefs,
    title,
    text: stripMarkup(text),
  };
}

function getResult(document) {
  if (!resultByDocument.has(document)) resultByDocument.set(document, buildResult(document));
  return resultByDocument.get(document);
}

/**
 * Searches the Caddie cases, rules, sub-rules and terms of `content`, best match first.
 * @param {object} content The result of `loadContent`.
 * @param {string} query Words, a whole question or a rule number, as typed.
 * @param {{ limit?: number, types?: ('case' | 'subRule' | 'rule' | 'term')[] }} [options]
 * @returns {{ type: string, id: string, situationId?: string, ruleRefs: string[], title: string,
 *   text: string }[]} The id of a rule is its number as a string. Results are shared between
 *   calls, so they must not be modified.
 */
export function searchContent(content, query, { limit = 30, types } = {}) {
  if (query.trim() === '') return [];
  const index = getSearchIndex(content);
  const { ruleIds, concepts } = parseQuery(index, query);
  const isIncluded = ({ type }) => !types || types.includes(type);
  const documents = new Set([
    ...findNumberedDocuments(index.documents, ruleIds).filter(isIncluded),
    ...rankDocuments(index, concepts, { isIncluded, limit }),
  ]);
  return [...documents].slice(0, limit).map(getResult);
}
