import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import type { Credentials } from '@/lib/api/types';

import { API_LOG_PATH } from './environment';
import { expect } from './fixtures';
import { fillField, openTab, pressButton, selectOption } from './pageActions';

export async function submitCredentials(page: Page, mode: string, credentials: Credentials) {
  await selectOption(page, mode);
  await fillField(page, 'E-mail', credentials.email);
  await fillField(page, 'Senha', credentials.password);
  await pressButton(page, mode);
}

export async function readResetCode(email: string): Promise<string> {
  const prefix = `Password reset code for ${email}: `;
  const lines = (await readFile(API_LOG_PATH, 'utf8')).split('\n');
  const line = lines.findLast((candidate) => candidate.startsWith(prefix));
  if (!line) throw new Error(`${API_LOG_PATH} has no reset code for ${email}`);
  return line.slice(prefix.length);
}

/** Saves a purchase of 100 shares at R$ 31,42 through the form, and ends on the Trades tab. */
export async function addTrade(page: Page, ticker = 'PETR4') {
  await openTab(page, 'Operações');
  await page
    .getByRole('button', { name: /^(Nova|Adicionar) operação$/ })
    .last()
    .click();
  await fillField(page, 'Ativo', ticker);
  await fillField(page, 'Quantidade', '100');
  await fillField(page, 'Preço', '31,42');
  await pressButton(page, 'Salvar');
  await expect(page.getByRole('button', { name: 'Salvar', exact: true })).toHaveCount(0);
}
