import { screen } from '@testing-library/react-native';

import { openSettingsTab, submitCredentials, suspendRequests } from '@/test/accountActions';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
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
