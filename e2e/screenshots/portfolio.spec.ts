import {
  buildPortfolio,
  buildPurchase,
  buildSale,
  buildTaxpayer,
  buildWatch,
} from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const PRICED_AT = '2027-01-08T20:00:00.000Z';
const DIVIDENDS = buildPortfolio();
const CLOSED = buildPortfolio({ name: 'Aposentadoria dos filhos e netos em 2050' });

function buildLastPrice(ticker: string, lastPrice: number) {
  return buildWatch({ ticker, lastPrice, lastPriceAt: PRICED_AT });
}

const INVESTOR_RECORDS = [
  DIVIDENDS,
  CLOSED,
  buildPurchase('2026-03-02', 800, 31_42, { ticker: 'PETR4' }),
  buildPurchase('2026-03-02', 300, 64_80, { ticker: 'VALE3' }),
  buildPurchase('2026-04-06', 500, 28_15, { ticker: 'ITUB4', fees: 4_30 }),
  buildPurchase('2026-05-04', 80, 158_20, { ticker: 'HGLG11' }),
  buildPurchase('2026-06-01', 50, 124_60, { ticker: 'BOVA11' }),
  buildPurchase('2026-06-01', 100, 41_05, { ticker: 'WEGE3' }),
  buildPurchase('2026-06-01', 400, 36_00, { ticker: 'TAEE11', portfolioId: DIVIDENDS.id }),
  buildPurchase('2026-11-03', 1000, 28_00, { ticker: 'BBAS3', portfolioId: CLOSED.id }),
  buildSale('2026-12-10', 1000, 30_00, { ticker: 'BBAS3', portfolioId: CLOSED.id }),
  buildLastPrice('PETR4', 35_10),
  buildLastPrice('VALE3', 61_25),
  buildLastPrice('ITUB4', 33_90),
  buildLastPrice('HGLG11', 161_45),
  buildLastPrice('BOVA11', 131_02),
  buildLastPrice('EGIE3', 42_18),
  buildWatch({ ticker: 'RADL3' }),
];

test('portfolio with positions', async ({ page }) => {
  await openApp(page, '/', INVESTOR_RECORDS);
  await captureScreen(page, 'portfolio');
  await captureScreen(page, 'portfolio-full', { height: 1500 });
  await captureScreen(page, 'portfolio-narrow', { width: 320, height: 1500 });

  await pressButton(page, 'Ocultar valores');
  await page.getByText('Acompanhando').scrollIntoViewIfNeeded();
  await captureScreen(page, 'portfolio-hidden-scrolled');
});

test('portfolio sheets', async ({ page }) => {
  await openApp(page, '/', INVESTOR_RECORDS);
  await pressButton(page, /^Trocar de carteira/);
  await captureScreen(page, 'portfolio-selector');

  await pressButton(page, 'Excluir Dividendos');
  await expect(page.getByText('Mover para Principal')).toBeVisible();
  await captureScreen(page, 'portfolio-delete');

  await pressButton(page, 'Cancelar');
  await pressButton(page, /^Trocar de carteira/);
  await page.getByRole('radio', { name: /Aposentadoria/ }).click();
  await captureScreen(page, 'portfolio-all-closed');

  await pressButton(page, 'Adicionar ativo');
  await page.getByRole('textbox', { name: 'Ativo' }).fill('pet');
  await captureScreen(page, 'portfolio-add-ticker');
});

test('portfolio with large, short and future positions', async ({ page }) => {
  await openApp(page, '/', [
    buildPurchase('2026-02-02', 1_111_111, 45_00, { ticker: 'PETR4', fees: 9_999_99 }),
    buildPurchase('2026-02-02', 900_000, 12_34, { ticker: 'ITSA4' }),
    buildSale('2026-10-05', 300, 64_80, { ticker: 'VALE3' }),
    buildPurchase('2027-01-05', 2, 128_500_00, { ticker: 'WING27', amount: 51_400_00 }),
    buildPurchase('2026-08-03', 1000, 28_00, { ticker: 'BBAS3' }),
    buildSale('2026-09-10', 1000, 30_00, { ticker: 'BBAS3' }),
    buildLastPrice('PETR4', 89_99),
    buildLastPrice('WING27', 129_100_00),
  ]);
  await captureScreen(page, 'portfolio-large', { height: 1250 });
  await captureScreen(page, 'portfolio-large-narrow', { width: 320, height: 1400 });
});

test('portfolio empty and offline', async ({ page, context }) => {
  await openApp(page);
  await captureScreen(page, 'portfolio-empty');

  await pressButton(page, /^Já investia antes/);
  await captureScreen(page, 'starting-point-empty');

  await pressButton(page, 'Voltar');
  await context.setOffline(true);
  await pressButton(page, 'Adicionar ativo');
  await page.getByRole('textbox', { name: 'Ativo' }).fill('WEGE3');
  await pressButton(page, 'Adicionar');
  await expect(page.getByText('WEGE3 adicionado')).toBeVisible();
  await expect(page.getByText('WEGE3 adicionado')).toBeHidden();
  await captureScreen(page, 'portfolio-watching-offline');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('portfolio', async ({ page }) => {
    await openApp(page, '/', INVESTOR_RECORDS);
    await expect(page.getByText('Portfolio value')).toBeVisible();
    await captureScreen(page, 'portfolio-english');
  });
});

test('portfolio management', async ({ page }) => {
  await openApp(page, '/portfolios', INVESTOR_RECORDS);
  await captureScreen(page, 'portfolios');

  await pressButton(page, 'Nova carteira');
  await page.getByRole('textbox', { name: 'Nome' }).fill('dividendos');
  await pressButton(page, 'Criar carteira');
  await captureScreen(page, 'portfolios-name-error', { width: 320, height: 568 });
});

test('starting point', async ({ page }) => {
  await openApp(page, '/starting-point', [
    buildPurchase('2025-12-31', 800, 31_42, { tradeType: 'openingBalance' }),
    buildPurchase('2025-12-31', 120, 158_20, { tradeType: 'openingBalance', ticker: 'HGLG11' }),
    buildSale('2026-03-02', 300, 64_80, { ticker: 'VALE3' }),
    buildTaxpayer({ openingLosses: { swing: 4_320_55, dayTrade: 0, realEstateFund: 310_00 } }),
  ]);
  await captureScreen(page, 'starting-point', { height: 950 });
  await captureScreen(page, 'starting-point-narrow', { width: 320, height: 1050 });

  await pressButton(page, /^Swing trade/);
  await captureScreen(page, 'starting-point-losses');
});
