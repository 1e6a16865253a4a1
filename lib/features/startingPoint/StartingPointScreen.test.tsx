import { screen, waitFor } from '@testing-library/react-native';

import { buildPayment, buildPurchase, buildTaxpayer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/screenActions';

const PATH = '/starting-point';
const OPENING_BALANCE = buildPurchase('2025-12-31', 800, 31_42, { tradeType: 'openingBalance' });

async function typeLoss(poolName: string, text: string) {
  await pressButton(new RegExp(`^${poolName}`));
  await fillField('Prejuízo a compensar', text);
}

describe('opening positions', () => {
  it('lists opening balances and no other trade', async () => {
    const purchase = buildPurchase('2026-03-02', 100, 60_00, { ticker: 'VALE3' });
    await renderApp({ path: PATH, records: [OPENING_BALANCE, purchase] });

    expect(screen.getByText('Qtd. 800 em 31/12/2025')).toBeVisible();
    expect(screen.queryByText('VALE3')).toBeNull();
  });

  it('proposes the day before the first trade for a new one', async () => {
    await renderApp({ path: PATH, records: [buildPurchase('2026-03-03', 100, 60_00)] });

    await pressButton('Adicionar posição');

    expect(await screen.findByRole('button', { name: /02\/03\/2026/ })).toBeVisible();
  });

  it('opens one in the trade form', async () => {
    await renderApp({ path: PATH, records: [OPENING_BALANCE] });

    await pressButton(/^PETR4/);

    expect(await screen.findByLabelText('Quantidade')).toHaveDisplayValue('800');
  });
});

describe('opening losses', () => {
  it('shows a saved loss', async () => {
    await renderApp({ path: PATH });

    await typeLoss('Day trade', '1.250,00');
    await pressButton('Salvar');

    expect(await screen.findByText('R$ 1.250,00')).toBeVisible();
  });

  it("keeps the taxpayer's other fields", async () => {
    const openingLosses = { swing: 500_00, dayTrade: 0, realEstateFund: 70_00 };
    const fields = { name: 'Titular', cpf: '52998224725', countsDayTradeSales: true };
    const { api } = await renderApp({
      path: PATH,
      records: [buildTaxpayer({ ...fields, openingLosses })],
    });
    const push = jest.spyOn(api, 'push');

    await typeLoss('Swing trade', '');
    await pressButton('Salvar');

    await waitFor(() => expect(push).toHaveBeenCalled());
    expect(push.mock.calls[0]?.[1]).toMatchObject([
      { ...fields, openingLosses: { swing: 0, dayTrade: 0, realEstateFund: 70_00 } },
    ]);
  });

  it('warns that paid months may change', async () => {
    await renderApp({ path: PATH, records: [buildPayment()] });

    await typeLoss('Swing trade', '100,00');

    expect(await screen.findByText('O imposto dos meses já pagos pode mudar.')).toBeVisible();
  });
});
