import type { Calculation } from '../calculation';
import type { RecordDraft } from '../records';
import { applyDrafts } from '../recordSet';
import { previewTrade, type TradePreview } from '../simulation/previewTrade';
import { buildCoveredRowDrafts } from './coveredRows';

/** `previewTrade` for a trade that can hide spreadsheet rows, which must not replace it. */
export function previewEdit(
  calculation: Calculation,
  trade: RecordDraft<'trade'>,
  instrument?: RecordDraft<'instrument'>,
): TradePreview {
  const rowDrafts = buildCoveredRowDrafts(calculation.records, { ...trade, deleted: true });
  if (rowDrafts.length === 0) return previewTrade(calculation, trade, instrument);

  // With its rows removed, the trade must not cover other rows instead.
  const records = applyDrafts(calculation.records, rowDrafts);
  return previewTrade({ ...calculation, records }, { ...trade, source: 'manual' }, instrument);
}
