import { execFileSync } from 'node:child_process';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8792);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8793);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** The dev server prints password reset codes, so its output goes to a file that flows can read. */
export const API_LOG_PATH = '.expo/e2e-api.log';

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const script = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
}
