import { screen } from '@testing-library/react-native';

import { buildPayment, buildPurchase, buildSale } from '@/test/builders';
import { pasteIntoFields, pressButton } from '@/test/screenActions';
import { openForm, PURCHASE, VALID_QUERY } from '@/test/tradeFormScreen';

describe('preview', () => {
  it('shows the quantity and the average price after a purchase', async () => {
    await openForm(VALID_QUERY, [PURCHASE]);

    expect(screen.getByLabelText('Quantidade: de 100 para 200')).toBeVisible();
    expect(screen.getByLabelText('Preço médio: de R$ 10,01 para R$ 11,005')).toBeVisible();
  });

  it("shows a sale's result", async () => {
    await openForm(`${VALID_QUERY}&side=sell`, [PURCHASE]);

    expect(screen.getByText('+R$ 199,00')).toBeVisible();
  });

  it('points out a short position', async () => {
    await openForm('ticker=PETR4&quantity=150&unitPrice=1200&side=sell', [PURCHASE]);

    expect(screen.getByText('Abre uma posição vendida de 50 ações')).toBeVisible();
  });

  it('offers the broker that makes it a day trade', async () => {
    await openForm(`${VALID_QUERY}&side=sell&date=2026-11-03`, [{ ...PURCHASE, brokerId: 'xp' }]);

    await pressButton(/^Usar XP/);

    expect(await screen.findByText('Será classificada como day trade')).toBeVisible();
  });

  it("offers the side that the option's position implies", async () => {
    const put = buildPurchase('2027-01-04', 100, 1_20, { ticker: 'PETRM300' });
    await openForm(`${VALID_QUERY}&tradeType=exercise&exercisedTicker=PETRM300`, [put]);

    await pressButton('Mudar para venda');

    expect(screen.getByRole('radio', { name: 'Venda' })).toBeChecked();
  });

  it("offers the first trade's date for a later opening balance", async () => {
    await openForm('tradeType=openingBalance&ticker=PETR4&quantity=100', [PURCHASE]);
    await pasteIntoFields({ 'Preço médio': '9,00' });

    await pressButton('Usar 03/11/2026');

    expect(screen.getByRole('button', { name: 'Data do saldo, 03/11/2026' })).toBeVisible();
  });

  it('warns when the tax of a paid month changes', async () => {
    const sale = buildSale('2026-12-10', 100, 300_00);
    const payment = buildPayment({ taxMonthId: '2026-12' });

    await openForm(`${VALID_QUERY}&date=2026-12-01`, [PURCHASE, sale, payment]);

    expect(screen.getByText(/^Dezembro de 2026 já foi pago/)).toBeVisible();
  });
});
