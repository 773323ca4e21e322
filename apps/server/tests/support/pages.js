import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'node-html-parser';

const LOCALES_DIRECTORY = new URL('../../src/locales/', import.meta.url);

/** The `language` and `texts` of every file in src/locales. */
export const PAGE_LOCALES = readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => ({
    language: basename(fileName, '.json'),
    texts: JSON.parse(readFileSync(new URL(fileName, LOCALES_DIRECTORY), 'utf8')),
  }));

/** Returns the text that a browser shows for the `<main>` element of an HTML `response`. */
export function getPageText(response) {
  return parse(response.text)
    .querySelector('main')
    .text.replace(/[ \n]+/g, ' ');
}
