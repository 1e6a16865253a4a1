import { layOutHeader, type HeaderLayout } from './layOutHeader';
import {
  formatAmount,
  formatDate,
  getDirectionMark,
  placeLeft,
  placeRight,
  splitIntoChunks,
  sumValues,
} from './printedText';
import type { FuturesLayoutName, LineFixture, NoteFixture, PlacedPage } from './types';

const TABLE_TOP = 246;
const ROW_PITCH = 10;
const ROWS_PER_PAGE = 30;
const PRICE_DIGIT_COUNT = 4;
const GRID = { left: 35, width: 520, top: 600, rowPitch: 20, valueOffset: 9, markWidth: 14 };

interface FuturesLayout extends HeaderLayout {
  serviceTaxLabel: string;
  hasRightAlignedLabels: boolean;
}

export const FUTURES_LAYOUTS: Record<FuturesLayoutName, FuturesLayout> = {
  xpFutures: {
    broker: { name: 'XP INVESTIMENTOS CCTVM S/A', cnpj: '02.332.886/0001-04' },
    noteNumberLabel: 'Nr. nota',
    headerStyle: 'boxed',
    serviceTaxLabel: 'Impostos',
    hasRightAlignedLabels: true,
  },
  btgFutures: {
    broker: { name: 'BTG Pactual CTVM S.A.', cnpj: '43.815.158/0001-22' },
    noteNumberLabel: 'Nr. nota',
    headerStyle: 'boxed',
    serviceTaxLabel: 'I.S.S',
    hasRightAlignedLabels: false,
  },
};

type GridCell = [label: string, amount: number, mark?: string];

function layOutTableHeader() {
  return [
    placeLeft('C/V Mercadoria', 35, TABLE_TOP),
    placeLeft('Vencimento', 130, TABLE_TOP),
    placeRight('Quantidade', 230, TABLE_TOP),
    placeRight('Preço/Ajuste', 300, TABLE_TOP),
    placeLeft('Tipo Negócio', 320, TABLE_TOP),
    placeRight('Vlr de Operação/Ajuste', 460, TABLE_TOP),
    placeLeft('D/C', 468, TABLE_TOP),
    placeRight('Taxa Operacional', 555, TABLE_TOP),
  ];
}

function layOutLine(line: LineFixture, index: number) {
  const y = TABLE_TOP + (index + 1) * ROW_PITCH;
  const { amount = 0, expiryDate = '2025-04-16', flags = '' } = line;
  return [
    placeLeft(line.side === 'buy' ? 'C' : 'V', 35, y),
    placeLeft(line.security, 50, y),
    placeLeft(flags + formatDate(expiryDate), 130, y),
    placeRight(String(line.quantity), 230, y),
    placeRight(formatAmount(line.unitPrice, PRICE_DIGIT_COUNT), 300, y),
    placeLeft(line.market ?? 'NORMAL', 320, y),
    placeRight(formatAmount(amount), 460, y),
    placeLeft(getDirectionMark(amount), 470, y),
    placeRight('0,00', 555, y),
  ];
}

function listGridRows(note: NoteFixture, layout: FuturesLayout): GridCell[][] {
  const { fees = {}, deductedTaxes = ['dayTradeWithheldTax'] } = note;
  const tradedValue = sumValues(note.lines.map(({ amount = 0 }) => amount));
  const deductedTax = sumValues(deductedTaxes.map((taxName) => note[taxName] ?? 0));
  const netAmount = tradedValue - sumValues(Object.values(fees)) - deductedTax;
  const createCells = (...labels: string[]) =>
    labels.map((label): GridCell => [label, fees[label] ?? 0]);

  return [
    [
      ...createCells('Venda disponível', 'Compra disponível', 'Venda Opções', 'Compra Opções'),
      ['Valor dos negócios', tradedValue, getDirectionMark(tradedValue)],
    ],
    [
      ['IRRF', note.withheldTax ?? 0, 'D'],
      ['IRRF Day Trade (proj.)', note.dayTradeWithheldTax ?? 0],
      ...createCells('Taxa operacional', 'Taxa registro BM&F', 'Taxas BM&F (emol+f.gar)'),
    ],
    [
      ...createCells(
        '+Outros Custos',
        layout.serviceTaxLabel,
        'Ajuste de posição',
        'Ajuste day trade',
      ),
      ['Total de custos operacionais', sumValues(Object.values(fees)), 'D'],
    ],
    [
      ...createCells('Outros', 'IRRF operacional', 'Total Conta Investimento', 'Total liquido (#)'),
      ['Total líquido da nota', netAmount, getDirectionMark(netAmount)],
    ],
  ];
}

function layOutGrid(note: NoteFixture, layout: FuturesLayout, hasValues: boolean) {
  return listGridRows(note, layout).flatMap((cells, rowIndex) =>
    cells.flatMap(([label, amount, mark], columnIndex) => {
      const cellWidth = GRID.width / cells.length;
      const left = GRID.left + columnIndex * cellWidth;
      const valueRight = left + cellWidth - GRID.markWidth;
      const y = GRID.top + rowIndex * GRID.rowPitch;
      const labelText = layout.hasRightAlignedLabels
        ? placeRight(label, valueRight, y)
        : placeLeft(label, left, y);
      const valueTexts = [
        placeRight(formatAmount(amount), valueRight, y + GRID.valueOffset),
        placeLeft(mark ? `| ${mark}` : '', valueRight + 3, y + GRID.valueOffset),
      ];
      return hasValues ? [labelText, ...valueTexts] : [labelText];
    }),
  );
}

export function layOutFuturesNote(note: NoteFixture, layout: FuturesLayout): PlacedPage[] {
  const linesByPage = splitIntoChunks(note.lines, ROWS_PER_PAGE);
  return linesByPage.map((lines, pageIndex) => {
    const isLastPage = pageIndex === linesByPage.length - 1;
    return [
      ...layOutTableHeader(),
      ...lines.flatMap(layOutLine),
      ...layOutHeader(note, layout, pageIndex + 1),
      ...layOutGrid(note, layout, isLastPage),
      placeLeft(isLastPage ? '' : 'CONTINUA...', 500, 669),
      placeLeft('+Custos BM&F, conforme Ofício Circular BM&F 079/2007-DG', GRID.left, 700),
    ];
  });
}
