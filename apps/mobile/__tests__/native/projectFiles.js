import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_NAMES } from '../../src/domain/language';

/** Resolves `segments` against apps/mobile. */
export function resolvePath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

/** Reads the text file at `segments`, relative to apps/mobile. */
export function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** The app's languages as both platforms name them. */
export const LOCALE_TAGS = Object.keys(LANGUAGE_NAMES).map((language) =>
  language === 'zh' ? 'zh-Hans' : language,
);

/** The fonts that ship with the app. */
export const FONT_FILE_NAMES = readdirSync(resolvePath('assets/fonts')).filter((fileName) =>
  fileName.endsWith('.ttf'),
);
