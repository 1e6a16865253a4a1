import { spawnApiProcess } from '../../dev/apiProcess';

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

/** Starts the development API on loopback. */
export async function startServer(port: number, databaseName: string): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  const env = { API_PORT: String(port), DATABASE_URL: getTestDatabaseUrl(databaseName) };
  const { waitUntilHealthy, stop } = spawnApiProcess({ url, env, stdout: 'ignore' });
  try {
    await waitUntilHealthy();
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
