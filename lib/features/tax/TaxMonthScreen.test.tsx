import { screen } from '@testing-library/react-native';

import { buildPayment, buildPurchase, buildSale, buildTaxMonthRecord } from '@/test/builders';
import { failNextSave } from '@/test/failNextSave';
import { renderApp } from '@/test/renderApp';
import { buildDayTrade, buildSwingTrade, buildTaxableMonth } from '@/test/roundTrips';
import {
  fillField,
  pressButton,
  selectDate,
  selectOption,
  toggleSwitch,
  waitForSheetToClose,
} from '@/test/screenActions';

function buildDecemberPayment(principal) {
  return buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-05', principal });
}

function renderMonth(monthId, records, today = undefined) {
  return renderApp({ path: `/tax-month/${monthId}`, records, today });
}

function getFigure(label) {
  return screen.getByRole('button', { name: label });
}

const DECEMBER = buildTaxableMonth('2026-12');
const SMALL_TAX_IN_NOVEMBER = buildSwingTrade('2026-11', {
  ticker: 'BOVA11',
  sales: 1_000_00,
  result: 40_00,
});

describe('figures', () => {
  it('shows an exempt month with no tax and no DARF', async () => {
    await renderMonth(
      '2026-12',
      buildSwingTrade('2026-12', { sales: 18_000_00, result: 2_000_00 }),
    );

    expect(screen.getByLabelText('R$ 0,00')).toBeVisible();
    expect(getFigure('Lucro isento')).toHaveTextContent(/R\$ 2\.000,00/);
    expect(screen.getByText('Mês isento. Não há DARF a pagar.')).toBeVisible();
  });

  it('offsets an earlier loss and deducts the estimated withheld tax', async () => {
    await renderMonth('2026-12', [
      ...buildSwingTrade('2026-11', { sales: 30_000_00, result: -1_000_00 }),
      ...buildSwingTrade('2026-12', { sales: 30_000_00, result: 3_000_00 }),
    ]);

    expect(getFigure('Base de cálculo')).toHaveTextContent(/R\$ 2\.000,00/);
    expect(getFigure('Imposto')).toHaveTextContent(/R\$ 300,00/);
    expect(getFigure('IRRF')).toHaveTextContent(/EstimadoR\$ 1,50/);
    expect(screen.getByLabelText('R$ 298,50')).toBeVisible();
  });

  it('carries tax below the minimum', async () => {
    await renderMonth('2026-11', SMALL_TAX_IN_NOVEMBER);

    expect(screen.getByText('Abaixo do mínimo')).toBeVisible();
    expect(screen.getByText('Abaixo de R$ 10,00. O valor passa para dezembro.')).toBeVisible();
  });

  it('adds the carried tax to the next month', async () => {
    await renderMonth('2026-11', [...SMALL_TAX_IN_NOVEMBER, ...DECEMBER]);

    await pressButton('Próximo mês');

    expect(await screen.findByLabelText('R$ 304,50')).toBeVisible();
    expect(getFigure('Saldo de meses anteriores')).toHaveTextContent(/R\$ 6,00/);
  });

  it('explains a figure with its arithmetic', async () => {
    await renderMonth('2026-12', DECEMBER);

    await pressButton('Imposto');

    expect(await screen.findByText('R$ 2.000,00 × 15% = R$ 300,00')).toBeVisible();
  });

  it('lists only the trades behind the chosen result', async () => {
    const dayTrade = buildDayTrade('2026-12', { ticker: 'VALE3', sales: 2_100_00, result: 100_00 });
    await renderMonth('2026-12', [...DECEMBER, ...dayTrade]);

    await pressButton('Ver 2 operações');
    await selectOption('Day trade');

    expect(screen.getByRole('button', { name: /VALE3/ })).toHaveTextContent(/\+R\$ 100,00/);
    expect(screen.queryByRole('button', { name: /PETR4/ })).toBeNull();
  });

  it("lists a future's price in points", async () => {
    const purchase = buildPurchase('2026-12-01', 1, 104_000_00, {
      ticker: 'WING27',
      amount: 20_800_00,
    });
    const sale = buildSale('2026-12-02', 1, 104_200_00, { ticker: 'WING27', amount: 20_840_00 });
    await renderMonth('2026-12', [...DECEMBER, purchase, sale]);

    await pressButton('Ver 2 operações');

    expect(await screen.findByText(/1 × 104\.200 pts/)).toBeVisible();
  });

  it('offers an opening balance for a sale with no position', async () => {
    await renderMonth('2026-12', [buildSale('2026-12-10', 100, 10_00)]);

    expect(screen.getByRole('button', { name: /saldo inicial/i })).toBeVisible();
  });

  it('says that a malformed month has no figures', async () => {
    await renderMonth('2026-99', DECEMBER);

    expect(screen.getByText('Nada a apurar neste mês')).toBeVisible();
  });
});

