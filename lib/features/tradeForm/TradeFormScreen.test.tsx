import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RecordStore } from '@/lib/db/recordStore';
import type { SyncRecord, Trade } from '@/lib/domain/records';
import {
  buildNote,
  buildNoteTrade,
  buildPayment,
  buildPortfolio,
  buildPurchase,
  buildSale,
} from '@/test/builders';
import { failNextSave } from '@/test/failNextSave';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';
import { pasteIntoFields, pressButton, selectDate, selectOption } from '@/test/screenActions';
import { listServerRecords } from '@/test/serverRecords';
import type { TestServices } from '@/test/testServices';

const PURCHASE = buildPurchase('2026-11-03', 100, 10_00, { fees: 1_00 });
const VALID_QUERY = 'ticker=PETR4&quantity=100&unitPrice=1200';

function openForm(query = '', records: SyncRecord[] = []) {
  return renderApp({ path: `/trade-form?${query}`, records });
}

async function expectSaveToStore(services: TestServices, expectedTrade: Partial<Trade>) {
  await pressButton('Salvar');
  await screen.findByText('Operação salva');
  await waitFor(async () => {
    const trades = await listServerRecords(services, 'trade');
    expect(trades).toContainEqual(expect.objectContaining(expectedTrade));
  });
}

afterEach(() => jest.restoreAllMocks());

