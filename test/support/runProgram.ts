import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import retry from 'p-retry';
import withTimeout, { TimeoutError } from 'p-timeout';

const DEFAULT_TIMEOUT_MS = 45_000;

async function runProgramOnce(commandLine: string[], environment: object, timeoutMs: number) {
  const child = spawn(commandLine[0], commandLine.slice(1), {
    // tsx waits for esbuild's worker thread without a timeout, and that wait can deadlock.
    env: { ...process.env, ESBUILD_WORKER_THREADS: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A process group of its own, so that a timeout also ends its descendants.
    detached: true,
  });
  const description = `"${commandLine.join(' ')}"`;
  try {
    const [output, [exitCode]] = await withTimeout(
      Promise.all([readText(child.stdout), once(child, 'close')]),
      { milliseconds: timeoutMs, message: `${description} did not exit within ${timeoutMs} ms` },
    );
    if (exitCode !== 0) throw new Error(`${description} exited with code ${exitCode}`);
    return output;
  } catch (error) {
    if (error instanceof TimeoutError) process.kill(-child.pid, 'SIGKILL');
    throw error;
  }
}

/**
 * Returns the standard output of an idempotent program. Only a timeout is retried, because Node.js can
 * deadlock at exit. A synchronous spawn would also block the test's own timeout.
 */
export function runProgram(commandLine: string[], { environment = {}, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  return retry(() => runProgramOnce(commandLine, environment, timeoutMs), {
    retries: 1,
    minTimeout: 0,
    shouldRetry: (error) => error instanceof TimeoutError,
  });
}
