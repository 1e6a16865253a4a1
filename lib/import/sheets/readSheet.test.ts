import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB } from 'xlsx';

import { ImportError } from '@/lib/import/errors';
import { buildMovementsCells, buildTradesCells, buildTradesSheet } from '@/test/sheets/buildSheets';
import { writeSheet, writeWorkbook } from '@/test/sheets/writeSheet';

import { readSheet } from './readSheet';

const PROPERTY_OPTIONS = { seed: 20250310, numRuns: 60 };
const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

function editWorksheetXml(bytes, editXml) {
  const entries = unzipSync(bytes);
  const xml = editXml(strFromU8(entries[WORKSHEET_PATH]));
  return zipSync({ ...entries, [WORKSHEET_PATH]: strToU8(xml) }, { level: 0 });
}

function encodeLines(cells, ...extraLines) {
  return strToU8([...cells.map((row) => row.join(',')), ...extraLines].join('\n'));
}

describe('readSheet', () => {
  it.each(['A1', 'A1:A1', 'A1:I1048576'])('ignores the declared range %s', async (range) => {
    const bytes = editWorksheetXml(buildTradesSheet([{}, {}]), (xml) =>
      xml.replace(/<dimension ref="[^"]*"/, `<dimension ref="${range}"`),
    );

    expect((await readSheet(bytes)).trades).toHaveLength(2);
  });

  it('does not read an error cell as its numeric code', async () => {
    const bytes = editWorksheetXml(buildTradesSheet([{}]), (xml) =>
      xml.replace('<c r="G2"><v>100</v>', '<c r="G2" t="e"><v>#REF!</v>'),
    );

    await expect(readSheet(bytes)).rejects.toMatchObject({
      code: 'invalidCell',
      details: { row: 2, column: 'Quantidade' },
    });
  });

  it('reports a trade with no side instead of dropping it', async () => {
    const [header, row] = buildTradesCells([{}]);
    row[1] = null;

    await expect(readSheet(writeSheet([header, row]))).rejects.toMatchObject({
      code: 'invalidCell',
      details: { row: 2, column: 'Tipo de Movimentação' },
    });
  });

  it('names a missing column', async () => {
    const cells = buildTradesCells([{}]).map((row) => row.slice(0, -1));

    await expect(readSheet(writeSheet(cells))).rejects.toMatchObject({
      code: 'missingColumn',
      details: { column: 'Valor' },
    });
  });

  it('recognises the consolidated position report', async () => {
    const header = ['Produto', 'Instituição', 'Quantidade', 'Preço de Fechamento'];

    await expect(readSheet(writeSheet([header]))).rejects.toMatchObject({ code: 'positionReport' });
  });

  it('refuses a spreadsheet that is not from B3', async () => {
    const bytes = writeSheet([['Data', 'Descrição', 'Valor']]);

    await expect(readSheet(bytes)).rejects.toMatchObject({ code: 'unknownSheet' });
  });

  it('refuses two worksheets of trades instead of dropping or doubling one', async () => {
    const bytes = writeWorkbook({
      Original: buildTradesCells([{}]),
      Cópia: buildTradesCells([{}]),
    });

    await expect(readSheet(bytes)).rejects.toMatchObject({ code: 'multipleSheets' });
  });

  it.each([
    ['an unquoted decimal comma', 'Credito,11/03/2025,Dividendo,PETR4,XP,100,0,25,25'],
    ['an unclosed quote', 'Credito,11/03/2025,Dividendo,"PETR4,XP,100,1,100'],
  ])('names the CSV row that has %s', async (_name, line) => {
    const bytes = encodeLines(buildMovementsCells([{ amount: 5 }]), line);

    await expect(readSheet(bytes)).rejects.toMatchObject({
      code: 'malformedRow',
      details: { row: 3 },
    });
  });

  it('refuses a CSV file of more than 200,000 rows', async () => {
    const bytes = encodeLines(buildTradesCells([]), '1\n'.repeat(200_001));

    await expect(readSheet(bytes)).rejects.toMatchObject({
      code: 'tooManyRows',
      details: { limit: 200_000 },
    });
  });

  it('refuses a workbook of more than 200,000 rows', async () => {
    const bytes = editWorksheetXml(buildTradesSheet([]), (xml) =>
      xml.replace('</sheetData>', `${'<row></row>'.repeat(201_000)}</sheetData>`),
    );

    await expect(readSheet(bytes)).rejects.toMatchObject({ code: 'tooManyRows' });
  });

  it('refuses a workbook that has a password', async () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, 'EncryptedPackage', new Uint8Array(16));
    const bytes = Uint8Array.from(CFB.write(container, { type: 'buffer' }));

    await expect(readSheet(bytes)).rejects.toMatchObject({ code: 'protectedSheet' });
  });

  it('refuses a truncated xlsx file', async () => {
    const bytes = buildTradesSheet([{}, {}]);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: bytes.length - 30 }), async (length) => {
        await expect(readSheet(bytes.slice(0, length))).rejects.toMatchObject({
          code: 'corruptFile',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses an xlsx file with a changed byte in a cell', async () => {
    const bytes = Buffer.from(editWorksheetXml(buildTradesSheet([{ quantity: 700 }]), String));
    bytes.write('<v>100</v>', bytes.indexOf('<v>700</v>'));

    await expect(readSheet(bytes)).rejects.toMatchObject({ code: 'corruptFile' });
  });

  it('refuses random bytes, with or without a workbook signature', async () => {
    const signatures = fc.constantFrom([], [0x50, 0x4b, 0x03, 0x04], [0xd0, 0xcf, 0x11, 0xe0]);

    await fc.assert(
      fc.asyncProperty(signatures, fc.uint8Array({ minLength: 600 }), async (signature, body) => {
        await expect(readSheet(Uint8Array.from([...signature, ...body]))).rejects.toThrow(
          ImportError,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
