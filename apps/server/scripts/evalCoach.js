import { parseArgs } from 'node:util';
import { LANGUAGES } from '@redstake/content';
import { z } from 'zod';
import { loadCoachModelConfig } from '../src/config.js';
import { createCoachModel } from '../src/lib/coachModel.js';
import { buildSystemPrompt } from '../src/lib/coachPrompt.js';
import { evaluateQuestion, sampleQuestions, summarizeResults } from './coachEvaluation.js';

const optionsSchema = z.object({
  count: z.coerce.number().int().min(1).default(50),
  seed: z.string().default('1'),
  language: z.enum(LANGUAGES).default('en'),
  json: z.boolean().default(false),
});

function exitWithError(message) {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      count: { type: 'string' },
      seed: { type: 'string' },
      language: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) exitWithError(z.prettifyError(error));
  return data;
}

function formatSummary(summary) {
  const formatCount = (count) => `${count}/${summary.questionCount}`;
  return [
    `First citation is the expected id:      ${formatCount(summary.firstCitationExactCount)}`,
    `First citation is in the same section:  ${formatCount(summary.firstCitationSectionCount)}`,
    `First citation is in the same rule:     ${formatCount(summary.firstCitationRuleCount)}`,
    `Any citation is the expected id:        ${formatCount(summary.anyCitationExactCount)}`,
    `Refused:                                ${formatCount(summary.refusalCount)}`,
    `Failed:                                 ${formatCount(summary.failureCount)}`,
    `Latency of answers, p50 and p95:        ${summary.latencyP50Ms} ms, ${summary.latencyP95Ms} ms`,
    `Prompt prefix:                          ${Buffer.byteLength(buildSystemPrompt())} bytes`,
  ].join('\n');
}

const { count, seed, language, json } = parseOptions();
const config = loadCoachModelConfig(process.env);
const coachModel = createCoachModel(config);
if (!coachModel) exitWithError('Set COACH_MODEL_URL and COACH_MODEL_NAME.');

const results = [];
for (const question of sampleQuestions({ language, sampleSize: count, seed })) {
  results.push(await evaluateQuestion({ coachModel, config }, question, language));
}
const summary = summarizeResults(results);
if (summary.failureCount === results.length) {
  exitWithError(`Every model call failed. The first: ${results[0].errorMessage}`);
}
const output = json ? JSON.stringify({ summary, results }, null, 2) : formatSummary(summary);
process.stdout.write(`${output}\n`);
