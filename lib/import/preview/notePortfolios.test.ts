import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import { buildPortfolio, buildPurchase } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';

const DATE = '2025-03-10';
const PORTFOLIO = buildPortfolio();
const LINE = { side: 'buy', security: 'PETROBRAS PN N2', quantity: 100, unitPrice: 30_00 };

function buildSavedPurchase(overrides) {
  return buildPurchase(DATE, 100, 30_00, { portfolioId: PORTFOLIO.id, ...overrides });
}

async function importNoteOver(savedTrade, answers = {}) {
  const importer = await createImporter([PORTFOLIO, savedTrade]);
  await importer.importFiles([await buildNotePdf([{ tradeDate: DATE, lines: [LINE] }])], answers);
  return importer.getRecords().trade.find(({ source }) => source === 'pdf');
}

describe("the portfolio of a note's line", () => {
  it.each([
    ['spreadsheet row', { source: 'b3sheet', brokerId: 'xp' }],
    ['larger spreadsheet row', { source: 'b3sheet', brokerId: 'xp', quantity: 300 }],
    ['manual trade', {}],
  ])('is that of the %s that it replaces', async (_name, overrides) => {
    const line = await importNoteOver(buildSavedPurchase(overrides));

    expect(line.portfolioId).toBe(PORTFOLIO.id);
  });

  it("is the import's when the spreadsheet row has another broker", async () => {
    const line = await importNoteOver(buildSavedPurchase({ source: 'b3sheet', brokerId: 'inter' }));

    expect(line.portfolioId).toBe(DEFAULT_PORTFOLIO_ID);
  });

  it("is the import's when the manual trade is kept", async () => {
    const manualTrade = buildSavedPurchase({});

    const line = await importNoteOver(manualTrade, { keptTradeIds: [manualTrade.id] });

    expect(line.portfolioId).toBe(DEFAULT_PORTFOLIO_ID);
  });
});
