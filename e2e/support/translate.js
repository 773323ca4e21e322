import { readFileSync } from 'node:fs';

const LOCALES_URL = new URL('../../apps/mobile/src/i18n/locales/', import.meta.url);

/** Returns the app's text for `namespace:key.path` in `language`, with `values` filled in. */
export function translate(language, key, values = {}) {
  const [namespace, keyPath] = key.split(':');
  const messages = JSON.parse(readFileSync(new URL(`${language}/${namespace}.json`, LOCALES_URL)));
  const message = keyPath.split('.').reduce((parent, name) => parent[name], messages);
  return message.replace(/{{(\w+)}}/g, (placeholder, name) => values[name]);
}
