import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import { parseExport } from '@/lib/domain/export/exportFile';
import { addTrade, openSettingsTab, setOnline } from '@/test/accountActions';
import { buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { fillField, openTab, pressButton, selectOption, toggleSwitch } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';

const TRADE = buildTrade();
const CONFIRMATION_LABEL = 'Digite EXCLUIR para confirmar';

async function renderSettings(records = []) {
  const services = await renderApp({ path: '/settings', records });
  await screen.findByText('Tudo sincronizado');
  return services;
}

async function renderWithPendingTrade() {
  const services = await renderSettings();
  await setOnline(services, false);
  await addTrade();
  await openSettingsTab();
  return services;
}

async function selectEnglish() {
  await pressButton(/^Idioma/);
  await selectOption('English');
}

it('shows the e-mail and the month the account was created', async () => {
  await renderSettings();

  expect(screen.getByText('investor@example.com')).toBeVisible();
  expect(screen.getByText('Conta criada em março de 2026')).toBeVisible();
});

describe('sync', () => {
  it('shows Pending 1 for a trade saved offline and Pending 0 after reconnecting', async () => {
    const services = await renderWithPendingTrade();
    await selectEnglish();
    expect(await screen.findByText('Pending 1')).toBeVisible();

    await setOnline(services, true);

    expect(await screen.findByText('Pending 0')).toBeVisible();
    expect(await listServerRecords(services, 'trade')).toMatchObject([
      { ticker: 'PETR4', quantity: 100 },
    ]);
  });

  it('reports a manual sync that fails', async () => {
    const { api } = await renderSettings();
    jest.spyOn(api, 'pull').mockRejectedValue(new ApiError('server'));

    await pressButton('Sincronizar agora');

    expect(await screen.findByText('Não foi possível sincronizar')).toBeVisible();
  });
});

describe('preferences', () => {
  it('selects the dark appearance', async () => {
    await renderSettings();

    await selectOption('Escura');

    expect(screen.getByText('investor@example.com')).toHaveStyle({ color: '#EEF1EE' });
  });

  it('hides the amounts on other screens', async () => {
    await renderSettings([TRADE]);

    await toggleSwitch('Ocultar valores');
    await openTab('Carteira');

    expect(await screen.findByRole('button', { name: 'Mostrar valores' })).toBeOnTheScreen();
  });

  it('counts day-trade sales toward the exemption limit', async () => {
    await renderSettings();

    await pressButton(/^Day trade e isenção/);
    await toggleSwitch(/^Contar vendas/);

    expect(await screen.findByText('Conta para o limite')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('includes a pending trade while offline', async () => {
    const { fileSharing } = await renderWithPendingTrade();

    await pressButton('Exportar dados (JSON)');

    await waitFor(() => expect(fileSharing.shareJson).toHaveBeenCalledTimes(1));
    const [, json] = fileSharing.shareJson.mock.calls[0];
    expect(parseExport(json).records).toContainEqual(expect.objectContaining({ ticker: 'PETR4' }));
  });

  it('reports a failure', async () => {
    const { fileSharing } = await renderSettings();
    fileSharing.shareJson.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Exportar dados (JSON)');

    expect(await screen.findByText(/^Não foi possível exportar/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('returns to Sign-in at once when everything is synced', async () => {
    await renderSettings();

    await pressButton('Sair');

    expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
  });

  it('warns first when a change is pending', async () => {
    await renderWithPendingTrade();

    await pressButton('Sair');
    expect(await screen.findByText(/^1 alteração existe só neste aparelho/)).toBeOnTheScreen();
    await pressButton('Sair mesmo assim');

    expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
  });
});

describe('deletion', () => {
  it.each(['Apagar todos os dados', 'Excluir conta'])('disables "%s" offline', async (label) => {
    await setOnline(await renderSettings(), false);

    const row = screen.getByRole('button', { name: label });
    expect(row).toBeDisabled();
    expect(row).toHaveTextContent(/Requer conexão/);
  });

  it('requires the confirmation word', async () => {
    await renderSettings();
    await pressButton('Apagar todos os dados');

    await fillField(CONFIRMATION_LABEL, 'EXCLUI');

    expect(screen.getByRole('button', { name: 'Apagar tudo' })).toBeDisabled();
  });

  it('exports a copy and then asks again', async () => {
    const { fileSharing } = await renderSettings([TRADE]);
    await pressButton('Apagar todos os dados');

    await pressButton('Exportar uma cópia antes');

    await waitFor(() => expect(fileSharing.shareJson).toHaveBeenCalledTimes(1));
    expect(await screen.findByLabelText(CONFIRMATION_LABEL)).toBeOnTheScreen();
  });

  it('deletes all data and keeps the account', async () => {
    const services = await renderSettings([TRADE]);
    await pressButton('Apagar todos os dados');
    await fillField(CONFIRMATION_LABEL, 'excluir ');

    await pressButton('Apagar tudo');

    expect(await screen.findByText('Dados apagados')).toBeOnTheScreen();
    expect(await listServerRecords(services, 'trade')).toEqual([]);
  });

  it('stays open with the cause when the request fails', async () => {
    const { api } = await renderSettings([TRADE]);
    jest.spyOn(api, 'deleteData').mockRejectedValue(new ApiError('network'));
    await pressButton('Apagar todos os dados');
    await fillField(CONFIRMATION_LABEL, 'EXCLUIR');

    await pressButton('Apagar tudo');

    expect(await screen.findByText('Verifique a internet e tente de novo.')).toBeOnTheScreen();
  });

  it('deletes the account and returns to Sign-in', async () => {
    const { api } = await renderSettings([TRADE]);
    await pressButton('Excluir conta');
    await fillField(CONFIRMATION_LABEL, 'EXCLUIR');

    await pressButton('Excluir minha conta');

    expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
    await expect(api.login(TEST_CREDENTIALS)).rejects.toMatchObject({ code: 'wrongCredentials' });
  });
});
