import { getWatchId } from '@/lib/domain/recordIds';

import { screen } from '@testing-library/react-native';

import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '@/lib/domain/records';
import {
  buildCorporateAction,
  buildIncome,
  buildPortfolio,
  buildPurchase,
  buildSale,
  buildWatch,
} from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, selectDate, selectOption } from '@/test/screenActions';

const PURCHASES = [
  buildPurchase('2026-01-05', 100, 10_00, { fees: 1_00 }),
  buildPurchase('2026-01-06', 100, 12_00),
];
const WATCH = buildWatch({ id: getWatchId(DEFAULT_PORTFOLIO_ID, 'PETR4') });
const PRICED_WATCH = { ...WATCH, lastPrice: 13_00, lastPriceAt: '2027-01-08T15:00:00.000Z' };

function openPosition(records: SyncRecord[], ticker = 'PETR4') {
  return renderApp({ path: `/position/${ticker}`, records });
}

describe('figures', () => {
  it('averages two purchases with their fees', async () => {
    await openPosition(PURCHASES);

    expect(screen.getAllByText('200')[0]).toBeVisible();
    expect(screen.getByRole('button', { name: /Preço médio/ })).toHaveTextContent(/R\$ 11,005/);
  });

  it('keeps the average after a partial sale and shows its result', async () => {
    await openPosition([...PURCHASES, buildSale('2026-01-07', 50, 13_00)]);

    expect(screen.getByRole('button', { name: /Venda · 50/ })).toHaveTextContent(
      /\+R\$ 99,75PM R\$ 11,005$/,
    );
  });

  it('describes the chart in text', async () => {
    await openPosition(PURCHASES);

    expect(
      screen.getByRole('img', { name: /de R\$ 10,01 em 05\/01\/2026 a R\$ 11,005/ }),
    ).toBeVisible();
  });

  it('shows the realised result of a closed position', async () => {
    await openPosition([...PURCHASES, buildSale('2026-01-07', 200, 13_00)]);

    expect(screen.getByText('Encerrada')).toBeVisible();
    expect(screen.getByLabelText('+R$ 399,00')).toBeVisible();
  });

  it('says that a watched ticker has no trades', async () => {
    await openPosition([WATCH]);

    expect(screen.getByText('Nenhuma operação com PETR4')).toBeVisible();
  });

  it("states the tax's average when another portfolio changes it", async () => {
    const portfolio = buildPortfolio();
    const otherPurchase = buildPurchase('2026-01-07', 200, 20_00, { portfolioId: portfolio.id });

    await renderApp({
      path: `/position/PETR4?portfolioId=${DEFAULT_PORTFOLIO_ID}`,
      records: [portfolio, ...PURCHASES, otherPurchase],
    });

    expect(screen.getByText(/400 PETR4 com preço médio de R\$ 15,5025/)).toBeVisible();
  });

  it('lists the income in its own tab', async () => {
    await openPosition([...PURCHASES, buildIncome({ amount: 45_50 })]);

    await selectOption('Proventos');

    expect(screen.getByRole('button', { name: /Dividendo/ })).toHaveTextContent(/R\$ 45,50/);
  });

  it('shows the record-gone state for a deleted portfolio', async () => {
    await renderApp({ path: '/position/PETR4?portfolioId=deleted', records: PURCHASES });

    expect(screen.getByText('Este registro não existe mais')).toBeVisible();
  });
});

