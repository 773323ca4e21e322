import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import { buildSystemPrompt, buildUserContent } from './coachPrompt.js';

/**
 * @typedef {object} CoachQuestion
 * @property {string} text Empty for a photo-only question.
 * @property {Buffer} [photo] A JPEG.
 * @property {string} language
 * @property {'strokePlay' | 'matchPlay'} playFormat
 *
 * @typedef {{ isRefusal: boolean, answer: string, ruleRefs: string[] }} ModelOutput
 *
 * @typedef {object} CoachModel
 * @property {(question: CoachQuestion, signal: AbortSignal) => Promise<ModelOutput>} requestAnswer
 *   Rejects on any failure, and when `signal` aborts. The error is safe to log.
 */

const REFUSAL = { isRefusal: true, answer: '', ruleRefs: [] };
const outputSchema = z.object({
  isRefusal: z.boolean(),
  answer: z.string(),
  ruleRefs: z.array(z.string()),
});

function parseCompletion(completion) {
  const choice = completion?.choices?.[0];
  if (!choice) throw new Error('completion has no choices');
  if (choice.message?.refusal || choice.finish_reason === 'content_filter') return REFUSAL;
  if (choice.finish_reason === 'length') throw new Error('completion has finish_reason=length');
  try {
    return outputSchema.parse(JSON.parse(choice.message.content));
  } catch {
    throw new Error('completion content is not JSON in the requested schema');
  }
}

// An endpoint's error body can quote the question or the key, so only the status is kept.
function throwRedactedError(error) {
  throw new Error(`completion request failed: ${error.constructor.name}, status=${error.status}`);
}

/**
 * Returns the adapter for an OpenAI-compatible chat endpoint, or null without `COACH_MODEL_URL`.
 * @returns {CoachModel | null}
 */
export function createCoachModel(config) {
  if (!config.COACH_MODEL_URL) return null;

  const client = new OpenAI({
    baseURL: config.COACH_MODEL_URL,
    // The client requires a key. For an endpoint that has none, the header is removed instead.
    apiKey: config.COACH_MODEL_API_KEY ?? 'unused',
    defaultHeaders: config.COACH_MODEL_API_KEY ? {} : { Authorization: null },
    organization: null,
    project: null,
    timeout: config.COACH_MODEL_TIMEOUT_MS,
    maxRetries: 0,
    logLevel: 'off',
  });
  const systemMessage = { role: 'system', content: buildSystemPrompt() };
  const responseFormat = zodResponseFormat(outputSchema, 'ruling');

  return {
    async requestAnswer(question, signal) {
      const body = {
        model: config.COACH_MODEL_NAME,
        messages: [systemMessage, { role: 'user', content: buildUserContent(question) }],
        response_format: responseFormat,
        max_completion_tokens: config.COACH_MODEL_MAX_OUTPUT_TOKENS,
      };
      const completion = await client.chat.completions
        .create(body, { signal })
        .catch(throwRedactedError);
      return parseCompletion(completion);
    },
  };
}
