import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 120_000;

interface ProcessOptions {
  environment: Record<string, string>;
  logFile: string;
  readyPattern: RegExp;
  /** How long `stop` waits after SIGINT before it kills the process group. */
  stopTimeoutMs?: number;
}

/** Starts a long-running program in its own process group and waits for `readyPattern` in its output. */
export async function startProcess(command: string, commandArguments: string[], options: ProcessOptions) {
  const { stopTimeoutMs = STOP_TIMEOUT_MS } = options;
  const logDescriptor = openSync(options.logFile, 'w');
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const readLog = () => readFileSync(options.logFile, 'utf8');

  // Only the leader is signalled: the Firebase CLI must export data before its children stop.
  const interruptProcess = () => child.kill('SIGINT');
  const killProcessGroup = () => {
    console.error(`${command} did not exit within ${stopTimeoutMs} ms. See ${options.logFile}.`);
    if (child.pid) process.kill(-child.pid, 'SIGKILL');
  };
  process.once('exit', interruptProcess);
  const stop = async () => {
    process.off('exit', interruptProcess);
    interruptProcess();
    const killTimer = setTimeout(killProcessGroup, stopTimeoutMs);
    await exited;
    clearTimeout(killTimer);
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!options.readyPattern.test(readLog())) {
    if (!isRunning() || Date.now() > deadline) {
      await stop();
      throw new Error(`${command} did not start:\n${readLog()}`);
    }
    await sleep(200);
  }
  return { stop, readLog };
}
