import { describe, expect, it } from 'vitest';
import { loadContent, RULE_IDS } from '../src/index.js';
import { findDuplicates, findIds, getIds } from './contentQueries.js';
import OFFICIAL_IDS from './officialIds.json' with { type: 'json' };

const { terms } = loadContent('en');

describe('glossary terms', () => {
  it('number at least 120', () => {
    expect(terms.length).toBeGreaterThanOrEqual(120);
  });

  it('have unique ids', () => {
    expect(findDuplicates(getIds(terms))).toEqual([]);
  });

  it('mark exactly the 74 official definitions as official', () => {
    const officialIds = findIds(terms, ({ kind }) => kind === 'official');

    expect(new Set(officialIds)).toEqual(new Set(OFFICIAL_IDS.termIds));
    expect(officialIds).toHaveLength(74);
  });

  it('cover the four kinds', () => {
    expect(new Set(terms.map(({ kind }) => kind))).toEqual(
      new Set(['official', 'general', 'slang', 'former']),
    );
  });

  it('cite only rules that exist', () => {
    expect(findIds(terms, ({ ruleRefs }) => ruleRefs.some((id) => !RULE_IDS.has(id)))).toEqual([]);
  });

  it('point with seeTermId only to another, current term', () => {
    const currentIds = findIds(terms, ({ kind }) => kind !== 'former');
    const referringTerms = terms.filter(({ seeTermId }) => seeTermId);

    expect(referringTerms).not.toEqual([]);
    expect(
      findIds(
        referringTerms,
        ({ id, seeTermId }) => seeTermId === id || !currentIds.includes(seeTermId),
      ),
    ).toEqual([]);
  });
});
