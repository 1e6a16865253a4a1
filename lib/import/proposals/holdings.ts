import type { IsoDate } from '@/lib/domain/dates';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { buildLedger } from '@/lib/domain/ledger/buildLedger';
import { getPosition } from '@/lib/domain/ledger/queries';
import type { ActionRefusal, Ledger } from '@/lib/domain/ledger/types';
import type { CorporateAction, RecordDraft, RecordSet, Trade } from '@/lib/domain/records';
import { compareTrades, toUnsavedRecord } from '@/lib/domain/recordSet';
import { selectCountedTrades } from '@/lib/domain/trades/countedTrades';

import type { ProposalDraft } from './types';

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
  const getAssetClass = createAssetClassResolver(records.instrument);
  const tradesByTicker = new Map<string, Trade[]>();
  const actions: CorporateAction[] = [...records.corporateAction];

  const addTrade = (trade: Trade): void => {
    const trades = tradesByTicker.get(trade.ticker) ?? [];
    trades.push(trade);
    tradesByTicker.set(trade.ticker, trades);
  };
  selectCountedTrades(records.trade, records.note).forEach(addTrade);

  // Only the records that can affect `ticker` are replayed, because this runs for every action.
  const buildOpeningLedger = (
    ticker: string,
    date: IsoDate,
    allActions: readonly CorporateAction[],
  ): Ledger => {
    const tickers = findSourceTickers(ticker, allActions);
    const relevantTrades = [...tickers].flatMap((source) => tradesByTicker.get(source) ?? []);
    return buildLedger({
      trades: relevantTrades.filter((trade) => trade.date < date).sort(compareTrades),
      actions: allActions.filter((action) => tickers.has(action.ticker)),
      getAssetClass,
      today: date,
    });
  };

  return {
    getOpeningQuantity: (ticker, date) =>
      getPosition(buildOpeningLedger(ticker, date, actions), ticker)?.quantity ?? 0,

    findRefusal(action) {
      const allActions = [...actions, toUnsavedRecord(action)];
      const { warnings } = buildOpeningLedger(action.ticker, action.date, allActions);
      const warning = warnings.find(({ recordId }) => recordId === action.id);
      return warning?.code === 'actionRefused' ? warning.refusal : null;
    },

    addDraft(draft) {
      if (draft.recordType === 'corporateAction') {
        actions.push(toUnsavedRecord(draft));
      } else if (draft.recordType === 'trade') {
        addTrade(toUnsavedRecord(draft));
      }
    },
  };
}
