import { execFile } from 'node:child_process';
import { SERVER_DIRECTORY } from '../../../../dev/backend/serverProcess';

interface ScriptOptions {
  env: Record<string, string>;
  cwd?: string;
}

/** Runs one of the server's npm scripts as an operator does. */
export function runScript(scriptName: string, args: string[], { env, cwd }: ScriptOptions) {
  const npmArgs = ['--prefix', SERVER_DIRECTORY, 'run', '--silent', scriptName, '--', ...args];
  return new Promise<{ exitCode: unknown; output: string }>(resolve => {
    execFile('npm', npmArgs, { cwd, env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
