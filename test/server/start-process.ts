import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');

export interface TestProcess {
  child: ChildProcess;
  output: { stdout: string; stderr: string };
  waitForExit: () => Promise<number | null>;
}

/** Runs an entry point with only `variables` and libpq's own, away from any `.env`. It is killed when the test ends. */
export function startProcess(entryPath: string, variables: NodeJS.ProcessEnv, args: string[] = []): TestProcess {
  const libpqVariables = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')));
  const child = fork(join(REPOSITORY_DIRECTORY, entryPath), args, {
    cwd: tmpdir(),
    env: { ...libpqVariables, ...variables },
    execArgv: [],
    silent: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout?.on('data', (chunk) => (output.stdout += chunk));
  child.stderr?.on('data', (chunk) => (output.stderr += chunk));
  const exit = Promise.all([
    once(child, 'exit'),
    child.stdout && once(child.stdout, 'end'),
    child.stderr && once(child.stderr, 'end'),
  ]);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, output, waitForExit: () => exit.then(() => child.exitCode) };
}
