import * as fc from 'fast-check';

import { layOutNote } from '@/test/notePdf/buildNotePdf';
import { readPlacedPages } from '@/test/notePdf/readPlacedPages';
import { SPOT_LAYOUTS } from '@/test/notePdf/spotLayouts';

const PROPERTY_OPTIONS = { seed: 20250310, numRuns: 100 };
const FIGURE = /^-?[\d.]+(,\d+)?$/;
const TABLE_TOP = 246;
const GRID_VALUE_OFFSET = 9;
const GRID_CELL_WIDTH = 100;
const INDEX_SETTLEMENT_POINTS = 128_300;
const INDEX_POINT_VALUE = 20;

const sides = fc.constantFrom('buy', 'sell');
const fees = fc.integer({ min: 0, max: 3000 });

const spotNotes = fc.record({
  layout: fc.constantFrom(...Object.keys(SPOT_LAYOUTS)),
  lines: fc.array(
    fc.record({
      side: sides,
      security: fc.constantFrom('PETROBRAS  PN N2', 'FII KINEA  CI', 'MGLU3 ON'),
      quantity: fc.integer({ min: 1, max: 5000 }),
      unitPrice: fc.integer({ min: 1, max: 20_000 }),
      flags: fc.constantFrom('', 'D', '@#'),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  ),
  fees: fc.record({ Emolumentos: fees, 'Taxa A.N.A.': fees, Corretagem: fees }),
  withheldTax: fc.oneof(fc.constant(0), fc.integer({ min: 10, max: 900 })),
  deductedTaxes: fc.subarray(['withheldTax']),
});

const futuresNotes = fc.record({
  layout: fc.constantFrom('xpFutures', 'btgFutures'),
  lines: fc.array(
    fc
      .tuple(sides, fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 900 }))
      .map(([side, quantity, pointGain]) => ({
        side,
        quantity,
        security: 'WINJ25',
        unitPrice: (INDEX_SETTLEMENT_POINTS - pointGain) * 100,
        amount: pointGain * INDEX_POINT_VALUE * (side === 'buy' ? quantity : -quantity),
      })),
    { minLength: 2, maxLength: 8 },
  ),
  fees: fc.record({ 'Taxa operacional': fees, 'Taxa registro BM&F': fees }),
});

/** Leaves out `netAmount`, which is not saved, and `pages`. */
function getSavedFigures({ lines, skippedLines, fees, withheldTax, dayTradeWithheldTax }) {
  return { lines, skippedLines, fees, withheldTax, dayTradeWithheldTax };
}

function expectRefusedOrUnchanged(pages, damagedPages) {
  const [original] = readPlacedPages(pages).notes;
  const { notes, failures } = readPlacedPages(damagedPages);

  if (notes.length === 0) expect(failures[0].page).toBeGreaterThanOrEqual(1);
  else expect(notes.map(getSavedFigures)).toEqual([getSavedFigures(original)]);
}

/** Excludes the header's note and sheet numbers, which no arithmetic covers. */
function listFigures(pages) {
  return pages.flatMap((page) => {
    const hasHeader = page.some(({ text }) => text === 'Cliente');
    return page.filter(({ text, y }) => FIGURE.test(text) && (!hasHeader || y > TABLE_TOP));
  });
}

function hasLabel(figure, pages, labelPattern) {
  const page = pages.find((items) => items.includes(figure));
  return page.some(({ text, x, y }) => {
    const isAbove = figure.y - y === GRID_VALUE_OFFSET && Math.abs(figure.x - x) < GRID_CELL_WIDTH;
    return labelPattern.test(text) && (y === figure.y || isAbove);
  });
}

/** Excludes a tax outside the net amount, which no total covers. */
function selectFigure(note, pages, index) {
  const uncoveredTaxLabel = note.deductedTaxes?.length ? /^IRRF/ : /^I\.?R\.?R\.?F/;
  const figures = listFigures(pages).filter(
    (figure) => !hasLabel(figure, pages, uncoveredTaxLabel),
  );
  return figures[index % figures.length];
}

/** Changes one digit of `text` up to the centavos. */
function changeDigit(text, index, increment) {
  const digits = [...text.replace(/(,\d\d)\d+$/, '$1').matchAll(/\d/g)];
  const digit = digits[index % digits.length];
  const newDigit = (Number(digit[0]) + increment) % 10;
  return text.slice(0, digit.index) + newDigit + text.slice(digit.index + 1);
}

describe.each([
  ['spot', spotNotes],
  ['futures', futuresNotes],
])('a generated %s note', (_, notes) => {
  const indexes = fc.noBias(fc.nat());

  it('is read with its own lines and fees', () => {
    fc.assert(
      fc.property(notes, (note) => {
        const [parsedNote] = readPlacedPages(layOutNote(note)).notes;

        const lines = note.lines.map(({ side, quantity, unitPrice }) => ({
          side,
          quantity,
          unitPrice,
        }));
        const totalFees = Object.values(note.fees).reduce((total, fee) => total + fee);
        expect(parsedNote).toMatchObject({
          lines,
          fees: totalFees,
          withheldTax: note.withheldTax ?? 0,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is refused or unchanged when a row is dropped', () => {
    fc.assert(
      fc.property(notes, indexes, (note, index) => {
        const pages = layOutNote(note);
        const figure = selectFigure(note, pages, index);
        const dropRow = (page) =>
          page.includes(figure) ? page.filter(({ y }) => y !== figure.y) : page;

        expectRefusedOrUnchanged(pages, pages.map(dropRow));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is refused or unchanged when a figure is dropped', () => {
    fc.assert(
      fc.property(notes, indexes, (note, index) => {
        const pages = layOutNote(note);
        const figure = selectFigure(note, pages, index);

        expectRefusedOrUnchanged(
          pages,
          pages.map((page) => page.filter((item) => item !== figure)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is refused or unchanged when a digit is changed', () => {
    const increments = fc.integer({ min: 1, max: 9 });
    fc.assert(
      fc.property(notes, indexes, indexes, increments, (note, index, digitIndex, increment) => {
        const pages = layOutNote(note);
        const figure = selectFigure(note, pages, index);
        const damagedFigure = { ...figure, text: changeDigit(figure.text, digitIndex, increment) };
        const replaceFigure = (item) => (item === figure ? damagedFigure : item);

        expectRefusedOrUnchanged(
          pages,
          pages.map((page) => page.map(replaceFigure)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
