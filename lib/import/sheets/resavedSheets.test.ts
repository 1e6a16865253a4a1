import { buildMovementsCells, buildTradesCells } from '@/test/sheets/buildSheets';
import { writeSheet, writeWorkbook } from '@/test/sheets/writeSheet';

import { readSheet } from './readSheet';

const TRADES = buildTradesCells([
  { date: '2025-02-03', quantity: 1000, unitPrice: 10.5 },
  { date: '2025-02-03', side: 'sell', quantity: 1000, unitPrice: 11 },
  { date: '2025-04-17', market: 'Exercício de Opção de Compra', ticker: 'PETRD300E' },
]);
const MOVEMENTS = buildMovementsCells([
  { date: '2025-02-03', movement: 'Bonificação em Ativos', quantity: 2.5 },
  { date: '2025-04-17', quantity: 1000, unitPrice: 1.125, amount: 1125 },
]);

const DATE = /^(\d\d)\/(\d\d)\/(\d\d)(\d\d)$/;
const SERIALS = { '03/02/2025': 45691, '17/04/2025': 45764 };

const mapCells = (type, convert) => (rows) =>
  rows.map((row) => row.map((cell) => (typeof cell === type ? convert(cell) : cell)));
const mapText = (convert) => mapCells('string', convert);
const mapNumbers = (convert) => mapCells('number', convert);

const EDITS = {
  'title rows': (rows) => [['Extrato, 2025'], ['Gerado em', '01/05/2025'], [], ...rows],
  'empty rows': (rows) => rows.flatMap((row) => [row, []]),
  'a total row': (rows) => [...rows, ['Total', null, null, null, null, null, 2100, 24500]],
  'a repeated header': (rows) => [...rows.slice(0, 2), rows[0], ...rows.slice(2)],
  'reversed columns': (rows) => rows.map((row) => [...row].reverse()),
  'an extra column': (rows) => rows.map((row, index) => [index === 0 ? 'Obs' : 'total', ...row]),
  'the oldest row first': ([header, ...rows]) => [header, ...rows.reverse()],
  'lower case': mapText((text) => text.toLowerCase()),
  'no accents': mapText((text) => text.normalize('NFD').replace(/\p{Mark}/gu, '')),
  'padded text': mapText((text) => ` ${text}\u00A0`),
  'date serials': mapText((text) => SERIALS[text] ?? text),
  'ISO dates': mapText((text) => text.replace(DATE, '$3$4-$2-$1 00:00:00')),
  'two-digit years': mapText((text) => text.replace(DATE, '$1.$2.$4')),
  'US dates': mapText((text) => text.replace(DATE, '$2/$1/$3$4')),
  'month names': mapText((text) => text.replace('/02/', '-fev-').replace('/04/', ' Apr ')),
  'Brazilian number text': mapNumbers((value) => value.toLocaleString('pt-BR')),
  'US number text': mapNumbers((value) => value.toLocaleString('en-US')),
  'currency prefixes': mapNumbers((value) => `R$\u00A0${value.toLocaleString('pt-BR')}`),
};

const FORMATS = [
  { format: 'xls' },
  { format: 'ods' },
  { format: 'csv', delimiter: ';', decimalMark: ',', encoding: 'latin1' },
  { format: 'csv', delimiter: ';', decimalMark: '.', encoding: 'utf8' },
  { format: 'csv', delimiter: ',', decimalMark: ',', encoding: 'utf8' },
  { format: 'csv', delimiter: ',', decimalMark: '.', encoding: 'latin1' },
  { format: 'csv', delimiter: '\t', decimalMark: ',', encoding: 'utf16le' },
];

async function readParsedRows(bytes) {
  const sheet = await readSheet(bytes);
  return (sheet.trades ?? sheet.movements).map(
    ({ rowNumber, description, institution, ...fields }) => fields,
  );
}

describe.each([
  ['Negociação', TRADES],
  ['Movimentação', MOVEMENTS],
])('%s saved again', (_name, cells) => {
  let expectedRows;

  beforeAll(async () => {
    expectedRows = await readParsedRows(writeSheet(cells));
  });

  it.each(FORMATS)('gives the same result as %j', async (options) => {
    expect(await readParsedRows(writeSheet(cells, options))).toEqual(expectedRows);
  });

  it.each(Object.keys(EDITS))('gives the same result as xlsx with %s', async (editName) => {
    expect(await readParsedRows(writeSheet(EDITS[editName](cells)))).toEqual(expectedRows);
  });

  it.each(Object.keys(EDITS))('gives the same result as CSV with %s', async (editName) => {
    const bytes = writeSheet(EDITS[editName](cells), { format: 'csv', encoding: 'latin1' });

    expect(await readParsedRows(bytes)).toEqual(expectedRows);
  });

  it('is recognised by its header in a renamed second worksheet', async () => {
    const bytes = writeWorkbook({ Notas: [['Lembrete']], Dados: cells });

    expect(await readParsedRows(bytes)).toEqual(expectedRows);
  });
});

describe('ambiguous cells', () => {
  const [header] = TRADES;
  const buildRow = (date, ...figures) => [date, 'Compra', 'Vista', '-', 'XP', 'PETR4', ...figures];
  const readRows = (...rows) => readParsedRows(writeSheet([header, ...rows]));

  it('resolves 1.000 by quantity times price', async () => {
    const trades = await readRows(buildRow('03/02/2025', '1.000', '10', '10000'));

    expect(trades).toMatchObject([{ quantity: 1000, amount: 1_000_000 }]);
  });

  it('resolves 1.000 by the decimal mark of another row', async () => {
    const trades = await readRows(
      buildRow('04/02/2025', '1.000', '10', '10.000'),
      buildRow('03/02/2025', '2', '10,5', '21'),
    );

    expect(trades[1]).toMatchObject({ quantity: 1000, amount: 1_000_000 });
  });

  it("resolves 1.000 by its own column's decimal mark when the columns differ", async () => {
    const trades = await readRows(
      buildRow('04/02/2025', '1.000', '1.125', '1125'),
      buildRow('03/02/2025', '2,0', '10.5', '21'),
    );

    expect(trades[1]).toMatchObject({ quantity: 1000, amount: 112_500 });
  });

  it('refuses 1.000 when nothing resolves it', async () => {
    await expect(readRows(buildRow('03/02/2025', '1.000', '10', '10.000'))).rejects.toMatchObject({
      code: 'ambiguousCell',
      details: { row: 2, column: 'Quantidade' },
    });
  });

  it('reads a padded date as day first', async () => {
    const trades = await readRows(buildRow('03/04/2025', 1, 10, 10));

    expect(trades).toMatchObject([{ date: '2025-04-03' }]);
  });

  it('refuses an unpadded date when no row shows the order of day and month', async () => {
    await expect(readRows(buildRow('3/4/2025', 1, 10, 10))).rejects.toMatchObject({
      code: 'ambiguousCell',
      details: { row: 2, column: 'Data do Negócio' },
    });
  });

  it('refuses dates that a US-English program converted only up to day 12', async () => {
    const rows = [buildRow('13/04/2025', 1, 10, 10), buildRow(45720, 1, 10, 10)];

    await expect(readRows(...rows)).rejects.toMatchObject({
      code: 'ambiguousCell',
      details: { row: 3, column: 'Data do Negócio' },
    });
  });
});
