import { sumBy, type Centavos } from '@/lib/domain/money';

import { readFuturesLines } from './futuresLines';
import { findFieldValue } from './labels';
import { NoteError } from './NoteError';
import { FUTURES_NET_AMOUNT_LABEL, type NotePage } from './notePages';
import {
  listSignedValues,
  parseSignedAmount,
  SIGNED_AMOUNT,
  toCharge,
  type SignedAmount,
} from './printedValues';
import { reconcileFees } from './reconcileFees';
import type { TextRow } from './textRows';
import type { NoteBody } from './types';

const AMOUNT_VALUE = new RegExp(`^${SIGNED_AMOUNT}`);
const TRADED_VALUE_LABEL = /valordosnegocios/;
const WITHHELD_TAX_LABEL = /irrf(?!daytrade|operacional|corretagem)/;
const DAY_TRADE_TAX_LABEL = /irrfdaytrade(?:proj)?/;
const FEE_LABELS = [
  /taxaoperacional/,
  /taxa(?:de)?registrobmf/,
  /taxasbmf(?:emolfgar)?/,
  /impostos|iss(?=ajuste|$)/,
  /outroscustos/,
  /outros(?!custos)/,
];

/** The summary is a grid with each value below its label. */
function readCell(rows: readonly TextRow[], label: RegExp): SignedAmount | null {
  const text = findFieldValue(rows, label, AMOUNT_VALUE);
  return text === null ? null : parseSignedAmount(text);
}

function readCharge(rows: readonly TextRow[], label: RegExp): Centavos {
  const amount = readCell(rows, label);
  return amount === null ? 0 : toCharge(amount);
}

/** Reads and reconciles a BM&F note. */
export function readFuturesNote(pages: readonly NotePage[]): NoteBody {
  const lines = readFuturesLines(pages);
  const rows = pages.findLast(({ summaryRows }) => summaryRows.length > 0)?.summaryRows ?? [];
  const printedNetAmount = readCell(rows, FUTURES_NET_AMOUNT_LABEL);
  if (lines.length === 0 || !printedNetAmount) {
    throw new NoteError('unreadableNote', 'The futures table or its net amount is missing');
  }

  const netOperations = sumBy(lines, ({ settlementValue }) => settlementValue);
  const tradedValue = readCell(rows, TRADED_VALUE_LABEL);
  if (tradedValue && !listSignedValues(tradedValue).includes(netOperations)) {
    const reason = `Printed traded value ${tradedValue.magnitude} is not ${netOperations}`;
    throw new NoteError('totalsMismatch', reason);
  }

  const taxes = {
    withheldTax: readCell(rows, WITHHELD_TAX_LABEL)?.magnitude ?? 0,
    dayTradeWithheldTax: readCell(rows, DAY_TRADE_TAX_LABEL)?.magnitude ?? 0,
  };
  const { fees, netAmount } = reconcileFees({
    netOperations,
    netAmount: printedNetAmount,
    feeItems: FEE_LABELS.map((label) => readCharge(rows, label)),
    subtotalCharges: [],
    lastSubtotal: 0,
    ...taxes,
  });
  return { lines: lines.map(({ line }) => line), settlementDate: null, fees, netAmount, ...taxes };
}
