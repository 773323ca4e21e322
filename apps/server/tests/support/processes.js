import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

/** Runs Node with `args` in the server's directory for one test, with only `environment` set. */
export function startNodeProcess(args, environment) {
  const child = spawn(process.execPath, args, {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  onTestFinished(() => child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding('utf8').on('data', (text) => {
      output[streamName] += text;
    });
  }
  const closed = once(child, 'close');

  return {
    sendSignal: (signal) => child.kill(signal),
    waitForOutput: (pattern) => vi.waitUntil(() => output.stdout.match(pattern), 20_000),
    async waitForExit() {
      const [exitCode] = await closed;
      return { exitCode, ...output };
    },
  };
}
