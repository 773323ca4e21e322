const LIST_ITEM_PREFIX = '- ';
const BOLD_DELIMITER = '**';

function parseSpans(line) {
  return line
    .split(BOLD_DELIMITER)
    .map((text, index) => ({ index, text, isBold: index % 2 === 1 }));
}

/** Splits content markup into paragraphs and list items, each with its plain and bold spans. */
export function parseMarkup(text) {
  return text.split(/\n+/).map((line, index) => {
    const isListItem = line.startsWith(LIST_ITEM_PREFIX);
    return {
      index,
      isListItem,
      spans: parseSpans(isListItem ? line.slice(LIST_ITEM_PREFIX.length) : line),
    };
  });
}

/** Returns content markup as one line of plain text. */
export function stripMarkup(text) {
  return parseMarkup(text)
    .map(({ spans }) => spans.map((span) => span.text).join(''))
    .join(' ');
}
