import { submitCredentials } from '../support/accountActions';
import { API_URL } from '../support/environment';
import { api, createAccount, createCredentials, expect, openApp, test } from '../support/fixtures';
import { fillField, pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const RATE_LIMIT_RESPONSE = {
  status: 429,
  json: { code: 'rate_limited', message: 'Too many requests', errors: [] },
};

test('sign-in', async ({ page, context }) => {
  const credentials = createCredentials();
  await createAccount([], credentials);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await captureScreen(page, 'sign-in');
  await captureScreen(page, 'sign-in-narrow', { width: 320, height: 568 });

  await pressButton(page, 'Entrar');
  await captureScreen(page, 'sign-in-invalid');

  await submitCredentials(page, 'Entrar', { ...credentials, password: 'wrong-password' });
  await expect(page.getByText('E-mail ou senha incorretos.')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');

  await submitCredentials(page, 'Criar conta', credentials);
  await expect(page.getByText('Já existe uma conta')).toBeVisible();
  await captureScreen(page, 'sign-in-account-exists');

  await context.setOffline(true);
  await submitCredentials(page, 'Entrar', credentials);
  await captureScreen(page, 'sign-in-no-network');
  await context.setOffline(false);

  await page.route(`${API_URL}/auth/login`, (route) => route.fulfill(RATE_LIMIT_RESPONSE));
  await pressButton(page, 'Entrar');
  await expect(page.getByText('Muitas tentativas')).toBeVisible();
  await captureScreen(page, 'sign-in-rate-limited');

  await page.route(`${API_URL}/auth/login`, () => undefined);
  await pressButton(page, 'Entrar');
  await captureScreen(page, 'sign-in-loading');
});

test('expired session and password reset', async ({ page }) => {
  await api.logout(await openApp(page));
  await expect(page.getByText('Sua sessão expirou')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await pressButton(page, 'Esqueci minha senha');
  await captureScreen(page, 'reset-email');

  await pressButton(page, 'Enviar código');
  await expect(page.getByText('Confira seu e-mail')).toBeVisible();
  await captureScreen(page, 'reset-code');

  await fillField(page, 'Código', '000000');
  await fillField(page, 'Nova senha', 'another-password');
  await pressButton(page, 'Salvar e entrar');
  await expect(page.getByText('Código inválido ou expirado.')).toBeVisible();
  await captureScreen(page, 'reset-invalid-code');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('account creation', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: 'Create account' }).click();
    await captureScreen(page, 'sign-in-create-english');
  });
});
