import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import { addTrade, setOnline } from '@/test/accountActions';
import { buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/screenActions';
import { createTestServices } from '@/test/testServices';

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
    const { api } = await renderApp({ records: [buildTrade()] });

    await act(async () => api.deleteData(await api.login(TEST_CREDENTIALS)));

    expect(await screen.findByText('Dados apagados em outro aparelho')).toBeVisible();
  });
});
