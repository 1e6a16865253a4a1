import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/apiError';
import { buildPurchase, buildSale, buildTaxpayer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/screenActions';
import { createTestServices } from '@/test/testServices';

const GATE_TITLE = 'Disponível após sincronizar';

/** The first page of the download arrives without the taxpayer, and the next request fails. */
async function renderWithPartialDownload(path: string, records = []) {
  const services = createTestServices();
  const { pull } = services.api;
  const pullSpy = jest
    .spyOn(services.api, 'pull')
    .mockImplementationOnce(async (...parameters) => ({
      ...(await pull(...parameters)),
      records,
      nextSince: '1970-01-01T00:00:00.000Z',
      hasMore: true,
    }))
    .mockRejectedValue(new ApiError('server'));
  const taxpayer = buildTaxpayer({
    openingLosses: { swing: 0, dayTrade: 700_00, realEstateFund: 0 },
  });
  await renderApp({ path, services, records: [taxpayer] });
  return { restoreServer: () => pullSpy.mockImplementation(pull) };
}

describe('before the first download has finished', () => {
  it('offers no opening loss to edit', async () => {
    await renderWithPartialDownload('/starting-point');

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Swing trade/ })).toBeNull();
  });

  it("keeps the server's other opening loss when one is saved after a retry", async () => {
    const { restoreServer } = await renderWithPartialDownload('/starting-point');
    restoreServer();

    await pressButton('Tentar de novo');
    await pressButton(/^Swing trade/);
    await fillField('Prejuízo a compensar', '500,00');
    await pressButton('Salvar');

    expect(await screen.findByText('R$ 500,00')).toBeOnTheScreen();
    expect(screen.getByText('R$ 700,00')).toBeOnTheScreen();
  });

  it('offers no import or restore', async () => {
    await renderWithPartialDownload('/import');

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Nota de corretagem|Restaurar)/ })).toBeNull();
  });

  it('asks for no name and CPF on the DARF', async () => {
    await renderWithPartialDownload('/darf/2026-12', [
      buildPurchase('2026-11-03', 1000, 27_00),
      buildSale('2026-12-10', 1000, 30_00),
    ]);

    await pressButton(/Informar nome e CPF/);

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('CPF')).toBeNull();
  });
});
