import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';

import { NoteError } from './NoteError';
import { FINANCIAL_SUMMARY_TITLE, SPOT_NET_AMOUNT_LABEL, type NotePage } from './notePages';
import {
  AMOUNT,
  findDate,
  parseDigits,
  parseSignedAmount,
  SIGNED_AMOUNT,
  toCharge,
  type SignedAmount,
} from './printedValues';
import { NET_OPERATIONS_LABEL, readSummaryBoxes } from './summaryBoxes';
import type { TextRow } from './textRows';

const TRAILING_AMOUNT = new RegExp(String.raw`(?:^|[^\d.,])(${SIGNED_AMOUNT})$`);
/** Some brokers print the day-trade row with a decimal point. */
const TAX_ROW_AMOUNTS = new RegExp(String.raw`(?:${AMOUNT}|\d[\d,]*\.\d{2})(?!\d| ?%)`, 'g');
const WITHHELD_TAX_LABEL = /^irrf(?!.*daytrade)/;
const DAY_TRADE_TAX_LABEL = /^irrf.*daytrade/;
const SUBTOTAL_LABEL = /^(?:sub)?total/;

export interface PrintedTax {
  base: Centavos | null;
  amount: Centavos;
}

export interface SpotSummary {
  sales: Centavos;
  purchases: Centavos;
  grossAmount: Centavos | null;
  netOperations: SignedAmount | null;
  /** Every charge of the financial summary, whatever its label. A credit is negative. */
  feeItems: Centavos[];
  /** The clearing subtotal, which includes the net operations, then the fee-only subtotals. */
  subtotals: SignedAmount[];
  withheldTax: PrintedTax;
  dayTradeWithheldTax: PrintedTax;
  netAmount: SignedAmount;
  settlementDate: IsoDate | null;
}

function readTrailingAmount(row: TextRow | undefined): SignedAmount | null {
  const amountText = row && TRAILING_AMOUNT.exec(row.text)?.[1];
  return amountText ? parseSignedAmount(amountText) : null;
}

function readAmounts(rows: readonly TextRow[]): SignedAmount[] {
  return rows.map(readTrailingAmount).filter((amount) => amount !== null);
}

function readTax(row: TextRow | undefined): PrintedTax {
  const [first = 0, second] = row?.text.match(TAX_ROW_AMOUNTS)?.map(parseDigits) ?? [];
  if (second !== undefined) return { base: first, amount: second };
  if (first !== 0 && /base(?:r?\d)/.test(row?.key ?? '')) {
    throw new NoteError('unreadableNote', `Withheld tax with base ${first} has no amount`);
  }
  return { base: null, amount: first };
}

export function readSpotSummary(pages: readonly NotePage[]): SpotSummary {
  const { leftRows, rightRows } = readSummaryBoxes(pages);
  const rows = [...leftRows, ...rightRows];
  const findRow = (label: RegExp) => rows.find(({ key }) => label.test(key));
  const readTotal = (label: RegExp) => readTrailingAmount(findRow(label))?.magnitude ?? null;

  const netIndex = rightRows.findIndex(({ key }) => SPOT_NET_AMOUNT_LABEL.test(key));
  const netRow = rightRows[netIndex];
  const netAmount = readTrailingAmount(netRow);
  if (!netRow || !netAmount) throw new NoteError('unreadableNote', 'The net amount is missing');

  const titleIndex = rightRows.findIndex(({ key }) => FINANCIAL_SUMMARY_TITLE.test(key));
  const chargeRows = rightRows
    .slice(titleIndex + 1, netIndex)
    .filter(({ key }) => !NET_OPERATIONS_LABEL.test(key) && !key.startsWith('irrf'));

  return {
    sales: (readTotal(/^vendas?avista/) ?? 0) + (readTotal(/^opcoesvendas?/) ?? 0),
    purchases: (readTotal(/^compras?avista/) ?? 0) + (readTotal(/^opcoescompras?/) ?? 0),
    grossAmount: readTotal(/^valordasoperacoes(?!c)/),
    netOperations: readTrailingAmount(findRow(NET_OPERATIONS_LABEL)),
    feeItems: readAmounts(chargeRows.filter(({ key }) => !SUBTOTAL_LABEL.test(key))).map(toCharge),
    subtotals: readAmounts(chargeRows.filter(({ key }) => SUBTOTAL_LABEL.test(key))),
    withheldTax: readTax(findRow(WITHHELD_TAX_LABEL)),
    dayTradeWithheldTax: readTax(findRow(DAY_TRADE_TAX_LABEL)),
    netAmount,
    settlementDate: findDate(netRow.text),
  };
}
