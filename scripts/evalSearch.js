/** Scores the app's search on a query file. See docs/search.md. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadContent } from '@redstake/content';
import { createJiti } from 'jiti';

// The app's modules have extensionless imports, which Node does not resolve.
const jiti = createJiti(import.meta.url);
const { getTopResults, measureHitRates } = await jiti.import(
  '../apps/mobile/__tests__/domain/search/measureHitRates.js',
);

function printResults(queries) {
  const rows = queries.map(({ id, query, language }) => ({
    id,
    results: getTopResults(loadContent(language), query),
  }));
  process.stdout.write(`${JSON.stringify(rows, null, 2)}\n`);
}

function printHitRates(queries, showMisses) {
  const formatRate = (rate) => `${(rate * 100).toFixed(1)}%`;
  for (const language of new Set(queries.map((entry) => entry.language))) {
    const entries = queries.filter((entry) => entry.language === language);
    const { top1Rate, top3Rate, misses } = measureHitRates(loadContent(language), entries);
    const rates = `top-1 ${formatRate(top1Rate)}  top-3 ${formatRate(top3Rate)}`;
    process.stdout.write(`${language}  ${rates}  (${entries.length} queries)\n`);
    for (const { query, expectedRuleRefs, results, hitIndex } of showMisses ? misses : []) {
      const outcome = hitIndex === -1 ? 'miss' : `rank ${hitIndex + 1}`;
      const actual = results.map(({ id }) => id).join(', ');
      process.stdout.write(
        `  ${outcome}: "${query}" expected ${expectedRuleRefs}, got ${actual}\n`,
      );
    }
  }
}

const { values, positionals } = parseArgs({
  options: { json: { type: 'boolean' }, misses: { type: 'boolean' } },
  allowPositionals: true,
});
if (positionals.length !== 1) {
  process.stderr.write('Usage: npm run eval:search -- <queries.json> [--json | --misses]\n');
  process.exit(1);
}
// npm runs scripts in the package root, and records the caller's directory in INIT_CWD.
const queriesPath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const queries = JSON.parse(readFileSync(queriesPath, 'utf8'));
if (values.json) printResults(queries);
else printHitRates(queries, values.misses);
