import { calculate } from '@/lib/domain/calculation';
import type { IsoDate } from '@/lib/domain/dates';
import { getPosition } from '@/lib/domain/ledger/queries';
import type { ActionRefusal, Ledger } from '@/lib/domain/ledger/types';
import type { CorporateAction, RecordDraft, RecordSet, Trade } from '@/lib/domain/records';
import { compareTrades } from '@/lib/domain/recordSet';

import type { ProposalDraft } from './types';

/** The ledger does not read `updatedAt`. */
const UNSAVED = { updatedAt: new Date(0).toISOString() };

/** The user's holdings under the saved records and the proposals accepted so far. */
export interface Holdings {
  /** The quantity after the corporate actions of `date` and before its trades. */
  getOpeningQuantity(ticker: string, date: IsoDate): number;
  findRefusal(action: RecordDraft<'corporateAction'>): ActionRefusal | null;
  addDraft(draft: ProposalDraft): void;
}

/** `ticker` and every ticker that was converted or spun off into it. */
function findSourceTickers(ticker: string, actions: readonly CorporateAction[]): Set<string> {
  const tickers = new Set([ticker]);
  // A Set's iterator also visits the entries that are added during the iteration.
  for (const targetTicker of tickers) {
    actions
      .filter((action) => action.targetTicker === targetTicker)
      .forEach((action) => tickers.add(action.ticker));
  }
  return tickers;
}

export function createHoldings(records: RecordSet): Holdings {
  const trades: Trade[] = [...records.trade];
  const actions: CorporateAction[] = [...records.corporateAction];

  // Only the records that can affect `ticker` are replayed, because this runs for every action.
  const buildOpeningLedger = (
    ticker: string,
    date: IsoDate,
    allActions: readonly CorporateAction[],
  ): Ledger => {
    const tickers = findSourceTickers(ticker, allActions);
    const isRelevant = (trade: Trade): boolean => trade.date < date && tickers.has(trade.ticker);
    const relevantRecords: RecordSet = {
      ...records,
      trade: trades.filter(isRelevant).sort(compareTrades),
      corporateAction: allActions.filter((action) => tickers.has(action.ticker)),
    };
    return calculate(relevantRecords, date).ledger;
  };

  return {
    getOpeningQuantity: (ticker, date) =>
      getPosition(buildOpeningLedger(ticker, date, actions), ticker)?.quantity ?? 0,

    findRefusal(action) {
      const allActions = [...actions, { ...action, ...UNSAVED }];
      const { warnings } = buildOpeningLedger(action.ticker, action.date, allActions);
      const warning = warnings.find(({ recordId }) => recordId === action.id);
      return warning?.code === 'actionRefused' ? warning.refusal : null;
    },

    addDraft(draft) {
      if (draft.recordType === 'corporateAction') {
        actions.push({ ...draft, ...UNSAVED });
      } else if (draft.recordType === 'trade') {
        trades.push({ ...draft, ...UNSAVED });
      }
    },
  };
}
