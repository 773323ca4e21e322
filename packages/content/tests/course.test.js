import { describe, expect, it } from 'vitest';
import { loadContent, RULE_IDS } from '../src/index.js';
import { findDuplicates, findIds, getIds } from './contentQueries.js';

const MODULE_INDEXES = [1, 2, 3, 4, 5, 6, 7, 8];

const { modules, lessons } = loadContent('en');
const lessonPages = lessons.flatMap((lesson) =>
  lesson.pages.map((page) => ({ ...page, id: `${lesson.id}/${page.id}` })),
);

describe('modules', () => {
  it('are numbered 1 to 8', () => {
    expect(modules.map(({ index }) => index)).toEqual(MODULE_INDEXES);
  });

  it('are premium, except module 1', () => {
    expect(modules.filter(({ free }) => free).map(({ index }) => index)).toEqual([1]);
  });

  it('start with a module of 4 lessons', () => {
    expect(modules[0].lessonIds).toHaveLength(4);
  });
});

describe('lessons', () => {
  it('number exactly 28', () => {
    expect(lessons).toHaveLength(28);
  });

  it('have unique ids', () => {
    expect(findDuplicates(getIds(lessons))).toEqual([]);
  });

  it('cover every module, in order', () => {
    expect([...new Set(lessons.map(({ moduleIndex }) => moduleIndex))]).toEqual(MODULE_INDEXES);
  });

  it('have 4 to 7 pages', () => {
    expect(findIds(lessons, ({ pages }) => pages.length < 4 || pages.length > 7)).toEqual([]);
  });

  it('end with a recap', () => {
    expect(findIds(lessons, ({ pages }) => pages.at(-1).id !== 'recap')).toEqual([]);
  });

  it('have an image on most pages', () => {
    const hasTooFewImages = ({ pages }) =>
      pages.filter(({ image }) => image).length <= pages.length / 2;

    expect(findIds(lessons, hasTooFewImages)).toEqual([]);
  });
});

describe('lesson pages', () => {
  it('have unique ids within their lesson', () => {
    expect(findDuplicates(getIds(lessonPages))).toEqual([]);
  });

  it('cite only rules that exist', () => {
    expect(findIds(lessonPages, ({ ruleRef }) => ruleRef && !RULE_IDS.has(ruleRef))).toEqual([]);
  });
});
