import { buildLegacyTradesSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

import { readSheet } from './readSheet';

async function readTrades(rows) {
  return (await readSheet(buildTradesSheet(rows))).trades;
}

describe('Negociação', () => {
  it('reads every field of a spot trade', async () => {
    const trades = await readTrades([{ side: 'sell', quantity: 200, unitPrice: 31.47 }]);

    expect(trades).toEqual([
      {
        rowNumber: 2,
        date: '2025-03-10',
        side: 'sell',
        market: 'spot',
        ticker: 'PETR4',
        institution: 'XP INVESTIMENTOS CCTVM S/A',
        quantity: 200,
        unitPrice: 3147,
        amount: 629400,
        expiryDate: null,
      },
    ]);
  });

  it('removes the odd-lot suffix', async () => {
    const trades = await readTrades([{ market: 'Mercado Fracionário', ticker: 'WEGE3F' }]);

    expect(trades).toMatchObject([{ market: 'spot', ticker: 'WEGE3' }]);
  });

  it('keeps identical rows as distinct trades', async () => {
    const trades = await readTrades([{}, {}]);

    expect(trades).toHaveLength(2);
  });

  it("reverses B3's newest-first order within a day", async () => {
    const trades = await readTrades([{ unitPrice: 10 }, { unitPrice: 11 }, { unitPrice: 12 }]);

    expect(trades.map((trade) => trade.unitPrice)).toEqual([1000, 1100, 1200]);
  });

  it('keeps the printed amount when the price has more than two decimals', async () => {
    const trades = await readTrades([{ quantity: 200, unitPrice: 1.005 }]);

    expect(trades).toMatchObject([{ unitPrice: 101, amount: 20100 }]);
  });

  it('accepts a price that is quoted per thousand shares', async () => {
    const trades = await readTrades([{ quantity: 50_000, unitPrice: 2, amount: 100 }]);

    expect(trades).toMatchObject([{ quantity: 50_000, amount: 10000 }]);
  });

  it("reads an option's expiry", async () => {
    const trades = await readTrades([
      { market: 'Opção de Compra sobre Ações', ticker: 'PETRD320', expiryDate: '2025-04-17' },
    ]);

    expect(trades).toMatchObject([{ market: 'option', expiryDate: '2025-04-17' }]);
  });

  it('ignores an expiry on a spot row', async () => {
    const trades = await readTrades([{ expiryDate: '2025-03-10' }]);

    expect(trades).toMatchObject([{ expiryDate: null }]);
  });

  it("keeps an exercise's printed code", async () => {
    const trades = await readTrades([
      { market: 'Exercício de Opção de Venda', ticker: 'PETRO300E' },
    ]);

    expect(trades).toMatchObject([{ market: 'exercise', ticker: 'PETRO300E' }]);
  });

  it("reads a future's amount with its point value", async () => {
    const trades = await readTrades([
      { market: 'Futuro', ticker: 'WINJ25', quantity: 2, unitPrice: 125_000, amount: 50_000 },
    ]);

    expect(trades).toMatchObject([{ market: 'future', unitPrice: 12_500_000, amount: 5_000_000 }]);
  });

  it.each([
    ['Termo de Ação', 'PETR4T', 'forward'],
    ['Renda Fixa', 'VALE18', 'fixedIncome'],
    ['Futuro', 'WSPH25', 'unsupportedFuture'],
  ])('lists a row of %s in %s as skipped', async (market, ticker, reason) => {
    const sheet = await readSheet(buildTradesSheet([{ market, ticker }]));

    expect(sheet).toEqual({
      layout: 'trades',
      trades: [],
      skippedRows: [{ rowNumber: 2, reason, description: `${market} · ${ticker}` }],
    });
  });

  it.each([
    ['an unknown market', { market: 'Balcão' }, 'invalidCell', 'Mercado'],
    ['an impossible date', { date: '2025-02-30' }, 'invalidCell', 'Data do Negócio'],
    ['an invalid ticker', { ticker: 'P?' }, 'invalidCell', 'Código de Negociação'],
    ['a fractional quantity', { quantity: 1.5 }, 'invalidCell', 'Quantidade'],
    ['a negative quantity', { quantity: -100 }, 'invalidCell', 'Quantidade'],
    ['a zero price', { unitPrice: 0 }, 'invalidCell', 'Preço'],
    ['an amount that is not quantity times price', { amount: 300 }, 'amountMismatch', 'Valor'],
  ])('names the row and column of %s', async (_name, invalidRow, code, column) => {
    await expect(readTrades([invalidRow, {}])).rejects.toMatchObject({
      code,
      details: { row: 3, column },
    });
  });
});

describe('InfoCEI', () => {
  it('reads trades in file order, with the broker named above the table', async () => {
    const bytes = buildLegacyTradesSheet([
      { date: '2018-06-04', institution: 'CORRETORA DE TESTE', quantity: 300 },
      { date: '2018-06-04', side: 'sell', market: 'Merc. Fracionário', ticker: 'PETR4F' },
    ]);

    expect(await readSheet(bytes)).toMatchObject({
      layout: 'legacyTrades',
      trades: [
        { date: '2018-06-04', side: 'buy', quantity: 300, institution: 'CORRETORA DE TESTE' },
        { date: '2018-06-04', side: 'sell', ticker: 'PETR4', institution: 'CORRETORA DE TESTE' },
      ],
    });
  });
});
