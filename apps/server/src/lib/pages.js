import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import i18next from 'i18next';

const LOCALES_DIRECTORY = new URL('../locales/', import.meta.url);
const DEFAULT_LANGUAGE = 'en';

const resources = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      { translation: JSON.parse(readFileSync(new URL(fileName, LOCALES_DIRECTORY), 'utf8')) },
    ]),
);
const pageLanguages = [...new Set([DEFAULT_LANGUAGE, ...Object.keys(resources)])];

const translations = i18next.createInstance();
await translations.init({
  resources,
  fallbackLng: DEFAULT_LANGUAGE,
  // Eta escapes every value that a view prints.
  interpolation: { escapeValue: false },
});

const eta = new Eta({ views: fileURLToPath(new URL('../views', import.meta.url)), cache: true });

/** Returns the page language for `request`: `?lang=`, then Accept-Language, then English. */
export function negotiateLanguage(request) {
  if (pageLanguages.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(pageLanguages) || DEFAULT_LANGUAGE;
}

/** Renders `views/<viewName>.eta` to HTML. The view receives `data`, `language` and `t`. */
export function renderPage(viewName, language, data = {}) {
  return eta.render(viewName, { ...data, language, t: translations.getFixedT(language) });
}

/** Renders the page for an error `status`: not found for 404, otherwise unavailable. */
export function renderErrorPage(request, status) {
  const errorKey = status === 404 ? 'notFound' : 'unavailable';
  return renderPage('error', negotiateLanguage(request), { errorKey });
}
