import { describe, expect, it } from 'vitest';
import { LANGUAGES, loadContent } from '../src/index.js';

describe('loadContent', () => {
  it('returns the cached object on a second call', () => {
    expect(loadContent('en')).toBe(loadContent('en'));
  });

  it('returns different text for each language', () => {
    const summaries = LANGUAGES.map((language) => loadContent(language).rules[0].summary);

    expect(new Set(summaries).size).toBe(LANGUAGES.length);
  });

  it.each(['it', 'en-GB', 'constructor', undefined])('throws for language=%s', (language) => {
    expect(() => loadContent(language)).toThrow(
      new RangeError(`language=${language} is not supported`),
    );
  });
});
