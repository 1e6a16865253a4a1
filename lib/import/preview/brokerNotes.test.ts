import { createImporter } from '@/test/importer';
import { layOutNote, renderPdf } from '@/test/notePdf/buildNotePdf';
import { buildLine, buildLines, replaceText } from '@/test/notePdf/readGeneratedPdf';
import type { NoteFixture, PlacedPage } from '@/test/notePdf/types';

const AGORA = {
  name: 'AGORA CORRETORA DE TITULOS E VALORES MOBILIARIOS S/A',
  cnpj: '74.014.747/0001-35',
};
const RICO = { name: 'Rico Investimentos -GrupoXP', cnpj: '02.332.886/0016-82' };

async function importPages(pages: PlacedPage[]) {
  const importer = await createImporter();
  await importer.importFiles([await renderPdf(pages)]);
  return importer.getRecords();
}

const importNote = (note: NoteFixture) => importPages(layOutNote(note));

describe('a spot note, from PDF to saved records', () => {
  it("charges Ágora's ISS, which has no debit mark", async () => {
    const [page] = layOutNote({
      layout: 'classic',
      broker: AGORA,
      tradeDate: '2009-06-02',
      settlementDate: '2009-06-05',
      lines: [buildLine({ security: 'GERDAU  PN N1', flags: 'H' })],
      fees: { Corretagem: 15_00, 'ISS ( RIO DE JANEIRO )': 30 },
    });
    const issRow = page.find(({ text }) => text.startsWith('ISS ( RIO'));

    const records = await importPages([
      page.filter(({ text, y }) => y !== issRow.y || text !== 'D'),
    ]);

    expect(records.trade).toMatchObject([{ brokerId: 'agora', ticker: 'GGBR4', fees: 15_30 }]);
  });

  it.each([
    ['bb', 'HEDGEBS  CI ER', 'HGBS11'],
    ['bb', 'FII KINEA RI  CI ER', 'KNCR11'],
    ['bb', 'LOJAS RENNER  ON EJ NM - LREN3', 'LREN3'],
    ['listed', 'FII HEDGEBS  HGBS11  CI ER', 'HGBS11'],
    ['interWeb', 'KLBN11F UNT N2', 'KLBN11'],
    ['xp', 'USIMINAS  PNAN1', 'USIM5'],
    ['xp', 'MGLU3 ON', 'MGLU3'],
  ] as const)('in the %s layout reads "%s" as %s', async (layout, security, ticker) => {
    const records = await importNote({ layout, lines: [buildLine({ security })] });

    expect(records.trade).toMatchObject([{ ticker, quantity: 100, amount: 1_000_00 }]);
  });

  it("reads Rico's older print, which has no spaces between words", async () => {
    const pages = layOutNote({
      broker: RICO,
      lines: [buildLine({ side: 'sell', security: 'SIDNACIONAL  ON', flags: 'H#' })],
      withheldTax: 5,
    });

    const records = await importPages(replaceText(pages, / (?=à vista|Negócios|NEGOCIAÇÃO)/, ''));

    expect(records).toMatchObject({
      note: [{ brokerId: 'rico', withheldTax: 5 }],
      trade: [{ ticker: 'CSNA3', side: 'sell' }],
    });
  });

  it("keeps the day-trade marks and the deducted withheld tax of XP's two-page note", async () => {
    const records = await importNote({
      lines: [
        ...buildLines(18).map((line) => ({ ...line, flags: 'D' })),
        buildLine({ side: 'sell', quantity: 1800, flags: 'D#' }),
        buildLine({ side: 'sell', security: 'COPASA  ON NM', quantity: 4000, flags: '@' }),
      ],
      fees: { Emolumentos: 3_80, 'Taxa de Transf. de Ativos': 1_04 },
      withheldTax: 2_00,
      deductedTaxes: ['withheldTax'],
    });

    expect(records.note).toMatchObject([{ fees: 4_84, withheldTax: 2_00 }]);
    expect(records.trade.filter((trade) => trade.isMarkedDayTrade)).toHaveLength(19);
  });

  it("saves BTG's written put with the expiry of its printed month", async () => {
    const put = { market: 'OPCAO DE VENDA', term: '04/25', security: 'BBASP270  ON' };

    const records = await importNote({
      layout: 'btg',
      tradeDate: '2025-03-10',
      lines: [buildLine({ ...put, side: 'sell', unitPrice: 64 })],
    });

    expect(records.trade).toMatchObject([
      { brokerId: 'btg', ticker: 'BBASP270', amount: 64_00, expiryDate: '2025-04-17' },
    ]);
  });

  it("saves BTG's exercised put as a purchase of the stock", async () => {
    const records = await importNote({
      layout: 'btg',
      lines: [buildLine({ market: 'EXERC OPC VENDA', security: 'WEGEO480E', unitPrice: 48_00 })],
    });

    expect(records.trade).toMatchObject([
      { tradeType: 'exercise', side: 'buy', ticker: 'WEGE3', exercisedTicker: 'WEGEO480' },
    ]);
  });
});

describe('a BM&F note, from PDF to saved records', () => {
  it.each(['xpFutures', 'btgFutures'] as const)(
    'in the %s layout values a day trade by its points',
    async (layout) => {
      const contract = { security: 'WINJ25', quantity: 2, market: 'DAY TRADE' };

      const records = await importNote({
        layout,
        lines: [
          { ...contract, side: 'buy', unitPrice: 128_100_00, amount: 80_00 },
          { ...contract, side: 'sell', unitPrice: 128_250_00, amount: -20_00 },
        ],
      });

      expect(records.trade).toMatchObject([{ amount: 51_240_00 }, { amount: 51_300_00 }]);
    },
  );

  it('saves the trade beside a daily settlement of a negative quantity', async () => {
    const corn = { security: 'CCM K25', expiryDate: '2025-05-15' };

    const records = await importNote({
      layout: 'xpFutures',
      lines: [
        { ...corn, side: 'sell', quantity: -3, unitPrice: 80_10, market: 'AJUPOS', amount: 540_00 },
        { ...corn, side: 'buy', quantity: 1, unitPrice: 80_50, amount: -180_00 },
      ],
    });

    expect(records.trade).toMatchObject([{ ticker: 'CCMK25', quantity: 1, amount: 36_225_00 }]);
  });
});
