import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_MAIL_FROM } from './smtpListener';
import type { TestResources } from './testResources';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Starts the production entry point on a free port. It trusts `X-Forwarded-For` from loopback, so
 * that one machine can act as many clients.
 */
export async function startServerProcess(resources: TestResources): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: resources.databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: resources.smtp.url,
      MAIL_FROM: TEST_MAIL_FROM,
      MEDIA_DIRECTORY: resources.mediaDirectory,
      TILES_DIRECTORY: '',
      TRUSTED_PROXIES: '127.0.0.1',
    },
  });
  const exitCode = once(child, 'exit').then(([code]): number | null => code);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/Server listening at ([^"]+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    exitCode.then(code => reject(new Error(`the server exited with code ${code}`)), reject);
  });
  return {
    url,
    child,
    stop() {
      child.kill();
      return exitCode;
    },
  };
}
