import { findOccurrences } from './findOccurrences';
import { getCached } from './getCached';
import { getSearchIndex } from './getSearchIndex';
import { matchConcept } from './matchConcept';
import { normalizeText } from './normalizeText';
import { parseQuery } from './parseQuery';

// Lengths in Latin characters. A CJK character is twice as wide.
const EXCERPT_LENGTH = 110;
const LEAD_LENGTH = 24;
const WIDE_CHARACTER_PATTERN = /[\u3040-\ud7a3]/;
const ELLIPSIS = '…';

/** Normalises `text`. `getOffset` converts an offset in the result to the offset in `text`. */
function normalizeWithOffsets(text) {
  const normalizedText = normalizeText(text);
  if (normalizedText.length === text.length)
    return { normalizedText, getOffset: (offset) => offset };

  const offsets = [];
  const parts = [...text.matchAll(/([ -~]+)|[^]/g)].map(({ 0: part, 1: asciiRun, index }) => {
    const normalizedPart = normalizeText(part);
    for (let offset = 0; offset < normalizedPart.length; offset += 1) {
      offsets.push(asciiRun ? index + offset : index);
    }
    return normalizedPart;
  });
  offsets.push(text.length);
  return { normalizedText: parts.join(''), getOffset: (offset) => offsets[offset] };
}

function findConceptRanges(index, concept, { normalizedText, getOffset }) {
  return concept.forms
    .flatMap((form) => findOccurrences(index, form, normalizedText))
    .map(({ start, end }) => ({ start: getOffset(start), end: getOffset(end), concept }));
}

/** Most rows and concepts are the same as at the previous keystroke, so their ranges are cached. */
function findRanges(index, concepts, text) {
  const passage = getCached(index.highlightCache, text, () => ({
    ...normalizeWithOffsets(text),
    rangeCache: new Map(),
  }));
  return concepts
    .flatMap((concept) =>
      getCached(passage.rangeCache, concept.key, () => findConceptRanges(index, concept, passage)),
    )
    .sort((a, b) => a.start - b.start || b.end - a.end);
}

/** Returns the start of the window of `length` characters that holds the rarest concepts. */
function findBestOffset(index, ranges, length) {
  const concepts = [...new Set(ranges.map(({ concept }) => concept))];
  const idfs = new Map(concepts.map((concept) => [concept, matchConcept(index, concept).idf]));
  const scores = ranges.map(({ start }, firstIndex) => {
    const visibleConcepts = [];
    for (let rangeIndex = firstIndex; ranges[rangeIndex]?.end <= start + length; rangeIndex += 1) {
      const { concept } = ranges[rangeIndex];
      if (!visibleConcepts.includes(concept)) visibleConcepts.push(concept);
    }
    return visibleConcepts.reduce((sum, concept) => sum + idfs.get(concept), 0);
  });
  return ranges[scores.indexOf(Math.max(...scores))]?.start ?? 0;
}

function selectExcerpt(index, ranges, text) {
  const characterWidth = WIDE_CHARACTER_PATTERN.test(text) ? 2 : 1;
  const length = EXCERPT_LENGTH / characterWidth;
  const leadLength = LEAD_LENGTH / characterWidth;
  if (text.length <= length) return { start: 0, end: text.length };

  const matchOffset = findBestOffset(index, ranges, length - 2 * leadLength);
  let start = Math.max(0, matchOffset - leadLength);
  if (start > 0) start += text.slice(start, matchOffset).indexOf(' ') + 1;
  if (start + length >= text.length) return { start, end: text.length };
  const lastSpace = text.lastIndexOf(' ', start + length);
  return { start, end: lastSpace > start + length - leadLength ? lastSpace : start + length };
}

function buildSpans(text, ranges, { start, end }) {
  const spans = [];
  const appendText = (spanText, isMatch) => {
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.isMatch === isMatch) lastSpan.text += spanText;
    else if (spanText !== '') spans.push({ index: spans.length, text: spanText, isMatch });
  };
  let offset = start;
  const advanceTo = (target, isMatch) => {
    const nextOffset = Math.max(offset, Math.min(target, end));
    appendText(text.slice(offset, nextOffset), isMatch);
    offset = nextOffset;
  };

  if (start > 0) appendText(ELLIPSIS, false);
  ranges.forEach((range) => {
    advanceTo(range.start, false);
    advanceTo(range.end, true);
  });
  advanceTo(end, false);
  if (end < text.length) appendText(ELLIPSIS, false);
  return spans;
}

/**
 * Marks the words of a `searchContent` result that match `query`. The excerpt starts near the best
 * match, and has an ellipsis wherever it cuts `result.text`.
 * @returns {{ titleSpans: object[], excerptSpans: object[] }} Spans of `{ index, text, isMatch }`.
 */
export function highlightResult(content, query, { title, text }) {
  const index = getSearchIndex(content);
  const { concepts } = parseQuery(index, query);
  const titleRanges = findRanges(index, concepts, title);
  const textRanges = findRanges(index, concepts, text);
  return {
    titleSpans: buildSpans(title, titleRanges, { start: 0, end: title.length }),
    excerptSpans: buildSpans(text, textRanges, selectExcerpt(index, textRanges, text)),
  };
}
