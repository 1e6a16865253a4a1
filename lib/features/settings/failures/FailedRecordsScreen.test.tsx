import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import { parseExport } from '@/lib/domain/export/exportFile';
import { addTrade, openSettingsTab, setOnline } from '@/test/accountActions';
import { buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';

const TRADE_TITLE = /^Compra · 100 PETR4/;

describe('a refused trade', () => {
  async function renderWithRefusedTrade() {
    const services = await renderApp();
    services.api.switches.isRefused = (record) => record.recordType === 'trade';
    await addTrade();
    await openSettingsTab();
    return services;
  }

  async function renderList() {
    const services = await renderWithRefusedTrade();
    await pressButton(/^1 registro recusado/);
    return services;
  }

  it('is listed with the reason', async () => {
    await renderList();

    expect(await screen.findByRole('button', { name: TRADE_TITLE })).toHaveTextContent(
      /O servidor não aceitou os dados/,
    );
  });

  it('is listed with the field that the server names', async () => {
    const { api } = await renderApp();
    const invalidRecords = [{ index: 0, field: 'unitPrice' }];
    jest.spyOn(api, 'push').mockRejectedValue(new ApiError('invalidRecords', { invalidRecords }));
    await addTrade();
    await openSettingsTab();

    await pressButton(/^1 registro recusado/);

    expect(await screen.findByText('O servidor não aceitou o campo “Preço”')).toBeVisible();
  });

  it('counts in the sign-out warning', async () => {
    await renderWithRefusedTrade();
    await screen.findByText('1 registro recusado');

    await pressButton('Sair');

    expect(await screen.findByText(/^1 alteração existe só neste aparelho/)).toBeOnTheScreen();
  });

  it('reaches the server on a retry', async () => {
    const services = await renderList();
    services.api.switches.isRefused = () => false;

    await pressButton(TRADE_TITLE);
    await pressButton('Enviar de novo');

    expect(await screen.findByText('Nenhum registro recusado')).toBeVisible();
    expect(await listServerRecords(services, 'trade')).toHaveLength(1);
  });

  it('opens in the trade form', async () => {
    await renderList();

    await pressButton(TRADE_TITLE);
    await pressButton(/^Editar/);

    expect(await screen.findByLabelText('Ativo')).toHaveDisplayValue('PETR4');
  });

  it('is discarded after a confirmation', async () => {
    await renderList();

    await pressButton(TRADE_TITLE);
    await pressButton('Descartar');
    await screen.findByText('Descartar esta alteração?');
    await pressButton('Descartar');

    expect(await screen.findByText('Nenhum registro recusado')).toBeVisible();
  });

  it('cannot be discarded offline', async () => {
    await setOnline(await renderList(), false);

    await pressButton(TRADE_TITLE);

    expect(await screen.findByRole('button', { name: /^Descartar/ })).toBeDisabled();
  });
});

describe('data deleted on another device', () => {
  const trade = buildTrade();

  async function renderAfterRemoteDeletion() {
    const services = await renderApp({ records: [trade] });
    const otherSession = await services.api.login(TEST_CREDENTIALS);
    await act(() => services.api.deleteData(otherSession));
    await openSettingsTab();
    await pressButton(/^Dados apagados em outro aparelho/);
    return services;
  }

  it("exports this device's copy", async () => {
    const { fileSharing } = await renderAfterRemoteDeletion();

    await pressButton('Exportar dados (JSON)');

    await waitFor(() => expect(fileSharing.shareJson).toHaveBeenCalledTimes(1));
    const [, json] = fileSharing.shareJson.mock.calls[0];
    expect(parseExport(json).records).toContainEqual(trade);
  });

  it('syncs again, with no trades, once the device is cleared', async () => {
    await renderAfterRemoteDeletion();

    await pressButton('Limpar este aparelho');
    await pressButton('Limpar');

    expect(await screen.findByText('Tudo sincronizado')).toBeOnTheScreen();
    await openTab('Carteira');
    expect(await screen.findByText('Nenhuma operação ainda')).toBeOnTheScreen();
  });
});
