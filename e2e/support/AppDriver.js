import { loadContent } from '@redstake/content/src/index.js';
import { createNavigationState } from '../../apps/mobile/dev/createNavigationState.mjs';
import { translate } from './translate.js';

const DEVICE_KEY_PREFIX = 'phone-a/';

/** Operates the app on one simulated phone, in its browser `page`. */
export class AppDriver {
  constructor(page, { language = 'en', appearance = 'system' } = {}) {
    this.page = page;
    this.language = language;
    this.appearance = appearance;
  }

  /**
   * Installs and opens the app. `seeds` are names from dev/seedStates.js, `stored` holds the data of
   * storage keys, and the other options select the first screen.
   */
  async launch({ controls, seeds = [], stored, ...route } = {}) {
    const records = { ...stored, settings: { appearance: this.appearance, ...stored?.settings } };
    const entries = [
      [
        'preview/controls',
        { deviceLocales: [this.language === 'en' ? 'en-GB' : this.language], ...controls },
      ],
      ['preview/seed-states', seeds.length > 0 ? seeds : null],
      ...Object.entries(records).map(([key, data]) => [
        DEVICE_KEY_PREFIX + key,
        { version: 1, data },
      ]),
    ];
    await this.page.addInitScript((initialEntries) => {
      if (localStorage.length > 0) return;
      initialEntries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
    }, entries);
    await this.restart(route);
  }

  /** Starts the app again with its storage intact. */
  async restart(route = {}) {
    const navigation = JSON.stringify(createNavigationState(route));
    await this.page.goto(`/app.html?${new URLSearchParams({ navigation })}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Starts the app on another phone that uses the same store account. */
  async switchDevice(deviceName, route) {
    await this.page.evaluate(
      (controls) => localStorage.setItem('preview/controls', JSON.stringify(controls)),
      { deviceName },
    );
    await this.restart(route);
  }

  setControls(changes) {
    return this.page.evaluate((values) => window.previewControls.set(values), changes);
  }

  translate(key, values) {
    return translate(this.language, key, values);
  }

  getButton(key, values) {
    return this.page.getByRole('button', { name: this.translate(key, values) }).last();
  }

  getText(key, values) {
    return this.page.getByText(this.translate(key, values)).filter({ visible: true }).last();
  }

  pressButton(key, values) {
    return this.getButton(key, values).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name: this.translate(`common:tabs.${name}`) }).click();
  }

  /** Types `text` into the dialog's field `labelKey`, and submits it. */
  async submitField(labelKey, text) {
    const field = this.page.getByRole('textbox', { name: this.translate(labelKey) });
    await field.fill(text);
    await field.press('Enter');
  }

  /** Joins a group from the Groups screen, as a user who has no display name yet. */
  async joinGroup({ displayName, code }) {
    await this.pressButton('groups:join.title');
    await this.submitField('profile:displayName.label', displayName);
    await this.submitField('groups:joinCode', code);
    await this.page.getByRole('listitem').first().waitFor();
  }

  async askCoach(text) {
    await this.page.getByRole('textbox').fill(text);
    await this.page
      .getByRole('button', { name: this.translate('coach:send'), exact: true })
      .click();
  }

  readSharedContent() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('preview/shared-content')));
  }

  /** Returns the question on screen, identified by its prompt. */
  async readQuestion() {
    await this.page.getByRole('radio').first().waitFor();
    const headings = await this.page.getByRole('heading').allTextContents();
    return loadContent(this.language).questions.find(({ prompt }) => headings.includes(prompt));
  }

  /** Presses a right or a wrong choice, and returns the question. */
  async answerQuestion({ isCorrect }) {
    const question = await this.readQuestion();
    const { choices, correct } = question;
    const name = choices[isCorrect ? correct : (correct + 1) % choices.length];
    await this.page.getByRole('radio', { name, exact: true }).click();
    return question;
  }

  /** Answers a ten-question quiz with `score` right answers, and opens its results. */
  async finishQuiz({ score }) {
    for (let index = 0; index < 10; index += 1) {
      await this.answerQuestion({ isCorrect: index < score });
      await this.pressButton(index < 9 ? 'quiz:nextQuestion' : 'quiz:seeResults');
    }
  }
}
