import {
  formatAmount,
  formatDate,
  getDirectionMark,
  placeLeft,
  placeRight,
  sumValues,
} from './printedText';
import { DEFAULT_TRADE_DATE } from './layOutHeader';
import { WITHHELD_TAX_ROW, type SpotLayout } from './spotLayouts';
import type { LineFixture, NoteFixture, PlacedText } from './types';

const LEFT_BOX = { labelX: 35, amountX: 296 };
const RIGHT_BOX = { labelX: 302, amountX: 541, markX: 548 };
const ROW_PITCH = 9;
const WITHHELD_TAX_DIVISOR = 20_000;
const DAY_TRADE_TAX_DIVISOR = 100;

/** A label and its amount, with credits positive. */
type SummaryRow = [label: string, amount?: number];

export function getLineAmount(line: LineFixture) {
  return line.amount ?? Math.round(line.quantity * line.unitPrice);
}

function sumLines(note: NoteFixture, side: LineFixture['side'], marketPattern: RegExp) {
  const isIncluded = (line: LineFixture) =>
    line.side === side && marketPattern.test(line.market ?? '');
  return sumValues(note.lines.filter(isIncluded).map(getLineAmount));
}

function listTradeRows(note: NoteFixture, layout: SpotLayout): SummaryRow[] {
  const spotMarket = /^(?!OP|TERMO)/;
  const dayTradeTax = note.dayTradeWithheldTax ?? 0;
  const dayTradeBase = formatAmount(dayTradeTax * DAY_TRADE_TAX_DIVISOR);
  return [
    ['Resumo dos Negócios'],
    ['Debêntures', 0],
    ['Vendas à vista', sumLines(note, 'sell', spotMarket)],
    ['Compras à vista', sumLines(note, 'buy', spotMarket)],
    ['Opções - compras', sumLines(note, 'buy', /^OP/)],
    ['Opções - vendas', sumLines(note, 'sell', /^OP/)],
    ['Operações à termo', sumLines(note, 'buy', /^TERMO/) + sumLines(note, 'sell', /^TERMO/)],
    ['Valor das oper. c/ títulos públ. (v. nom.)', 0],
    ['Valor das operações', sumValues(note.lines.map(getLineAmount))],
    ['Especificações diversas'],
    layout.dayTradeTaxLabel === null
      ? ['IRRF Sobre Day Trade', dayTradeTax]
      : [
          `${layout.dayTradeTaxLabel} Base R$ ${dayTradeBase} Projeção R$ ${formatAmount(dayTradeTax)}`,
        ],
    ['(*) Observações'],
    ['C - Clubes e fundos de Ações'],
    ['D - Day Trade'],
  ];
}

function listFinancialRows(note: NoteFixture, layout: SpotLayout): SummaryRow[] {
  const { fees = {}, withheldTax = 0, deductedTaxes = [] } = note;
  const settledMarket = /^(?!TERMO)/;
  const netOperations =
    sumLines(note, 'sell', settledMarket) - sumLines(note, 'buy', settledMarket);
  const deductedTax = sumValues(deductedTaxes.map((taxName) => note[taxName] ?? 0));
  const layoutLabels = layout.feeBlocks.flatMap(({ labels }) => labels);
  const extraLabels = Object.keys(fees).filter((label) => !layoutLabels.includes(label));
  const taxBase = formatAmount(withheldTax * WITHHELD_TAX_DIVISOR);

  const blockRows = layout.feeBlocks.flatMap(({ title, labels, totalLabel }, index) => {
    const isLastBlock = index === layout.feeBlocks.length - 1;
    const blockLabels = isLastBlock ? [...labels, ...extraLabels] : labels;
    const rows: SummaryRow[] = [[title]];
    let total = -sumValues(blockLabels.map((label) => fees[label] ?? 0));
    if (isLastBlock) total -= deductedTax;
    if (index === 0) {
      rows.push(['Valor líquido das operações', netOperations]);
      total += netOperations;
    }
    for (const label of blockLabels) {
      if (label !== WITHHELD_TAX_ROW) rows.push([label, -(fees[label] ?? 0)]);
      else rows.push([`${label} ${layout.withheldTaxBasePrefix}${taxBase}`, -withheldTax]);
    }
    if (totalLabel !== null) rows.push([totalLabel, total]);
    return rows;
  });

  const settlementDate = formatDate(note.settlementDate ?? note.tradeDate ?? DEFAULT_TRADE_DATE);
  const netAmount = netOperations - sumValues(Object.values(fees)) - deductedTax;
  return [
    ['Resumo Financeiro'],
    ...blockRows,
    [`${layout.netAmountLabel} ${settlementDate}`, netAmount],
    ['Observação: (1) As operações a termo não são computadas no líquido da fatura.'],
  ];
}

function placeSignedAmount(amount: number, y: number, { signStyle }: SpotLayout) {
  const minusSign = amount < 0 && signStyle !== 'mark' ? '-' : '';
  const texts = [placeRight(minusSign + formatAmount(amount), RIGHT_BOX.amountX, y)];
  if (signStyle !== 'minus') texts.push(placeLeft(getDirectionMark(amount), RIGHT_BOX.markX, y));
  return texts;
}

export function layOutSpotSummary(
  note: NoteFixture,
  layout: SpotLayout,
  top: number,
): PlacedText[] {
  const leftTexts = listTradeRows(note, layout).flatMap(([label, amount], index) => {
    const y = top + index * ROW_PITCH;
    const amounts =
      amount === undefined ? [] : [placeRight(formatAmount(amount), LEFT_BOX.amountX, y)];
    return [placeLeft(label, LEFT_BOX.labelX, y), ...amounts];
  });
  const rightTexts = listFinancialRows(note, layout).flatMap(([label, amount], index) => {
    const y = top + index * ROW_PITCH;
    const amounts = amount === undefined ? [] : placeSignedAmount(amount, y, layout);
    const texts = [placeLeft(label, RIGHT_BOX.labelX, y), ...amounts];
    const isOverprinted = layout.overprintsBoldText && /^(Resumo|Total|Líquido)/.test(label);
    return isOverprinted ? texts.flatMap((text) => [text, { ...text, x: text.x + 0.4 }]) : texts;
  });
  return [...leftTexts, ...rightTexts];
}

/** The summary of a page that is not the last: the labels, a stray zero and `CONTINUA...`. */
export function layOutEmptySummary(layout: SpotLayout, top: number): PlacedText[] {
  const labels = layOutSpotSummary({ lines: [] }, layout, top).filter(
    ({ isRightAligned }) => !isRightAligned,
  );
  return [
    ...labels,
    placeRight('0,00', LEFT_BOX.amountX, top + ROW_PITCH),
    placeLeft('CONTINUA...', 481, top + 10 * ROW_PITCH),
  ];
}
