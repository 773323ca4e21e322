import { AsyncLocalStorage } from 'node:async_hooks';
import { z } from 'zod';

const controlsSchema = z.object({
  clockOffsetMs: z.coerce.number().int().default(0),
  coachOutcome: z.enum(['answer', 'refusal', 'error', 'delay']).default('answer'),
  coachDelayMs: z.coerce.number().int().min(0).default(5000),
});
const DEFAULT_CONTROLS = controlsSchema.parse({});
const controlsStorage = new AsyncLocalStorage();

/** Returns the controls of the current request, or the defaults outside a request. */
export function getControls() {
  return controlsStorage.getStore() ?? DEFAULT_CONTROLS;
}

/** Applies the `X-Dev-*` headers to this request only, so parallel clients stay independent. */
export function applyControlHeaders(request, response, next) {
  const { data: controls, error } = controlsSchema.safeParse({
    clockOffsetMs: request.get('X-Dev-Clock-Offset-Ms'),
    coachOutcome: request.get('X-Dev-Coach-Outcome'),
    coachDelayMs: request.get('X-Dev-Coach-Delay-Ms'),
  });
  if (error)
    response.status(400).json({ code: 'INVALID_REQUEST', message: z.prettifyError(error) });
  else controlsStorage.run(controls, next);
}

/** @type {import('../src/lib/time.js').Clock} */
export const controlledClock = { getNowMs: () => Date.now() + getControls().clockOffsetMs };
