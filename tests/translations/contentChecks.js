function normalizeText(text) {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Returns "key = firstKey" for each of the `[key, text]` `entries` that repeats an earlier text. */
function findDuplicates(entries) {
  const texts = entries.map(([, text]) => normalizeText(text));
  return entries.flatMap(([key], index) => {
    const [firstKey] = entries[texts.indexOf(texts[index])];
    return firstKey === key ? [] : [`${key} = ${firstKey}`];
  });
}

/** Returns the key paths of choices that are identical within a question. */
export function findDuplicateChoices(questionTexts) {
  return Object.entries(questionTexts).flatMap(([id, { choices }]) =>
    findDuplicates(
      Object.entries(choices).map(([choiceId, text]) => [`${id}.choices.${choiceId}`, text]),
    ),
  );
}

/** Returns the key paths of glossary terms that have the same word. */
export function findDuplicateWords(termTexts) {
  return findDuplicates(Object.entries(termTexts).map(([id, { word }]) => [`${id}.word`, word]));
}

function scoreLongestChoice({ choiceIds, correctChoiceId }, choices) {
  const maxLength = Math.max(...choiceIds.map((id) => choices[id].length));
  const longestIds = choiceIds.filter((id) => choices[id].length === maxLength);
  return longestIds.includes(correctChoiceId) ? 1 / longestIds.length : 0;
}

/**
 * Returns the score of always picking the longest choice minus that of picking at random, in
 * percentage points. Choices of equal length share the point.
 */
export function getLongestChoiceBias(questions, questionTexts) {
  const biases = questions.map(
    (question) =>
      scoreLongestChoice(question, questionTexts[question.id].choices) -
      1 / question.choiceIds.length,
  );
  return (100 * biases.reduce((total, bias) => total + bias, 0)) / questions.length;
}
