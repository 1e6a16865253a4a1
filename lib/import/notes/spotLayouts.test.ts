import { layOutNote } from '@/test/notePdf/buildNotePdf';
import {
  buildLine,
  buildLines,
  readGeneratedNote,
  readOnlyNote,
  replaceText,
} from '@/test/notePdf/readGeneratedPdf';

describe.each([
  ['xp', '02332886000104', 'XP INVESTIMENTOS CCTVM S/A'],
  ['classic', '02332886001178', 'CLEAR CORRETORA - GRUPO XP'],
  ['btg', '43815158000122', 'BTG Pactual CTVM S.A.'],
  ['bb', '24933830000130', 'BB BANCO DE INVESTIMENTO S.A.'],
  ['listed', '02332886001178', 'CLEAR CORRETORA - GRUPO XP'],
  ['inter', '18945670000146', 'INTER DTVM LTDA.'],
  ['interWeb', '18945670000146', 'INTER DTVM LTDA.'],
  ['nubank', '62169875000179', 'Nu Investimentos S.A.'],
] as const)('the %s layout', (layout, brokerCnpj, brokerName) => {
  it('gives every field of a one-page note', async () => {
    const note = await readGeneratedNote({
      layout,
      noteNumber: '48213',
      tradeDate: '2025-03-10',
      settlementDate: '2025-03-12',
      lines: [
        buildLine({
          side: 'sell',
          security: 'VALE ON NM',
          quantity: 1200,
          unitPrice: 5543,
          flags: 'D',
        }),
      ],
      fees: { Emolumentos: 332, 'Taxa A.N.A.': 1662 },
      withheldTax: 120,
      dayTradeWithheldTax: 47,
    });

    expect(note).toEqual({
      brokerCnpj,
      brokerName,
      noteNumber: '48213',
      tradeDate: '2025-03-10',
      settlementDate: '2025-03-12',
      pages: [1],
      lines: [
        {
          page: 1,
          side: 'sell',
          market: 'spot',
          securityText: 'VALE ON NM',
          quantity: 1200,
          unitPrice: 5543,
          amount: 6_651_600,
          expiryMonthId: null,
          expiryDate: null,
          isMarkedDayTrade: true,
        },
      ],
      skippedLines: [],
      fees: 1994,
      withheldTax: 120,
      dayTradeWithheldTax: 47,
      netAmount: 6_649_606,
    });
  });

  it('keeps every line of a note of several pages', async () => {
    const note = await readGeneratedNote({
      layout,
      lines: buildLines(45),
      fees: { Emolumentos: 225 },
    });

    expect(note.lines).toHaveLength(45);
    expect(note.netAmount).toBe(-4_500_225);
  });
});

describe('the note number', () => {
  it.each([
    ['1.000.005', '1000005'],
    ['10032025/1.000.013', '1000013'],
    ['004821', '4821'],
    ['0', null],
    ['', null],
  ])('printed as "%s" is %s', async (noteNumber, expectedNumber) => {
    const note = await readGeneratedNote({ noteNumber, lines: buildLines(1) });

    expect(note.noteNumber).toBe(expectedNumber);
  });
});

describe('printing variants give the same note', () => {
  const pages = layOutNote({
    lines: [buildLine({ side: 'sell', quantity: 1000, flags: '#' }), buildLine()],
    fees: { 'Taxa de liquidação': 275, Emolumentos: 55, 'Taxa Operacional': 490 },
    withheldTax: 50,
  });
  const expectSameNote = async (variantPages) =>
    expect(await readOnlyNote(variantPages)).toEqual(await readOnlyNote(pages));

  it.each([
    ['Nr. nota', 'Nr.Nota'],
    ['Nr. nota', 'Nº da Nota'],
    ['Data pregão', 'DATA DO PREGAO'],
    ['Resumo Financeiro', 'Resumo financeiro'],
    ['Resumo dos Negócios', 'Resumo de negócios'],
    ['Resumo dos Negócios', 'Resumo dosNegócios'],
    ['Vendas à vista', 'VENDASA VISTA'],
    ['Líquido para', 'Liquido para:'],
    ['Base R$ 0,00 Projeção R$ 0,00', 'Base R$ 0.00 Projeção: R$ 0.00'],
    ['1-BOVESPA', 'B3 RV LISTADO'],
    ['1-BOVESPA', 'BOVESPA 1'],
  ])('with "%s" printed as "%s"', async (label, variant) => {
    await expectSameNote(replaceText(pages, label, variant));
  });

  it('with a quantity that has no thousands separator', async () => {
    await expectSameNote(replaceText(pages, /^1\.000$/, '1000'));
  });

  it('with every amount 3.5 points above its label', async () => {
    const raiseAmount = (item) =>
      item.isRightAligned && /,\d\d$/.test(item.text) ? { ...item, y: item.y - 3.5 } : item;

    await expectSameNote(pages.map((page) => page.map(raiseAmount)));
  });

  it('with the content stream in reverse order', async () => {
    await expectSameNote(pages.map((page) => [...page].reverse()));
  });

  it('with no D/C marks in the summary', async () => {
    const isSummaryMark = ({ text, y }) => /^[CD]$/.test(text) && y > 450;

    await expectSameNote(pages.map((page) => page.filter((item) => !isSummaryMark(item))));
  });

  it('with the specification wrapped to a second line', async () => {
    const wrapText = (item) => (item.text === 'PN N2' ? { ...item, x: 200, y: item.y + 5 } : item);

    await expectSameNote(pages.map((page) => page.map(wrapText)));
  });

  it('with a subtotal row for the security', async () => {
    const subtotal = { text: 'Quantidade Total: 1.100 Preço Médio: 10,0000', x: 200, y: 277 };

    await expectSameNote([[...pages[0], subtotal]]);
  });
});
