import { readFileSync } from 'node:fs';
import { loadContent } from '@redstake/content';

const INSTRUCTIONS = readFileSync(new URL('./coachInstructions.md', import.meta.url), 'utf8');
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });
const PLAY_FORMAT_NAMES = { strokePlay: 'stroke play', matchPlay: 'match play' };
const PENALTY_NAMES = {
  0: 'no penalty',
  1: 'one stroke',
  2: 'two strokes',
  'loss-of-hole': 'loss of hole',
  'hole-deduction': 'one hole deducted',
  disqualification: 'disqualification',
};

function formatPenalty(penalty) {
  const outcomes = Object.entries(PLAY_FORMAT_NAMES)
    .filter(([playFormat]) => penalty[playFormat] !== null)
    .map(([playFormat, formatName]) => {
      const value = penalty[playFormat];
      return `${value === 'special' ? penalty.penaltyText : PENALTY_NAMES[value]} in ${formatName}`;
    });
  return `Penalty (${penalty.label}): ${outcomes.join(', ')}.`;
}

function formatSubRule({ id, title, text, penalties = [] }) {
  return [`### [${id}] ${title}`, text, ...penalties.map(formatPenalty)].join('\n');
}

function formatRule({ number, title, summary, subRules }) {
  return [`## [${number}] ${title}\n${summary}`, ...subRules.map(formatSubRule)].join('\n\n');
}

/**
 * Returns the instructions, the English rulebook and the glossary. The result depends only on
 * committed files, so it is the same byte sequence in every request and an endpoint can cache it.
 */
export function buildSystemPrompt() {
  const { rules, terms } = loadContent('en');
  return [
    INSTRUCTIONS.trim(),
    '# Rulebook',
    ...rules.map(formatRule),
    '# Definitions',
    ...terms.map(({ word, definition }) => `${word}: ${definition}`),
  ]
    .join('\n\n')
    .replaceAll('**', '');
}

/**
 * Returns the content parts of the user message, which holds everything that varies by request.
 * @param {import('./coachModel.js').CoachQuestion} question
 */
export function buildUserContent({ text, photo, language, playFormat }) {
  const languageName = LANGUAGE_NAMES.of(language === 'zh' ? 'zh-Hans' : language);
  const settings = `Reply language: ${languageName}. Play format: ${PLAY_FORMAT_NAMES[playFormat]}.`;
  const parts = [{ type: 'text', text: settings }];
  if (text) parts.push({ type: 'text', text });
  if (photo) {
    const url = `data:image/jpeg;base64,${photo.toString('base64')}`;
    parts.push({ type: 'image_url', image_url: { url } });
  }
  return parts;
}
