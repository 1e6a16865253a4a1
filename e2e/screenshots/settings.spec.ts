import { buildTaxpayer, buildTrade } from '@/test/builders';

import { addTrade, submitCredentials } from '../support/accountActions';
import { API_URL } from '../support/environment';
import { api, createAccount, createCredentials, expect, openApp, test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/pageActions';
import { captureScreen, captureSheet } from '../support/screenshot';

const FULL_HEIGHT = 1640;
const PUSH_URL = `${API_URL}/sync/push*`;
const PULL_URL = `${API_URL}/sync/pull*`;
const REFUSAL_RESPONSE = {
  status: 422,
  json: {
    code: 'invalid_records',
    message: 'Invalid records',
    errors: [{ index: 0, field: 'quantity', reason: 'less_than_equal' }],
  },
};

test('settings and its sheets', async ({ page }) => {
  await openApp(page, '/settings', [buildTrade(), buildTaxpayer({ name: 'Nome de Exemplo' })]);
  await expect(page.getByText('Tudo sincronizado')).toBeVisible();
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-full', { height: FULL_HEIGHT });

  await captureSheet(page, /^Idioma/, 'settings-language');
  await captureSheet(page, /^Day trade e isenção/, 'settings-day-trade-sales');
  await captureSheet(page, 'Apagar todos os dados', 'settings-delete-data');

  await pressButton(page, 'Excluir conta');
  await fillField(page, 'Digite EXCLUIR para confirmar', 'EXCLUIR');
  await captureScreen(page, 'settings-delete-account');
  await captureScreen(page, 'settings-delete-account-narrow', { width: 320, height: 568 });
});

test('offline, pending and refused records', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await addTrade(page, 'PETR4');
  await addTrade(page, 'VALE3');
  await openTab(page, 'Carteira');
  await expect(page.getByText('Salva neste aparelho')).toHaveCount(0);
  await captureScreen(page, 'shell-offline');
  await openTab(page, 'Ajustes');
  await captureScreen(page, 'settings-offline', { height: FULL_HEIGHT });
  await captureSheet(page, 'Sair', 'settings-sign-out');

  await page.route(PUSH_URL, (route) => route.fulfill(REFUSAL_RESPONSE));
  await context.setOffline(false);
  await page.getByText('2 registros recusados').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-refused');
  await pressButton(page, /^2 registros recusados/);
  await captureScreen(page, 'failed-records');
  await pressButton(page, /^Compra · 100 PETR4/);
  await captureScreen(page, 'failed-records-actions');
  await captureSheet(page, 'Descartar', 'failed-records-discard');

  await page.unroute(PUSH_URL);
  await pressButton(page, 'Enviar todos de novo');
  await expect(page.getByText('Nenhum registro recusado')).toBeVisible();
  await captureScreen(page, 'failed-records-empty');
});

test('data deleted on another device', async ({ page, context }) => {
  const session = await openApp(page);
  await context.setOffline(true);
  await addTrade(page);
  await api.deleteData(session);
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /^Dados apagados/ })).toBeVisible();
  await captureScreen(page, 'shell-data-deleted');

  await openTab(page, 'Ajustes');
  await captureScreen(page, 'settings-data-deleted');
  await pressButton(page, /Veja o que fazer$/);
  await captureScreen(page, 'failed-records-data-deleted');
  await captureSheet(page, 'Limpar este aparelho', 'failed-records-clear-device');
});

test('first sync, then its failure, with a long e-mail', async ({ page }) => {
  const { email, password } = createCredentials();
  const credentials = { email: `um.endereco.de.email.bastante.comprido.${email}`, password };
  await createAccount([buildTrade()], credentials);
  // An unanswered request keeps the first sync running until the client's timeout.
  await page.route(PULL_URL, () => undefined);
  await page.goto('/');

  await submitCredentials(page, 'Entrar', credentials);
  await expect(page.getByText('Buscando suas operações')).toBeVisible();
  await captureScreen(page, 'shell-first-sync');
  await expect(page.getByText('Ainda faltam dados')).toBeVisible();
  await captureScreen(page, 'shell-incomplete');
  await pressButton(page, 'Importar');
  await expect(page.getByText('Disponível após sincronizar')).toBeVisible();
  await captureScreen(page, 'import-before-download');
  await pressButton(page, 'Voltar');
  await pressButton(page, /^Já investia antes/);
  await expect(page.getByText('Disponível após sincronizar')).toBeVisible();
  await captureScreen(page, 'starting-point-before-download');
  await pressButton(page, 'Voltar');

  await openTab(page, 'Ajustes');
  await captureScreen(page, 'settings-sync-failed-narrow', { width: 320, height: FULL_HEIGHT });
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('settings', async ({ page }) => {
    await openApp(page, '/settings');
    await expect(page.getByText('Pending 0')).toBeVisible();
    await captureScreen(page, 'settings-english', { height: FULL_HEIGHT });
  });
});
