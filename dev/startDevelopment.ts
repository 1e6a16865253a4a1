// `npm run dev`: starts the API, seeds the demo account, then runs Expo in the foreground.
// Further arguments go to `expo start`, as in `npm run dev -- --web`.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { createHttpApi } from '@/lib/api/httpApi';
import { getToday } from '@/lib/domain/dates';

import { DEFAULT_API_HOST, DEFAULT_API_PORT } from './apiAddress';
import { isApiHealthy, spawnApiProcess, type ApiProcess } from './apiProcess';
import { DEMO_CREDENTIALS, seedDemoAccount } from './seedDemoAccount';

const ALL_INTERFACES = '0.0.0.0';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const apiHost = process.env.API_HOST ?? DEFAULT_API_HOST;
const apiPort = process.env.API_PORT ?? String(DEFAULT_API_PORT);
const apiUrl = `http://${apiHost === ALL_INTERFACES ? DEFAULT_API_HOST : apiHost}:${apiPort}`;

async function checkPrerequisites(): Promise<void> {
  const importCheck = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import uvicorn',
  ]);
  if (importCheck.error) {
    throw new Error('Poetry is not on PATH. Install it, then run: poetry -C server install');
  }
  if (importCheck.status !== 0) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  if (await isApiHealthy(apiUrl)) {
    throw new Error(`Another server already answers at ${apiUrl}. Stop it, or set API_PORT.`);
  }
}

async function prepareApi(api: ApiProcess): Promise<void> {
  await api.waitUntilHealthy();
  await seedDemoAccount(createHttpApi(apiUrl), getToday(new Date()));
  console.log(`\nAPI: ${apiUrl}`);
  console.log(`Demo login: ${DEMO_CREDENTIALS.email}  password: ${DEMO_CREDENTIALS.password}`);
  if (apiHost === DEFAULT_API_HOST) {
    console.log(`To use Expo Go on a phone, run: API_HOST=${ALL_INTERFACES} npm run dev`);
  }
  console.log();
}

function spawnExpo(): ChildProcess {
  // Given only a port, the app looks for the API on the host that served its bundle.
  const apiAddress =
    apiHost === ALL_INTERFACES
      ? { EXPO_PUBLIC_API_PORT: apiPort }
      : { EXPO_PUBLIC_API_URL: apiUrl };
  // Expo shows its QR code and reads its keys only when its stdio is the terminal.
  return spawn('expo', ['start', 'dev', ...process.argv.slice(2)], {
    env: { ...apiAddress, ...process.env },
    stdio: 'inherit',
  });
}

async function runExpo(api: ApiProcess, stopSignal: AbortSignal): Promise<void> {
  const expo = spawnExpo();
  const expoExit = once(expo, 'exit');
  const hasApiExited = await Promise.race([api.exit.then(() => true), expoExit.then(() => false)]);
  expo.kill();
  await expoExit;
  if (stopSignal.aborted) return;
  if (hasApiExited) throw new Error('The API exited, so Expo was stopped too.');
  process.exitCode = expo.exitCode ?? 0;
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  const api = spawnApiProcess({ url: apiUrl, stdout: 'inherit' });
  const stopController = new AbortController();
  stopController.signal.addEventListener('abort', () => void api.stop());
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopController.abort());

  try {
    await prepareApi(api);
    await runExpo(api, stopController.signal);
  } catch (error) {
    if (!stopController.signal.aborted) throw error;
  } finally {
    await api.stop();
  }
}

startDevelopment().catch((error: Error) => {
  console.error(`\n${error.message}`);
  process.exitCode = 1;
});
