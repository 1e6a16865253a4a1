import { layOutHeader } from './layOutHeader';
import { getLineAmount, layOutEmptySummary, layOutSpotSummary } from './layOutSpotSummary';
import {
  formatAmount,
  formatInteger,
  measureText,
  placeLeft,
  placeRight,
  splitIntoChunks,
} from './printedText';
import type { SpotLayout } from './spotLayouts';
import type { LineFixture, NoteFixture, PlacedPage } from './types';

const TABLE_TOP = 246;
const SUMMARY_TOP = 458;
const HEADERLESS_PAGE_TOP = 33;
const SECURITY_ITEM_GAP = 16;
const MARK_GAP = 7;

function layOutTableHeader({ columns }: SpotLayout) {
  return [
    placeLeft('Q Negociação', columns.venue - 8, TABLE_TOP),
    placeLeft('C/V Tipo mercado', columns.side - 4, TABLE_TOP),
    placeLeft('Prazo', columns.term - 2, TABLE_TOP),
    placeLeft('Especificação do título', columns.security, TABLE_TOP),
    placeLeft('Obs. (*)', columns.flags - 4, TABLE_TOP),
    placeRight('Quantidade', columns.quantity - 10, TABLE_TOP),
    placeRight('Preço / Ajuste', columns.price - 6, TABLE_TOP),
    placeRight('Valor / Ajuste', columns.amount - 10, TABLE_TOP),
    placeLeft('D/C', columns.amount + 2, TABLE_TOP),
  ];
}

function layOutSecurity(security: string, layout: SpotLayout, y: number) {
  const parts = security.split('  ');
  let x = layout.columns.security;
  return (layout.printsSpecificationFirst ? parts.reverse() : parts).map((part) => {
    const text = placeLeft(part, x, y);
    x += measureText(part) + SECURITY_ITEM_GAP;
    return text;
  });
}

function layOutLine(line: LineFixture, layout: SpotLayout, y: number) {
  const { columns } = layout;
  const venue = line.venue ?? layout.venue;
  const sideMark = line.side === 'buy' ? 'C' : 'V';
  const venueAndSide = layout.joinsVenueAndSide
    ? [placeLeft(venue + sideMark, columns.venue, y)]
    : [placeLeft(venue, columns.venue, y), placeLeft(sideMark, columns.side, y)];
  const placeFigures = (figuresY: number) => [
    placeRight(formatInteger(line.quantity), columns.quantity, figuresY),
    placeRight(formatAmount(line.unitPrice, layout.priceDigitCount), columns.price, figuresY),
    placeRight(formatAmount(getLineAmount(line)), columns.amount, figuresY),
  ];
  const subtotalY = y + layout.rowPitch / 2;
  const subtotal = [
    placeLeft('SubTotal :', columns.security, subtotalY),
    ...placeFigures(subtotalY),
  ];

  return [
    ...venueAndSide,
    placeLeft(line.market ?? layout.spotMarket, columns.market, y),
    placeLeft(line.term ?? '', columns.term, y),
    ...layOutSecurity(line.security, layout, y),
    placeLeft(line.flags ?? '', columns.flags, y),
    ...placeFigures(y),
    placeLeft(line.side === 'buy' ? 'D' : 'C', columns.amount + MARK_GAP, y),
    ...(layout.printsLineSubtotals ? subtotal : []),
  ];
}

export function layOutSpotNote(note: NoteFixture, layout: SpotLayout): PlacedPage[] {
  const linesByPage = splitIntoChunks(note.lines, layout.rowsPerPage);
  if ((linesByPage.at(-1)?.length ?? 0) > layout.maxRowsAboveSummary) linesByPage.push([]);
  const hasSummaryOnEveryPage = layout.rowsPerPage === layout.maxRowsAboveSummary;

  return linesByPage.map((lines, pageIndex) => {
    const hasHeader = pageIndex === 0 || layout.repeatsHeader;
    const top = hasHeader ? TABLE_TOP : HEADERLESS_PAGE_TOP;
    const page = lines.flatMap((line, index) =>
      layOutLine(line, layout, top + (index + 1) * layout.rowPitch),
    );
    if (hasHeader) page.push(...layOutHeader(note, layout, pageIndex + 1));
    if (hasHeader && lines.length > 0) page.push(...layOutTableHeader(layout));

    if (pageIndex === linesByPage.length - 1) {
      page.push(...layOutSpotSummary(note, layout, lines.length > 0 ? SUMMARY_TOP : top));
    } else if (hasSummaryOnEveryPage) {
      page.push(...layOutEmptySummary(layout, SUMMARY_TOP));
    }
    return page;
  });
}
