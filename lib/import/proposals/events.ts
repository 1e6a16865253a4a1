import { sumBy, type Centavos } from '@/lib/domain/money';
import { compareStrings } from '@/lib/domain/ordering';
import type { MovementKind, MovementRow } from '@/lib/import/sheets/types';

/** The order in which the ledger applies one day's events. */
const EVENT_KINDS = [
  'capitalReturn',
  'spinOff',
  'bonus',
  'split',
  'merger',
  'positionUpdate',
  'fractionAuction',
  'subscriptionExercise',
  'dividend',
  'interestOnEquity',
  'yield',
] as const;

/** Income and subscriptions belong to one broker; a corporate action is one event for all of them. */
const PER_ROW_KINDS: readonly MovementKind[] = [
  'subscriptionExercise',
  'dividend',
  'interestOnEquity',
  'yield',
];

export type EventKind = (typeof EVENT_KINDS)[number];

/** The rows that describe one event. */
export interface MovementEvent extends Pick<MovementRow, 'date' | 'ticker' | 'institution'> {
  kind: EventKind;
  rows: MovementRow[];
  quantity: number;
  amount: Centavos;
}

/** A company can reverse-split and split on one day to remove small holders: that is one net split. */
function getEventKind(row: MovementRow): EventKind {
  return row.kind === 'reverseSplit' ? 'split' : row.kind;
}

/** Each broker's fraction is auctioned on its own, so fractions never add up to a share. */
function sumQuantities(rows: readonly MovementRow[]): number {
  const wholeQuantity = sumBy(rows, (row) => Math.floor(row.quantity));
  const fractions = rows.map((row) => row.quantity % 1);
  const fractionSum = sumBy(fractions, (fraction) => fraction);
  return wholeQuantity + (fractionSum < 1 ? fractionSum : Math.max(...fractions));
}

function compareEvents(first: MovementEvent, second: MovementEvent): number {
  return (
    compareStrings(first.date, second.date) ||
    EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind)
  );
}

/** Returns the events in the order in which they apply. */
export function groupEvents(movements: readonly MovementRow[]): MovementEvent[] {
  const rowsByKey = new Map<string | MovementRow, [MovementRow, ...MovementRow[]]>();
  for (const row of movements) {
    const isPerRow = PER_ROW_KINDS.includes(row.kind);
    const key = isPerRow ? row : `${row.date} ${getEventKind(row)} ${row.ticker}`;
    const rows = rowsByKey.get(key);
    rowsByKey.set(key, rows ? [...rows, row] : [row]);
  }
  return [...rowsByKey.values()]
    .map((rows) => ({
      date: rows[0].date,
      ticker: rows[0].ticker,
      institution: rows[0].institution,
      kind: getEventKind(rows[0]),
      rows,
      quantity: sumQuantities(rows),
      amount: sumBy(rows, (row) => row.amount ?? 0),
    }))
    .sort(compareEvents);
}
