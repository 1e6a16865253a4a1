import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const HEALTH_TIMEOUT_MS = 2000;

export interface ApiProcess {
  /** Resolves when the process ends, for any reason. */
  exit: Promise<unknown>;
  /** Rejects when the process ends first. */
  waitUntilHealthy(): Promise<void>;
  stop(): Promise<void>;
}

interface ApiProcessOptions {
  url: string;
  /** Added to the current environment. */
  env?: Record<string, string>;
  stdout: 'inherit' | 'ignore';
}

export async function isApiHealthy(url: string): Promise<boolean> {
  const signal = AbortSignal.timeout(HEALTH_TIMEOUT_MS);
  const response = await fetch(`${url}/health`, { signal }).catch(() => null);
  return response?.ok ?? false;
}

/** Runs the development API, which must listen at `url`. */
export function spawnApiProcess({ url, env, stdout }: ApiProcessOptions): ApiProcess {
  // Poetry replaces itself with the server, so signals reach it. `npm run` would not forward them.
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: { API_LOG_LEVEL: 'warning', ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  return {
    exit,
    async waitUntilHealthy() {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isApiHealthy(url))) {
        if (!isRunning()) throw new Error(`The API exited before it answered at ${url}.`);
        if (Date.now() > deadline) {
          throw new Error(`The API did not answer at ${url} within ${START_TIMEOUT_MS} ms.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
