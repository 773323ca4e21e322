/** Joins the language-neutral facts in data/ with the texts of one language. */

function buildSubRule(subRule, text) {
  return {
    id: subRule.id,
    title: text.title,
    text: text.text,
    termIds: subRule.termIds ?? [],
    diagrams: subRule.diagrams ?? [],
    penalties: (subRule.penalties ?? []).map((penalty) => ({
      ...penalty,
      ...text.penalties[penalty.id],
    })),
  };
}

function buildPhoto(photo, caption) {
  if (!caption || !photo.author || !photo.licence) {
    throw new Error(`photo id=${photo.id} requires a caption, an author and a licence`);
  }
  return { ...photo, caption };
}

/** Builds the rules. Throws if a photo lacks its caption, author or licence. */
export function buildRules(rules, texts) {
  return rules.map((rule) => {
    const { title, summary, photos: captions = {} } = texts[rule.number];
    return {
      ...rule,
      title,
      summary,
      photos: rule.photos.map((photo) => buildPhoto(photo, captions[photo.id])),
      subRules: rule.subRules.map((subRule) => buildSubRule(subRule, texts[subRule.id])),
    };
  });
}

/** Builds the glossary terms. */
export function buildTerms(terms, texts) {
  return terms.map((term) => ({ ...term, ...texts[term.id] }));
}

/** Builds the Caddie situations, with each case's `optionIds` resolved to options. */
export function buildSituations({ situations, options }, texts) {
  const optionsById = new Map(
    options.map((option) => [
      option.id,
      { isBreach: false, localRule: null, ...option, ...texts.options[option.id] },
    ]),
  );
  return situations.map((situation) => ({
    ...situation,
    ...texts.situations[situation.id],
    cases: situation.cases.map((situationCase) => ({
      ...situationCase,
      ...texts.cases[situationCase.id],
      options: situationCase.optionIds.map((optionId) => optionsById.get(optionId)),
    })),
  }));
}

/** Builds the modules, with the ids of their lessons and exam questions. */
export function buildModules({ modules, lessons, questions }, texts) {
  return modules.map((courseModule) => {
    const getIdsInModule = (items) =>
      items.filter(({ moduleIndex }) => moduleIndex === courseModule.index).map(({ id }) => id);
    return {
      ...courseModule,
      ...texts[courseModule.index],
      lessonIds: getIdsInModule(lessons),
      examQuestionIds: getIdsInModule(questions),
    };
  });
}

/** Builds the lessons. */
export function buildLessons(lessons, texts) {
  return lessons.map((lesson) => ({
    ...lesson,
    title: texts[lesson.id].title,
    pages: lesson.pages.map((page) => ({ ...page, ...texts[lesson.id].pages[page.id] })),
  }));
}

/** Builds the questions, with `choices` in the order of `choiceIds`. */
export function buildQuestions(questions, texts) {
  return questions.map((question) => {
    const { prompt, choices, explanation } = texts[question.id];
    return {
      ...question,
      prompt,
      explanation,
      choices: question.choiceIds.map((choiceId) => choices[choiceId]),
    };
  });
}
