import { layOutNote } from '@/test/notePdf/buildNotePdf';
import { buildLine, buildLines, readPages, replaceText } from '@/test/notePdf/readGeneratedPdf';

const STATEMENT_PAGE = [{ text: 'Saldo em conta 1.520,00', x: 40, y: 60 }];

function layOutNumberedNote(noteNumber, overrides = {}) {
  return layOutNote({ noteNumber, lines: buildLines(1), ...overrides });
}

describe('a PDF of several notes', () => {
  it('starts a note when the number changes', async () => {
    const firstNote = layOutNumberedNote('1', { lines: buildLines(20) });

    expect(await readPages([...firstNote, ...layOutNumberedNote('2')])).toMatchObject({
      notes: [
        { noteNumber: '1', pages: [1, 2] },
        { noteNumber: '2', pages: [3] },
      ],
      failures: [],
    });
  });

  it('separates two notes of one day that have no number', async () => {
    const pages = layOutNumberedNote('0', { layout: 'inter' });

    expect((await readPages([...pages, ...pages])).notes).toMatchObject([
      { pages: [1] },
      { pages: [2] },
    ]);
  });

  it('reads spot and futures notes that share a number and a date', async () => {
    const lines = [
      buildLine({ security: 'WINJ25', quantity: 1, unitPrice: 12_810_000, amount: 400 }),
    ];
    const futuresNote = layOutNumberedNote('7', { layout: 'xpFutures', lines });

    expect(await readPages([...layOutNumberedNote('7'), ...futuresNote])).toMatchObject({
      notes: [{ lines: [{ market: 'spot' }] }, { lines: [{ market: 'future' }] }],
      failures: [],
    });
  });

  it('reports an unreadable note and keeps the others', async () => {
    const damagedNote = replaceText(layOutNumberedNote('2'), /^10,00$/, '1O,00');

    expect(
      await readPages([...layOutNumberedNote('1'), ...damagedNote, ...layOutNumberedNote('3')]),
    ).toMatchObject({
      notes: [{ noteNumber: '1' }, { noteNumber: '3' }],
      failures: [{ code: 'unreadableNote', page: 2, layout: 'spot' }],
    });
  });

  it('keeps identical lines as distinct trades', async () => {
    const roundTrip = [buildLine(), buildLine({ side: 'sell' })];

    const { notes } = await readPages(
      layOutNote({ layout: 'nubank', lines: [...roundTrip, ...roundTrip] }),
    );

    expect(notes[0].lines.map(({ side }) => side)).toEqual(['buy', 'sell', 'buy', 'sell']);
  });
});

describe('an incomplete note', () => {
  const pages = layOutNote({ lines: buildLines(40) });

  it.each([
    ['first', 0],
    ['middle', 1],
    ['last', 2],
  ])('is refused without its %s page', async (_, pageIndex) => {
    expect(await readPages(pages.filter((_page, index) => index !== pageIndex))).toMatchObject({
      notes: [],
      failures: [{ page: 1 }],
    });
  });

  it('is refused when a line has no side and its market starts with V', async () => {
    const [page] = layOutNote({ lines: [buildLine({ side: 'sell' }), buildLine()] });

    expect(await readPages([page.filter(({ text }) => text !== 'V')])).toMatchObject({
      notes: [],
      failures: [{ page: 1 }],
    });
  });

  it('is refused with an impossible trade date', async () => {
    expect(await readPages(layOutNumberedNote('1', { tradeDate: '2025-02-30' }))).toMatchObject({
      notes: [],
      failures: [{ code: 'unreadableNote', page: 1 }],
    });
  });
});

describe('a page that is not a note', () => {
  it('is reported by number', async () => {
    expect(await readPages([...layOutNumberedNote('1'), STATEMENT_PAGE])).toMatchObject({
      notes: [{ pages: [1] }],
      failures: [{ code: 'unknownLayout', page: 2 }],
    });
  });

  it('is reported as scanned when it has no text', async () => {
    expect(await readPages([[], ...layOutNumberedNote('1')])).toMatchObject({
      notes: [{ pages: [2] }],
      failures: [{ code: 'scannedPdf', page: 1 }],
    });
  });

  it('belongs to the previous note when it holds only the legal footer', async () => {
    const footerPage = [{ text: 'Custo tributário - PIS: 0,65% - COFINS: 4,00%', x: 20, y: 40 }];

    expect(await readPages([...layOutNumberedNote('1'), footerPage])).toMatchObject({
      notes: [{ pages: [1, 2] }],
      failures: [],
    });
  });

  it('fails the whole file when no page is a note', async () => {
    await expect(readPages([STATEMENT_PAGE])).rejects.toMatchObject({ code: 'unknownLayout' });
  });
});
