import { screen } from '@testing-library/react-native';

import type { SyncRecord } from '@/lib/domain/records';
import { buildPurchase, buildSale, buildTaxpayer } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/screenActions';

const PURCHASE = buildPurchase('2026-01-05', 1000, 27_00);
const EXEMPT_GAIN_IN_JANUARY = [
  buildPurchase('2026-03-02', 200, 50_00, { ticker: 'VALE3' }),
  buildSale('2027-01-05', 200, 60_00, { ticker: 'VALE3' }),
];

async function simulateSaleAt30(records: SyncRecord[] = []) {
  await renderApp({ path: '/position/PETR4', records: [PURCHASE, ...records] });
  await pressButton('Simular venda');
  await screen.findByLabelText('Preço de venda');
  await fillField('Preço de venda', '30,00');
}

it('shows the result after fees', async () => {
  await simulateSaleAt30();

  await fillField('Custos', '12,00');

  expect(await screen.findByLabelText('+R$ 2.988,00')).toBeVisible();
});

it("shows the increase in this month's tax", async () => {
  await simulateSaleAt30();

  expect(await screen.findByText('R$ 448,50 a mais de imposto em janeiro')).toBeVisible();
});

it('shows the losses that the sale would use', async () => {
  await simulateSaleAt30([
    buildTaxpayer({ openingLosses: { swing: 850_00, dayTrade: 0, realEstateFund: 0 } }),
  ]);

  expect(await screen.findByText('R$ 850,00')).toBeVisible();
});

it("warns that the month's earlier gain becomes taxable", async () => {
  await simulateSaleAt30(EXEMPT_GAIN_IN_JANUARY);

  expect(
    await screen.findByText(/O lucro de R\$ 2\.000,00 que você já teve em janeiro/),
  ).toBeVisible();
});

it('offers the largest quantity that stays exempt', async () => {
  await simulateSaleAt30(EXEMPT_GAIN_IN_JANUARY);

  await pressButton('Simular com 266');

  expect(await screen.findByText('O imposto de janeiro não muda')).toBeVisible();
});

it("matches today's purchase at its broker as a day trade", async () => {
  await simulateSaleAt30([buildPurchase('2027-01-10', 100, 29_00, { brokerId: 'xp' })]);

  expect(await screen.findByText('Conta como day trade')).toBeVisible();
});

it('refuses more than the held quantity', async () => {
  await simulateSaleAt30();

  await fillField('Quantidade', '1.001');

  expect(await screen.findByText('Informe de 1 a 1.000, a quantidade que você tem.')).toBeVisible();
});

it('leaves the position unchanged', async () => {
  await simulateSaleAt30();

  await pressButton('Voltar');

  expect(await screen.findByLabelText('R$ 27.000,00')).toBeVisible();
});

it('turns the simulated sale into a trade', async () => {
  await simulateSaleAt30();

  await pressButton('Registrar esta venda');
  await pressButton('Salvar');

  expect(await screen.findByRole('button', { name: /Venda · 1\.000/ })).toHaveTextContent(
    /\+R\$ 3\.000,00/,
  );
});

it('explains that a closed position has nothing to sell', async () => {
  await renderApp({ path: '/simulator/VALE3', records: EXEMPT_GAIN_IN_JANUARY });

  expect(screen.getByText('Nada de VALE3 para vender')).toBeVisible();
});