describe('new trade', () => {
  it('saves a typed purchase under the ticker without its odd-lot F', async () => {
    const services = await openForm();

    await pasteIntoFields({ Ativo: 'petr4f', Quantidade: '1.000', Preço: '31,42', Custos: '1,50' });

    await expectSaveToStore(services, {
      date: '2027-01-10',
      ticker: 'PETR4',
      side: 'buy',
      quantity: 1000,
      amount: 31_420_00,
      fees: 1_50,
      source: 'manual',
    });
  });

  it('saves the defaults of its route', async () => {
    const portfolio = buildPortfolio();
    const query = `${VALID_QUERY}&side=sell&fees=250&date=2026-12-01&brokerId=xp`;

    const services = await openForm(`${query}&portfolioId=${portfolio.id}`, [portfolio]);

    await expectSaveToStore(services, {
      side: 'sell',
      fees: 2_50,
      date: '2026-12-01',
      brokerId: 'xp',
      portfolioId: portfolio.id,
    });
  });

  it('shows the record-gone state for an invalid route parameter', async () => {
    await openForm('date=2026-02-30');

    expect(screen.getByText('Este registro não existe mais')).toBeVisible();
  });

  it('names each missing field', async () => {
    await openForm();

    await pressButton('Salvar');

    expect(await screen.findByText('Informe o código do ativo, como PETR4.')).toBeVisible();
    expect(screen.getByText('Informe uma quantidade maior que zero.')).toBeVisible();
    expect(screen.getByText('Informe um preço maior que zero.')).toBeVisible();
  });

  it.each([
    ['date=2027-01-11', {}, 'A data não pode estar no futuro.'],
    ['', { Ativo: 'DI1F28' }, /^Este contrato futuro não é calculado/],
    ['', { Ativo: 'WINFUT' }, /^Inclua o mês e o ano/],
    ['', { Ativo: 'ZZZZ11' }, 'Escolha a classe do ativo.'],
    ['', { Quantidade: '100000000' }, /^O total não pode passar de/],
    ['tradeType=exercise&exercisedTicker=VALE3', {}, /^Informe uma opção/],
    ['tradeType=exercise&exercisedTicker=PETR2&side=sell', {}, /^Uma subscrição é sempre/],
  ])('refuses "%s" with %j', async (query, fields, expectedMessage) => {
    await openForm(`${VALID_QUERY}&${query}`);

    await pasteIntoFields(fields);
    await pressButton('Salvar');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('fills the ticker from a chip', async () => {
    await openForm('', [PURCHASE]);

    await pressButton('PETR4');

    expect(screen.getByLabelText('Ativo')).toHaveDisplayValue('PETR4');
  });

  it('saves the class of an unknown ticker in the same transaction', async () => {
    await openForm('ticker=ZZZZ11&quantity=10&unitPrice=9000');
    const saveRecords = jest.spyOn(RecordStore.prototype, 'saveRecords');

    await selectOption('FII');
    await pressButton('Salvar');
    await screen.findByText('Operação salva');

    expect(saveRecords.mock.calls).toMatchObject([
      [[{ recordType: 'trade' }, { recordType: 'instrument', id: 'ZZZZ11', assetClass: 'fii' }]],
    ]);
  });

  it("saves an option's corrected expiry", async () => {
    const services = await openForm('ticker=PETRB320&quantity=100&unitPrice=120');

    await selectDate(/^Vencimento da opção, 19\/02\/2027/, '18/02/2027');

    await expectSaveToStore(services, { expiryDate: '2027-02-18' });
  });

  it.each([
    ['WING27', '128.450', 128_450_00, 51_380_00],
    ['WDOG27', '5.432,5', 5_432_50, 108_650_00],
  ])('saves %s at %s points', async (ticker, points, unitPrice, amount) => {
    const services = await openForm();

    await pasteIntoFields({ Ativo: ticker, Contratos: '2', Pontos: points });

    await expectSaveToStore(services, { unitPrice, amount });
  });

  it('saves an exercise with the option that it closes', async () => {
    const call = buildPurchase('2027-01-04', 100, 1_20, { ticker: 'PETRA300' });
    const services = await openForm(VALID_QUERY, [call]);

    await pressButton('Tipo');
    await selectOption(/^Exercício/);
    await pressButton('PETRA300');

    await expectSaveToStore(services, { tradeType: 'exercise', exercisedTicker: 'PETRA300' });
  });

  it('saves an opening balance from an average price with four decimals', async () => {
    const services = await openForm('tradeType=openingBalance&ticker=ITSA4&quantity=1200');

    await pasteIntoFields({ 'Preço médio': '9,4275' });

    await expectSaveToStore(services, { tradeType: 'openingBalance', amount: 11_313_00 });
  });

  it('saves an opening balance with a total cost of zero', async () => {
    const services = await openForm('tradeType=openingBalance&ticker=ITSA4&quantity=1200');

    await selectOption('Sei o custo total');
    await pasteIntoFields({ 'Custo total': '0' });

    await expectSaveToStore(services, { quantity: 1200, amount: 0 });
  });

  it('saves once on a double tap', async () => {
    await openForm(VALID_QUERY);
    const saveRecords = jest.spyOn(RecordStore.prototype, 'saveRecords');
    const saveButton = screen.getByRole('button', { name: 'Salvar' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Operação salva');

    expect(saveRecords).toHaveBeenCalledTimes(1);
  });

  it('keeps the input for a retry after a failed save', async () => {
    const services = await openForm(VALID_QUERY);
    failNextSave();

    await pasteIntoFields({ Quantidade: '700' });
    await pressButton('Salvar');
    await screen.findByText('Não foi possível salvar');

    await expectSaveToStore(services, { quantity: 700 });
  });

  it('asks before discarding typed input', async () => {
    await renderApp({ path: '/trades' });
    await pressButton('Nova operação');

    await pasteIntoFields({ Ativo: 'PETR4' });
    await pressButton('Fechar');

    expect(await screen.findByText('Descartar alterações?')).toBeVisible();
  });
});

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

describe('stored trade', () => {
  const note = buildNote({ noteNumber: '4821' });
  const importedTrade = buildNoteTrade(note, { unitPrice: 10_12, amount: 1_012_35, sequence: 3 });

  it('says how much of a spreadsheet row counts when a note covers the rest', async () => {
    const row = buildPurchase(note.tradeDate, 300, 10_12, {
      source: 'b3sheet',
      brokerId: note.brokerId,
    });

    await openForm(`id=${row.id}`, [note, importedTrade, row]);

    expect(screen.getByText('Só 200 de 300 contam por aqui')).toBeVisible();
  });

  it("keeps an imported trade's note and exact amount when its fees change", async () => {
    const services = await openForm(`id=${importedTrade.id}`, [note, importedTrade]);
    expect(screen.getByText('Importada da nota 4821')).toBeVisible();

    await pasteIntoFields({ Custos: '2,00' });

    await expectSaveToStore(services, { fees: 2_00, amount: 1_012_35, noteId: note.id });
  });

  it("keeps an opening balance's cost that no average price reproduces", async () => {
    const balance: Trade = {
      ...PURCHASE,
      tradeType: 'openingBalance',
      quantity: 30_000,
      amount: 100_000_01,
    };
    const services = await openForm(`id=${balance.id}`, [balance]);

    await selectDate(/^Data do saldo/, '01/10/2026');

    await expectSaveToStore(services, { date: '2026-10-01', amount: 100_000_01 });
  });

  it('deletes the trade and closes', async () => {
    await renderApp({ path: '/trades', records: [PURCHASE] });
    await pressButton(/^PETR4/);

    await pressButton('Excluir operação');
    await pressButton('Excluir');

    expect(await screen.findByText('Nenhuma operação ainda')).toBeVisible();
  });

  it('says when another device deletes the trade', async () => {
    const { api } = await openForm(`id=${PURCHASE.id}`, [PURCHASE]);
    const session = await api.login(TEST_CREDENTIALS);
    const tombstone = { ...PURCHASE, deleted: true, updatedAt: '2027-01-10T15:00:00.000Z' };

    await act(() => api.push(session, [tombstone], session.dataGeneration));

    expect(await screen.findByText('Este registro não existe mais')).toBeVisible();
  });
});
