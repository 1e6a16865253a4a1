import { type Centavos, type Ratio, sumBy } from '@/lib/domain/money';
import type { Side } from '@/lib/domain/records';
import { DAY_TRADE_WITHHOLDING_RATE, SALES_WITHHOLDING_RATE } from '@/lib/domain/tax/rules';

import { NoteError } from './NoteError';
import type { NotePage } from './notePages';
import { listSignedValues, toCharge } from './printedValues';
import { reconcileFees } from './reconcileFees';
import { parseSpotLine, type SpotLine } from './spotLines';
import { readSpotSummary, type PrintedTax, type SpotSummary } from './spotSummary';
import { readSpotTable } from './spotTable';
import type { NoteBody } from './types';

function sumAmounts(lines: readonly SpotLine[], side?: Side): Centavos {
  return sumBy(lines, (line) => (side === undefined || line.side === side ? line.amount : 0));
}

function verifyTotal(name: string, printed: readonly Centavos[], sums: readonly Centavos[]): void {
  if (!sums.some((sum) => printed.includes(sum))) {
    throw new NoteError('totalsMismatch', `Printed ${name} ${printed[0]} is not ${sums[0]}`);
  }
}

/** Returns sales minus purchases. These totals are exact, so a difference means a lost line. */
function reconcileLines(lines: readonly SpotLine[], summary: SpotSummary): Centavos {
  const importedLines = lines.filter(({ skipReason }) => skipReason === null);
  // A forward settles at its maturity, outside this note's net amount.
  const settledLines = lines.filter(({ skipReason }) => skipReason !== 'forward');
  const listSums = (side: Side) =>
    [importedLines, settledLines].map((set) => sumAmounts(set, side));
  const netOperations = sumAmounts(settledLines, 'sell') - sumAmounts(settledLines, 'buy');

  verifyTotal('sales', [summary.sales], listSums('sell'));
  verifyTotal('purchases', [summary.purchases], listSums('buy'));
  if (summary.grossAmount !== null) {
    const grossSums = [sumAmounts(lines), sumAmounts(settledLines)];
    verifyTotal('gross amount', [summary.grossAmount], grossSums);
  }
  if (summary.netOperations !== null) {
    verifyTotal('net operations', listSignedValues(summary.netOperations), [netOperations]);
  }
  return netOperations;
}

/**
 * A withheld tax is often outside the net amount, so its only check is its own printed base, or
 * `maxBase` without one. Zero is valid for any base: a day-trade loss is printed without a sign.
 */
function verifyTax({ base, amount }: PrintedTax, rate: Ratio, maxBase: Centavos): Centavos {
  const excess = amount - ((base ?? maxBase) * rate.numerator) / rate.denominator;
  const difference = base === null ? excess : Math.abs(excess);
  if (amount !== 0 && difference >= 1) {
    throw new NoteError('totalsMismatch', `Withheld tax ${amount} does not match base ${base}`);
  }
  return amount;
}

function listSubtotalCharges({ subtotals }: SpotSummary, netOperations: Centavos): Centavos[] {
  const [clearingSubtotal, ...feeSubtotals] = subtotals;
  if (!clearingSubtotal) return [];
  const otherCharges = sumBy(feeSubtotals, toCharge);
  return listSignedValues(clearingSubtotal).map((value) => netOperations - value + otherCharges);
}

/** Reads and reconciles a note of the spot, odd-lot and options markets. */
export function readSpotNote(pages: readonly NotePage[]): NoteBody {
  const lines = readSpotTable(pages).map(parseSpotLine);
  if (lines.length === 0) throw new NoteError('unreadableNote', 'The trade table has no rows');

  const summary = readSpotSummary(pages);
  const netOperations = reconcileLines(lines, summary);
  const sales = sumAmounts(lines, 'sell');
  const taxes = {
    withheldTax: verifyTax(summary.withheldTax, SALES_WITHHOLDING_RATE, sales),
    dayTradeWithheldTax: verifyTax(summary.dayTradeWithheldTax, DAY_TRADE_WITHHOLDING_RATE, sales),
  };
  const { fees, netAmount } = reconcileFees({
    netOperations,
    netAmount: summary.netAmount,
    feeItems: summary.feeItems,
    subtotalCharges: listSubtotalCharges(summary, netOperations),
    lastSubtotal: summary.subtotals.at(-1)?.magnitude ?? 0,
    ...taxes,
  });
  return { lines, settlementDate: summary.settlementDate, fees, netAmount, ...taxes };
}
