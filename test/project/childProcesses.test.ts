import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../../dev/stack/childProcess';
import { runProgram } from '../support/runProgram';

function createTemporaryPath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'shola-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, 'file');
}

test('runProgram times out when a descendant keeps the output open', async () => {
  await expect(runProgram(['sh', '-c', 'sleep 600 &'], { timeoutMs: 200 })).rejects.toThrow(
    'did not exit within 200 ms',
  );
});

test('runProgram repeats a program that timed out', async () => {
  const script = 'if [ -e "$0" ]; then printf second; else touch "$0"; sleep 600; fi';
  expect(await runProgram(['sh', '-c', script, createTemporaryPath()], { timeoutMs: 3000 })).toBe('second');
});

test('runProgram does not repeat a program that failed', async () => {
  const logFile = createTemporaryPath();
  await expect(runProgram(['sh', '-c', 'echo run >> "$0"; exit 3', logFile])).rejects.toThrow('code 3');
  expect(readFileSync(logFile, 'utf8')).toBe('run\n');
});

test('stop kills a process that ignores SIGINT', async () => {
  const child = await startProcess('sh', ['-c', 'trap "" INT; echo $$; sleep 600'], {
    environment: {},
    logFile: createTemporaryPath(),
    readyPattern: /\d\n/,
    stopTimeoutMs: 200,
  });
  await child.stop();
  expect(() => process.kill(Number(child.readLog()), 0)).toThrow('ESRCH');
});
