import { defineConfig } from '@playwright/test';

import {
  API_LOG_PATH,
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
} from './e2e/support/environment';
import { getTestDatabaseUrl } from './test/server/serverProcess';

const SERVER_START_TIMEOUT_MS = 180_000;
/** The first launch also waits for Metro to build the production bundle. */
const BENCHMARK_TIMEOUT_MS = 600_000;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Hinting rounds each glyph's advance to a whole pixel, which phones do not do.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      workers: 1,
      timeout: BENCHMARK_TIMEOUT_MS,
      // A browser animates on the measured thread; a phone does not.
      use: { actionTimeout: BENCHMARK_TIMEOUT_MS, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: `mkdir -p .expo && npm run --silent dev:server > ${API_LOG_PATH}`,
      url: `${API_URL}/health`,
      env: {
        API_PORT: String(API_PORT),
        API_LOG_LEVEL: 'warning',
        DATABASE_URL: getTestDatabaseUrl('darfeito_e2e'),
      },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo start dev --web --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', BROWSER: 'none', CI: '1' },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
