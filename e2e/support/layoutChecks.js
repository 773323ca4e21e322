// These functions run in the browser, so they refer to nothing outside their own bodies.

/** Enlarges the text as a phone's setting does. Pictures and tabs are exempt. */
export function scaleText(scalesByFontSize) {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    (element) =>
      !element.closest('[role="img"], [role="tablist"], [data-scaled]') &&
      !getComputedStyle(element).fontFamily.includes('Ionicons'),
  );
  elements.forEach((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = scalesByFontSize[parseFloat(fontSize)];
    element.style.setProperty('font-size', `${parseFloat(fontSize) * scale}px`);
    element.style.setProperty('line-height', `${parseFloat(lineHeight) * scale}px`);
    element.setAttribute('data-scaled', '');
  });
}

/** Lists the controls that are under 48 pt or unnamed, and the text that is clipped or split. */
export function findLayoutFaults({ allowsSplitWords }) {
  const MIN_TARGET_SIZE = 47.5;
  const selectVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  function findSplitWords(element) {
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/\p{Script=Latin}+/gu)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return (
            new Set(
              [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
            ).size > 1
          );
        }),
      )
      .map(([word]) => word);
  }

  const controlFaults = selectVisible(
    '[role="button"], [role="radio"], [role="tab"], [role="link"], input, textarea',
  ).flatMap((control) => {
    const name = control.ariaLabel ?? control.innerText.replace(/\p{Co}/gu, '').trim();
    const { width, height } = control.getBoundingClientRect();
    if (!name) return [`control has no name: ${control.outerHTML.slice(0, 80)}`];
    return Math.min(width, height) < MIN_TARGET_SIZE
      ? [`control is ${width}x${height}: ${name}`]
      : [];
  });

  const textFaults = selectVisible('div[dir="auto"], h1').flatMap((text) => {
    const isOffScreen =
      text.getBoundingClientRect().right > window.innerWidth + 1 &&
      !text.closest('[role="radiogroup"]');
    if (isOffScreen) return [`text is clipped: ${text.innerText}`];
    return allowsSplitWords ? [] : findSplitWords(text).map((word) => `word is split: ${word}`);
  });

  return [...controlFaults, ...textFaults];
}
