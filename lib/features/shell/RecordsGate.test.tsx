import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import {
  addTrade,
  openSettingsTab,
  setOnline,
  submitCredentials,
  suspendRequests,
} from '@/test/accountActions';
import { renderApp, TEST_CREDENTIALS } from '@/test/renderApp';
import { pressButton } from '@/test/screenActions';
import { createTestServices } from '@/test/testServices';

describe('RecordsGate', () => {
  it('shows the first sync instead of an empty state until it ends', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await api.register(TEST_CREDENTIALS);
    const resumeRequests = suspendRequests(api, 'pull');

    await submitCredentials('Entrar');
    expect(await screen.findByLabelText('Buscando suas operações')).toBeOnTheScreen();
    expect(screen.queryByText('Nenhuma operação ainda')).toBeNull();
    await resumeRequests();

    expect(await screen.findByText('Nenhuma operação ainda')).toBeOnTheScreen();
  });

  describe('when the database does not open', () => {
    async function renderWithReadError() {
      const services = createTestServices();
      jest.spyOn(services.database, 'openDatabase').mockRejectedValueOnce(new Error('Locked'));
      await renderApp({ services });
      await screen.findByText('Não foi possível carregar');
    }

    it('loads the screen on a retry', async () => {
      await renderWithReadError();

      await pressButton('Tentar de novo');

      expect(await screen.findByText('Nenhuma operação ainda')).toBeOnTheScreen();
    });

    it('still allows signing out', async () => {
      await renderWithReadError();

      await openSettingsTab();
      await pressButton('Sair');

      expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
    });
  });
});

describe('SyncNotice', () => {
  async function renderWithFailedFirstSync() {
    const services = createTestServices();
    jest.spyOn(services.api, 'pull').mockRejectedValue(new ApiError('server'));
    await renderApp({ services });
  }

  it('opens Settings from the offline pill', async () => {
    await setOnline(await renderApp(), false);

    await pressButton('Sem conexão');

    expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeSelected();
  });

  it('counts the pending changes while offline', async () => {
    await setOnline(await renderApp(), false);

    await addTrade();

    expect(await screen.findByText('Sem conexão · 1 pendente')).toBeOnTheScreen();
  });

  it('disappears on reconnecting', async () => {
    const services = await renderApp();
    await setOnline(services, false);

    await setOnline(services, true);

    expect(screen.queryByText('Sem conexão')).toBeNull();
  });

  it('warns that data is missing when the first sync failed', async () => {
    await renderWithFailedFirstSync();

    expect(await screen.findByText('Ainda faltam dados')).toBeVisible();
  });

  it('leads to Settings, where the DARF details are locked until they are downloaded', async () => {
    await renderWithFailedFirstSync();

    await pressButton(/^Ainda faltam dados/);

    expect(await screen.findByRole('button', { name: /^Dados do DARF/ })).toBeDisabled();
  });

  it('warns that another device deleted all data', async () => {
    const { api } = await renderApp();

    await act(async () => api.deleteData(await api.login(TEST_CREDENTIALS)));

    expect(await screen.findByText('Dados apagados em outro aparelho')).toBeVisible();
  });
});
