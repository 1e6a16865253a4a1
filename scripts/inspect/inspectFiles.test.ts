import { createPickedFile } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildMovementsSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

import { inspectFiles } from './inspectFiles';

const OPTIONS = {
  today: '2025-04-15',
  passwords: [],
  year: null,
  acceptsProposals: false,
  isTiming: false,
};
const NOTE = { lines: [{ side: 'buy', security: 'VALE ON NM', quantity: 100, unitPrice: 60_00 }] };
const TRADES_SHEET = buildTradesSheet([
  { date: '2025-03-10', quantity: 2000, unitPrice: 30 },
  { date: '2025-03-11', quantity: 1000, unitPrice: 33, side: 'sell' },
]);
const SPLIT_SHEET = buildMovementsSheet([
  { date: '2025-04-01', movement: 'Desdobro', quantity: 1000 },
]);

async function inspectContents(contents, options = {}) {
  const files = contents.map((content) => createPickedFile(content));
  const output = await inspectFiles(files, { ...OPTIONS, ...options }, { now: () => new Date() });
  return JSON.parse(JSON.stringify(output));
}

describe('inspectFiles', () => {
  it('imports the files in order', async () => {
    const { files } = await inspectContents([TRADES_SHEET, TRADES_SHEET]);

    expect(files).toEqual([
      { newTradeCount: 2, duplicateTradeCount: 0, errors: [], unresolvedInputs: [], proposals: [] },
      { newTradeCount: 0, duplicateTradeCount: 2, errors: [], unresolvedInputs: [], proposals: [] },
    ]);
  });

  it('prints the documented fields of a tax month', async () => {
    const { taxMonths } = await inspectContents([TRADES_SHEET]);

    expect(taxMonths[0]).toEqual({
      id: '2025-03',
      status: 'due',
      taxDue: 448_35,
      dueDate: '2025-04-30',
      exemptGain: 0,
      carriedBelowMin: 0,
      swing: {
        salesVolume: 33_000_00,
        grossResult: 3_000_00,
        lossIn: 0,
        compensated: 0,
        base: 3_000_00,
        rate: 0.15,
        tax: 450_00,
        withheld: 1_65,
        lossOut: 0,
      },
      dayTrade: expect.objectContaining({ rate: 0.2, tax: 0 }),
      realEstateFund: expect.objectContaining({ rate: 0.2, tax: 0 }),
    });
  });

  it('prints no id or timestamp', async () => {
    const contents = [await buildNotePdf([NOTE]), TRADES_SHEET, SPLIT_SHEET];

    const output = await inspectContents(contents, { acceptsProposals: true, year: 2025 });

    expect(JSON.stringify(output)).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-|T\d\d:\d\d/);
  });

  it('imports nothing from a file with an unresolved class', async () => {
    const output = await inspectContents([buildTradesSheet([{}, { ticker: 'ZZZZ11' }])]);

    expect(output).toMatchObject({
      files: [{ newTradeCount: 0, unresolvedInputs: ['ZZZZ11'] }],
      trades: [],
    });
  });

  it.each([
    { acceptsProposals: false, quantity: 1000 },
    { acceptsProposals: true, quantity: 2000 },
  ])('holds $quantity shares when acceptsProposals is $acceptsProposals', async (testCase) => {
    const { acceptsProposals, quantity } = testCase;

    const { positions } = await inspectContents([TRADES_SHEET, SPLIT_SHEET], { acceptsProposals });

    expect(positions).toEqual([{ ticker: 'PETR4', quantity, investedAmount: 30_000_00 }]);
  });

  it.each([
    { passwords: ['123'], errors: [] },
    { passwords: ['999'], errors: [{ code: 'wrongPassword' }] },
  ])('gives the errors $errors for the passwords $passwords', async ({ passwords, errors }) => {
    const pdf = await buildNotePdf([NOTE], { password: '123' });

    const { files } = await inspectContents([pdf], { passwords });

    expect(files[0].errors).toEqual(errors);
  });

  it('adds the annual report of the given year', async () => {
    const { annualReport } = await inspectContents([TRADES_SHEET], { year: 2025 });

    expect(annualReport.assets).toMatchObject([
      {
        ticker: 'PETR4',
        group: '03',
        code: '01',
        quantity: 1000,
        previousCost: 0,
        cost: 30_000_00,
      },
    ]);
  });

  it('prints the timing alone', async () => {
    const output = await inspectContents([TRADES_SHEET], { isTiming: true });

    expect(output).toEqual({ calculationMs: expect.any(Number) });
  });

  it('refuses to time a file that did not import', async () => {
    await expect(inspectContents(['{}'], { isTiming: true })).rejects.toThrow('did not import');
  });
});
