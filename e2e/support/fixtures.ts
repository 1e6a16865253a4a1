import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { createHttpApi } from '@/lib/api/httpApi';
import { MAX_PUSH_RECORD_COUNT, type Credentials, type Session } from '@/lib/api/types';
import type { SyncRecord } from '@/lib/domain/records';

import { API_URL } from './environment';

export const E2E_TODAY = '2027-01-10';

export const api = createHttpApi(API_URL);

export function createCredentials(): Credentials {
  return { email: `investor-${randomUUID().slice(0, 8)}@example.com`, password: 'test-password' };
}

/** Registers an account on the real server and stores `records` in it. */
export async function createAccount(
  records: readonly SyncRecord[] = [],
  credentials = createCredentials(),
): Promise<Session> {
  const session = await api.register(credentials);
  for (let start = 0; start < records.length; start += MAX_PUSH_RECORD_COUNT) {
    const chunk = records.slice(start, start + MAX_PUSH_RECORD_COUNT);
    await api.push(session, chunk, session.dataGeneration);
  }
  return session;
}

/** Sets the date and detaches the page from Fast Refresh, which would reload it on a file change. */
export async function preparePage(page: Page) {
  await page.clock.setSystemTime(`${E2E_TODAY}T15:00:00Z`);
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
}

/** Opens `path` signed in to a new account that holds `records`. */
export async function openApp(page: Page, path = '/', records: readonly SyncRecord[] = []) {
  const session = await createAccount(records);
  await page.addInitScript((json) => {
    // A reload after signing out must stay signed out.
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    localStorage.setItem('sessionToken', json);
  }, JSON.stringify(session));
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Carregando|Buscando/ })).toHaveCount(0);
  return session;
}

export async function expectNoSeriousAxeViolation(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }));
  expect(seriousViolations).toEqual([]);
}

// The browser itself logs refused and offline requests, which several flows cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Fails any test whose page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error' || NETWORK_LOG_PATTERN.test(message.text())) return;
      errorMessages.push(message.text());
    });
    await preparePage(page);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
