import { layOutNote } from '@/test/notePdf/buildNotePdf';
import { readGeneratedNote, readPages, replaceText } from '@/test/notePdf/readGeneratedPdf';

/** The settlement price is 128,300 points, and a point is worth R$ 0.20. */
const INDEX = { security: 'WINJ25', quantity: 2, market: 'DAY TRADE' };
const DAY_TRADE = [
  { ...INDEX, side: 'buy', unitPrice: 12_810_000, amount: 8000, flags: '@' },
  { ...INDEX, side: 'sell', unitPrice: 12_825_000, amount: -2000 },
];
const CORN = { security: 'CCM K25', expiryDate: '2025-05-15' };
const DAILY_SETTLEMENT = {
  ...CORN,
  side: 'sell',
  quantity: -3,
  unitPrice: 8010,
  market: 'AJUPOS',
  amount: 54_000,
};
const MISMATCH = { notes: [], failures: [{ code: 'totalsMismatch', page: 1, layout: 'futures' }] };

describe('a BM&F note', () => {
  it.each([
    ['xpFutures', 'Impostos'],
    ['btgFutures', 'I.S.S'],
  ])('gives its trades, fees and day-trade tax in the %s layout', async (layout, taxLabel) => {
    const note = await readGeneratedNote({
      layout,
      noteNumber: '2.000.417',
      lines: DAY_TRADE,
      fees: {
        'Taxa operacional': 80,
        'Taxa registro BM&F': 64,
        'Taxas BM&F (emol+f.gar)': 36,
        [taxLabel]: 8,
      },
      dayTradeWithheldTax: 58,
    });

    const line = {
      page: 1,
      market: 'future',
      securityText: 'WINJ25',
      quantity: 2,
      amount: null,
      expiryMonthId: null,
      expiryDate: '2025-04-16',
      isMarkedDayTrade: true,
    };
    expect(note.lines).toEqual([
      { ...line, side: 'buy', unitPrice: 12_810_000 },
      { ...line, side: 'sell', unitPrice: 12_825_000 },
    ]);
    expect(note).toMatchObject({
      noteNumber: '2000417',
      fees: 188,
      withheldTax: 0,
      dayTradeWithheldTax: 58,
      netAmount: 5754,
    });
  });

  it('reads the kind DAYTRADE without a space', async () => {
    const lines = DAY_TRADE.map((line) => ({ ...line, market: 'DAYTRADE' }));

    const note = await readGeneratedNote({ layout: 'xpFutures', lines });

    expect(note.lines).toMatchObject([{ isMarkedDayTrade: true }, { isMarkedDayTrade: true }]);
  });

  it('does not count a daily settlement as a trade', async () => {
    const purchase = { ...CORN, side: 'buy', quantity: 1, unitPrice: 8050, amount: -18_000 };

    const note = await readGeneratedNote({
      layout: 'xpFutures',
      lines: [DAILY_SETTLEMENT, purchase],
    });

    expect(note.lines).toMatchObject([
      { securityText: 'CCM K25', side: 'buy', isMarkedDayTrade: false },
    ]);
    expect(note.skippedLines).toEqual([
      { page: 1, reason: 'dailySettlement', securityText: 'CCM K25', amount: 54_000 },
    ]);
  });

  it('keeps the fees and withheld tax of a note with only a daily settlement', async () => {
    const note = await readGeneratedNote({
      layout: 'xpFutures',
      lines: [DAILY_SETTLEMENT],
      fees: { 'Taxas BM&F (emol+f.gar)': 12 },
      withheldTax: 3,
    });

    expect(note).toMatchObject({ lines: [], fees: 12, withheldTax: 3, netAmount: 53_988 });
  });

  it('lists a dollar-quoted contract as unsupported', async () => {
    const lines = [
      { security: 'ICFK25', side: 'buy', quantity: 1, unitPrice: 47_000, amount: 900 },
    ];

    const note = await readGeneratedNote({ layout: 'xpFutures', lines });

    expect(note).toMatchObject({ lines: [], skippedLines: [{ reason: 'unsupportedMarket' }] });
  });

  it('continues on a second page', async () => {
    const lines = Array.from({ length: 20 }, () => DAY_TRADE).flat();

    const note = await readGeneratedNote({ layout: 'xpFutures', lines });

    expect(note.lines).toHaveLength(40);
    expect(note.pages).toEqual([1, 2]);
  });

  it('is refused when a price contradicts the settlement value of its line', async () => {
    const pages = layOutNote({ layout: 'xpFutures', lines: DAY_TRADE });

    expect(await readPages(replaceText(pages, '128.100,0000', '128.700,0000'))).toEqual(MISMATCH);
  });

  it('is refused when its day trades leave a position', async () => {
    expect(await readPages(layOutNote({ layout: 'xpFutures', lines: [DAY_TRADE[0]] }))).toEqual(
      MISMATCH,
    );
  });
});
