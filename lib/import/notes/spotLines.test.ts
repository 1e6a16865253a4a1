import { buildLine, readGeneratedNote } from '@/test/notePdf/readGeneratedPdf';

async function readLine(overrides, layout?) {
  const note = await readGeneratedNote({ layout, lines: [buildLine(overrides)] });
  return note.lines[0];
}

describe('a trade line', () => {
  it('is a purchase when the side is C and the trailing mark is D', async () => {
    expect(await readLine({ side: 'buy' })).toMatchObject({ side: 'buy', isMarkedDayTrade: false });
  });

  it.each(['@', '@#', '#2', '#', 'H', 'H#'])('is kept with the flags %s', async (flags) => {
    expect(await readLine({ flags })).toMatchObject({
      securityText: 'PETROBRAS PN N2',
      quantity: 100,
      isMarkedDayTrade: false,
    });
  });

  it.each(['D', 'D#', '#D', 'D @'])('is a day trade with the flags %s', async (flags) => {
    expect(await readLine({ flags })).toMatchObject({
      securityText: 'PETROBRAS PN N2',
      isMarkedDayTrade: true,
    });
  });

  it.each([
    'MGLU3 ON',
    'USIMINAS PNAN1',
    'KLABIN S/A UNT',
    'FII KINEA CI',
    'FII VINCI LG VILG11 CI ER',
    'LOJAS RENNER ON EJ NM - LREN3',
    'CYRE3F ON NM',
    'FII RBR X',
  ])('keeps the security text %s', async (security) => {
    expect((await readLine({ security })).securityText).toBe(security);
  });

  it("keeps Inter's order of specification and name", async () => {
    const line = await readLine({ security: 'ITAUSA  PN EJS N1', market: 'FRA' }, 'inter');

    expect(line.securityText).toBe('PN EJS N1 ITAUSA');
  });

  it.each(['VISTA', 'FRACIONARIO', 'FRACIONÁRIO', 'VIS', 'FRA', 'LEILAO'])(
    'is a spot trade in the market %s',
    async (market) => {
      expect(await readLine({ market })).toMatchObject({
        market: 'spot',
        securityText: 'PETROBRAS PN N2',
      });
    },
  );

  it('ignores the term 01/00 of a spot trade', async () => {
    expect(await readLine({ term: '01/00' }, 'classic')).toMatchObject({
      securityText: 'PETROBRAS PN N2',
      expiryMonthId: null,
    });
  });

  it('takes its amount from the note when the price has six decimals', async () => {
    expect(await readLine({ quantity: 300, unitPrice: 1234.5678 }, 'listed')).toMatchObject({
      unitPrice: 1235,
      amount: 370_370,
    });
  });

  it('takes its amount from the note when the price is per 1,000 units', async () => {
    expect((await readLine({ quantity: 5000, unitPrice: 1200, amount: 6000 })).amount).toBe(6000);
  });

  it('is imported when a fixed-income ETF trades on the fixed-income venue', async () => {
    const line = await readLine({ venue: 'B3 RF LISTADO', security: 'IT NOW IMAB F11' });

    expect(line.securityText).toBe('IT NOW IMAB F11');
  });
});

describe('options', () => {
  it('are read with their type and expiry month', async () => {
    const note = await readGeneratedNote({
      layout: 'btg',
      lines: [
        buildLine({
          side: 'sell',
          market: 'OPCAO DE VENDA',
          term: '04/25',
          security: 'BBASP270  ON',
          unitPrice: 64,
        }),
        buildLine({
          market: 'OPCAO DE COMPRA',
          term: '01/26',
          security: 'PETRA412  PN',
          unitPrice: 18,
        }),
      ],
    });

    expect(note.lines).toMatchObject([
      { market: 'putOption', securityText: 'BBASP270 ON', expiryMonthId: '2025-04', amount: 6400 },
      { market: 'callOption', securityText: 'PETRA412 PN', expiryMonthId: '2026-01', amount: 1800 },
    ]);
  });

  it.each([
    ['EXERC OPC VENDA', 'putExercise'],
    ['EXERC OPC COMPRA', 'callExercise'],
  ])('are exercised in the market %s', async (market, expectedMarket) => {
    expect(await readLine({ market, security: 'VALEO560E', unitPrice: 5600 }, 'btg')).toMatchObject(
      {
        market: expectedMarket,
        securityText: 'VALEO560E',
        amount: 560_000,
      },
    );
  });
});

describe('an out-of-scope line', () => {
  it.each([
    ['forward', { market: 'TERMO', security: 'VALE ON NM' }, 'VALE ON NM'],
    ['fixedIncome', { venue: 'B3 RF LISTADO', security: 'VALE DEB' }, 'VALE DEB'],
    ['fixedIncome', { flags: 'B', security: 'CVRDA6' }, 'CVRDA6'],
    ['unsupportedMarket', { market: 'FUTURO', security: 'VALE ON' }, 'FUTURO VALE ON'],
  ])('is listed as %s and not imported', async (reason, overrides, securityText) => {
    const note = await readGeneratedNote({
      lines: [buildLine(), buildLine({ ...overrides, unitPrice: 5500 })],
    });

    expect(note.lines).toMatchObject([{ securityText: 'PETROBRAS PN N2' }]);
    expect(note.skippedLines).toEqual([{ page: 1, reason, securityText, amount: 550_000 }]);
  });
});
