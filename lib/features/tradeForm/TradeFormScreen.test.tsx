import { fireEvent, screen } from '@testing-library/react-native';

import { RecordStore } from '@/lib/db/recordStore';
import { buildPortfolio, buildPurchase } from '@/test/builders';
import { failNextSave } from '@/test/failNextSave';
import { renderApp } from '@/test/renderApp';
import { pasteIntoFields, pressButton, selectDate, selectOption } from '@/test/screenActions';
import { expectSaveToStore, openForm, PURCHASE, VALID_QUERY } from '@/test/tradeFormScreen';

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
