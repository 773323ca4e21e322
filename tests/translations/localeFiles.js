import { existsSync, readdirSync, readFileSync } from 'node:fs';

const REPOSITORY_ROOT = new URL('../../', import.meta.url);

// In a path template, <language> stands for a language code.
const CONTENT_DIRECTORY = 'packages/content/locales/<language>';
const APP_DIRECTORY = 'apps/mobile/src/i18n/locales/<language>';
const SERVER_FILE = 'apps/server/src/locales/<language>.json';
const SEARCH_FILE = `${CONTENT_DIRECTORY}/search.json`;

export const TERMS_FILE = `${CONTENT_DIRECTORY}/terms.json`;
export const QUESTION_FILES = [
  `${CONTENT_DIRECTORY}/module-questions.json`,
  `${CONTENT_DIRECTORY}/rule-questions.json`,
];

function resolvePath(pathTemplate, language) {
  return new URL(pathTemplate.replace('<language>', language), REPOSITORY_ROOT);
}

function listJsonFiles(directoryTemplate, language) {
  const directory = resolvePath(directoryTemplate, language);
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => `${directoryTemplate}/${fileName}`);
}

/**
 * Returns the path templates of the text files that exist for `language`.
 * Omits search.json, which is written natively and has no English counterpart to match.
 */
export function listLocaleFiles(language) {
  return [
    ...listJsonFiles(CONTENT_DIRECTORY, language).filter((file) => file !== SEARCH_FILE),
    ...listJsonFiles(APP_DIRECTORY, language),
    ...(existsSync(resolvePath(SERVER_FILE, language)) ? [SERVER_FILE] : []),
  ];
}

/** Returns the parsed JSON of the file at `pathTemplate` in `language`. */
export function readLocaleFile(pathTemplate, language) {
  return JSON.parse(readFileSync(resolvePath(pathTemplate, language), 'utf8'));
}
