import { parseExport } from '@/lib/domain/export/exportFile';
import { buildTrade } from '@/test/builders';

import { addTrade, readResetCode, submitCredentials } from '../support/accountActions';
import { downloadFile, readDownload } from '../support/downloads';
import {
  api,
  createAccount,
  createCredentials,
  expect,
  openApp,
  preparePage,
  test,
} from '../support/fixtures';
import { fillField, openTab, pressButton, selectOption } from '../support/pageActions';

test('creates an account, signs out and signs in again', async ({ page }) => {
  const credentials = createCredentials();
  await page.goto('/');

  await submitCredentials(page, 'Criar conta', credentials);
  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();
  await openTab(page, 'Ajustes');
  await pressButton(page, 'Sair');
  await submitCredentials(page, 'Entrar', credentials);

  await expect(page.getByRole('tab', { name: 'Carteira', selected: true })).toBeVisible();
});

test('reports a wrong password', async ({ page }) => {
  const credentials = createCredentials();
  await createAccount([], credentials);
  await page.goto('/');

  await submitCredentials(page, 'Entrar', { ...credentials, password: 'wrong-password' });

  await expect(page.getByText('E-mail ou senha incorretos.')).toBeVisible();
});

test('reports an existing account', async ({ page }) => {
  const credentials = createCredentials();
  await createAccount([], credentials);
  await page.goto('/');

  await submitCredentials(page, 'Criar conta', credentials);

  await expect(page.getByText('Já existe uma conta com este e-mail.')).toBeVisible();
});

test('reports no network when signing in', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await context.setOffline(true);

  await submitCredentials(page, 'Entrar', createCredentials());

  await expect(page.getByText('Verifique a internet e tente de novo.')).toBeVisible();
});

test('resets the password with the mailed code', async ({ page }) => {
  const { email } = (await createAccount()).user;
  await page.goto('/');

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Esqueci minha senha');
  await pressButton(page, 'Enviar código');
  await fillField(page, 'Nova senha', 'another-password');
  await fillField(page, 'Código', await readResetCode(email));
  await pressButton(page, 'Salvar e entrar');

  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();
  expect((await api.login({ email, password: 'another-password' })).user.email).toBe(email);
});

test('shows Pending 1 for a trade saved offline and Pending 0 after reconnecting', async ({
  page,
  context,
}) => {
  const session = await openApp(page);

  await context.setOffline(true);
  await addTrade(page);
  await openTab(page, 'Ajustes');
  await pressButton(page, /Idioma/);
  await selectOption(page, 'English');
  await expect(page.getByText('Pending 1', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('Pending 0', { exact: true })).toBeVisible();
  const { records } = await api.pull(session, null);
  expect(records).toContainEqual(expect.objectContaining({ ticker: 'PETR4', quantity: 100 }));
});

test('shows a new trade on a second device without any action there', async ({ page, browser }) => {
  const credentials = createCredentials();
  await createAccount([], credentials);
  const secondDevice = await browser.newPage();
  await preparePage(secondDevice);
  for (const device of [secondDevice, page]) {
    await device.goto('/');
    await submitCredentials(device, 'Entrar', credentials);
    await expect(device.getByText('Nenhuma operação ainda')).toBeVisible();
  }

  await addTrade(page);

  await expect(secondDevice.getByRole('button', { name: /PETR4/ }).first()).toBeVisible();
  await secondDevice.close();
});

test('exports the records while offline', async ({ page, context }) => {
  const trade = buildTrade();
  await openApp(page, '/settings', [trade]);
  await expect(page.getByText('Tudo sincronizado')).toBeVisible();
  await context.setOffline(true);

  const download = await downloadFile(page, 'Exportar dados (JSON)');

  expect(download.suggestedFilename()).toBe('darfeito-2027-01-10.json');
  expect(parseExport(await readDownload(download)).records).toContainEqual(trade);
});

test('deletes the account', async ({ page }) => {
  const session = await openApp(page, '/settings', [buildTrade()]);

  await pressButton(page, 'Excluir conta');
  await fillField(page, 'Digite EXCLUIR para confirmar', 'EXCLUIR');
  await pressButton(page, 'Excluir minha conta');

  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await expect(api.pull(session, null)).rejects.toMatchObject({ code: 'accountDeleted' });
});