describe('withheld tax', () => {
  it('replaces the estimate with a confirmed amount', async () => {
    await renderMonth('2026-12', DECEMBER);

    await pressButton(/Sobre vendas/);
    await fillField('Valor retido', '3,00');
    await pressButton('Confirmar valor');
    await waitForSheetToClose();

    expect(await screen.findByLabelText('R$ 297,00')).toBeVisible();
    expect(screen.getByText('Confirmado por você')).toBeVisible();
  });

  it('returns to the estimate when the confirmation is removed', async () => {
    const confirmation = buildTaxMonthRecord({ id: '2026-12', withheldTax: 0 });
    await renderMonth('2026-12', [...DECEMBER, confirmation]);

    await pressButton(/Sobre vendas/);
    await pressButton('Voltar ao valor automático');
    await waitForSheetToClose();

    expect(await screen.findByLabelText('R$ 298,50')).toBeVisible();
  });
});

describe('day-trade sales', () => {
  it('switches the month to the other amount shown', async () => {
    await renderMonth('2026-12', [
      ...buildSwingTrade('2026-12', { sales: 18_000_00, result: 2_000_00 }),
      ...buildDayTrade('2026-12', { ticker: 'VALE3', sales: 5_000_00, result: 0 }),
    ]);
    expect(screen.getByText('R$ 300,00')).toBeVisible();

    await toggleSwitch(/Contar vendas de day trade/);

    expect(await screen.findByLabelText('R$ 300,00')).toBeVisible();
  });
});

describe('payments', () => {
  it('marks the month as paid on the chosen date', async () => {
    await renderMonth('2026-12', DECEMBER);

    await pressButton('Marcar como pago');
    await selectDate(/Data do pagamento/, '05/01/2027');
    await pressButton('Confirmar pagamento');
    await waitForSheetToClose();

    expect(await screen.findByText('Pago em 05/01/2027')).toBeVisible();
  });

  it('keeps the sheet open and the month due when the save fails', async () => {
    await renderMonth('2026-12', DECEMBER);
    await pressButton('Marcar como pago');
    failNextSave();

    await pressButton('Confirmar pagamento');

    expect(await screen.findByText('Não foi possível salvar')).toBeVisible();
    expect(screen.queryByText(/^Pago em/)).toBeNull();
  });

  it('records the fine and interest of a late payment', async () => {
    await renderMonth('2026-08', buildTaxableMonth('2026-08'), '2026-10-07');

    await pressButton('Marcar como pago');
    await pressButton('Confirmar pagamento');
    await waitForSheetToClose();

    expect(await screen.findByText('R$ 308,37, com R$ 9,87 de multa e juros')).toBeVisible();
  });

  it('asks for the interest when a Selic rate is missing', async () => {
    await renderMonth('2026-12', DECEMBER, '2040-01-10');

    await pressButton('Marcar como pago');
    await pressButton('Confirmar pagamento');

    expect(await screen.findByText('Informe o valor, mesmo que seja zero.')).toBeVisible();
  });

  it('makes the month due again when its payment is undone', async () => {
    await renderMonth('2026-12', [...DECEMBER, buildDecemberPayment(298_50)]);

    await pressButton('Desfazer pagamento');
    await pressButton('Desfazer');
    await waitForSheetToClose();

    expect(await screen.findByText('A pagar')).toBeVisible();
  });

  it('asks for a further DARF when the tax rose', async () => {
    await renderMonth('2026-12', [...DECEMBER, buildDecemberPayment(200_00)]);

    expect(screen.getByLabelText('R$ 98,50')).toBeVisible();
    expect(screen.getByText(/Pague a diferença de R\$ 98,50/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Gerar DARF complementar' })).toBeVisible();
  });

  it('keeps the first payment when the difference is paid', async () => {
    await renderMonth('2026-12', [...DECEMBER, buildDecemberPayment(200_00)]);

    await pressButton('Marcar como pago');
    await pressButton('Confirmar pagamento');
    await waitForSheetToClose();

    expect(await screen.findByText('Pago em 10/01/2027')).toBeVisible();
    expect(screen.getByText('Pago em 05/01/2027')).toBeVisible();
    expect(screen.queryByText('O imposto subiu depois do pagamento')).toBeNull();
  });

  it('says that an excess is refunded on request', async () => {
    await renderMonth('2026-12', [...DECEMBER, buildDecemberPayment(300_00)]);

    expect(screen.getByText(/devolve a diferença de R\$ 1,50 mediante pedido/)).toBeVisible();
  });
});
