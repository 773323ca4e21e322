import fs from 'node:fs';
import path from 'node:path';
import { loadContent } from '@redstake/content';
import { measureHitRates } from './measureHitRates';

const QUERY_DIRECTORY = path.join(__dirname, 'queries');

describe.each(fs.readdirSync(QUERY_DIRECTORY))('search relevance on %s', (fileName) => {
  const queries = JSON.parse(fs.readFileSync(path.join(QUERY_DIRECTORY, fileName), 'utf8'));
  const content = loadContent(path.basename(fileName, '.json'));
  let hitRates;

  beforeAll(() => {
    hitRates = measureHitRates(content, queries);
  });

  it('answers at least 76% of the queries with the first result', () => {
    expect(hitRates.top1Rate).toBeGreaterThanOrEqual(0.76);
  });

  it('answers at least 88% of the queries within three results', () => {
    expect(hitRates.top3Rate).toBeGreaterThanOrEqual(0.88);
  });

  it('expects only sub-rules that exist', () => {
    const ruleRefs = queries.flatMap(({ expectedRuleRefs }) => expectedRuleRefs);

    expect(ruleRefs.filter((ruleRef) => !content.subRulesById.has(ruleRef))).toEqual([]);
  });

  it.each([
    ['cases', content.situations.flatMap(({ cases }) => cases.map(({ id }) => id))],
    ['rules', [...content.rules.map(({ number }) => `${number}`), ...content.subRulesById.keys()]],
    ['terms', [...content.termsById.keys()]],
  ])('has keywords only for %s that exist', (group, ids) => {
    const keywordIds = Object.keys(content.search.keywords[group] ?? {});

    expect(keywordIds.filter((id) => !ids.includes(id))).toEqual([]);
  });
});