describe('last price', () => {
  it('previews the result while the price is typed', async () => {
    await openPosition(PURCHASES);
    await pressButton('Informar cotação');

    await fillField('Cotação', '13,00');

    expect(screen.getByText('+R$ 399,00')).toBeVisible();
  });

  it('values the position at the saved price', async () => {
    await openPosition(PURCHASES);
    await pressButton('Informar cotação');
    await fillField('Cotação', '13,00');

    await pressButton('Salvar');

    expect(await screen.findByLabelText('R$ 2.600,00')).toBeVisible();
  });

  it('values an index future at a price typed in points', async () => {
    const future = buildPurchase('2027-01-04', 1, 104_000_00, {
      ticker: 'WING27',
      amount: 20_800_00,
    });
    await openPosition([future], 'WING27');
    await pressButton('Informar cotação');
    await fillField('Cotação', '104.200');

    await pressButton('Salvar');

    expect(await screen.findByLabelText('+R$ 40,00')).toBeVisible();
  });

  it('refuses an empty price', async () => {
    await openPosition(PURCHASES);
    await pressButton('Informar cotação');

    await pressButton('Salvar');

    expect(screen.getByText('Informe uma cotação válida, como 35,10.')).toBeVisible();
  });

  it('returns to the invested amount when the price is cleared', async () => {
    await openPosition([...PURCHASES, PRICED_WATCH]);
    await pressButton('Cotação R$ 13,00 · 08/01');

    await pressButton('Apagar cotação');

    expect(await screen.findByLabelText('R$ 2.201,00')).toBeVisible();
  });
});

describe('corrections', () => {
  it('opens a history row in the trade form', async () => {
    await openPosition(PURCHASES);

    await pressButton(/Compra · 100.×.R\$.12,00/);

    expect(await screen.findByText('Editar operação')).toBeVisible();
  });

  it('sets an unknown asset class from its warning', async () => {
    await openPosition([buildPurchase('2026-01-05', 10, 100_00, { ticker: 'ZZZZ11' })], 'ZZZZ11');
    await pressButton('Informar classe');

    await selectOption(/^FII/);

    await screen.findByText('Classe salva. Imposto recalculado.');
    expect(await screen.findByRole('button', { name: /Classe do ativo/ })).toHaveTextContent(/FII/);
  });

  it('reopens an expired option when its expiry is corrected', async () => {
    await openPosition([buildPurchase('2026-11-10', 100, 85, { ticker: 'PETRL380' })], 'PETRL380');
    await selectDate(/Vencimento/, '17/12/2027');

    expect(await screen.findByLabelText('R$ 85,00')).toBeVisible();
    expect(screen.queryByText('Encerrada')).toBeNull();
  });

  it("leads from an option to its exercise's trade form", async () => {
    await openPosition([buildPurchase('2027-01-04', 300, 85, { ticker: 'PETRB380' })], 'PETRB380');

    await pressButton('Registrar exercício');

    expect(await screen.findByDisplayValue('PETRB380')).toBeVisible();
  });

  it('leads from a short stock to an opening balance of the missing quantity', async () => {
    await openPosition([buildSale('2026-03-02', 300, 10_00)]);

    await pressButton('Adicionar saldo inicial');

    expect(await screen.findByLabelText('Quantidade')).toHaveDisplayValue('300');
  });

  it('leads from an expired future to its closing sale', async () => {
    const future = buildPurchase('2026-12-01', 2, 128_500_00, {
      ticker: 'WINZ26',
      amount: 51_400_00,
    });
    await openPosition([future], 'WINZ26');

    await pressButton('Informar preço de liquidação');

    expect(await screen.findByRole('radio', { name: 'Venda' })).toBeChecked();
  });

  it('leads from an orphaned action to its form', async () => {
    await openPosition([...PURCHASES, buildCorporateAction({ date: '2025-12-01' })]);

    await pressButton('Revisar evento');

    expect(await screen.findByText('Editar evento')).toBeVisible();
  });
});

describe('removal', () => {
  it('says how many trades will be deleted', async () => {
    await openPosition(PURCHASES);

    await pressButton('Remover da carteira');

    expect(
      await screen.findByText(/As 2 operações de PETR4 em Principal serão excluídas/),
    ).toBeVisible();
  });

  it('deletes the trades and leaves the screen', async () => {
    await openPosition(PURCHASES);
    await pressButton('Remover da carteira');

    await pressButton('Excluir e remover');

    expect(await screen.findByText('Nenhuma operação ainda')).toBeVisible();
  });

  it('proposes moving the trades when another portfolio exists', async () => {
    await openPosition([...PURCHASES, buildPortfolio({ name: 'Dividendos' })]);

    await pressButton('Remover da carteira');

    expect(await screen.findByRole('radio', { name: /Mover para Dividendos/ })).toBeChecked();
  });
});
