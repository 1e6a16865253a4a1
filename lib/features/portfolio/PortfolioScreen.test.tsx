import { act, screen } from '@testing-library/react-native';

import { i18n } from '@/lib/i18n/i18n';
import { buildPortfolio, buildPurchase, buildSale, buildWatch } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/screenActions';

const PETR4_PURCHASE = buildPurchase('2026-03-02', 200, 31_42);
const VALE3_PURCHASE = buildPurchase('2026-03-02', 200, 60_00, { ticker: 'VALE3' });
const PETR4_PRICE = buildWatch({ lastPrice: 35_10, lastPriceAt: '2027-01-08T20:00:00.000Z' });
const TAXABLE_DECEMBER = [
  buildPurchase('2026-11-03', 1000, 28_00, { ticker: 'BBAS3' }),
  buildSale('2026-12-10', 1000, 30_00, { ticker: 'BBAS3' }),
];

/** FlashList positions recycled cells absolutely, so the tree order is not the displayed order. */
function getRowIndex(ticker: string) {
  let element = screen.getByRole('button', { name: new RegExp(`^${ticker}`) }).parent;
  while (element && element.props.index === undefined) element = element.parent;
  return element?.props.index;
}

describe('empty portfolio', () => {
  it('offers Import and Add trade to a new account', async () => {
    await renderApp();

    expect(screen.getByText('Nenhuma operação ainda')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Importar' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Adicionar operação' })).toBeVisible();
  });

  it('says "No trades yet" in English', async () => {
    await renderApp();

    await act(() => i18n.changeLanguage('en'));

    expect(screen.getByText('No trades yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add trade' })).toBeVisible();
  });

  it('leads to the starting point', async () => {
    await renderApp();

    await pressButton(/Já investia antes/);

    expect(await screen.findByRole('heading', { name: 'Ponto de partida' })).toBeVisible();
  });

  it('leads to Performance when every position is closed', async () => {
    await renderApp({ records: TAXABLE_DECEMBER });

    await pressButton('Ver desempenho');

    expect(screen.getByRole('tab', { name: 'Desempenho' })).toBeSelected();
  });
});

describe('positions', () => {
  it("shows a position's quantity, average price, cost and unrealized result", async () => {
    await renderApp({ records: [PETR4_PURCHASE, PETR4_PRICE] });

    const row = screen.getByRole('button', { name: /^PETR4/ });

    expect(row).toHaveTextContent(/200 ações · PM R\$ 31,42.*Investido R\$ 6\.284,00/);
    expect(row).toHaveTextContent(/R\$ 7\.020,00.*R\$ 736,00 \(11,7%\).*Último R\$ 35,10/);
  });

  it('counts a position without a last price at cost and says so', async () => {
    await renderApp({ records: [PETR4_PURCHASE, PETR4_PRICE, VALE3_PURCHASE] });

    expect(screen.getByLabelText('R$ 19.020,00')).toBeVisible();
    expect(screen.getByText('1 ativo sem cotação, contado pelo custo')).toBeVisible();
  });

  it('describes the allocation in text', async () => {
    await renderApp({ records: [PETR4_PURCHASE, VALE3_PURCHASE] });

    expect(screen.getByLabelText(/VALE3 65,6%, PETR4 34,4%/)).toBeVisible();
  });

  it('values the portfolio at a typed last price', async () => {
    await renderApp({ records: [PETR4_PURCHASE] });

    await pressButton('Informar cotação de PETR4');
    await fillField('Cotação', '35,10');
    await pressButton('Salvar');

    expect(await screen.findByLabelText('R$ 7.020,00')).toBeVisible();
  });

  it('lists the largest position first', async () => {
    await renderApp({ records: [PETR4_PURCHASE, VALE3_PURCHASE] });

    expect([getRowIndex('VALE3'), getRowIndex('PETR4')]).toEqual([0, 1]);
  });

  it('sorts by ticker on request', async () => {
    await renderApp({ records: [PETR4_PURCHASE, VALE3_PURCHASE] });

    await selectOption('A–Z');

    expect([getRowIndex('PETR4'), getRowIndex('VALE3')]).toEqual([0, 1]);
  });

  it('opens a position', async () => {
    await renderApp({ records: [PETR4_PURCHASE] });

    await pressButton(/^PETR4/);

    expect(await screen.findByRole('heading', { name: 'PETR4' })).toBeVisible();
  });

  it('hides every amount', async () => {
    await renderApp({ records: [PETR4_PURCHASE, PETR4_PRICE, ...TAXABLE_DECEMBER] });

    await pressButton('Ocultar valores');

    expect(screen.getByLabelText('Valor oculto')).toBeVisible();
    expect(screen.queryAllByText(/R\$\s\d/)).toEqual([]);
  });

  it('offers an opening balance for a sale without a purchase', async () => {
    await renderApp({ records: [buildSale('2026-03-02', 300, 35_00)] });

    await pressButton(/Falta uma compra de PETR4/);

    expect(await screen.findByRole('heading', { name: 'Novo saldo inicial' })).toBeVisible();
  });

  it('marks a short position without a warning when another portfolio holds the shares', async () => {
    const portfolio = buildPortfolio();
    const purchase = buildPurchase('2026-02-02', 300, 30_00, { portfolioId: portfolio.id });
    await renderApp({ records: [portfolio, purchase, buildSale('2026-03-02', 300, 35_00)] });

    expect(screen.getByText('Vendido')).toBeVisible();
    expect(screen.queryByText(/Falta uma compra/)).toBeNull();
  });
});

describe('tax banner', () => {
  it('names the month, the amount and the due date', async () => {
    await renderApp({ records: TAXABLE_DECEMBER });

    expect(screen.getByText('DARF de dezembro · R$ 298,50')).toBeVisible();
    expect(screen.getByText('Vence em 29/01')).toBeVisible();
  });

  it('says when the tax was due', async () => {
    await renderApp({ records: TAXABLE_DECEMBER, today: '2027-02-01' });

    expect(screen.getByText('Venceu em 29/01/2027')).toBeVisible();
  });

  it('adds up several months', async () => {
    const taxableOctober = [
      buildPurchase('2026-09-01', 1000, 29_00),
      buildSale('2026-10-01', 1000, 30_00),
    ];
    await renderApp({ records: [...taxableOctober, ...TAXABLE_DECEMBER] });

    expect(screen.getByText('2 DARFs a pagar · R$ 447,00')).toBeVisible();
    expect(screen.getByText('R$ 148,50 em atraso')).toBeVisible();
  });

  it('is absent when nothing is owed', async () => {
    await renderApp({ records: [PETR4_PURCHASE] });

    expect(screen.queryByText(/DARF/)).toBeNull();
  });
});

describe('watched tickers', () => {
  async function addTicker(text: string) {
    await pressButton('Adicionar ativo');
    await fillField('Ativo', text);
    await pressButton('Adicionar');
  }

  it('adds a ticker without a trade', async () => {
    await renderApp();

    await addTicker('wege3');

    expect(await screen.findByRole('button', { name: /^WEGE3/ })).toBeVisible();
  });

  it('refuses a ticker that the portfolio already lists', async () => {
    await renderApp({ records: [PETR4_PURCHASE, PETR4_PRICE] });

    await addTicker('PETR4');

    expect(await screen.findByText('Este ativo já está na carteira.')).toBeVisible();
  });
});
