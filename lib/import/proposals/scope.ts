import { resolveBroker } from '@/lib/domain/brokers';
import type { IsoDate } from '@/lib/domain/dates';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { normalizeTicker } from '@/lib/domain/instruments/ticker';
import { createRowIdGenerator } from '@/lib/domain/recordIds';
import type { AssetClass } from '@/lib/domain/records';
import { createSequenceAllocator } from '@/lib/domain/trades/sequence';
import type { SkipReason } from '@/lib/import/sheets/types';

import { createDuplicateMatcher } from './duplicates';
import { createHoldings, type Holdings } from './holdings';
import type { Proposal, ProposalContext, ProposalDraft, ProposalEdit } from './types';

/** A proposal before the checks that all kinds share, or the reason why none is needed. */
export type Candidate =
  Pick<Proposal, 'draft' | 'editableFields' | 'assumedFields' | 'heldQuantity'> | SkipReason;

/** The state that one file's proposals share. */
export interface ProposalScope extends Pick<ProposalContext, 'importId' | 'portfolioId'> {
  holdings: Holdings;
  createRowId: ReturnType<typeof createRowIdGenerator>;
  allocateSequence(date: IsoDate): number;
  getAssetClass(ticker: string): AssetClass | null;
  getBrokerId(institution: string | null): string | null;
  getEdit(proposalId: string): ProposalEdit;
  matchDuplicate(draft: ProposalDraft): ProposalDraft | undefined;
}

export function createScope(context: ProposalContext): ProposalScope {
  const { records, importId, portfolioId, edits } = context;
  const brokerIds = new Map<string | null, string | null>();
  return {
    importId,
    portfolioId,
    holdings: createHoldings(records),
    createRowId: createRowIdGenerator(),
    allocateSequence: createSequenceAllocator(records.trade),
    getAssetClass: createAssetClassResolver(records.instrument),
    matchDuplicate: createDuplicateMatcher(records),
    getBrokerId(institution) {
      if (!brokerIds.has(institution)) {
        brokerIds.set(institution, resolveBroker(institution ?? '')?.id ?? null);
      }
      return brokerIds.get(institution) ?? null;
    },
    getEdit(proposalId) {
      const edit = edits[proposalId] ?? {};
      return edit.ticker === undefined ? edit : { ...edit, ticker: normalizeTicker(edit.ticker) };
    },
  };
}
