import { expect, it } from 'vitest';
import { sampleQuestions } from '../../scripts/coachEvaluation.js';
import { buildRulingCompletion, startMockModelEndpoint } from '../support/mockModelEndpoint.js';
import { startNodeProcess } from '../support/processes.js';

const runEvaluation = (args, settings) =>
  startNodeProcess(['scripts/evalCoach.js', ...args], settings).waitForExit();

it('counts a right citation, a missing one, a refusal and a failure', async () => {
  const questions = sampleQuestions({ language: 'en', sampleSize: 4, seed: '7' });
  const completionsByPrompt = new Map([
    [questions[0].prompt, buildRulingCompletion({ ruleRefs: [questions[0].ruleRef] })],
    [questions[1].prompt, buildRulingCompletion({ ruleRefs: [] })],
    [questions[2].prompt, buildRulingCompletion({ isRefusal: true })],
    [questions[3].prompt, { choices: [] }],
  ]);
  const { settings } = await startMockModelEndpoint((request, response) =>
    response.json(completionsByPrompt.get(request.body.messages[1].content[1].text)),
  );

  const { stdout } = await runEvaluation(['--count=4', '--seed=7', '--json'], settings);

  expect(JSON.parse(stdout).summary).toMatchObject({
    questionCount: 4,
    firstCitationExactCount: 1,
    refusalCount: 1,
    failureCount: 1,
  });
});

it('reports the cause when every call fails', async () => {
  const { settings } = await startMockModelEndpoint((request, response) =>
    response.sendStatus(401),
  );

  const result = await runEvaluation(['--count=1'], settings);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('status=401') });
});

it('names the settings when no endpoint is configured', async () => {
  const result = await runEvaluation([], {});

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('COACH_MODEL_URL') });
});
