import { buildInstrument } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildTradesSheet } from '@/test/sheets/buildSheets';

const UNKNOWN_NAME = 'EMPRESA NOVA ON NM';

function buildPdf(securities: string[], noteNumber = '1001') {
  const lines = securities.map((security) => ({
    side: 'buy' as const,
    security,
    quantity: 100,
    unitPrice: 10_00,
  }));
  return buildNotePdf([{ noteNumber, tradeDate: '2025-03-10', lines }]);
}

describe('tickers and classes', () => {
  it('reads a printed ticker', async () => {
    const importer = await createImporter();

    await importer.importFiles([await buildPdf(['MGLU3 ON'])]);

    expect(importer.getQuantities()).toEqual({ MGLU3: 100 });
  });

  it('distinguishes a unit, an FII and an ETF although all end in 11', async () => {
    const importer = await createImporter();

    await importer.importFiles([
      await buildPdf(['KLABIN S/A UNT', 'FII KINEA CI', 'ISHARES BOVA CI']),
    ]);

    expect(importer.getCalculation().ledger.positions).toMatchObject([
      { ticker: 'BOVA11', assetClass: 'etf' },
      { ticker: 'KLBN11', assetClass: 'unit' },
      { ticker: 'KNRI11', assetClass: 'fii' },
    ]);
  });
});

describe('questions', () => {
  it('asks once about a name that several lines and files print', async () => {
    const importer = await createImporter();
    const firstPdf = await buildPdf([UNKNOWN_NAME, UNKNOWN_NAME]);
    const secondPdf = await buildPdf(['EMPRESA NOVA ON ED NM'], '1002');

    const { questions } = await importer.previewFiles([firstPdf, secondPdf]);

    expect(questions).toMatchObject([{ type: 'unknownName', id: 'EMPRESANOVAON', answer: null }]);
  });

  it('imports nothing from a file with an unanswered question, and all of the others', async () => {
    const importer = await createImporter();
    const blockedPdf = await buildPdf(['VALE ON NM', UNKNOWN_NAME]);

    await importer.importFiles([blockedPdf, await buildPdf(['PETROBRAS PN N2'], '1002')]);

    expect(importer.getQuantities()).toEqual({ PETR4: 100 });
  });

  it('stores the ticker for later imports', async () => {
    const importer = await createImporter();
    const answers = { tickers: { EMPRESANOVAON: ' novz3f' } };
    await importer.importFiles([await buildPdf([UNKNOWN_NAME])], answers);

    await importer.importFiles([await buildPdf([UNKNOWN_NAME], '1002')]);

    expect(importer.getQuantities()).toEqual({ NOVZ3: 200 });
  });

  it('keeps what the user already recorded about the answered ticker', async () => {
    const instrument = buildInstrument({ tradingNames: ['ANTIGOCI'], companyName: 'Fundo Z' });
    const importer = await createImporter([instrument]);

    await importer.importFiles([await buildPdf(['NOVO CI'])], { tickers: { NOVOCI: 'ZZZZ11' } });

    expect(importer.getRecords().instrument).toMatchObject([
      { assetClass: 'fii', tradingNames: ['ANTIGOCI', 'NOVOCI'], companyName: 'Fundo Z' },
    ]);
  });

  it('leaves the question unanswered when the answer is not a ticker', async () => {
    const importer = await createImporter();
    const answers = { tickers: { EMPRESANOVAON: 'A-1' } };

    const { counts } = await importer.previewFiles([await buildPdf([UNKNOWN_NAME])], answers);

    expect(counts).toMatchObject({ unansweredQuestionCount: 1, newTradeCount: 0 });
  });

  it('offers the candidates of an ambiguous name', async () => {
    const importer = await createImporter();

    const { questions } = await importer.previewFiles([await buildPdf(['ALPHABET DRN'])]);

    expect(questions).toMatchObject([
      { type: 'ambiguousName', candidates: expect.arrayContaining(['GOGL34', 'GOGL35']) },
    ]);
  });

  it('asks for the class when the answer is an unknown ticker ending in 11', async () => {
    const importer = await createImporter();
    const answers = { tickers: { NOVOCI: 'ZZZZ11' } };

    const { files } = await importer.previewFiles([await buildPdf(['NOVO CI'])], answers);

    expect(files[0].unansweredQuestions).toMatchObject([{ type: 'assetClass', ticker: 'ZZZZ11' }]);
  });

  it('stores the class of a spreadsheet ticker', async () => {
    const importer = await createImporter();
    const answers = { assetClasses: { ZZZZ11: 'fiagro' as const } };
    await importer.importFiles([buildTradesSheet([{ ticker: 'ZZZZ11' }])], answers);

    await importer.importFiles([buildTradesSheet([{ ticker: 'ZZZZ11', date: '2025-03-11' }])]);

    expect(importer.getCalculation().ledger.positions).toMatchObject([
      { ticker: 'ZZZZ11', assetClass: 'fiagro', quantity: 200 },
    ]);
  });

  describe('about an exercise whose stock is ambiguous', () => {
    const sheet = buildTradesSheet([
      { ticker: 'PETRC300E', market: 'Exercício de Opção de Compra' },
    ]);

    it('offers the stocks of the issuer', async () => {
      const importer = await createImporter();

      const { questions } = await importer.previewFiles([sheet]);

      expect(questions).toMatchObject([{ type: 'exerciseStock', candidates: ['PETR3', 'PETR4'] }]);
    });

    it('saves an exercise of the option in the answered stock', async () => {
      const importer = await createImporter();

      await importer.importFiles([sheet], { tickers: { PETRC300E: 'PETR4' } });

      expect(importer.getRecords().trade).toMatchObject([
        { ticker: 'PETR4', tradeType: 'exercise', exercisedTicker: 'PETRC300' },
      ]);
    });
  });
});
