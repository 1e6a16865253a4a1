import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import { setOnline, suspendRequests, submitCredentials } from '@/test/accountActions';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/screenActions';

const { email } = TEST_CREDENTIALS;

async function renderSignedOut() {
  const services = await renderApp({ isSignedIn: false });
  await services.api.register(TEST_CREDENTIALS);
  return services;
}

async function selectRegistration() {
  await selectOption('Criar conta');
}

async function requestCode() {
  await fillField('E-mail', email);
  await pressButton('Esqueci minha senha');
  await pressButton('Enviar código');
  await screen.findByText('Confira seu e-mail');
}

async function submitCode(code) {
  await fillField('Código', code);
  await fillField('Nova senha', 'another-password');
  await pressButton('Salvar e entrar');
}

function findPortfolioTab() {
  return screen.findByRole('tab', { name: 'Carteira', selected: true });
}

describe('signing in', () => {
  it('opens Portfolio', async () => {
    await renderSignedOut();

    await submitCredentials('Entrar');

    expect(await findPortfolioTab()).toBeVisible();
  });

  it('accepts an e-mail with surrounding spaces', async () => {
    await renderSignedOut();

    await submitCredentials('Entrar', { ...TEST_CREDENTIALS, email: ` ${email} ` });

    expect(await findPortfolioTab()).toBeVisible();
  });

  it('rejects a malformed e-mail', async () => {
    await renderSignedOut();

    await submitCredentials('Entrar', { ...TEST_CREDENTIALS, email: 'investor' });

    expect(await screen.findByText(/^Informe um e-mail válido/)).toBeVisible();
  });

  it('reports a wrong password', async () => {
    await renderSignedOut();

    await submitCredentials('Entrar', { email, password: 'wrong' });

    expect(await screen.findByText('E-mail ou senha incorretos.')).toBeVisible();
  });

  it('clears the error when the password changes', async () => {
    await renderSignedOut();
    await submitCredentials('Entrar', { email, password: 'wrong' });
    await screen.findByText('E-mail ou senha incorretos.');

    await fillField('Senha', 'wrong2');

    expect(screen.queryByText('E-mail ou senha incorretos.')).toBeNull();
  });

  it('reports no network and keeps the input', async () => {
    await setOnline(await renderSignedOut(), false);

    await submitCredentials('Entrar');

    expect(await screen.findByText('Sem conexão')).toBeVisible();
    expect(screen.getByLabelText('Senha')).toHaveDisplayValue(TEST_CREDENTIALS.password);
  });

  it('reports the rate limit', async () => {
    const { api } = await renderSignedOut();
    jest.spyOn(api, 'login').mockRejectedValue(new ApiError('rateLimited'));

    await submitCredentials('Entrar');

    expect(await screen.findByText('Muitas tentativas')).toBeVisible();
  });

  it('locks the fields during the request', async () => {
    const { api } = await renderSignedOut();
    const resumeRequest = suspendRequests(api, 'login');

    await submitCredentials('Entrar');

    expect(await screen.findByRole('button', { name: 'Entrar', busy: true })).toBeDisabled();
    expect(screen.getByLabelText('Senha')).toBeDisabled();
    await resumeRequest();
    await findPortfolioTab();
  });
});

describe('creating an account', () => {
  it('opens Portfolio', async () => {
    await renderApp({ isSignedIn: false });
    await selectRegistration();

    await submitCredentials('Criar conta');

    expect(await findPortfolioTab()).toBeVisible();
  });

  it('asks the password manager for a new password', async () => {
    await renderSignedOut();

    await selectRegistration();

    expect(screen.getByLabelText('Senha')).toHaveProp('autoComplete', 'new-password');
  });

  it('rejects a password of 7 characters', async () => {
    await renderSignedOut();
    await selectRegistration();

    await submitCredentials('Criar conta', { email, password: '1234567' });

    expect(await screen.findByText('Use pelo menos 8 caracteres.')).toBeVisible();
  });

  it('offers to sign in when the account exists', async () => {
    await renderSignedOut();
    await selectRegistration();
    await submitCredentials('Criar conta');
    await screen.findByText('Já existe uma conta com este e-mail.');

    await pressButton('Entrar com este e-mail');
    await pressButton('Entrar');

    expect(await findPortfolioTab()).toBeVisible();
  });
});

describe('resetting the password', () => {
  it('signs in with the code and a new password', async () => {
    const { api } = await renderSignedOut();
    await requestCode();

    await submitCode(api.getResetCode(email));

    expect(await findPortfolioTab()).toBeVisible();
    await expect(api.login({ email, password: 'another-password' })).resolves.toBeDefined();
  });

  it('keeps only the digits of a pasted code', async () => {
    await renderSignedOut();
    await requestCode();

    await fillField('Código', ' 123 456.');

    expect(screen.getByLabelText('Código')).toHaveDisplayValue('123456');
  });

  it('reports a wrong code', async () => {
    await renderSignedOut();
    await requestCode();

    await submitCode('000000');

    expect(await screen.findByText('Código inválido ou expirado.')).toBeVisible();
  });

  it('requests another code', async () => {
    const { api } = await renderSignedOut();
    await requestCode();
    const requestReset = jest.spyOn(api, 'requestReset');

    await pressButton('Reenviar código');

    expect(await screen.findByText('Novo código enviado')).toBeOnTheScreen();
    expect(requestReset).toHaveBeenCalledWith(email);
  });

  it('reports the rate limit on requesting another code', async () => {
    const { api } = await renderSignedOut();
    await requestCode();
    jest.spyOn(api, 'requestReset').mockRejectedValue(new ApiError('rateLimited'));

    await pressButton('Reenviar código');

    expect(await screen.findByText('Muitas tentativas')).toBeVisible();
  });
});
