import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const DEFAULT_DATABASE_URL = 'postgresql:///darfeito_test';

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** Returns the URL of `databaseName` on the PostgreSQL server of `TEST_DATABASE_URL`. */
export function getTestDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`Server exited with code ${child.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${url} not healthy after ${START_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts the development API on loopback. */
export async function startServer(port: number, databaseName: string): Promise<ServerProcess> {
  const child = spawn('npm', ['run', '--silent', 'dev:server'], {
    env: { ...process.env, API_PORT: String(port), DATABASE_URL: getTestDatabaseUrl(databaseName) },
    stdio: ['ignore', 'ignore', 'inherit'],
    // A process group lets `stop` reach the server behind npm and Poetry.
    detached: true,
  });
  const url = `http://127.0.0.1:${port}`;

  async function stop(): Promise<void> {
    if (child.pid === undefined || child.exitCode !== null) return;
    const exit = once(child, 'exit');
    process.kill(-child.pid, 'SIGTERM');
    await exit;
  }

  try {
    await waitUntilHealthy(url, child);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
