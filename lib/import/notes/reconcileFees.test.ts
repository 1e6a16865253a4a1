import { layOutNote } from '@/test/notePdf/buildNotePdf';
import {
  buildLine,
  buildLines,
  readGeneratedNote,
  readOnlyNote,
  readPages,
  replaceText,
} from '@/test/notePdf/readGeneratedPdf';

const SALE = buildLine({ side: 'sell', quantity: 400 });
const MISMATCH = { notes: [], failures: [{ code: 'totalsMismatch', page: 1, layout: 'spot' }] };

describe('fees', () => {
  it.each([
    'Clearing',
    'ISS ( SÃO PAULO )',
    'Corretagem',
    'Taxa de Transf. de Ativos',
    'Tarifa inédita',
  ])('include a row labelled %s', async (label) => {
    const fees = { Emolumentos: 7, [label]: 80 };

    expect((await readGeneratedNote({ layout: 'classic', lines: buildLines(1), fees })).fees).toBe(
      87,
    );
  });

  it('are read from a headerless second page', async () => {
    const note = await readGeneratedNote({
      layout: 'inter',
      lines: buildLines(20),
      fees: { Emolumentos: 100 },
    });

    expect(note).toMatchObject({ pages: [1, 2], fees: 100 });
  });

  it('subtract a row marked as a credit', async () => {
    const fees = { 'Taxa Operacional': 490, Outros: -90 };

    expect((await readGeneratedNote({ lines: buildLines(1), fees })).fees).toBe(400);
  });

  it('follow the subtotals and the net amount when a row is rounded differently', async () => {
    const pages = layOutNote({ lines: buildLines(1), fees: { Execução: 31, Impostos: 50 } });

    expect((await readOnlyNote(replaceText(pages, /^0,31$/, '0,33'))).fees).toBe(81);
  });

  it('follow the rows and the subtotals when the net amount is rounded differently', async () => {
    const pages = layOutNote({ lines: buildLines(1), fees: { Emolumentos: 31 } });

    expect((await readOnlyNote(replaceText(pages, '1.000,31', '1.000,33'))).fees).toBe(31);
  });

  it('exclude a row that the subtotal and the net amount do not charge', async () => {
    const pages = layOutNote({ lines: buildLines(1), fees: { 'Taxa Operacional': 490 } });
    const unchargedRow = { text: 'ISS 0,24', x: 400, y: 579 };

    expect((await readOnlyNote([[...pages[0], unchargedRow]])).fees).toBe(490);
  });

  it('are not derived from a net amount that nothing else confirms', async () => {
    const pages = layOutNote({ lines: buildLines(1), fees: { Emolumentos: 31 } });

    expect(await readPages(replaceText(pages, '1.000,31', '1.009,31'))).toEqual(MISMATCH);
  });
});

describe('withheld tax', () => {
  it.each([
    ['outside the net amount', [], 399_961],
    ['inside the net amount', ['withheldTax'], 399_941],
  ])('is not a fee when it is %s', async (_, deductedTaxes, netAmount) => {
    const note = await readGeneratedNote({
      lines: [SALE],
      fees: { Emolumentos: 39 },
      withheldTax: 20,
      deductedTaxes,
    });

    expect(note).toMatchObject({ fees: 39, withheldTax: 20, netAmount });
  });

  it('is read, not computed, when the note mixes day-trade and swing sales', async () => {
    const lines = [
      buildLine({ quantity: 900, flags: 'D' }),
      buildLine({ side: 'sell', quantity: 900, flags: 'D' }),
      SALE,
    ];

    expect((await readGeneratedNote({ lines, withheldTax: 20 })).withheldTax).toBe(20);
  });

  it('is not a fee when the net amount deducts the day-trade tax', async () => {
    const note = await readGeneratedNote({
      lines: [SALE],
      fees: { Emolumentos: 39 },
      dayTradeWithheldTax: 150,
      deductedTaxes: ['dayTradeWithheldTax'],
    });

    expect(note).toMatchObject({ fees: 39, dayTradeWithheldTax: 150 });
  });

  it('is zero for a day-trade loss, whose base has no sign', async () => {
    const pages = replaceText(layOutNote({ lines: [SALE] }), 'Base R$ 0,00', 'Base R$ 812,40');

    expect((await readOnlyNote(pages)).dayTradeWithheldTax).toBe(0);
  });

  it('is not mistaken for a missing fee of the same amount', async () => {
    const [page] = layOutNote({ lines: [SALE], fees: { Emolumentos: 20 }, withheldTax: 20 });
    const feeY = page.find(({ text }) => text === 'Emolumentos').y;

    expect(await readPages([page.filter(({ x, y }) => y !== feeY || x < 300)])).toEqual(MISMATCH);
  });

  it('is refused when it is not the rate times its base', async () => {
    const pages = layOutNote({ lines: [SALE], withheldTax: 20 });

    expect(await readPages(replaceText(pages, /^0,20$/, '9,20'))).toEqual(MISMATCH);
  });
});
